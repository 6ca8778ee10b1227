// One-off and recurring earnings and deductions.
import { formatMonth } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { getReferencedEmployee, selectWithEmployee } from '#areas/employees/directory.service.js';
import { saveRecords } from '#platform/database/bulk-records.js';
import { fetchPage, whereContains, whereDefined } from '#platform/database/queries.js';
import {
    assertFound,
    assertVersion,
    deleteRecord,
    insertRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import {
    findFirstEditableMonth,
    isRunOpen,
    listRunMonths,
    lockPayroll,
} from './run-records.service.js';

const PAY_ITEM = { table: 'payItems', name: 'payItem' };

/** Returns the month of the latest run that is submitted, approved or locked, or '' if none is. */
async function getLastFrozenMonth(context) {
    return (await listRunMonths(context)).findLast((run) => !isRunOpen(run))?.month ?? '';
}

async function assertMonthsOpen(context, items) {
    await lockPayroll(context);
    const openMonth = await findFirstEditableMonth(context);
    if (items.some(({ firstMonth }) => firstMonth < openMonth)) {
        throw new FieldError({
            firstMonth: `The first payroll that is still open is ${formatMonth(openMonth)}. Choose that month or a later one.`,
        });
    }
}

function describeItem({ kind, reason }, employeeName) {
    return `the ${kind} “${reason}” for ${employeeName}`;
}

function presentItem(item, frozenMonth) {
    const isRecurring = item.firstMonth !== item.lastMonth;
    const hasEnded = item.lastMonth !== null && item.lastMonth <= frozenMonth;
    return {
        ...item,
        isRecurring,
        hasEnded,
        canDelete: item.firstMonth > frozenMonth,
        canEnd: isRecurring && !hasEnded,
    };
}

function whereDueIn(query, month) {
    if (month) {
        query
            .where('firstMonth', '<=', month)
            .whereRaw('(last_month is null or last_month >= ?)', [month]);
    }
}

export async function listPayItems(context, { q, employeeId, month, ...page }) {
    const query = selectWithEmployee(context, 'payItems')
        .modify(whereDefined, { employeeId })
        .modify(whereDueIn, month)
        .modify(whereContains, ['employees.name', 'reason'], q);
    const { items, nextCursor } = await fetchPage(
        query,
        page,
        ['firstMonth', 'payItems.id'],
        'desc',
    );
    const frozenMonth = await getLastFrozenMonth(context);
    return { items: items.map((item) => presentItem(item, frozenMonth)), nextCursor };
}

export async function getPayItem(context, id) {
    const item = await selectWithEmployee(context, 'payItems').where('payItems.id', id).first();
    return presentItem(assertFound(item), await getLastFrozenMonth(context));
}

export async function createPayItem(context, { amount, isRecurring, lastMonth, ...values }) {
    const employee = await getReferencedEmployee(context, values.employeeId);
    if (employee.status === 'draft') {
        throw new FieldError({
            employeeId: `Make ${employee.name} active first: a draft isn’t paid`,
        });
    }
    await assertMonthsOpen(context, [values]);
    const item = await insertRecord(
        context,
        PAY_ITEM,
        {
            ...values,
            amountPaise: toPaise(amount),
            lastMonth: isRecurring ? lastMonth : values.firstMonth,
        },
        { summary: `added ${describeItem(values, employee.name)}` },
    );
    return getPayItem(context, item.id);
}

/**
 * Bulk-saves and logs `[{ employee, month, kind, amountPaise, reason, before? }]`, where `before` is
 * the stored item that one replaces.
 */
export async function saveOneOffPayItems(context, items) {
    const writes = items.map(({ employee, before, month, ...item }) => ({
        before,
        values: { ...item, employeeId: employee.id, firstMonth: month, lastMonth: month },
        summary: `${before ? 'changed' : 'added'} ${describeItem(item, employee.name)}`,
    }));
    await assertMonthsOpen(
        context,
        writes.map(({ values }) => values),
    );
    await saveRecords(context, PAY_ITEM, writes);
}

export async function endPayItem(context, { id, version, lastMonth }) {
    await lockPayroll(context);
    const item = await getPayItem(context, id);
    assertVersion(item, version);
    if (!item.canEnd) {
        throw new RuleError(
            'not_recurring',
            'Only a recurring item that is still running can be ended',
        );
    }
    const frozenMonth = await getLastFrozenMonth(context);
    if (lastMonth && lastMonth < frozenMonth) {
        throw new FieldError({
            lastMonth: `It is already in the payroll for ${formatMonth(frozenMonth)}. Choose that month or a later one.`,
        });
    }
    await updateRecord(
        context,
        PAY_ITEM,
        item,
        { lastMonth },
        { summary: `changed the last month of ${describeItem(item, item.employeeName)}` },
    );
    return getPayItem(context, id);
}

export async function deletePayItem(context, id) {
    await lockPayroll(context);
    const item = await getPayItem(context, id);
    if (!item.canDelete) {
        throw new RuleError('in_use', 'This is part of a closed payroll, so it can’t be deleted');
    }
    await deleteRecord(context, PAY_ITEM, await lockRecord(context, PAY_ITEM, id), {
        summary: `deleted ${describeItem(item, item.employeeName)}`,
    });
}
