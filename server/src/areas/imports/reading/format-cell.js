import { SSF } from '@e965/xlsx';

// Excel keeps 15 significant digits.
const MIN_INEXACT_NUMBER = 1e15;
const ZERO_PADDED_FORMAT = /^0{2,}$/;
// The format "EMP"000 shows 7 as EMP007.
const FORMAT_LITERALS = /"[^"]*"|\\.|[ -]/g;

function formatNumber(value, numberFormat, date1904) {
    if (value >= MIN_INEXACT_NUMBER) {
        return value.toExponential(5).toUpperCase();
    }
    if (SSF.is_date(numberFormat)) {
        return SSF.format('yyyy-mm-dd', value, { date1904 }) || String(value);
    }
    if (
        ZERO_PADDED_FORMAT.test(numberFormat.replace(FORMAT_LITERALS, '')) &&
        Number.isInteger(value)
    ) {
        return SSF.format(numberFormat, value);
    }
    return numberFormat.includes('0%') ? `${(value * 100).toFixed(2)}%` : String(value);
}

/** Returns a workbook's cell as a CSV would hold it, with dates in ISO form and numbers in full. */
export function formatCell(value, { type, numberFormat = '', hasFormula }, date1904) {
    if (value === '') {
        // A script can save a formula without its result, which must not read as a blank.
        return hasFormula && type !== 'str' ? '#VALUE!' : '';
    }
    return type === 'n' ? formatNumber(Number(value), numberFormat, date1904) : String(value);
}
