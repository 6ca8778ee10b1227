import { formatMonth, formatNumber, formatPaise, formatRupees } from '@mohar/core/format.js';
import { computeEmi, computeNextInstallment } from '@mohar/core/loans.js';
import { toPaise } from '@mohar/core/money.js';
import { addRunningLoans } from '#areas/loans/loans.service.js';
import { LOAN } from '#areas/loans/repayments.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { createId, recordChange } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { loadOpenMonth } from './open-month.js';
import { matchEmployeesByCode, loadRowsByEmployee } from './people.queries.js';

const TERM_FIELDS = ['principalPaise', 'ratePct', 'tenureMonths'];

function selectPaidOutLoans(context) {
    const repaidPaise = selectFrom(context, 'loanRepayments')
        .where('loanId', context.db.ref('loans.id'))
        .select(context.db.raw('coalesce(sum(principal_paise), 0)'));
    return selectFrom(context, 'loans')
        .whereIn('status', ['active', 'closed'])
        .select('*', { repaidPaise });
}

/** A stored loan is the same one if its terms agree, and so does its balance now or when it was added. */
function isAlreadyStored(loan, storedLoans) {
    const sameTerms = storedLoans.filter((stored) =>
        TERM_FIELDS.every((field) => stored[field] === loan[field]),
    );
    const hasSameBalance = ({ outstandingPaise, repaidPaise }) =>
        [outstandingPaise, outstandingPaise + repaidPaise].includes(loan.outstandingPaise);
    if (sameTerms.some((stored) => hasSameBalance(stored) && stored.emiPaise === loan.emiPaise)) {
        return true;
    }
    const running = sameTerms.find(({ status }) => status === 'active');
    if (running) {
        throw new FieldError({
            outstanding: `This loan is already in Mohar, with ${formatPaise(running.outstandingPaise)} outstanding and an EMI of ${formatPaise(running.emiPaise)}. An import can’t change it.`,
        });
    }
    return false;
}

function assertRepayable(employee, loan) {
    if (employee.status !== 'active') {
        throw new FieldError({ code: `${employee.name} isn’t active, so no EMI could be taken` });
    }
    if (loan.outstandingPaise > loan.principalPaise) {
        throw new FieldError({
            outstanding:
                'This is more than the loan amount. Give the principal that is left, without interest.',
        });
    }
    if (computeNextInstallment({ ...loan, paidEmiCount: 0 }).principalPaise <= 0) {
        throw new FieldError({ emi: 'This EMI doesn’t cover a month’s interest' });
    }
}

export async function createLoanImporter(context, run) {
    const { openMonth, assertMonthOpen } = await loadOpenMonth(context, run);

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        const listLoans = await loadRowsByEmployee(selectPaidOutLoans(context), employeeIds);
        return ({
            code,
            principal,
            ratePct,
            tenureMonths,
            outstanding,
            emi,
            firstEmiMonth = openMonth,
            purpose = null,
        }) => {
            const employee = getEmployee(code);
            const terms = { principalPaise: toPaise(principal), ratePct, tenureMonths };
            const loan = {
                employeeId: employee.id,
                ...terms,
                outstandingPaise: toPaise(outstanding),
                emiPaise: emi ? toPaise(emi) : computeEmi(terms),
                firstEmiMonth,
                purpose,
            };
            if (isAlreadyStored(loan, listLoans(employee))) {
                return { after: {} };
            }
            assertRepayable(employee, loan);
            assertMonthOpen('firstEmiMonth', firstEmiMonth);
            return {
                title: employee.name,
                getDescription: () =>
                    `${employee.code} · ${formatRupees(outstanding)} outstanding at ${formatNumber(ratePct)}%\n${formatPaise(loan.emiPaise)} a month from ${formatMonth(firstEmiMonth)}`,
                after: loan,
            };
        };
    }

    function savePlans(plans) {
        const loans = plans.map(({ after }) => ({ id: createId(), ...after }));
        loans.forEach((after, index) => {
            const summary = `added ${plans[index].title}’s running loan`;
            recordChange(context, LOAN, { action: 'create', summary, before: null, after });
        });
        return addRunningLoans(context, loans);
    }

    return {
        getKey: ({ code, principal, ratePct, tenureMonths }) => [
            code,
            principal,
            ratePct,
            tenureMonths,
        ],
        keyField: 'code',
        keyLabel: 'code, amount, rate and tenure',
        loadPlanner,
        savePlans,
    };
}
