import { useState } from 'react';
import { Notice } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useDeadlineReminders } from './reminders.js';

export function ReminderPermissionNotice() {
    const { openAppSettings } = useDevice();
    const { scope, hasPermission, requestPermission } = useDeadlineReminders();
    const [isRefused, setIsRefused] = useState(false);
    if (scope === 'off' || hasPermission !== false) {
        return null;
    }
    // After a refusal the phone does not ask again; only its settings can grant the permission.
    const action = isRefused
        ? { label: 'Open settings', onPress: openAppSettings }
        : { label: 'Allow', onPress: async () => setIsRefused(!(await requestPermission())) };
    return (
        <Notice
            icon="bell-slash"
            message="Notifications are off, so this phone can’t remind you. E-mail reminders still arrive."
            action={action}
        />
    );
}
