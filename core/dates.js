// A date is a 'YYYY-MM-DD' string, a month is 'YYYY-MM' and a financial year is 'YYYY-YY'.
// These strings compare chronologically with < and >. An instant is a Date or an ISO 8601 string.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

// Company time is Indian Standard Time: one offset for the whole country, no daylight saving.
const COMPANY_UTC_OFFSET = '+05:30';
const COMPANY_UTC_OFFSET_MS = 330 * 60_000;

function toDateString(localDate) {
    return formatISO(localDate, { representation: 'date' });
}

function toCompanyIsoString(instant) {
    return new Date(new Date(instant).getTime() + COMPANY_UTC_OFFSET_MS).toISOString();
}

export function toCompanyDate(instant) {
    return toCompanyIsoString(instant).slice(0, 10);
}

/** Returns 'HH:mm'. */
export function toCompanyTime(instant) {
    return toCompanyIsoString(instant).slice(11, 16);
}

/** Returns the Date at which the company's clock shows `time` ('HH:mm') on `date`. */
export function toInstant(date, time) {
    return new Date(`${date}T${time}:00${COMPANY_UTC_OFFSET}`);
}

export function shiftDate(date, dayCount) {
    return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns `to` minus `from`: 0 for the same date, negative when `to` is earlier. */
export function countDaysBetween(from, to) {
    return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function countFullYearsBetween(from, to) {
    const isBeforeAnniversary = to.slice(5) < from.slice(5);
    return toYear(to) - toYear(from) - (isBeforeAnniversary ? 1 : 0);
}

/** Both ends are inclusive. The list is empty when `to` is earlier than `from`. */
export function listDates(from, to) {
    const length = countDaysBetween(from, to) + 1;
    return Array.from({ length }, (_, index) => shiftDate(from, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date) {
    return getISODay(parseISO(date));
}

export function toMonth(date) {
    return date.slice(0, 7);
}

export function toYear(dateOrMonth) {
    return Number(dateOrMonth.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(dateOrMonth) {
    return Number(dateOrMonth.slice(5, 7));
}

export function shiftMonth(month, monthCount) {
    const monthIndex = toYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
    return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function countMonthsBetween(from, to) {
    return differenceInCalendarMonths(parseISO(to), parseISO(from));
}

/** Both ends are inclusive. The list is empty when `lastMonth` is earlier than `firstMonth`. */
export function listMonths(firstMonth, lastMonth) {
    const length = countMonthsBetween(firstMonth, lastMonth) + 1;
    return Array.from({ length }, (_, index) => shiftMonth(firstMonth, index));
}

export function countDaysInMonth(month) {
    return getDaysInMonth(parseISO(month));
}

export function getMonthStart(month) {
    return `${month}-01`;
}

export function getMonthEnd(month) {
    return `${month}-${countDaysInMonth(month)}`;
}

/** The financial year runs from April to March: '2027-01' is in '2026-27'. */
export function getFinancialYear(dateOrMonth) {
    const startYear = toYear(dateOrMonth) - (getMonthNumber(dateOrMonth) < 4 ? 1 : 0);
    return `${startYear}-${String(startYear + 1).slice(2)}`;
}

export function getFinancialYearRange(financialYear) {
    const startYear = toYear(financialYear);
    return { firstMonth: `${startYear}-04`, lastMonth: `${startYear + 1}-03` };
}
