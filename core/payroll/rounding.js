// Each function multiplies integers and divides once. A single division is correctly rounded, so
// an exact half or a whole rupee is never missed by floating-point error.
import { PAISE_PER_RUPEE } from '../money.js';

const BASIS_POINTS_PER_UNIT = 10_000;

function multiplyByBasisPoints(paise, ratePct) {
    return paise * Math.round(ratePct * 100);
}

/** Returns `paise / divisor`, rounded to the nearest rupee. */
export function roundToRupee(paise, divisor = 1) {
    return Math.round(paise / (divisor * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE;
}

export function roundToTenRupees(paise) {
    return roundToRupee(paise, 10) * 10;
}

export function takePercent(paise, ratePct) {
    return Math.round(multiplyByBasisPoints(paise, ratePct) / BASIS_POINTS_PER_UNIT);
}

export function takePercentToNearestRupee(paise, ratePct) {
    return roundToRupee(multiplyByBasisPoints(paise, ratePct), BASIS_POINTS_PER_UNIT);
}

export function takePercentToNextRupee(paise, ratePct) {
    const divisor = BASIS_POINTS_PER_UNIT * PAISE_PER_RUPEE;
    return Math.ceil(multiplyByBasisPoints(paise, ratePct) / divisor) * PAISE_PER_RUPEE;
}
