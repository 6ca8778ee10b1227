import { emailField, createIdField } from '@mohar/core/schemas/fields.js';
import { z } from 'zod';
import { createContext, OPERATOR_ACTOR, runInTransaction } from '#platform/context.js';
import { FieldError } from '#platform/errors.js';
import { parseInput } from '#platform/validation.js';
import { admitSeats, listEligibleSeats, recordCaseAudit } from './case-access.js';
import { listAdmissibleSeats } from './case-members.service.js';
import { listOrphanedCases } from './orphaned-cases.service.js';
import { listWithheldUserIds } from './screening.service.js';

const admissionSchema = z.object({ case: createIdField('must be a case id'), email: emailField });

/** Returns `[{ context, harassmentCase }]` for every company. */
async function listAllOrphans(services) {
    const orphans = [];
    for (const company of await services.db('companies').orderBy('id')) {
        const context = createContext(services, { company, actor: OPERATOR_ACTOR });
        const cases = await listOrphanedCases(context);
        orphans.push(...cases.map((harassmentCase) => ({ context, harassmentCase })));
    }
    return orphans;
}

/** The operator cannot read the case, so whoever it may describe as a party is left out. */
async function listCandidateSeats(context, harassmentCase) {
    const withheldUserIds = await listWithheldUserIds(context, harassmentCase);
    const seats = await listAdmissibleSeats(context, harassmentCase);
    return seats.filter((seat) => !withheldUserIds.includes(seat.userId));
}

function describeSeats(seats) {
    return seats.map((seat) => `${seat.email} (${seat.roleInCommittee})`).join(', ') || 'none';
}

// Suspended members are listed because HR can suspend them in order to ask for an admission.
async function describeOrphans(orphans) {
    const lines = [`Cases that no member can open: ${orphans.length}`];
    for (const { context, harassmentCase } of orphans) {
        const { id, filedOn, status } = harassmentCase;
        const seats = await listEligibleSeats(context, harassmentCase);
        lines.push(
            `${id}: ${context.company.name}, filed ${filedOn}, ${status}`,
            `  Can be admitted: ${describeSeats(await listCandidateSeats(context, harassmentCase))}`,
            `  Suspended members: ${describeSeats(seats.filter((seat) => seat.isAdmitted))}`,
        );
    }
    return lines;
}

async function admitToCase(context, harassmentCase, email) {
    const seats = await listCandidateSeats(context, harassmentCase);
    const seat = seats.find((each) => each.email === email);
    if (!seat) {
        throw new FieldError({ email: 'must be one of those listed as “Can be admitted”' });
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
    description: 'list the cases that no committee member can open, or admit a member to one',
    isAudited: true,
    options: {
        '--case <id>': 'the case, as listed without options',
        '--email <email>': 'the e-mail of the sitting member to admit',
    },
    async run(services, values) {
        const orphans = await listAllOrphans(services);
        if (!values.case && !values.email) {
            return describeOrphans(orphans);
        }
        const options = parseInput(admissionSchema, values);
        const orphan = orphans.find(({ harassmentCase }) => harassmentCase.id === options.case);
        if (!orphan) {
            throw new FieldError({
                case: 'is unknown, or still has a member who can admit others',
            });
        }
        return runInTransaction(orphan.context, (context) =>
            admitToCase(context, orphan.harassmentCase, options.email),
        );
    },
};
