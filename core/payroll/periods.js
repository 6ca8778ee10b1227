// Calendar facts are computed once for a run, so that no line does date arithmetic.
import {
    countDaysInMonth,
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
 * Returns the period of a run, with the months of its financial year that no locked run covers:
 *   openingPeriods  before the company's first run
 *   skippedPeriods  after the last locked run; a run that has any cannot be submitted
 *   futurePeriods   after `month`
 * `lockedMonths` are ascending and earlier than `month`.
 */
export function createRunPeriod(month, getRates, lockedMonths = []) {
    const { firstMonth, lastMonth } = getFinancialYearRange(getFinancialYear(month));
    const periods = listMonths(firstMonth, lastMonth).map((other) =>
        createPeriod(other, getRates(other)),
    );
    const firstRunMonth = lockedMonths[0] ?? month;
    const lastLockedMonth = lockedMonths[lockedMonths.length - 1] ?? null;
    return {
        ...periods.find((period) => period.month === month),
        lastLockedMonth,
        openingPeriods: periods.filter((period) => period.month < firstRunMonth),
        skippedPeriods: periods.filter(
            (period) => period.month > (lastLockedMonth ?? month) && period.month < month,
        ),
        futurePeriods: periods.filter((period) => period.month > month),
    };
}

/** Returns completed years on `date`, or 0 when `birthDate` is missing. */
export function getAgeOn(birthDate, date) {
    if (!birthDate) {
        return 0;
    }
    return toYear(date) - toYear(birthDate) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);
}
