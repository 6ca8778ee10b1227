import notifee from '@notifee/react-native';
import { reminders } from '../../../src/device/reminders.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

function createReminder(hoursFromNow) {
    return {
        id: String(hoursFromNow),
        title: 'PF is due',
        at: new Date(Date.now() + hoursFromNow * 3_600_000),
    };
}

function listScheduledIds() {
    return notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
}

test('an empty set cancels what was scheduled', async () => {
    await reminders.replaceReminders([]);
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});

test('a reminder in the past is not scheduled', async () => {
    await reminders.replaceReminders([-1, 1].map(createReminder));
    expect(listScheduledIds()).toEqual(['1']);
});

test('only the 50 earliest reminders are scheduled', async () => {
    await reminders.replaceReminders(
        Array.from({ length: 60 }, (_, index) => createReminder(60 - index)),
    );
    expect(listScheduledIds()).toEqual(Array.from({ length: 50 }, (_, index) => String(index + 1)));
});
