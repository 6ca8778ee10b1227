import { shiftDate } from '@mohar/core/dates.js';
import {
    countRows,
    fetchPage,
    buildJoin,
    selectFrom,
    whereContains,
} from '#platform/database/queries.js';
import {
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { assertCanOwnFilings } from './settings.service.js';

const MAX_DEADLINE_COUNT = 50;
const MAX_BACKDATED_DAYS = 366;

const RECURRING_DEADLINE = {
    table: 'recurringDeadlines',
    name: 'recurringDeadline',
    describe: (deadline) => `the recurring deadline ${deadline.title}`,
};

async function validateChanges(context, { firstDueDate, ownerId }) {
    if (firstDueDate && firstDueDate < shiftDate(context.today, -MAX_BACKDATED_DAYS)) {
        throw new FieldError({ firstDueDate: 'Choose a date no more than a year ago' });
    }
    if (ownerId) {
        await assertCanOwnFilings(context, ownerId);
    }
}

export function listRecurringDeadlines(context, { q, ...page }) {
    const query = selectFrom(context, 'recurringDeadlines')
        .leftJoin(...buildJoin('users as owners', 'recurringDeadlines.ownerId'))
        .select('recurringDeadlines.*', 'owners.name as ownerName')
        .modify(whereContains, ['title'], q);
    return fetchPage(query, page, ['recurringDeadlines.title', 'recurringDeadlines.id']);
}

export function getRecurringDeadline(context, id) {
    return getRecord(context, RECURRING_DEADLINE, id);
}

export async function createRecurringDeadline(context, values) {
    if ((await countRows(selectFrom(context, 'recurringDeadlines'))) >= MAX_DEADLINE_COUNT) {
        throw new RuleError(
            'too_many_deadlines',
            `A company can have ${MAX_DEADLINE_COUNT} deadlines of its own. Delete one first.`,
        );
    }
    await validateChanges(context, values);
    return insertRecord(context, RECURRING_DEADLINE, values);
}

export async function editRecurringDeadline(context, { id, version, ...changes }) {
    const deadline = await lockRecordAtVersion(context, RECURRING_DEADLINE, { id, version });
    await validateChanges(context, changes);
    return updateRecord(context, RECURRING_DEADLINE, deadline, changes);
}

export async function deleteRecurringDeadline(context, id) {
    await deleteRecord(
        context,
        RECURRING_DEADLINE,
        await lockRecord(context, RECURRING_DEADLINE, id),
    );
}
