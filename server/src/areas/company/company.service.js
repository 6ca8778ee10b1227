import { toPaise, toRupees } from '@mohar/core/money.js';
import { inviteUser } from '#areas/users/users.service.js';
import { createContext, OPERATOR_ACTOR, runInTransaction } from '#platform/context.js';
import {
    createId,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { emitEvent } from '#platform/events.js';
import {
    decideThresholdRequest,
    findPendingThresholdRequest,
    proposeThreshold,
} from './threshold-requests.service.js';

export const COMPANY = {
    table: 'companies',
    name: 'company',
    describe: () => 'the company’s settings',
    jsonFields: ['workWeek'],
};

export function presentCompany({ approvalThresholdPaise, companyId, ...company }) {
    return { ...company, approvalThresholdInr: toRupees(approvalThresholdPaise) };
}

/** Creates an empty company and its first HR user. */
export function createCompany(services, { name, state, hrName, hrEmail }) {
    const id = createId();
    const operatorContext = createContext(services, {
        company: { id, name },
        actor: OPERATOR_ACTOR,
    });
    return runInTransaction(operatorContext, async (context) => {
        const company = await insertRecord(
            context,
            COMPANY,
            { id, name, state },
            { summary: `created ${name}` },
        );
        await context.db('auditHeads').insert({ companyId: id });
        const hrUser = await inviteUser(context, { name: hrName, email: hrEmail, role: 'hr' });
        await emitEvent({ ...context, company }, 'companyCreated');
        return { company, hrUser };
    });
}

/** `pendingThreshold` in the result is a higher threshold that waits for a leader. */
export async function editCompany(context, { version, approvalThresholdInr, ...changes }) {
    const company = await lockRecordAtVersion(context, COMPANY, { id: context.companyId, version });
    if (approvalThresholdInr !== undefined) {
        changes.approvalThresholdPaise = await proposeThreshold(
            context,
            company,
            toPaise(approvalThresholdInr),
        );
    }
    const edited = await updateRecord(context, COMPANY, company, changes);
    if (changes.workWeek) {
        await emitEvent({ ...context, company: edited }, 'workWeekChanged');
    }
    const request = await findPendingThresholdRequest(context);
    return { ...presentCompany(edited), pendingThresholdPaise: request?.thresholdPaise ?? null };
}

export async function approveThresholdRequest(context, decision) {
    const company = await lockRecord(context, COMPANY, context.companyId);
    const request = await decideThresholdRequest(context, decision, 'approved');
    await updateRecord(
        context,
        COMPANY,
        company,
        { approvalThresholdPaise: request.thresholdPaise },
        { summary: 'raised the approval threshold' },
    );
    return request;
}
