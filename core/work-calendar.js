import { groupBy } from './collections.js';
import { getWeekday, listDates } from './dates.js';

export const SATURDAY = 6;

function isWeeklyOff({ offWeekdays, offSaturdays }, date) {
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
 * `pastWorkWeeks` are `{ officeId, lastDate, workWeek }`, oldest first.
 */
export function createWorkCalendar({ workWeek, offices, pastWorkWeeks, holidays }) {
    const workWeeksByOfficeId = groupBy(
        [
            ...pastWorkWeeks,
            ...offices.map((office) => ({ officeId: office.id, workWeek: office.workWeek })),
            { officeId: null, workWeek },
        ],
        ({ officeId }) => officeId,
    );
    const holidaysByDate = groupBy(holidays, (holiday) => holiday.date);

    function findOwnWorkWeek(date, officeId) {
        const isInForce = ({ lastDate }) => !lastDate || date <= lastDate;
        return workWeeksByOfficeId.get(officeId)?.find(isInForce)?.workWeek;
    }

    function getHolidayName(date, officeId) {
        const appliesToOffice = (holiday) => !holiday.officeId || holiday.officeId === officeId;
        return holidaysByDate.get(date)?.find(appliesToOffice)?.name ?? null;
    }

    function isWorkingDay(date, officeId) {
        return (
            !getHolidayName(date, officeId) &&
            !isWeeklyOff(findOwnWorkWeek(date, officeId) ?? findOwnWorkWeek(date, null), date)
        );
    }

    function listWorkingDates(from, to, officeId) {
        return listDates(from, to).filter((date) => isWorkingDay(date, officeId));
    }

    return { getHolidayName, isWorkingDay, listWorkingDates };
}
