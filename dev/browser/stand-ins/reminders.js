import { phone } from './phone.js';

export const reminders = {
    hasPermission: async () => phone.permissions.notifications,
    requestPermission: async () => phone.permissions.notifications,
    async replaceReminders(newReminders) {
        phone.reminders = newReminders.filter(({ at }) => at > Date.now());
    },
};
