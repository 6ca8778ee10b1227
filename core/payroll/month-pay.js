// One employee's gross and statutory deductions for a run's month.
import { sumBy } from '../collections.js';
import { getNilLimitPaise } from './annual-tax.js';
import { addContributionArrears, sumArrears } from './arrears.js';
import { computeEsi, computePf, getContributionOptions } from './contributions.js';
import { listDueItems, sumItems } from './pay-items.js';
import { computePt } from './professional-tax.js';
import { computeSalary, sumComponents } from './salary.js';
import { computeTdsShare, projectYearTax } from './tds.js';

const NO_EXIT_PAY = {
    leaveEncashmentPaise: 0,
    taxFreeEncashmentPaise: 0,
    gratuityPaise: 0,
    noticeRecoveryPaise: 0,
    loanBalancePaise: 0,
};
const START_OF_YEAR = {
    ytdBasicPaise: 0,
    ytdHraPaise: 0,
    ytdGrossPaise: 0,
    ytdTaxablePaise: 0,
    ytdPfEmpPaise: 0,
    ytdEsiEmpPaise: 0,
    ytdPtPaise: 0,
    ytdTdsPaise: 0,
    ytdNetPaise: 0,
};

export function computeEarnings(period, input) {
    const salary = computeSalary(period, input.history);
    const items = listDueItems(period, input);
    const exitPay = input.settlement?.exitPay ?? NO_EXIT_PAY;
    const earningsPaise = sumItems(items, 'earning');
    const arrearsPaise = sumBy(input.arrears, sumComponents);
    const payPaise = sumComponents(salary) + arrearsPaise + earningsPaise;
    return {
        salary,
        items,
        exitPay,
        earningsPaise,
        arrearsPaise,
        payPaise,
        grossPaise: payPaise + exitPay.leaveEncashmentPaise + exitPay.gratuityPaise,
        taxablePaise: payPaise + exitPay.leaveEncashmentPaise - exitPay.taxFreeEncashmentPaise,
    };
}

/** `earnings` is the result of computeEarnings. */
export function computeStatutoryDeductions(period, input, earnings) {
    const { employee, history, previous, arrears } = input;
    const { salary, earningsPaise, payPaise } = earnings;
    const { schemes, tax: taxTable } = period.rates;
    const yearBefore = previous?.month >= period.yearFirstMonth ? previous : START_OF_YEAR;
    const halfYearBefore = previous?.month >= period.halfYearFirstMonth ? previous : null;
    const halfYearPayBeforePaise = halfYearBefore?.halfYearPayPaise ?? 0;
    const halfYearPtBeforePaise = halfYearBefore?.halfYearPtPaise ?? 0;

    const options = getContributionOptions(period, employee, history);
    const contributionInputs = {
        history,
        options,
        salary,
        earningsPaise,
        wasEsiCovered: halfYearBefore?.isEsiCovered,
    };
    const { pf, esi, excess, setOff } = addContributionArrears(
        computePf(period, contributionInputs),
        computeEsi(period, contributionInputs),
        input,
    );

    const toDate = {
        options,
        basicPaise:
            yearBefore.ytdBasicPaise + salary.basicPaise + sumArrears(arrears, 'basicPaise'),
        hraPaise: yearBefore.ytdHraPaise + salary.hraPaise + sumArrears(arrears, 'hraPaise'),
        taxablePaise: yearBefore.ytdTaxablePaise + earnings.taxablePaise,
        pfEmpPaise: yearBefore.ytdPfEmpPaise + pf.pfEmpPaise,
        ptPaise: yearBefore.ytdPtPaise,
        ptBasisPaise: 0,
        tdsBeforePaise: yearBefore.ytdTdsPaise,
    };
    const pt = computePt(period, {
        employee,
        history,
        salary,
        payPaise,
        halfYearPayBeforePaise,
        halfYearPtBeforePaise,
        ptBeforePaise: yearBefore.ytdPtPaise,
        projectedPeriods: period.projectedPeriods,
        getIncomeAboveNilLimit() {
            const taxBeforePt = projectYearTax(period, input, toDate);
            return taxBeforePt.incomePaise - getNilLimitPaise(taxTable, taxBeforePt);
        },
    });
    toDate.ptPaise += pt.ptPaise;
    toDate.ptBasisPaise = pt.basisPaise;

    const tax = taxTable && schemes.includes('TDS') ? projectYearTax(period, input, toDate) : null;
    // Tax is deducted from pay, so a month with too little pay leaves the rest to later months.
    const availablePaise = Math.max(
        0,
        earnings.grossPaise - pf.pfEmpPaise - esi.esiEmpPaise - pt.ptPaise,
    );
    const tdsPaise = tax ? Math.min(computeTdsShare(tax), availablePaise) : 0;
    return {
        options,
        pf,
        esi,
        pt,
        tax,
        excess,
        setOff,
        tdsPaise,
        yearBefore,
        toDate,
        halfYearPayPaise: halfYearPayBeforePaise + payPaise,
        halfYearPtPaise: halfYearPtBeforePaise + (pt.isHalfYearly ? pt.ptPaise : 0),
    };
}
