// Calendar facts are computed once for a run, so that no line does date arithmetic.
import {
    countDaysInMonth,
    countFullYearsBetween,
    getFinancialYear,
    getFinancialYearRange,
    getMonthEnd,
    getMonthNumber,
    getMonthStart,
    listMonths,
    toYear,
} from '../dates.js';

/** Returns a month with its `rates`. Half-years are April to September and October to March. */
export function createPeriod(month, rates) {
    const financialYear = getFinancialYear(month);
    const monthNumber = getMonthNumber(month);
    const isFirstHalf = monthNumber >= 4 && monthNumber <= 9;
    return {
        month,
        monthNumber,
        financialYear,
        rates,
        start: getMonthStart(month),
        end: getMonthEnd(month),
        dayCount: countDaysInMonth(month),
        yearFirstMonth: getFinancialYearRange(financialYear).firstMonth,
        halfYearFirstMonth: `${toYear(financialYear)}-${isFirstHalf ? '04' : '10'}`,
    };
}

/**
 * Returns the period of a run, with the other months of its financial year:
 *   openingPeriods    before the company's first run
 *   skippedPeriods    since the last locked run; a run that has any cannot be submitted
 *   futurePeriods     after `month`
 *   projectedPeriods  those three together
 * `lockedMonths` are ascending and earlier than `month`.
 */
export function createRunPeriod(month, getRates, lockedMonths = []) {
    const { firstMonth, lastMonth } = getFinancialYearRange(getFinancialYear(month));
    const yearPeriods = listMonths(firstMonth, lastMonth).map((other) =>
        createPeriod(other, getRates(other)),
    );
    const lastLockedMonth = lockedMonths[lockedMonths.length - 1] ?? null;
    const openingPeriods = yearPeriods.filter(
        (period) => period.month < (lockedMonths[0] ?? month),
    );
    const skippedPeriods = yearPeriods.filter(
        (period) => period.month > (lastLockedMonth ?? month) && period.month < month,
    );
    const futurePeriods = yearPeriods.filter((period) => period.month > month);
    return {
        ...yearPeriods.find((period) => period.month === month),
        lastLockedMonth,
        yearEnd: getMonthEnd(lastMonth),
        yearPeriods,
        openingPeriods,
        skippedPeriods,
        futurePeriods,
        projectedPeriods: [...openingPeriods, ...skippedPeriods, ...futurePeriods],
    };
}

/** Returns completed years on `date`, or 0 when `birthDate` is missing. */
export function getAgeOn(birthDate, date) {
    return birthDate ? countFullYearsBetween(birthDate, date) : 0;
}
