import { shiftDate, toInstant } from '../dates.js';
import { formatWeekdayDate } from '../format.js';
import { describeReminder, REMINDER_LEAD_DAYS } from './status.js';

const REMINDER_TIME = '09:00';

/** Returns the reminders after `now`, earliest first. A lock screen shows them, so they hold no amount. */
export function planReminders(filings, now) {
    return filings
        .filter((filing) => filing.dueDate && !filing.filedOn)
        .flatMap((filing) =>
            REMINDER_LEAD_DAYS.map((leadDays) => ({
                id: `${filing.id}:${leadDays}`,
                title: describeReminder(filing, leadDays),
                body: `Due ${formatWeekdayDate(filing.dueDate)} · ${filing.ownerName}`,
                at: toInstant(shiftDate(filing.dueDate, -leadDays), REMINDER_TIME),
            })),
        )
        .filter(({ at }) => at > now)
        .sort((first, second) => first.at - second.at);
}
