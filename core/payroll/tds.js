// The year's projected tax, and this month's share of it.
import { sumBy } from '../collections.js';
import { computeAnnualTax } from './annual-tax.js';
import { computePf } from './contributions.js';
import { computeOldRegimeDeductions } from './old-regime.js';
import { isItemDue } from './pay-items.js';
import { getAgeOn } from './periods.js';
import { estimatePt } from './professional-tax.js';
import { roundToRupee } from './rounding.js';
import { computeSalary, projectSalary } from './salary.js';

const NO_FIGURES = { salaryPaise: 0, tdsPaise: 0 };

function projectEarnings(period, { items, history }) {
    return sumBy(items, (item) =>
        item.kind === 'earning'
            ? item.amountPaise *
              period.futurePeriods.filter((other) => isItemDue(item, other, history)).length
            : 0,
    );
}

function projectOldRegimeYear(period, { employee, history }, toDate) {
    const { basicPaise, hraPaise, pfEmpPaise, ptPaise, options, ptBasisPaise = 0 } = toDate;
    const year = { basicPaise, hraPaise, pfEmpPaise, ptPaise };
    for (const other of period.projectedPeriods) {
        const salary = computeSalary(other, history);
        year.basicPaise += salary.basicPaise;
        year.hraPaise += salary.hraPaise;
        year.pfEmpPaise += computePf(other, {
            history,
            options,
            salary,
            earningsPaise: 0,
        }).pfEmpPaise;
        year.ptPaise += estimatePt(other, { employee, history, salary }, ptBasisPaise);
    }
    return year;
}

/** Figures for `periods` if the salary on file was paid and its tax was deducted evenly. */
function projectEarlierFigures(period, periods, history, getTaxPaise) {
    const { grossPaise, monthCount } = projectSalary(periods, history);
    if (monthCount === 0) {
        return undefined;
    }
    const year = projectSalary(period.yearPeriods, history);
    const tdsPaise = roundToRupee(getTaxPaise(year.grossPaise) * monthCount, year.monthCount);
    return { salaryPaise: grossPaise, tdsPaise, isProjected: true };
}

/**
 * Returns computeAnnualTax's result for the year's projected pay, with `deductedPaise` before this
 * month and the `monthCount` that is left. `toDate` holds the year's sums including this month,
 * and `tdsBeforePaise`. `input.taxYear` is `{ regime, declarations, opening, previousEmployer }`.
 */
export function projectYearTax(period, input, toDate) {
    const { employee, history, taxYear } = input;
    const table = period.rates.tax;
    const regime = taxYear?.regime ?? 'new';
    const age = getAgeOn(employee.birthDate, period.yearEnd);
    const taxpayer = { regime, age, hasPan: employee.hasPan };
    const deductions =
        regime === 'old'
            ? computeOldRegimeDeductions(table, {
                  declarations: taxYear.declarations ?? {},
                  age,
                  year: projectOldRegimeYear(period, input, toDate),
              })
            : undefined;
    const deductionsPaise = deductions ? sumBy(Object.values(deductions), Number) : 0;
    const previousEmployer = taxYear?.previousEmployer ?? NO_FIGURES;
    const computeTaxOn = (payPaise) =>
        computeAnnualTax(table, taxpayer, payPaise + previousEmployer.salaryPaise, deductionsPaise);
    const getOwnTaxPaise = (payPaise) =>
        Math.max(0, computeTaxOn(payPaise).taxPaise - previousEmployer.tdsPaise);

    const opening =
        taxYear?.opening ??
        projectEarlierFigures(period, period.openingPeriods, history, getOwnTaxPaise);
    const skipped =
        projectEarlierFigures(period, period.skippedPeriods, history, getOwnTaxPaise) ?? NO_FIGURES;
    const future = projectSalary(period.futurePeriods, history);
    const futurePaise = skipped.salaryPaise + future.grossPaise + projectEarnings(period, input);
    return Object.assign(
        computeTaxOn((opening?.salaryPaise ?? 0) + toDate.taxablePaise + futurePaise),
        {
            regime,
            age,
            deductions,
            opening,
            previousEmployer: taxYear?.previousEmployer ?? undefined,
            deductedPaise:
                previousEmployer.tdsPaise +
                (opening?.tdsPaise ?? 0) +
                skipped.tdsPaise +
                toDate.tdsBeforePaise,
            monthCount: 1 + future.monthCount,
        },
    );
}

/** This month's even share of the tax still to deduct, never below 0. */
export function computeTdsShare({ taxPaise, deductedPaise, monthCount }) {
    return Math.max(0, roundToRupee(taxPaise - deductedPaise, monthCount));
}
