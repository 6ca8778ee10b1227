// A year's tax on salary. `table` is the `tax` of resolveRates.
import { sumBy } from '../collections.js';
import { toPaise } from '../money.js';
import { roundToTenRupees, takePercent } from './rounding.js';

export const SENIOR_AGE = 60;
const SUPER_SENIOR_AGE = 80;

/** The income up to which the rate is nil. It depends on age in the old regime only. */
export function getNilLimitPaise(table, { regime, age }) {
    if (regime === 'old' && age >= SENIOR_AGE) {
        return toPaise(age >= SUPER_SENIOR_AGE ? table.nilLimitFromAge80 : table.nilLimitFromAge60);
    }
    return toPaise(table[regime].slabs[0].upTo);
}

/** Returns `[{ fromPaise, toPaise, ratePct, taxPaise }]` for the slabs that the income reaches. */
export function splitIntoSlabs(table, taxpayer, incomePaise) {
    const parts = [];
    let fromPaise = 0;
    table[taxpayer.regime].slabs.forEach(({ upTo, ratePct }, index) => {
        const limitPaise =
            index === 0 ? getNilLimitPaise(table, taxpayer) : toPaise(upTo ?? Infinity);
        const endPaise = Math.min(limitPaise, incomePaise);
        if (endPaise > fromPaise) {
            parts.push({
                fromPaise,
                toPaise: endPaise,
                ratePct,
                taxPaise: takePercent(endPaise - fromPaise, ratePct),
            });
            fromPaise = endPaise;
        }
    });
    return parts;
}

function computeSlabTax(table, taxpayer, incomePaise) {
    return sumBy(splitIntoSlabs(table, taxpayer, incomePaise), (part) => part.taxPaise);
}

/** Above the limit, the new regime's marginal relief keeps the tax within the excess income. */
function computeRebate(table, regime, incomePaise, slabTaxPaise) {
    const excessPaise = incomePaise - toPaise(table[regime].rebateIncomeLimit);
    if (excessPaise <= 0) {
        return Math.min(slabTaxPaise, toPaise(table[regime].maxRebate));
    }
    return regime === 'new' ? Math.max(0, slabTaxPaise - excessPaise) : 0;
}

/** Marginal relief: tax with surcharge is at most that at the band's edge plus the income above it. */
function computeSurcharge(table, taxpayer, incomePaise) {
    const band = table[taxpayer.regime].surcharges
        .filter(({ above }) => incomePaise > toPaise(above))
        .pop();
    if (!band) {
        return 0;
    }
    const edgePaise = toPaise(band.above);
    const slabTaxPaise = computeSlabTax(table, taxpayer, incomePaise);
    const taxAtEdgePaise =
        computeSlabTax(table, taxpayer, edgePaise) + computeSurcharge(table, taxpayer, edgePaise);
    return Math.min(
        takePercent(slabTaxPaise, band.ratePct),
        taxAtEdgePaise + (incomePaise - edgePaise) - slabTaxPaise,
    );
}

/**
 * `taxpayer` is `{ regime, age, hasPan }`. `salaryPaise` is the year's, before the standard
 * deduction, and `deductionsPaise` is the sum of the old regime's other deductions.
 */
export function computeAnnualTax(table, taxpayer, salaryPaise, deductionsPaise = 0) {
    const standardDeductionPaise = Math.min(
        Math.max(0, salaryPaise),
        toPaise(table[taxpayer.regime].standardDeduction),
    );
    const incomePaise = roundToTenRupees(
        Math.max(0, salaryPaise - standardDeductionPaise - deductionsPaise),
    );
    const slabTaxPaise = computeSlabTax(table, taxpayer, incomePaise);
    const rebatePaise = computeRebate(table, taxpayer.regime, incomePaise, slabTaxPaise);
    const surchargePaise = computeSurcharge(table, taxpayer, incomePaise);
    const beforeCessPaise = slabTaxPaise - rebatePaise + surchargePaise;
    const cessPaise = takePercent(beforeCessPaise, table.cessPct);
    const regularTaxPaise = roundToTenRupees(beforeCessPaise + cessPaise);
    const taxPaise =
        regularTaxPaise > 0 && !taxpayer.hasPan
            ? Math.max(regularTaxPaise, roundToTenRupees(takePercent(incomePaise, table.noPanPct)))
            : regularTaxPaise;
    return {
        salaryPaise,
        standardDeductionPaise,
        incomePaise,
        slabTaxPaise,
        rebatePaise,
        surchargePaise,
        cessPaise,
        noPanPaise: taxPaise - regularTaxPaise,
        taxPaise,
    };
}
