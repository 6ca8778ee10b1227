import { shiftDate } from '@mohar/core/dates.js';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

// Android keeps all-day events in UTC, and iOS keeps them in the phone's zone.
function toCalendarInstant(date, time) {
    return parseISO(`${date}T${time}${Platform.OS === 'android' ? 'Z' : ''}`).toISOString();
}

// The end of an all-day event is exclusive on Android and inclusive on iOS.
function getPlatformDetails(date, notes) {
    if (Platform.OS === 'android') {
        const endDate = toCalendarInstant(shiftDate(date, 1), '00:00');
        return { endDate, timeZone: 'UTC', endTimeZone: 'UTC', description: notes };
    }
    return { endDate: toCalendarInstant(date, '23:59'), notes };
}

async function hasEvent(title, date) {
    const events = await CalendarEvents.fetchAllEvents(
        toCalendarInstant(date, '11:00'),
        toCalendarInstant(date, '13:00'),
    );
    return events.some((event) => event.title === title);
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
        if (await hasEvent(title, date)) {
            return 'exists';
        }
        const writableCalendar = await findWritableCalendar();
        if (!writableCalendar) {
            return 'noCalendar';
        }
        await CalendarEvents.saveEvent(title, {
            calendarId: writableCalendar.id,
            allDay: true,
            startDate: toCalendarInstant(date, '00:00'),
            ...getPlatformDetails(date, notes),
        });
        return 'added';
    },
};
