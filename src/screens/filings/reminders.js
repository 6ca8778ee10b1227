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
import { moveAddedEvents, toCalendarEvent } from './calendar-events.js';

const getScopeStorageKey = (user) => `mohar.reminderScope.${user.id}`;

function useComingFilings() {
    const { role } = useCurrentUser();
    const query = queryFilings({ dueFrom: useToday() });
    return useServerData(query, { enabled: HR_AND_LEADERS.includes(role) }).data?.items;
}

/**
 * Returns this phone's reminder settings and the `plannedReminders` that follow from them, which
 * are undefined until the filings have loaded. `scope` is 'own', 'all' or 'off'.
 */
export function useDeadlineReminders() {
    const { reminders, storage } = useDevice();
    const user = useCurrentUser();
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
    const filings = useComingFilings();
    const plannedReminders = useMemo(() => {
        const isInScope = ({ ownerId }) => scope === 'all' || ownerId === user.id;
        return scope === 'off'
            ? []
            : scope && filings && planReminders(filings.filter(isInScope), Date.now());
    }, [filings, scope, user.id]);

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

/** Keeps the phone's reminders, and the calendar events that it added, in step with the filings. */
export function DeadlineSync() {
    const { calendar, reminders, storage } = useDevice();
    const filings = useComingFilings();
    const { hasPermission, plannedReminders } = useDeadlineReminders();
    useEffect(() => {
        if (plannedReminders) {
            reminders
                .replaceReminders(hasPermission ? plannedReminders : [])
                .catch(() => notifyFailure('Deadline reminders couldn’t be set on this phone'));
        }
    }, [hasPermission, plannedReminders, reminders]);
    useEffect(() => {
        if (filings) {
            moveAddedEvents({ calendar, storage }, filings.map(toCalendarEvent)).catch(() =>
                notifyFailure('A changed due date couldn’t be moved in your calendar'),
            );
        }
    }, [calendar, filings, storage]);
    return null;
}
