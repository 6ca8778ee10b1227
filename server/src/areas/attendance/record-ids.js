// A day without a punch has no row, yet it is opened and corrected by id. So an attendance record's
// id is derived: the employee's UUID with its last four (random) digits replaced by the day's number.
import { countDaysBetween, shiftDate } from '@mohar/core/dates.js';

const EPOCH_DATE = '2000-01-01';
const DAY_DIGIT_COUNT = 4;

export function toRecordId(employeeId, date) {
    const dayDigits = countDaysBetween(EPOCH_DATE, date)
        .toString(16)
        .padStart(DAY_DIGIT_COUNT, '0');
    return employeeId.slice(0, -DAY_DIGIT_COUNT) + dayDigits;
}

export function parseRecordId(id) {
    const prefix = id.slice(0, -DAY_DIGIT_COUNT);
    return {
        employeeIdRange: [prefix.padEnd(id.length, '0'), prefix.padEnd(id.length, 'f')],
        date: shiftDate(EPOCH_DATE, Number.parseInt(id.slice(-DAY_DIGIT_COUNT), 16)),
    };
}
