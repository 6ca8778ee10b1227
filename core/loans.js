// Reducing-balance loans. An EMI and each month's interest are whole rupees.
import { shiftMonth } from './dates.js';
import { PAISE_PER_RUPEE } from './money.js';

function roundToRupee(paise) {
    return Math.round(paise / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

/** EMI = P·r(1+r)^n / ((1+r)^n − 1), where r is the monthly rate. A rate of 0 gives P/n. */
export function computeEmi({ principalPaise, ratePct, tenureMonths }) {
    const monthlyRate = ratePct / 100 / 12;
    const growth = (1 + monthlyRate) ** tenureMonths;
    const exactPaise =
        ratePct === 0
            ? principalPaise / tenureMonths
            : (principalPaise * monthlyRate * growth) / (growth - 1);
    return Math.max(roundToRupee(exactPaise), PAISE_PER_RUPEE);
}

/** The last installment absorbs the rounding, so the loan closes at exactly 0. */
export function computeNextInstallment(loan) {
    const { outstandingPaise, emiPaise, ratePct, tenureMonths, paidEmiCount } = loan;
    // Integer basis points keep a half-rupee boundary exact.
    const interestPaise = roundToRupee((outstandingPaise * Math.round(ratePct * 100)) / 120_000);
    const payoffPaise = outstandingPaise + interestPaise;
    const number = paidEmiCount + 1;
    const isLast = number >= tenureMonths || payoffPaise <= emiPaise;
    const amountPaise = isLast ? payoffPaise : emiPaise;
    return {
        number,
        isLast,
        amountPaise,
        interestPaise,
        principalPaise: amountPaise - interestPaise,
        outstandingAfterPaise: payoffPaise - amountPaise,
    };
}

/**
 * Projects the remaining installments from `firstMonth`. A month in `loan.skippedMonths` takes no
 * EMI and accrues no interest, so it moves the rest of the schedule by a month.
 */
export function projectSchedule(loan, firstMonth) {
    const entries = [];
    let { outstandingPaise, paidEmiCount } = loan;
    for (let month = firstMonth; outstandingPaise > 0; month = shiftMonth(month, 1)) {
        if (loan.skippedMonths.includes(month)) {
            entries.push({ kind: 'skipped', month });
        } else {
            const installment = computeNextInstallment({ ...loan, outstandingPaise, paidEmiCount });
            entries.push({ kind: 'due', month, ...installment });
            outstandingPaise = installment.outstandingAfterPaise;
            paidEmiCount = installment.number;
        }
    }
    return entries;
}

/** Returns the installments of a loan on `terms` from its start, when `firstMonth` is its first. */
export function planSchedule(terms, firstMonth) {
    const loan = {
        ...terms,
        emiPaise: terms.emiPaise ?? computeEmi(terms),
        outstandingPaise: terms.principalPaise,
        paidEmiCount: 0,
        skippedMonths: [],
    };
    return projectSchedule(loan, firstMonth);
}
