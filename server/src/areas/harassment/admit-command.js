import { emailField, idField } from '@mohar/core/schemas/fields.js';
import { z } from 'zod';
import { loadContext, OPERATOR_ACTOR, runInTransaction } from '#platform/context.js';
import { FieldError } from '#platform/errors.js';
import { parseInput } from '#platform/validation.js';
import {
    admitSeats,
    listAllCases,
    listCaseMembers,
    listEligibleSeats,
    recordCaseAudit,
} from './case-access.js';
import { listAdmissibleSeats } from './case-members.service.js';

const optionsSchema = z.object({
    company: idField('must be a company id'),
    case: idField('must be a case id').optional(),
    email: emailField.optional(),
});

async function listCasesWithoutMembers(context) {
    const cases = [];
    for (const harassmentCase of await listAllCases(context)) {
        if ((await listCaseMembers(context, harassmentCase)).length === 0) {
            cases.push(harassmentCase);
        }
    }
    return cases;
}

// Suspensions are counted because HR can suspend members in order to ask for an admission.
async function describeCases(context, cases) {
    const lines = [`Cases with no member left: ${cases.length}`];
    for (const harassmentCase of cases) {
        const seats = await listEligibleSeats(context, harassmentCase);
        const suspendedCount = seats.filter((seat) => seat.isAdmitted).length;
        lines.push(`${harassmentCase.id} (suspended members: ${suspendedCount})`);
    }
    return lines;
}

async function admitToCase(context, options) {
    const cases = await listCasesWithoutMembers(context);
    if (!options.case) {
        return describeCases(context, cases);
    }
    const harassmentCase = cases.find(({ id }) => id === options.case);
    if (!harassmentCase) {
        throw new FieldError({ case: 'is unknown, or still has a member who can admit others' });
    }
    const seats = await listAdmissibleSeats(context, harassmentCase);
    const seat = seats.find(({ email }) => email === options.email);
    if (!seat) {
        throw new FieldError({ email: 'must belong to a sitting member who is not a party' });
    }
    await admitSeats(context, harassmentCase, [seat]);
    recordCaseAudit(context, harassmentCase, {
        action: 'admit',
        phrase: `admitted ${seat.name} to`,
    });
    return [`Admitted ${seat.email} to case ${harassmentCase.id}.`];
}

export const admitToCaseCommand = {
    name: 'admit-to-case',
    description: 'let a committee member into a case whose members are all gone',
    isAudited: true,
    requiredOptions: { '--company <id>': 'the company’s id' },
    options: {
        '--case <id>': 'the case; without it, lists the cases that have no member left',
        '--email <email>': 'the e-mail of the sitting member to admit',
    },
    async run(services, values) {
        const options = parseInput(optionsSchema, values);
        const companyContext = await loadContext(services, {
            companyId: options.company,
            actor: OPERATOR_ACTOR,
        });
        if (!companyContext.company) {
            throw new FieldError({ company: 'is not the id of a company' });
        }
        return runInTransaction(companyContext, (context) => admitToCase(context, options));
    },
};
