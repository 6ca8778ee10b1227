import { countDaysInMonth } from '../../dates.js';
import {
    formatCount,
    formatMonth,
    formatPaise,
    formatRupees,
    formatShortMonth,
} from '../../format.js';
import { DAYS_PER_MONTH, GRATUITY_DAYS_PER_MONTH } from '../exit-pay.js';
import { sumComponents } from '../salary.js';
import { createRow, describeSource, explainSum } from './steps.js';

/** `field` is 'basicPaise', 'hraPaise' or 'allowancePaise'. */
export function explainComponent(line, field) {
    const dayCount = countDaysInMonth(line.month);
    const { segments } = line.details;
    if (!segments) {
        return explainSum(
            [createRow('Monthly amount', line[field])],
            `${dayCount} of ${dayCount} days paid`,
        );
    }
    const steps = segments.map(({ firstDay, lastDay, paidDays, unpaidDays, salary }) => ({
        rows: [
            createRow(
                `${firstDay}–${lastDay} ${formatShortMonth(line.month)}${unpaidDays > 0 ? `, less ${formatCount(unpaidDays, 'day')} of unpaid leave` : ''}`,
            ),
            createRow(
                `${formatPaise(salary[field])} × ${paidDays} ÷ ${dayCount} days`,
                Math.round((salary[field] * paidDays) / dayCount),
            ),
        ],
    }));
    return { steps, result: createRow(`${line.paidDays} of ${dayCount} days paid`, line[field]) };
}

export function explainArrears(line) {
    const { arrears } = line.details;
    const steps = arrears.map((entry) => ({
        rows: [
            createRow(
                `Due for ${formatMonth(entry.month)}, ${formatCount(entry.paidDays, 'paid day')}`,
                entry.paidPaise + sumComponents(entry),
            ),
            createRow('Already paid', -entry.paidPaise),
        ],
        total: createRow('Difference', sumComponents(entry)),
    }));
    return {
        subtitle: 'from changes dated in locked months',
        steps,
        result: createRow(
            `Difference over ${formatCount(arrears.length, 'month')}`,
            line.arrearsPaise,
        ),
    };
}

export function explainItem({ kind, reason, amountPaise, isRecurring }) {
    const treatment =
        kind === 'earning' ? 'Part of gross, and taxed as salary' : 'Taken from pay after tax';
    return explainSum(
        [createRow(reason, amountPaise), createRow(treatment)],
        `${isRecurring ? 'Recurring' : 'One-off'} ${kind}`,
    );
}

export function explainGratuity({ details: { exitPay } }, rates) {
    const rate = rates.exit;
    const formula = `${formatPaise(exitPay.wagesPaise)} × ${rate.gratuityDaysPerYear} ÷ ${GRATUITY_DAYS_PER_MONTH} × ${formatCount(exitPay.countedYears, 'year')}`;
    const rows = [
        createRow(
            `${formatCount(exitPay.fullYears, 'full year')} served; over six months more counts as a year`,
        ),
        createRow(formula, exitPay.uncappedGratuityPaise),
        createRow(
            `Above the limit of ${formatRupees(rate.maxGratuity)}`,
            exitPay.gratuityPaise - exitPay.uncappedGratuityPaise,
        ),
    ];
    return { ...explainSum(rows, 'Gratuity, tax-free'), source: describeSource(rate) };
}

export function explainLeaveEncashment({ details: { exitPay } }) {
    return explainSum(
        [
            createRow('Tax-free part', exitPay.taxFreeEncashmentPaise),
            createRow(
                'Taxed as salary',
                exitPay.leaveEncashmentPaise - exitPay.taxFreeEncashmentPaise,
            ),
        ],
        `Basic ${formatPaise(exitPay.monthlyBasicPaise)} ÷ ${DAYS_PER_MONTH} × ${formatCount(exitPay.encashedDays, 'day')}`,
    );
}

export function explainNoticeRecovery({ details: { exitPay } }) {
    const formula = `Gross ${formatPaise(exitPay.monthlyGrossPaise)} ÷ ${DAYS_PER_MONTH} × ${formatCount(exitPay.noticeShortfallDays, 'day')}`;
    return explainSum([createRow(formula, exitPay.noticeRecoveryPaise)], 'Notice not served');
}
