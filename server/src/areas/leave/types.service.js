import { pickFields } from '@mohar/core/collections.js';
import { toCompanyDate, toYear } from '@mohar/core/dates.js';
import { fetchPage, hasRows, selectFrom, whereContains } from '#platform/database/queries.js';
import {
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { lockLeave, postDueEntriesForEveryone } from './ledger.service.js';

const TERM_FIELDS = ['accrual', 'annualQuota', 'carryForwardMax'];

const LEAVE_TYPE = {
    table: 'leaveTypes',
    name: 'leaveType',
    describe: (leaveType) => `the leave type ${leaveType.name}`,
    jsonFields: ['pastTerms'],
};

async function isInUse(context, leaveTypeId) {
    const manualEntries = selectFrom(context, 'leaveLedger')
        .where({ leaveTypeId })
        .whereIn('kind', ['adjusted', 'encashed']);
    return (
        (await hasRows(selectFrom(context, 'leaveRequests').where({ leaveTypeId }))) ||
        hasRows(manualEntries)
    );
}

/** Returns `pastTerms` with the terms that earlier years keep when this year's change. */
function archiveTerms(context, leaveType) {
    const untilYear = toYear(context.today) - 1;
    const { pastTerms, createdAt } = leaveType;
    if (toYear(toCompanyDate(createdAt)) > untilYear || pastTerms.at(-1)?.untilYear === untilYear) {
        return pastTerms;
    }
    return [...pastTerms, { untilYear, ...pickFields(leaveType, TERM_FIELDS) }];
}

export function listLeaveTypes(context, { q, ...page }) {
    const query = selectFrom(context, 'leaveTypes').select('*').modify(whereContains, ['name'], q);
    return fetchPage(query, page, ['name', 'id']);
}

export function getLeaveType(context, id) {
    return getRecord(context, LEAVE_TYPE, id);
}

export async function createLeaveType(context, values) {
    const encashable = values.encashable ?? (values.paid && values.carryForwardMax > 0);
    const leaveType = await insertRecord(context, LEAVE_TYPE, { ...values, encashable });
    await postDueEntriesForEveryone(context);
    return leaveType;
}

export async function editLeaveType(context, { id, version, ...changes }) {
    await lockLeave(context);
    const leaveType = await lockRecordAtVersion(context, LEAVE_TYPE, { id, version });
    const isChanged = (field) =>
        changes[field] !== undefined && changes[field] !== leaveType[field];
    if (isChanged('paid') && (await isInUse(context, id))) {
        throw new FieldError({
            paid: 'This can’t change once the type is in use. Add a new type instead.',
        });
    }
    if (![...TERM_FIELDS, 'paid'].some(isChanged)) {
        return updateRecord(context, LEAVE_TYPE, leaveType, changes);
    }
    const pastTerms = archiveTerms(context, leaveType);
    const edited = await updateRecord(context, LEAVE_TYPE, leaveType, { ...changes, pastTerms });
    await postDueEntriesForEveryone(context);
    return edited;
}

export async function deleteLeaveType(context, id) {
    await lockLeave(context);
    const leaveType = await lockRecord(context, LEAVE_TYPE, id);
    if (await isInUse(context, id)) {
        throw new RuleError(
            'in_use',
            'This type has requests or adjustments, so it can’t be deleted',
        );
    }
    await selectFrom(context, 'leaveLedger').where({ leaveTypeId: id }).delete();
    await deleteRecord(context, LEAVE_TYPE, leaveType);
}
