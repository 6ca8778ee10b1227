import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';

// Android allows 50 trigger notifications at a time, and iOS allows 64.
const MAX_REMINDER_COUNT = 50;

// Notifee warns at each background event without a handler. Pressing a reminder only opens the app.
notifee.onBackgroundEvent(async () => {});

function isAuthorized({ authorizationStatus }) {
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleReminders(newReminders) {
    const upcomingReminders = newReminders
        .filter(({ at }) => at > Date.now())
        .sort((first, second) => first.at - second.at)
        .slice(0, MAX_REMINDER_COUNT);
    await notifee.cancelTriggerNotifications();
    const channelId = await notifee.createChannel({ id: 'deadlines', name: 'Deadlines' });
    const android = { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } };
    for (const { id, title, body, at } of upcomingReminders) {
        await notifee.createTriggerNotification(
            { id, title, body, android },
            { type: TriggerType.TIMESTAMP, timestamp: at.getTime() },
        );
    }
}

let pendingReplacement = Promise.resolve();

export const reminders = {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),

    /** Replaces the scheduled set with the earliest future items of `[{ id, title, body, at: Date }]`. */
    replaceReminders(newReminders) {
        // Replacements run one at a time: an interleaved one could restore a withdrawn reminder.
        const runReplacement = () => scheduleReminders(newReminders);
        pendingReplacement = pendingReplacement.then(runReplacement, runReplacement);
        return pendingReplacement;
    },
};
