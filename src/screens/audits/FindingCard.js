import { toCompanyDate } from '@mohar/core/dates.js';
import { formatShortDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge, Button, ButtonRow, Card, Stack, Text } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { assignFinding } from '../../services/audits.service.js';
import { useCurrentUser } from '../../state/session.js';
import { AssignDialog } from './AssignDialog.js';

function describeState({ fixed, updatedAt, assigneeName, due }, today) {
    if (fixed) {
        return {
            label: `Closed ${formatShortDate(toCompanyDate(updatedAt))}`,
            tone: 'good',
            icon: 'check',
        };
    }
    if (!assigneeName) {
        return { label: 'Not assigned' };
    }
    return due < today
        ? {
              label: `${assigneeName} · overdue since ${formatShortDate(due)}`,
              tone: 'bad',
              icon: 'user',
          }
        : { label: `${assigneeName} · due ${formatShortDate(due)}`, tone: 'brand', icon: 'user' };
}

export function FindingCard({ finding }) {
    const navigation = useNavigation();
    const today = useToday();
    const [isAssigning, setIsAssigning] = useState(false);
    const canAct = useCurrentUser().role === 'hr' && !finding.fixed;
    const { subject, message, link, assigneeId } = finding;
    return (
        <Card gap={10}>
            <Stack gap={2}>
                <Text variant="row">{subject}</Text>
                <Text color="muted">{message}</Text>
            </Stack>
            <Badge {...describeState(finding, today)} />
            {canAct ? (
                <ButtonRow>
                    <Button
                        label={assigneeId ? 'Reassign' : 'Assign'}
                        variant="outlined"
                        tone="neutral"
                        isCompact
                        onPress={() => setIsAssigning(true)}
                    />
                    <Button
                        label={link.label ?? 'Fix now'}
                        icon={link.label ? undefined : 'wrench'}
                        variant="tinted"
                        isCompact
                        onPress={() => navigation.navigate(link.screen, link.params)}
                    />
                </ButtonRow>
            ) : null}
            {isAssigning ? (
                <AssignDialog
                    title="Assign this fix"
                    message={subject}
                    finding={finding}
                    onAssign={(values) => assignFinding(finding, values)}
                    onClose={() => setIsAssigning(false)}
                />
            ) : null}
        </Card>
    );
}
