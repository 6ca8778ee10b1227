// What the old regime takes off a year's salary, besides the standard deduction.
import { toPaise } from '../money.js';
import { SENIOR_AGE } from './annual-tax.js';
import { takePercentToNearestRupee } from './rounding.js';

const RENT_THRESHOLD_PCT = 10;
const METRO_HRA_PCT = 50;
const OTHER_HRA_PCT = 40;

export const TAX_DEDUCTION_LABELS = {
    hraPaise: 'HRA exempt on rent',
    ptPaise: 'Professional tax',
    investmentsPaise: 'Investments and own PF',
    npsPaise: 'Own NPS',
    healthInsurancePaise: 'Health insurance',
    homeLoanInterestPaise: 'Home-loan interest',
};

function computeExemptHra(table, { rentAnnual, rentCity }, { basicPaise, hraPaise }) {
    const basicPct = table.metroCities.includes(rentCity) ? METRO_HRA_PCT : OTHER_HRA_PCT;
    const excessRentPaise =
        toPaise(rentAnnual ?? 0) - takePercentToNearestRupee(basicPaise, RENT_THRESHOLD_PCT);
    return Math.max(
        0,
        Math.min(hraPaise, excessRentPaise, takePercentToNearestRupee(basicPaise, basicPct)),
    );
}

function capDeclared(declaredRupees, maxRupees) {
    return toPaise(Math.min(declaredRupees ?? 0, maxRupees));
}

/**
 * Returns an amount for each key of TAX_DEDUCTION_LABELS. `declarations` are in rupees, and
 * `year` is the whole year's `{ basicPaise, hraPaise, pfEmpPaise, ptPaise }`.
 */
export function computeOldRegimeDeductions(table, { declarations, age, year }) {
    const getHealthLimit = (isSenior) =>
        isSenior ? table.maxSeniorHealthInsurance : table.maxHealthInsurance;
    return {
        hraPaise: computeExemptHra(table, declarations, year),
        ptPaise: year.ptPaise,
        investmentsPaise: Math.min(
            toPaise(declarations.investments ?? 0) + Math.max(0, year.pfEmpPaise),
            toPaise(table.maxInvestments),
        ),
        npsPaise: capDeclared(declarations.nps, table.maxNps),
        healthInsurancePaise:
            capDeclared(declarations.healthInsurance, getHealthLimit(age >= SENIOR_AGE)) +
            capDeclared(
                declarations.parentsHealthInsurance,
                getHealthLimit(declarations.areParentsSenior),
            ),
        homeLoanInterestPaise: capDeclared(
            declarations.homeLoanInterest,
            table.maxHomeLoanInterest,
        ),
    };
}
