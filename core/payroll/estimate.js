import { computeAnnualTax, getNilLimitPaise } from './annual-tax.js';
import {
    computeEsi,
    computePf,
    DEFAULT_CONTRIBUTION_OPTIONS,
    getContributionOptions,
} from './contributions.js';
import { createPeriod } from './periods.js';
import { estimatePt } from './professional-tax.js';
import { roundToRupee } from './rounding.js';
import { computeSalary, sumComponents } from './salary.js';

const TAXPAYER = { regime: 'new', age: 0, hasPan: true };

/** Returns the inputs of computePf and computeEsi for a whole month on `monthlySalary`. */
export function createFullMonthInputs(period, employee, monthlySalary) {
    const history = {
        employments: [{ joinDate: period.start, lastDay: null }],
        salaries: [monthlySalary],
        unpaidLeave: [],
    };
    return {
        history,
        options: getContributionOptions(period, employee, history),
        salary: computeSalary(period, history),
        earningsPaise: 0,
    };
}

function addDefaultOptions(employee) {
    return Object.assign({}, DEFAULT_CONTRIBUTION_OPTIONS, employee);
}

/** Returns a function from a `salary`, as in estimateMonthlyPay, to the employer's PF and ESI on it. */
export function createEmployerCostEstimator({ month, rates, employee }) {
    const period = createPeriod(month, rates);
    const employeeWithOptions = addDefaultOptions(employee);
    return function estimateEmployerCostPaise(salary) {
        const inputs = createFullMonthInputs(period, employeeWithOptions, salary);
        return computePf(period, inputs).pfErPaise + computeEsi(period, inputs).esiErPaise;
    };
}

/**
 * Estimates a whole month on `salary` (`{ basicPaise, hraPaise, allowancePaise }`), with a twelfth
 * of the new regime's tax on twelve such months. `employee` needs only `state`.
 */
export function estimateMonthlyPay({ month, rates, employee, salary }) {
    const period = createPeriod(month, rates);
    const inputs = createFullMonthInputs(period, addDefaultOptions(employee), salary);
    const grossPaise = sumComponents(inputs.salary);
    const { pfEmpPaise, pfErPaise } = computePf(period, inputs);
    const { esiEmpPaise, esiErPaise } = computeEsi(period, inputs);
    const tax = rates.tax && computeAnnualTax(rates.tax, TAXPAYER, 12 * grossPaise);
    const incomeAboveNilLimitPaise = tax
        ? tax.incomePaise - getNilLimitPaise(rates.tax, TAXPAYER)
        : 0;
    const ptPaise = estimatePt(period, { ...inputs, employee }, incomeAboveNilLimitPaise);
    const tdsPaise = tax && rates.schemes.includes('TDS') ? roundToRupee(tax.taxPaise, 12) : 0;
    const netPaise = grossPaise - pfEmpPaise - esiEmpPaise - ptPaise - tdsPaise;
    return {
        grossPaise,
        pfEmpPaise,
        pfErPaise,
        esiEmpPaise,
        esiErPaise,
        ptPaise,
        tdsPaise,
        netPaise,
    };
}
