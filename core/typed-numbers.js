const CURRENCY_MARKS = /₹|\b(rs|inr)\.?|\/-$|\s/gi;
// Commas must form Indian or international groups: '12,5' is ambiguous, so it does not match.
const GROUPED_NUMBER = /^[+-]?((\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?|\.\d+)$/;

/** Parses a number as people type it, such as '₹1,20,000.00' or 'Rs. 500/-'. Returns null otherwise. */
export function parseTypedNumber(text) {
    const digits = text.trim().replace(CURRENCY_MARKS, '').replace('−', '-');
    return GROUPED_NUMBER.test(digits) ? Number(digits.replace(/,/g, '')) : null;
}
