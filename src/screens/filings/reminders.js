import { planReminders } from '@mohar/core/filings/reminders.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { notifyFailure } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryFilings } from '../../services/filings.service.js';
import { useCurrentUser } from '../../state/session.js';

const getScopeStorageKey = (user) => `mohar.reminderScope.${user.id}`;

/**
 * Returns this phone's reminder settings and the `plannedReminders` that follow from them, which
 * are undefined until the filings have loaded. `scope` is 'own', 'all' or 'off'.
 */
export function useDeadlineReminders() {
    const { reminders, storage } = useDevice();
    const user = useCurrentUser();
    const today = useToday();
    // As a query, the permission is read again whenever the app returns from the phone's settings.
    const { data: settings, refetch: reloadSettings } = useQuery({
        queryKey: ['reminderSettings'],
        queryFn: async () => ({
            scope:
                (await storage.getItem(getScopeStorageKey(user))) ??
                (user.role === 'hr' ? 'own' : 'off'),
            hasPermission: await reminders.hasPermission(),
        }),
        staleTime: 0,
    });
    const scope = HR_AND_LEADERS.includes(user.role) ? settings?.scope : 'off';
    const filters = { dueFrom: today, ownerId: scope === 'own' ? user.id : undefined };
    const filings = useServerData(queryFilings(filters), {
        enabled: scope === 'own' || scope === 'all',
    }).data?.items;
    const plannedReminders = useMemo(
        () => (scope === 'off' ? [] : filings && planReminders(filings, Date.now())),
        [filings, scope],
    );

    async function changeScope(newScope) {
        await storage.setItem(getScopeStorageKey(user), newScope);
        await reloadSettings();
    }

    async function requestPermission() {
        const isGranted = await reminders.requestPermission();
        await reloadSettings();
        return isGranted;
    }

    return {
        scope,
        hasPermission: settings?.hasPermission,
        plannedReminders,
        changeScope,
        requestPermission,
    };
}

/** Keeps the phone's scheduled reminders equal to the open filings. */
export function ReminderSync() {
    const { reminders } = useDevice();
    const { hasPermission, plannedReminders } = useDeadlineReminders();
    useEffect(() => {
        if (plannedReminders) {
            reminders
                .replaceReminders(hasPermission ? plannedReminders : [])
                .catch(() => notifyFailure('Deadline reminders couldn’t be set on this phone'));
        }
    }, [hasPermission, plannedReminders, reminders]);
    return null;
}
