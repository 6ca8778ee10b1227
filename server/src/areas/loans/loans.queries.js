import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { planSchedule, projectSchedule } from '@mohar/core/loans.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { buildLoanDeciderCondition } from '#areas/approvals/approvals.service.js';
import { countPendingLoans } from '#areas/approvals/pending-counts.service.js';
import { selectWithEmployee, whereMatchesEveryTerm } from '#areas/employees/directory.service.js';
import {
    countRows,
    fetchPage,
    buildJoin,
    selectFrom,
    whereDefined,
} from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';

const BORROWER_IS_HR = `exists (
    select from users borrower
    where borrower.company_id = loans.company_id and borrower.employee_id = loans.employee_id
        and borrower.role = 'hr'
)`;

function buildDeciderCondition(context) {
    return buildLoanDeciderCondition(context, 'loans.principalPaise');
}

/** Paying out, prepaying and skipping: HR at any amount, and a leader for HR's own loans. */
function buildServicerCondition(context) {
    const { db, actor } = context;
    const isIndependent = buildLoanDeciderCondition(context, db.raw('cast(0 as bigint)'));
    return actor.role === 'hr'
        ? isIndependent
        : db.raw(`(? and ${BORROWER_IS_HR})`, [isIndependent]);
}

export function selectLoans(context) {
    const { db } = context;
    return selectWithEmployee(context, 'loans')
        .leftJoin(...buildJoin('users as deciders', 'loans.decidedBy'))
        .select(
            'deciders.name as decidedByName',
            'employees.status as employeeStatus',
            db.raw('? as can_decide', [buildDeciderCondition(context)]),
            db.raw('? as can_manage', [buildServicerCondition(context)]),
        );
}

export function listLoans(context, { q, status, employeeId, ...page }) {
    const query = selectLoans(context)
        .modify(whereDefined, { 'loans.status': status, 'loans.employeeId': employeeId })
        .modify(whereMatchesEveryTerm, q);
    return fetchPage(query, page, ['loans.id'], status === 'requested' ? 'asc' : 'desc');
}

/** Returns the month after the last locked run, or null before the first lock. */
export async function findFirstOpenMonth(context) {
    const [{ month }] = await selectFrom(context, 'payrollRuns')
        .where({ status: 'locked' })
        .max('month as month');
    return month && shiftMonth(month, 1);
}

/** Before the loan is paid out, the months are only an illustration. */
export function listRemainingInstallments(context, loan, firstOpenMonth) {
    if (loan.status === 'requested' || loan.status === 'approved') {
        return planSchedule(loan, firstOpenMonth ?? toMonth(context.today));
    }
    const hasStarted = firstOpenMonth > loan.firstEmiMonth;
    return projectSchedule(loan, hasStarted ? firstOpenMonth : loan.firstEmiMonth);
}

export async function getLoan(context, id) {
    const loan = assertFound(await selectLoans(context).where('loans.id', id).first());
    const repayments = await selectFrom(context, 'loanRepayments')
        .where({ loanId: id })
        .orderBy('id')
        .select(
            'id',
            'kind',
            'month',
            'runId',
            'principalPaise',
            'interestPaise',
            'outstandingAfterPaise',
            context.db.raw('principal_paise + interest_paise as amount_paise'),
        );
    const firstOpenMonth = await findFirstOpenMonth(context);
    const schedule = listRemainingInstallments(context, loan, firstOpenMonth);
    return { ...loan, firstOpenMonth, repayments, schedule };
}

export async function getLoansSummary(context) {
    if (!HR_AND_LEADERS.includes(context.actor.role)) {
        return undefined;
    }
    const [pendingCount, undisbursedCount] = await Promise.all([
        countPendingLoans(context),
        countRows(selectFrom(context, 'loans').where({ status: 'approved' })),
    ]);
    return { loans: { pendingCount, undisbursedCount } };
}
