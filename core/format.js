// Text for people to read, shared by screens, messages, mail and generated files.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { toCompanyDate, toCompanyTime, toMonth, toYear } from './dates.js';
import { toRupees } from './money.js';

const MINUS_SIGN = '−';
const compactNumberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });
const twoDecimalFormat = new Intl.NumberFormat('en-IN', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
});

/** 1234567.5 → '12,34,567.5' */
export function formatNumber(value) {
    return `${value < 0 ? MINUS_SIGN : ''}${compactNumberFormat.format(Math.abs(value))}`;
}

/** 1234567 → '₹12,34,567'. Paise appear only when they are not zero. */
export function formatRupees(rupees) {
    const numberFormat = Number.isInteger(rupees) ? compactNumberFormat : twoDecimalFormat;
    return `${rupees < 0 ? MINUS_SIGN : ''}₹${numberFormat.format(Math.abs(rupees))}`;
}

/** 1500 → '+₹1,500' */
export function formatSignedRupees(rupees) {
    return `${rupees > 0 ? '+' : ''}${formatRupees(rupees)}`;
}

export function formatPaise(paise) {
    return formatRupees(toRupees(paise));
}

/** (1, 'day') → '1 day'; (3, 'person', 'people') → '3 people' */
export function formatCount(count, singular, plural = `${singular}s`) {
    return `${formatNumber(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}

/** '2027-01-07' → '7 Jan 2027' */
export function formatFullDate(date) {
    return format(parseISO(date), 'd MMM yyyy');
}

/** '2027-01-07' → '7 Jan' */
export function formatShortDate(date) {
    return format(parseISO(date), 'd MMM');
}

/** '2027-01-07' → 'Thu 7 Jan' */
export function formatWeekdayDate(date) {
    return format(parseISO(date), 'EEE d MMM');
}

/** '2027-01-07' → 'Thu 7 Jan 2027' */
export function formatWeekdayFullDate(date) {
    return format(parseISO(date), 'EEE d MMM yyyy');
}

/** '20–22 Jan', '30 Jan – 2 Feb' or '30 Dec 2026 – 4 Jan 2027' */
export function formatDateRange(from, to) {
    if (from === to) {
        return formatShortDate(from);
    }
    if (toMonth(from) === toMonth(to)) {
        return `${format(parseISO(from), 'd')}–${formatShortDate(to)}`;
    }
    const formatEnd = toYear(from) === toYear(to) ? formatShortDate : formatFullDate;
    return `${formatEnd(from)} – ${formatEnd(to)}`;
}

/** '2027-01' → 'January 2027' */
export function formatMonth(month) {
    return format(parseISO(month), 'MMMM yyyy');
}

/** '2027-01' → 'January' */
export function formatMonthName(month) {
    return format(parseISO(month), 'MMMM');
}

/** '2027-01' → 'Jan' */
export function formatShortMonth(month) {
    return format(parseISO(month), 'MMM');
}

/** '2027-01-07T05:54:00Z' → '7 Jan 2027, 11:24', in company time. */
export function formatInstant(instant) {
    return `${formatFullDate(toCompanyDate(instant))}, ${toCompanyTime(instant)}`;
}

/** 28 → '28th', for a day of the month. */
export function formatDayOrdinal(dayOfMonth) {
    return format(new Date(2000, 0, dayOfMonth), 'do');
}
