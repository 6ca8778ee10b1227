import { toMonth } from '@mohar/core/dates.js';
import { formatMonth, formatPaise } from '@mohar/core/format.js';
import { computeEmi, planSchedule } from '@mohar/core/loans.js';
import { toPaise } from '@mohar/core/money.js';
import { describeDecision } from '#areas/approvals/approvals.service.js';
import { getReferencedEmployee } from '#areas/employees/directory.service.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import {
    assertFound,
    assertVersion,
    createId,
    insertRecord,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, ForbiddenError, RuleError } from '#platform/errors.js';
import {
    findFirstOpenMonth,
    getLoan,
    listRemainingInstallments,
    selectLoans,
} from './loans.queries.js';
import { LOAN, repayPrincipal, skipMonth } from './repayments.service.js';

const WRONG_STATUS_MESSAGES = {
    requested: 'This loan has already been decided',
    approved: 'This loan isn’t waiting to be paid out',
    active: 'This loan isn’t being repaid',
};

async function lockLoan(context, { id, version }, expectedStatus) {
    const loan = assertFound(
        await selectLoans(context).where('loans.id', id).forNoKeyUpdate('loans').first(),
    );
    if (!(expectedStatus === 'requested' ? loan.canDecide : loan.canManage)) {
        throw new ForbiddenError();
    }
    assertVersion(loan, version);
    if (loan.status !== expectedStatus) {
        throw new RuleError('wrong_status', WRONG_STATUS_MESSAGES[expectedStatus]);
    }
    return loan;
}

function assertEmployed({ employeeStatus, employeeName }) {
    if (employeeStatus !== 'active') {
        throw new RuleError(
            'employee_exited',
            `${employeeName} has left, so no EMI could be taken`,
        );
    }
}

/** A submitted run is frozen, so the EMI on its line must not change. */
async function assertNoFrozenRun(context, months) {
    const run = await selectFrom(context, 'payrollRuns')
        .whereIn('status', ['submitted', 'approved'])
        .whereIn('month', months)
        .first('month');
    if (run) {
        throw new RuleError(
            'run_frozen',
            `The run for ${formatMonth(run.month)} is submitted. Lock it or send it back first.`,
        );
    }
}

async function listScheduledMonths(context, loan, kind) {
    return listRemainingInstallments(context, loan, await findFirstOpenMonth(context))
        .filter((entry) => entry.kind === kind)
        .map((entry) => entry.month);
}

async function updateLoan(context, loan, changes, audit) {
    await updateRecord(context, LOAN, loan, changes, audit);
    return getLoan(context, loan.id);
}

function decideLoan(context, loan, changes, { action, verb }) {
    const summary = `${verb} ${loan.employeeName}’s loan`;
    return updateLoan(
        context,
        loan,
        { ...changes, decidedBy: context.actor.id, decidedAt: context.now },
        {
            action,
            summary: describeDecision(context, loan.employeeId, summary),
            note: changes.reason,
        },
    );
}

/** Returns the new loan's id. */
export async function requestLoan(context, employee, { principal, ...terms }) {
    if (employee.status !== 'active') {
        throw new FieldError({ employeeId: 'Only an active employee can take a loan' });
    }
    const beneficiary = context.actor.kind === 'employee' ? '' : ` for ${employee.name}`;
    const loan = await insertRecord(
        context,
        LOAN,
        { ...terms, employeeId: employee.id, principalPaise: toPaise(principal) },
        { summary: `requested a loan${beneficiary}` },
    );
    return loan.id;
}

export async function createLoan(context, { employeeId, ...values }) {
    const employee = await getReferencedEmployee(context, employeeId);
    return getLoan(context, await requestLoan(context, employee, values));
}

export async function approveLoan(context, { id, version, ...changedTerms }) {
    const loan = await lockLoan(context, { id, version }, 'requested');
    assertEmployed(loan);
    const changes = {
        ...changedTerms,
        status: 'approved',
        emiPaise: computeEmi({ ...loan, ...changedTerms }),
        outstandingPaise: loan.principalPaise,
    };
    return decideLoan(context, loan, changes, { action: 'approve', verb: 'approved' });
}

export async function rejectLoan(context, { reason, ...reference }) {
    const loan = await lockLoan(context, reference, 'requested');
    const changes = { status: 'rejected', reason };
    return decideLoan(context, loan, changes, { action: 'reject', verb: 'rejected' });
}

