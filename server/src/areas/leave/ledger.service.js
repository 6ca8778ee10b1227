// Loads and saves the accounts of core/leave/account.js. Reads settle an account in memory, so a
// balance is right even before the scheduled task has posted a new month or year.
import { groupBy, splitIntoChunks } from '@mohar/core/collections.js';
import { toMonth } from '@mohar/core/dates.js';
import { appendEntries, settleAccount } from '@mohar/core/leave/account.js';
import { formatMonth } from '@mohar/core/format.js';
import { recordAudit } from '#platform/audit/record.js';
import { acquireLock, insertRows, selectFrom, whereDefined } from '#platform/database/queries.js';

export const EMPLOYEE_CHUNK_SIZE = 1_000;

/** Every write to leave takes this lock first, so no two of them act on the same balance or dates. */
export function lockLeave(context) {
    return acquireLock(context, 'leave');
}

/** Returns the fields that the leave rules read. */
function selectLeaveEmployees(context, employeeIds) {
    return selectFrom(context, 'employees')
        .whereRaw('id = any(?)', [employeeIds])
        .select(
            'id',
            'name',
            'status',
            'officeId',
            'joinDate',
            'lastDay',
            'pastEmployments',
            'createdAt',
        );
}

/**
 * Loads the accounts of `employeeIds` in three queries: of every leave type, or of `onlyLeaveTypeId`.
 * Each is settled when it is read.
 */
export async function loadAccounts(context, employeeIds, onlyLeaveTypeId) {
    const leaveTypes = await selectFrom(context, 'leaveTypes')
        .modify(whereDefined, { id: onlyLeaveTypeId })
        .orderBy('name');
    const employees = await selectLeaveEmployees(context, employeeIds);
    const totals = await selectFrom(context, 'leaveLedger')
        .whereRaw('employee_id = any(?)', [employeeIds])
        .modify(whereDefined, { leaveTypeId: onlyLeaveTypeId })
        .select('employeeId', 'leaveTypeId', 'year', 'kind', context.db.raw('true as is_posted'))
        .sum('days as days')
        .groupBy('employeeId', 'leaveTypeId', 'year', 'kind');
    const totalsByAccount = groupBy(totals, getAccountKey);
    const employeesById = new Map(employees.map((employee) => [employee.id, employee]));

    function getAccount(employeeId, leaveTypeId, extraYears) {
        const account = {
            employee: employeesById.get(employeeId),
            leaveType: leaveTypes.find((leaveType) => leaveType.id === leaveTypeId),
            today: context.today,
            entries: totalsByAccount.get(getAccountKey({ employeeId, leaveTypeId })) ?? [],
        };
        return settleAccount(account, extraYears);
    }

    /** Returns the employee's account of each paid leave type. */
    function listAccounts(employeeId, extraYears) {
        return leaveTypes
            .filter((leaveType) => leaveType.paid)
            .map((leaveType) => getAccount(employeeId, leaveType.id, extraYears));
    }

    return { getAccount, listAccounts };
}

function getAccountKey({ employeeId, leaveTypeId }) {
    return `${employeeId}:${leaveTypeId}`;
}

/** Inserts the entries that `accounts` have gained since they were loaded. Returns their count. */
async function saveAccounts(context, accounts) {
    const rows = accounts.flatMap(({ employee, leaveType, entries }) =>
        entries
            .filter((entry) => !entry.isPosted)
            .map(({ year, kind, days, requestId = null, note = null }) => ({
                employeeId: employee.id,
                leaveTypeId: leaveType.id,
                postedOn: context.today,
                year,
                kind,
                days,
                requestId,
                note,
            })),
    );
    await insertRows(context, 'leaveLedger', rows);
    return rows.length;
}

async function postEntriesOfType(context, leaveTypeId, entries) {
    const entriesByEmployee = groupBy(entries, (entry) => entry.employeeId);
    for (const employeeIds of splitIntoChunks([...entriesByEmployee.keys()], EMPLOYEE_CHUNK_SIZE)) {
        const { getAccount } = await loadAccounts(context, employeeIds, leaveTypeId);
        const accounts = employeeIds.map((employeeId) => {
            const newEntries = entriesByEmployee.get(employeeId);
            const years = newEntries.map((entry) => entry.year);
            const account = getAccount(employeeId, leaveTypeId, years);
            return settleAccount(appendEntries(account, newEntries));
        });
        await saveAccounts(context, accounts);
    }
}

/**
 * Posts `entries`, each `{ employeeId, leaveTypeId, year, kind, days, requestId?, note? }`, with
 * the grants and year-end corrections that they cause. The caller holds the leave lock.
 */
export async function postEntries(context, entries) {
    for (const [leaveTypeId, typeEntries] of groupBy(entries, (entry) => entry.leaveTypeId)) {
        await postEntriesOfType(context, leaveTypeId, typeEntries);
    }
}

/** Posts the grants, carry-forward and lapse that are due. Returns the number of new entries. */
export async function postDueEntries(context, employeeIds) {
    await lockLeave(context);
    let entryCount = 0;
    for (const ids of splitIntoChunks(employeeIds, EMPLOYEE_CHUNK_SIZE)) {
        const { listAccounts } = await loadAccounts(context, ids);
        entryCount += await saveAccounts(
            context,
            ids.flatMap((id) => listAccounts(id)),
        );
    }
    return entryCount;
}

export async function postDueEntriesForEveryone(context) {
    return postDueEntries(
        context,
        await selectFrom(context, 'employees').orderBy('id').pluck('id'),
    );
}

/** The hourly task. It does its work once in each month. */
export async function postNewMonth(context) {
    const month = toMonth(context.today);
    const claimedRows = await context
        .db('leavePostings')
        .insert({ companyId: context.companyId, month }, ['month'])
        .onConflict('companyId')
        .merge()
        .where('leavePostings.month', '<', month);
    if (claimedRows.length > 0 && (await postDueEntriesForEveryone(context)) > 0) {
        recordAudit(context, {
            action: 'grant',
            entity: 'leaveBalance',
            entityId: month,
            summary: `brought leave balances up to ${formatMonth(month)}`,
        });
    }
}
