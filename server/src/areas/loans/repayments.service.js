// What payroll and final settlement need of loans. Each function runs a fixed number of queries.
import { indexBy, sumBy } from '@mohar/core/collections.js';
import { formatMonth } from '@mohar/core/format.js';
import { computeNextInstallment } from '@mohar/core/loans.js';
import { selectWithEmployee } from '#areas/employees/directory.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { createId, updateRecord } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';

export const LOAN = { table: 'loans', name: 'loan' };

function whereEmiIsDue(query, month) {
    query
        .where('loans.status', 'active')
        .where('loans.firstEmiMonth', '<=', month)
        .whereRaw("coalesce(loans.last_paid_month, '') < ?", [month])
        .whereRaw('? <> all(loans.skipped_months)', [month]);
}

function selectLockedLoans(context) {
    return selectWithEmployee(context, 'loans').orderBy('loans.id').forNoKeyUpdate('loans');
}

function createLoanChangedError(subject) {
    return new RuleError(
        'loan_changed',
        `A loan changed after this ${subject} was computed. Send it back and compute it again.`,
    );
}

function insertRepayments(context, repayments) {
    const rows = repayments.map((repayment) => ({
        id: createId(),
        createdAt: context.now,
        updatedAt: context.now,
        ...repayment,
    }));
    return insertRows(context, 'loanRepayments', rows);
}

/**
 * Returns the EMIs that the run of `month` deducts, for everyone or only `employeeIds`:
 * `{ loanId, employeeId, ratePct, tenureMonths, outstandingPaise, ...computeNextInstallment }`.
 */
export async function listDueEmis(context, { month, employeeIds }) {
    const query = selectFrom(context, 'loans').modify(whereEmiIsDue, month).orderBy('id');
    if (employeeIds) {
        query.whereRaw('employee_id = any(?)', [employeeIds]);
    }
    const loans = await query.select(
        'id as loanId',
        'employeeId',
        'ratePct',
        'tenureMonths',
        'outstandingPaise',
        'emiPaise',
        'paidEmiCount',
    );
    return loans.map((loan) => ({ ...loan, ...computeNextInstallment(loan) }));
}

/**
 * Takes `emis` (`{ loanId, amountPaise }`, as on the run's lines) off their loans when the run
 * locks. Throws if one is no longer due in that amount, so none is ever taken twice.
 */
export async function collectEmis(context, { runId, month, emis }) {
    const dueLoans = await selectLockedLoans(context)
        .modify(whereEmiIsDue, month)
        .whereRaw('loans.id = any(?)', [emis.map((emi) => emi.loanId)]);
    const loansById = indexBy(dueLoans, (loan) => loan.id);
    const monthLabel = formatMonth(month);
    const repayments = emis.map(({ loanId, amountPaise }) => {
        const loan = loansById.get(loanId);
        const installment = loan && computeNextInstallment(loan);
        if (installment?.amountPaise !== amountPaise) {
            throw createLoanChangedError('run');
        }
        const { principalPaise, interestPaise, outstandingAfterPaise } = installment;
        recordAudit(context, {
            action: 'collect',
            entity: LOAN.name,
            entityId: loanId,
            employeeId: loan.employeeId,
            summary: `took the EMI for ${monthLabel} on ${loan.employeeName}’s loan`,
            before: { outstandingPaise: loan.outstandingPaise },
            after: { outstandingPaise: outstandingAfterPaise },
        });
        const amounts = { principalPaise, interestPaise, outstandingAfterPaise };
        return { loanId, kind: 'emi', month, runId, ...amounts };
    });
    await insertRepayments(context, repayments);
    await context.db.raw(
        `update loans
         set outstanding_paise = repayment.outstanding_after_paise,
             status = case repayment.outstanding_after_paise when 0 then 'closed' else 'active' end,
             paid_emi_count = paid_emi_count + 1, last_paid_month = repayment.month,
             version = loans.version + 1, updated_at = :now
         from loan_repayments repayment
         where repayment.company_id = :companyId and repayment.run_id = :runId
             and loans.company_id = :companyId and loans.id = repayment.loan_id
             and loans.last_paid_month is distinct from repayment.month`,
        { companyId: context.companyId, runId, now: context.now },
    );
}

/** Skips every EMI that the employee owes in `month`. The caller checks that its run is open. */
export async function skipEmployeeEmis(context, { employeeId, month, reason }) {
    const loans = await selectLockedLoans(context)
        .modify(whereEmiIsDue, month)
        .where('loans.employeeId', employeeId);
    for (const loan of loans) {
        await skipMonth(context, loan, { month, reason });
    }
}

/** `loan` is the locked record, with its `employeeName`. */
export function skipMonth(context, loan, { month, reason }) {
    const summary = `skipped the EMI for ${formatMonth(month)} on ${loan.employeeName}’s loan`;
    return updateRecord(
        context,
        LOAN,
        loan,
        { skippedMonths: [...loan.skippedMonths, month].sort() },
        { action: 'skip', summary, note: reason },
    );
}

/** Repays principal outside a run. `loan` is the locked record; `kind` is the repayment's kind. */
export async function repayPrincipal(context, loan, { kind, month, principalPaise }, audit) {
    const outstandingPaise = loan.outstandingPaise - principalPaise;
    await insertRepayments(context, [
        {
            loanId: loan.id,
            kind,
            month,
            principalPaise,
            interestPaise: 0,
            outstandingAfterPaise: outstandingPaise,
        },
    ]);
    const status = outstandingPaise === 0 ? 'closed' : 'active';
    await updateRecord(context, LOAN, loan, { outstandingPaise, status }, audit);
}

/** Returns what the employee owes on the loans that were paid out to them, in paise. */
export async function getLoanOutstanding(context, employeeId) {
    const [{ total }] = await selectFrom(context, 'loans')
        .where({ employeeId, status: 'active' })
        .sum('outstandingPaise as total');
    return total ?? 0;
}

/** Closes the employee's loans. Throws unless `recoveredPaise` is all that is outstanding. */
export async function closeLoansOnSettlement(context, { employeeId, month, recoveredPaise }) {
    const loans = await selectLockedLoans(context).where({
        'loans.employeeId': employeeId,
        'loans.status': 'active',
    });
    if (sumBy(loans, (loan) => loan.outstandingPaise) !== recoveredPaise) {
        throw createLoanChangedError('settlement');
    }
    for (const loan of loans) {
        await repayPrincipal(
            context,
            loan,
            { kind: 'settlement', month, principalPaise: loan.outstandingPaise },
            {
                action: 'close',
                summary: `closed ${loan.employeeName}’s loan in their final settlement`,
            },
        );
    }
}
