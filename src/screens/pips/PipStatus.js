import { countDaysBetween } from '@mohar/core/dates.js';
import { formatCount, formatFullDate, formatShortDate } from '@mohar/core/format.js';
import { isPipRunning, PIP_PROGRESS_LABELS } from '@mohar/core/pips.js';
import { Badge, Inline, ProgressBar, Stack, Text } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';

/** By status, and by a check-in's progress. */
export const PIP_BADGES = {
    active: { label: 'Active', tone: 'brand', icon: 'play' },
    extended: { label: 'Extended', tone: 'info', icon: 'calendar-plus' },
    passed: { label: 'Passed', tone: 'good', icon: 'check' },
    failed: { label: 'Failed', tone: 'bad', icon: 'times' },
    onTrack: { label: PIP_PROGRESS_LABELS.onTrack, tone: 'good', icon: 'arrow-up' },
    atRisk: { label: PIP_PROGRESS_LABELS.atRisk, tone: 'waiting', icon: 'exclamation' },
    offTrack: { label: PIP_PROGRESS_LABELS.offTrack, tone: 'bad', icon: 'arrow-down' },
};

/** Returns the props of the Row or Identity that names the plan's employee. */
export function getPipIdentity({ employeeName, employeeCode, departmentName, status }) {
    return {
        personName: employeeName,
        title: employeeName,
        subtitle: `${employeeCode} · ${departmentName}`,
        trailing: <Badge {...PIP_BADGES[status]} />,
    };
}

export function PipPeriod({ pip }) {
    const today = useToday();
    const daysLeft = countDaysBetween(today, pip.end);
    const { label = 'No check-in', tone = 'brand' } = PIP_BADGES[pip.progress] ?? {};
    const period = (
        <Text variant="caption" color="muted">
            {formatShortDate(pip.start)} – {formatFullDate(pip.end)}
        </Text>
    );
    if (!isPipRunning(pip)) {
        return period;
    }
    return (
        <Stack gap={8}>
            <ProgressBar
                value={countDaysBetween(pip.start, today)}
                total={countDaysBetween(pip.start, pip.end)}
                tone={tone}
            />
            <Inline wrap gap={2} justify="space-between">
                {period}
                <Text variant="tag" color={tone}>
                    {label} ·{' '}
                    {daysLeft > 0 ? `${formatCount(daysLeft, 'day')} left` : 'outcome due'}
                </Text>
            </Inline>
        </Stack>
    );
}
