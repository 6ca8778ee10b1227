// Reads dates as people in India type them: the day comes before the month.
import { getFinancialYear, shiftDate, toCompanyDate, toYear } from '../dates.js';
import { dateField, instantField } from '../schemas/fields.js';

const MONTH_NAMES =
    'january february march april may june july august september october november december'.split(
        ' ',
    );
const EXCEL_EPOCH = '1899-12-30';
const EXCEL_SERIAL = /^\d{5}(\.\d+)?$/;
const TIME_SUFFIX = /[t\s,]+\d{1,2}:\d\d[\d:.]*\s*(am|pm|z|ist|utc|[+-][\d:]+)?$/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;
const MAX_YEARS_AHEAD = 10;

/** A two-digit year is the latest one that is at most MAX_YEARS_AHEAD after `today`. */
function expandYear(year, today) {
    if (year.length !== 2) {
        return year;
    }
    return 2000 + Number(year) <= toYear(today) + MAX_YEARS_AHEAD ? `20${year}` : `19${year}`;
}

function isMonthName(part) {
    return /^[a-z]{3,}$/.test(part);
}

function buildDate([day, month, year], today) {
    const monthNumber = isMonthName(month)
        ? String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1)
        : month;
    const date = [expandYear(year, today), monthNumber.padStart(2, '0'), day.padStart(2, '0')];
    return dateField.safeParse(date.join('-')).data ?? null;
}

function splitParts(text) {
    const dateText = text
        .toLowerCase()
        .replace(TIME_SUFFIX, '')
        .replace(WEEKDAY, '')
        .replace(ORDINAL_SUFFIX, '$1')
        .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    return dateText.match(/\d+|[a-z]+/g) ?? [];
}

/** Reads '05/04/2021', '5-Apr-21', 'April 5, 2021', '2021-04-05' or Excel's 44291. Null otherwise. */
export function parseTypedDate(text, today) {
    if (EXCEL_SERIAL.test(text)) {
        return shiftDate(EXCEL_EPOCH, Math.floor(Number(text)));
    }
    if (text.includes('T') && instantField.safeParse(text).success) {
        return toCompanyDate(text);
    }
    const parts = splitParts(text);
    if (parts.length !== 3) {
        return null;
    }
    const [first, second, third] = parts;
    if (isMonthName(first)) {
        return buildDate([second, first, third], today);
    }
    return buildDate(first.length === 4 ? [third, second, first] : parts, today);
}

/** Reads 'Jan-27', 'January 2027', '01/2027', '2027-01' or a date in the month. Null otherwise. */
export function parseTypedMonth(text, today) {
    const parts = splitParts(text);
    const [month, year] = /^\d{4}$/.test(parts[0]) ? [parts[1], parts[0]] : parts;
    const date =
        parts.length === 2 ? buildDate(['1', month, year], today) : parseTypedDate(text, today);
    return date?.slice(0, 7) ?? null;
}

/** Reads '2026-27', 'FY 26-27' or '2026/2027'. Null otherwise. */
export function parseTypedFinancialYear(text) {
    const [, startYear, endYear] =
        /^(?:fy ?)?(?:20)?(\d\d) ?[-–/] ?(?:20)?(\d\d)$/i.exec(text) ?? [];
    return Number(endYear) === Number(startYear) + 1 ? getFinancialYear(`20${startYear}-04`) : null;
}
