import { phone } from './phone.js';

function findEvent(title, date) {
    return phone.calendarEvents.find((event) => event.title === title && event.date === date);
}

export const calendar = {
    async addAllDayEvent(event) {
        if (!phone.permissions.calendar) {
            return 'denied';
        }
        if (findEvent(event.title, event.date)) {
            return 'exists';
        }
        phone.calendarEvents.push(event);
        return 'added';
    },

    async moveAllDayEvent({ title, date }, previousDate) {
        const event = phone.permissions.calendar && findEvent(title, previousDate);
        if (event) {
            event.date = date;
        }
        return Boolean(event);
    },
};