export async function cancelLoan(context, { reason, ...reference }) {
    const loan = await lockLoan(context, reference, 'approved');
    const changes = { status: 'rejected', reason, outstandingPaise: 0 };
    return decideLoan(context, loan, changes, { action: 'cancel', verb: 'cancelled' });
}

export async function disburseLoan(context, { firstEmiMonth, ...reference }) {
    const loan = await lockLoan(context, reference, 'approved');
    assertEmployed(loan);
    const firstOpenMonth = await findFirstOpenMonth(context);
    if (firstEmiMonth < firstOpenMonth) {
        throw new FieldError({
            firstEmiMonth: `That month is locked. Choose ${formatMonth(firstOpenMonth)} or later.`,
        });
    }
    return updateLoan(
        context,
        loan,
        { status: 'active', firstEmiMonth, disbursedOn: context.today },
        { action: 'disburse', summary: `paid out ${loan.employeeName}’s loan` },
    );
}

/** The EMI stays as it is, so the loan ends sooner. */
export async function prepayLoan(context, { amount, ...reference }) {
    const loan = await lockLoan(context, reference, 'active');
    const principalPaise = toPaise(amount);
    if (principalPaise > loan.outstandingPaise) {
        throw new FieldError({
            amount: `Only ${formatPaise(loan.outstandingPaise)} is outstanding`,
        });
    }
    await assertNoFrozenRun(context, await listScheduledMonths(context, loan, 'due'));
    await repayPrincipal(
        context,
        loan,
        { kind: 'prepayment', month: toMonth(context.today), principalPaise },
        { action: 'prepay', summary: `recorded a prepayment on ${loan.employeeName}’s loan` },
    );
    return getLoan(context, loan.id);
}

export async function skipEmi(context, { month, reason, ...reference }) {
    const loan = await lockLoan(context, reference, 'active');
    if (!(await listScheduledMonths(context, loan, 'due')).includes(month)) {
        throw new FieldError({ month: `No EMI is due in ${formatMonth(month)}` });
    }
    await assertNoFrozenRun(context, [month]);
    await skipMonth(context, loan, { month, reason });
    return getLoan(context, loan.id);
}

export async function restoreEmi(context, { month, reason, ...reference }) {
    const loan = await lockLoan(context, reference, 'active');
    if (!(await listScheduledMonths(context, loan, 'skipped')).includes(month)) {
        throw new FieldError({ month: `${formatMonth(month)} has no skipped EMI to restore` });
    }
    await assertNoFrozenRun(context, [month]);
    const summary = `restored the EMI for ${formatMonth(month)} on ${loan.employeeName}’s loan`;
    return updateLoan(
        context,
        loan,
        { skippedMonths: loan.skippedMonths.filter((skippedMonth) => skippedMonth !== month) },
        { action: 'restore', summary, note: reason },
    );
}

/** Counts the scheduled installments that bring the balance nearest to `loan.outstandingPaise`. */
function estimatePaidEmiCount(loan) {
    const paidInstallments = planSchedule(loan, loan.firstEmiMonth).filter(
        (entry) =>
            !entry.isLast &&
            entry.outstandingAfterPaise + entry.principalPaise / 2 >= loan.outstandingPaise,
    );
    return paidInstallments.length;
}

/**
 * Bulk-adds loans that were paid out before the company moved in. Each is `{ employeeId,
 * principalPaise, ratePct, tenureMonths, outstandingPaise, firstEmiMonth, emiPaise? }`, where
 * `firstEmiMonth` is the first run to deduct from. The caller validates and records the audit entry.
 */
export function addRunningLoans(context, loans) {
    const rows = loans.map((loan) => ({
        id: createId(),
        ...loan,
        status: 'active',
        emiPaise: loan.emiPaise ?? computeEmi(loan),
        paidEmiCount: estimatePaidEmiCount(loan),
        createdAt: context.now,
        updatedAt: context.now,
    }));
    return insertRows(context, LOAN.table, rows);
}

/** A granted loan's amounts stay, because they are payroll records. */
export async function eraseLoanDetails(context, { employeeId }) {
    await selectFrom(context, LOAN.table)
        .where({ employeeId })
        .whereIn('status', ['requested', 'rejected'])
        .delete();
    await selectFrom(context, LOAN.table)
        .where({ employeeId })
        .update({ purpose: null, reason: null });
}
