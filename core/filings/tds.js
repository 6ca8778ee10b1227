import { roundToRupee } from '../payroll/rounding.js';

/** Splits a month's TDS in the proportions of the year's `tax`. The no-PAN rate has neither surcharge nor cess. */
export function splitTds(tdsPaise, tax) {
    const share = tax.taxPaise > 0 && !tax.noPanPaise ? tdsPaise / tax.taxPaise : 0;
    const surchargePaise = roundToRupee(tax.surchargePaise * share);
    const cessPaise = roundToRupee(tax.cessPaise * share);
    return { incomeTaxPaise: tdsPaise - surchargePaise - cessPaise, surchargePaise, cessPaise };
}
