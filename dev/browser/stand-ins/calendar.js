import { phone } from './phone.js';

export const calendar = {
    async addAllDayEvent(event) {
        if (!phone.permissions.calendar) {
            return 'denied';
        }
        if (
            phone.calendarEvents.some(
                ({ title, date }) => title === event.title && date === event.date,
            )
        ) {
            return 'exists';
        }
        phone.calendarEvents.push(event);
        return 'added';
    },
};
