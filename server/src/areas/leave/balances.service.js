import { groupBy, splitIntoChunks } from '@mohar/core/collections.js';
import { toYear } from '@mohar/core/dates.js';
import { formatCount } from '@mohar/core/format.js';
import { getAvailableDays, getClosingBalance, sumEntries } from '@mohar/core/leave/account.js';
import { roundDays } from '@mohar/core/leave/entitlement.js';
import { getAccessibleEmployee, whereHasStatus } from '#areas/employees/directory.service.js';
import { fetchEmployeePage } from '#areas/employees/search.service.js';
import { limitToDepartment } from '#platform/access.js';
import { recordAudit } from '#platform/audit/record.js';
import { buildJoin, selectFrom, whereDefined } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import { EMPLOYEE_CHUNK_SIZE, loadAccounts, lockLeave, postEntries } from './ledger.service.js';

const ADJUSTMENTS = {
    add: { kind: 'adjusted', sign: 1, verb: 'added', preposition: 'to' },
    remove: { kind: 'adjusted', sign: -1, verb: 'removed', preposition: 'from' },
    encash: { kind: 'encashed', sign: -1, verb: 'encashed', preposition: 'of' },
};

function presentBalance(account, year) {
    return {
        employeeId: account.employee.id,
        leaveTypeId: account.leaveType.id,
        leaveTypeName: account.leaveType.name,
        year,
        balance: sumEntries(account, year),
        taken: -sumEntries(account, year, 'taken'),
        carriedIn: sumEntries(account, year, 'carriedIn'),
        carriedOut: -sumEntries(account, year, 'carriedOut'),
        lapsed: -sumEntries(account, year, 'lapsed'),
    };
}

async function loadPaidAccount(context, { id, leaveTypeId, year }) {
    await getAccessibleEmployee(context, id);
    const { listAccounts } = await loadAccounts(context, [id]);
    const account = listAccounts(id, [year]).find(({ leaveType }) => leaveType.id === leaveTypeId);
    if (!account) {
        throw new FieldError({ leaveTypeId: 'Choose a paid leave type' });
    }
    return account;
}

export async function listEmployeeBalances(context, { id, year = toYear(context.today) }) {
    await getAccessibleEmployee(context, id);
    const { listAccounts } = await loadAccounts(context, [id]);
    return {
        items: listAccounts(id, [year]).map((account) => presentBalance(account, year)),
        nextCursor: null,
    };
}

/** Returns a page of current employees, each with their `balances`. */
export async function listTeamBalances(
    context,
    { departmentId, year = toYear(context.today), ...page },
) {
    const query = selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .modify(limitToDepartment, context)
        .modify(whereDefined, { departmentId })
        .modify(whereHasStatus, context, 'current')
        .select(
            'employees.id',
            'employees.name',
            'employees.code',
            'departments.name as departmentName',
        );
    const { items, nextCursor } = await fetchEmployeePage(query, page);
    const { listAccounts } = await loadAccounts(
        context,
        items.map(({ id }) => id),
    );
    const addBalances = (employee) => ({
        ...employee,
        balances: listAccounts(employee.id, [year]).map((account) => presentBalance(account, year)),
    });
    return { items: items.map(addBalances), nextCursor };
}

/** Returns one year's balance with the `entries` that add up to it, oldest first. */
export async function getLedger(context, { id, leaveTypeId, year = toYear(context.today) }) {
    const account = await loadPaidAccount(context, { id, leaveTypeId, year });
    const postedEntries = await selectFrom(context, 'leaveLedger')
        .leftJoin(...buildJoin('leaveRequests', 'leaveLedger.requestId'))
        .where({ 'leaveLedger.employeeId': id, 'leaveLedger.leaveTypeId': leaveTypeId, year })
        .orderBy('position')
        .select(
            'year',
            'kind',
            'leaveLedger.days',
            'postedOn',
            'leaveLedger.note',
            'requestId',
            'from',
            'to',
        );
    const dueEntries = account.entries.filter((entry) => !entry.isPosted && entry.year === year);
    return {
        ...presentBalance(account, year),
        employeeName: account.employee.name,
        encashable: account.leaveType.encashable,
        firstYear: Math.min(toYear(context.today), ...account.entries.map((entry) => entry.year)),
        lapsedLastYear: -sumEntries(account, year - 1, 'lapsed'),
        entries: [...postedEntries, ...dueEntries],
    };
}

function createAdjustmentEntry(employeeId, previousBalance, balance) {
    return {
        action: 'adjust',
        entity: 'leaveBalance',
        entityId: employeeId,
        employeeId,
        before: { balance: previousBalance },
        after: { balance },
        teamFields: ['balance'],
    };
}

export function assertAdjustableYear(context, year) {
    if (Math.abs(year - toYear(context.today)) > 1) {
        throw new FieldError({ year: 'Choose last year, this year or next year' });
    }
}

export async function adjustBalance(context, { change, days, reason, ...target }) {
    const { id: employeeId, leaveTypeId, year } = target;
    assertAdjustableYear(context, year);
    await lockLeave(context);
    const account = await loadPaidAccount(context, target);
    const balance = getAvailableDays(account, year);
    if (change === 'encash' && !account.leaveType.encashable) {
        throw new FieldError({ change: `${account.leaveType.name} can’t be encashed` });
    }
    const { kind, sign, verb, preposition } = ADJUSTMENTS[change];
    if (sign < 0 && days > balance) {
        throw new FieldError({ days: `The balance is only ${formatCount(balance, 'day')}` });
    }
    await postEntries(context, [
        { employeeId, leaveTypeId, year, kind, days: sign * days, note: reason },
    ]);
    recordAudit(context, {
        ...createAdjustmentEntry(employeeId, balance, roundDays(balance + sign * days)),
        summary: `${verb} ${formatCount(days, 'day')} ${preposition} ${account.employee.name}’s ${account.leaveType.name} for ${year}`,
        note: reason,
    });
    return getLedger(context, target);
}

/**
 * Bulk-sets `balances`, each `{ employeeId, leaveTypeId, year, balance }` for a different account or
 * year of a paid type, by posting the difference as an adjustment with `note`.
 */
export async function setBalances(context, balances, note) {
    await lockLeave(context);
    // Earlier years go first, because a closed year's balance changes what the next one opens with.
    const sortedBalances = balances.toSorted((first, second) => first.year - second.year);
    const chunks = [...groupBy(sortedBalances, ({ year }) => year).values()].flatMap(
        (yearBalances) => splitIntoChunks(yearBalances, EMPLOYEE_CHUNK_SIZE),
    );
    for (const chunk of chunks) {
        const { getAccount } = await loadAccounts(
            context,
            chunk.map(({ employeeId }) => employeeId),
        );
        const entries = chunk.map(({ employeeId, leaveTypeId, year, balance }) => {
            const account = getAccount(employeeId, leaveTypeId, [year]);
            const previousBalance = getClosingBalance(account, year);
            recordAudit(context, {
                ...createAdjustmentEntry(employeeId, previousBalance, balance),
                summary: `set ${account.employee.name}’s ${account.leaveType.name} for ${year} to ${formatCount(balance, 'day')}`,
                note,
            });
            const days = roundDays(balance - previousBalance);
            return { employeeId, leaveTypeId, year, kind: 'adjusted', days, note };
        });
        await postEntries(context, entries);
    }
}
