// The tables that a new company starts on. Amounts are rupees. A later change in the law is added
// to updates.js, so that each company decides it.
import { INCOME_TAX_TABLES } from './income-tax-tables.js';
import { PROFESSIONAL_TAX_TABLES } from './professional-tax-tables.js';

/** A company's PF, ESI and gratuity tables always cover this month and later ones. */
export const EARLIEST_RUN_MONTH = '2023-04';

export const STARTING_RATE_TABLES = [
    {
        kind: 'pf',
        state: null,
        effectiveFrom: '2014-09-01',
        parameters: {
            ceiling: 15_000,
            employeePct: 12,
            employerPct: 12,
            epsPct: 8.33,
            epsEndAge: 58,
            edliPct: 0.5,
            adminPct: 0.5,
            minAdminCharge: 500,
        },
        source: 'Employees’ Provident Funds, Pension and Deposit-Linked Insurance Schemes',
    },
    {
        kind: 'esi',
        state: null,
        effectiveFrom: '2019-07-01',
        parameters: {
            wageLimit: 21_000,
            disabilityWageLimit: 25_000,
            employeePct: 0.75,
            employerPct: 3.25,
            exemptDailyWage: 176,
        },
        source: 'Employees’ State Insurance (Central) Rules',
    },
    {
        kind: 'exit',
        state: null,
        effectiveFrom: '2023-04-01',
        parameters: {
            gratuityDaysPerYear: 15,
            gratuityMinYears: 5,
            maxGratuity: 2_000_000,
            maxTaxFreeEncashment: 2_500_000,
        },
        source: 'Gratuity law, and the income-tax limit on leave encashed at exit',
    },
    ...INCOME_TAX_TABLES,
    ...PROFESSIONAL_TAX_TABLES,
];
