import { shiftDate } from '@mohar/core/dates.js';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

// Android keeps all-day events in UTC, and iOS keeps them in the phone's zone.
function toCalendarInstant(date, time) {
    return parseISO(`${date}T${time}${Platform.OS === 'android' ? 'Z' : ''}`).toISOString();
}

// The end of an all-day event is exclusive on Android and inclusive on iOS.
function getDateDetails(date) {
    const start = { allDay: true, startDate: toCalendarInstant(date, '00:00') };
    if (Platform.OS === 'android') {
        const endDate = toCalendarInstant(shiftDate(date, 1), '00:00');
        return { ...start, endDate, timeZone: 'UTC', endTimeZone: 'UTC' };
    }
    return { ...start, endDate: toCalendarInstant(date, '23:59') };
}

async function findEvent(title, date) {
    const events = await CalendarEvents.fetchAllEvents(
        toCalendarInstant(date, '11:00'),
        toCalendarInstant(date, '13:00'),
    );
    return events.find((event) => event.title === title);
}

// Without a calendarId, Android writes to calendar 1, which can be absent or read-only.
async function findWritableCalendar() {
    const calendars = await CalendarEvents.findCalendars();
    const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
    return writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
}

export const calendar = {
    /** Returns 'added', 'exists' (same `title` on `date`), 'denied' or 'noCalendar'. */
    async addAllDayEvent({ title, date, notes = '' }) {
        if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
            return 'denied';
        }
        if (await findEvent(title, date)) {
            return 'exists';
        }
        const writableCalendar = await findWritableCalendar();
        if (!writableCalendar) {
            return 'noCalendar';
        }
        await CalendarEvents.saveEvent(title, {
            calendarId: writableCalendar.id,
            ...getDateDetails(date),
            ...(Platform.OS === 'android' ? { description: notes } : { notes }),
        });
        return 'added';
    },

    /** Moves the event with `title` from `previousDate`, without asking for access. Returns true if it did. */
    async moveAllDayEvent({ title, date }, previousDate) {
        if ((await CalendarEvents.checkPermissions()) !== 'authorized') {
            return false;
        }
        const event = await findEvent(title, previousDate);
        if (event) {
            await CalendarEvents.saveEvent(title, { id: event.id, ...getDateDetails(date) });
        }
        return Boolean(event);
    },
};
