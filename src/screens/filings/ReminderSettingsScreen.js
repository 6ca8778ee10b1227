import { formatInstant } from '@mohar/core/format.js';
import { Screen, ScrollBody } from '../../components/common/index.js';
import { SwitchRow } from '../../components/form/index.js';
import { Card, Identity, Row, RowGroup } from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';
import { ReminderPermissionNotice } from './ReminderPermissionNotice.js';
import { useDeadlineReminders } from './reminders.js';

const SHOWN_REMINDER_COUNT = 5;

export function ReminderSettingsScreen() {
    const user = useCurrentUser();
    const canOwnFilings = user.role === 'hr';
    const {
        scope = 'off',
        hasPermission,
        plannedReminders = [],
        changeScope,
    } = useDeadlineReminders();
    const defaultScope = canOwnFilings ? 'own' : 'all';
    return (
        <Screen title="Notifications">
            <ScrollBody>
                <ReminderPermissionNotice />
                <Card title="On this phone">
                    <SwitchRow
                        label="Deadline reminders"
                        hint="At 09:00 India time: 7 days before, 1 day before and on the day."
                        value={scope !== 'off'}
                        onChange={(isOn) => changeScope(isOn ? defaultScope : 'off')}
                    />
                    {canOwnFilings && scope !== 'off' ? (
                        <SwitchRow
                            label="Include colleagues’ filings"
                            hint="Otherwise only the filings that you own."
                            value={scope === 'all'}
                            onChange={(isOn) => changeScope(isOn ? 'all' : 'own')}
                        />
                    ) : null}
                </Card>
                {canOwnFilings ? (
                    <Card>
                        <Identity
                            icon="envelope"
                            tone="info"
                            title="By e-mail"
                            subtitle={`Reminders for the filings that you own always go to ${user.email}.`}
                        />
                    </Card>
                ) : null}
                {hasPermission && plannedReminders.length > 0 ? (
                    <RowGroup title="Next reminders" icon="bell" tone="waiting">
                        {plannedReminders
                            .slice(0, SHOWN_REMINDER_COUNT)
                            .map(({ id, title, at }) => (
                                <Row key={id} title={formatInstant(at)} subtitle={title} />
                            ))}
                    </RowGroup>
                ) : null}
            </ScrollBody>
        </Screen>
    );
}
