import { groupBy } from './collections.js';
import { getWeekday, listDates } from './dates.js';

export const SATURDAY = 6;

export function isWeeklyOff({ offWeekdays, offSaturdays }, date) {
    const weekday = getWeekday(date);
    const occurrenceInMonth = Math.ceil(Number(date.slice(8)) / 7);
    return (
        offWeekdays.includes(weekday) ||
        (weekday === SATURDAY && offSaturdays.includes(occurrenceInMonth))
    );
}

/**
 * Answers which dates are worked at which office. An `officeId` of null stands for an employee
 * without an office, who follows the company's `workWeek` and its company-wide holidays.
 */
export function createWorkCalendar({ workWeek, offices, holidays }) {
    const officeWorkWeeks = new Map(offices.map((office) => [office.id, office.workWeek]));
    const holidaysByDate = groupBy(holidays, (holiday) => holiday.date);

    function getHolidayName(date, officeId) {
        const appliesToOffice = (holiday) => !holiday.officeId || holiday.officeId === officeId;
        return holidaysByDate.get(date)?.find(appliesToOffice)?.name ?? null;
    }

    function isWorkingDay(date, officeId) {
        return (
            !getHolidayName(date, officeId) &&
            !isWeeklyOff(officeWorkWeeks.get(officeId) ?? workWeek, date)
        );
    }

    function listWorkingDates(from, to, officeId) {
        return listDates(from, to).filter((date) => isWorkingDay(date, officeId));
    }

    return { getHolidayName, isWorkingDay, listWorkingDates };
}
