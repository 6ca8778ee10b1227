import { getMonthEnd } from '@mohar/core/dates.js';
import { LINE_STATUSES } from '@mohar/core/payroll/labels.js';
import { NO_BANK_CODE } from '@mohar/core/payroll/summary.js';
import { findMatchingEmployeeIds } from '#areas/employees/matching.service.js';
import {
    fetchPage,
    selectFrom,
    whereContainsEveryTerm,
    whereDefined,
} from '#platform/database/queries.js';
import { presentLine } from './payslips.service.js';
import { selectPendingLeave, selectUnsettledLeavers } from './review-items.js';

const SORT_COLUMNS = ['sortRank', 'employeeName', 'employeeId'];
// Up to this many lookups cost less than reading a large run in order as far as a late name.
const MAX_LOOKUP_COUNT = 5_000;

/** A subquery, because with a join the planner sorts the whole run instead of reading its index. */
export function selectWithDepartmentName(query, context) {
    const departmentName = selectFrom(context, 'departments')
        .whereRaw('departments.id = payslip_lines.department_id')
        .select('name');
    query.select('payslipLines.*', departmentName.as('departmentName'));
}

function whereTagged(query, tag) {
    query.whereNotNull('tags').whereRaw('? = any(tags)', [tag]);
}

/** Last month's leavers have no line in `run`, so their last lines stand for them. */
function selectLeaverLines(context, run) {
    const absentEmployeeIds = selectFrom(context, 'employees')
        .whereRaw("(status <> 'active' or join_date > ?)", [getMonthEnd(run.month)])
        .select('id');
    const formerLines = selectFrom(context, 'payslipLines')
        .where({ month: run.summary?.previousMonth ?? null })
        .whereRaw('employee_id = any(array ?)', [absentEmployeeIds])
        .whereNot({ netPaise: 0 })
        .whereNotExists(
            context
                .db('payslipLines as later')
                .where({ 'later.companyId': context.companyId, 'later.month': run.month })
                .whereRaw('later.employee_id = payslip_lines.employee_id'),
        );
    const currentLines = selectFrom(context, 'payslipLines')
        .where({ runId: run.id })
        .modify(whereTagged, 'leavers');
    return context.db.from(currentLines.unionAll(formerLines, true).as('payslipLines'));
}

// Few people are found fastest by the primary key, and many by reading the run in order.
function selectLines(context, run, { cause, employeeIds }) {
    const query =
        cause === 'leavers'
            ? selectLeaverLines(context, run)
            : selectFrom(context, 'payslipLines')
                  .where(employeeIds ? { month: run.month } : { runId: run.id })
                  .modify((lines) => cause && whereTagged(lines, cause));
    return employeeIds ? query.whereRaw('employee_id = any(?)', [employeeIds]) : query;
}

function whereFlagged(query, flag) {
    if (flag === 'changed') {
        whereTagged(query, flag);
    } else if (flag) {
        query.where({ sortRank: LINE_STATUSES.indexOf(flag) });
    }
}

function whereInReview(query, context, run, review) {
    if (review === 'sharedAccount') {
        query.whereIn('employeeId', run.summary?.sharedAccount.employeeIds ?? []);
    } else if (review === 'pendingLeave') {
        query.whereIn('employeeId', selectPendingLeave(context, run.month).select('employeeId'));
    } else if (review === 'unsettledLeaver') {
        query.whereIn('employeeId', selectUnsettledLeavers(context, run.month).select('id'));
    } else if (review) {
        whereTagged(query, review);
    }
}

function wherePaidThrough(query, bankCode) {
    if (bankCode) {
        query
            .whereNot({ payablePaise: 0 })
            .where((bank) =>
                bankCode === NO_BANK_CODE
                    ? bank.whereNull('ifsc')
                    : bank.whereLike('ifsc', `${bankCode}%`),
            );
    }
}

function getCauseAmountPaise(run, line, cause) {
    return line.runId === run.id
        ? line.details.causes.find((entry) => entry.cause === cause).amountPaise
        : -line.netPaise;
}

/** Returns a page of the run's lines: blocked ones first, then held ones, each by name. */
export async function fetchLinePage(
    context,
    run,
    { q, flag, cause, review, bank, departmentId, employeeId, ...page },
) {
    const employeeIds = q ? await findMatchingEmployeeIds(context, q, MAX_LOOKUP_COUNT) : null;
    const query = selectLines(context, run, { cause, employeeIds })
        .modify(selectWithDepartmentName, context)
        .modify(whereDefined, { departmentId, employeeId })
        .modify(whereContainsEveryTerm, ['employeeName', 'employeeCode'], employeeIds ? '' : q)
        .modify(whereFlagged, flag)
        .modify(whereInReview, context, run, review)
        .modify(wherePaidThrough, bank);
    const { items, nextCursor } = await fetchPage(query, page, SORT_COLUMNS);
    return {
        items: items.map((line) => ({
            ...presentLine(line),
            ...(cause && { causeAmountPaise: getCauseAmountPaise(run, line, cause) }),
        })),
        nextCursor,
    };
}
