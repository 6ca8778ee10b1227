import { countDaysBetween } from '@mohar/core/dates.js';
import { formatCount, formatFullDate, formatShortDate } from '@mohar/core/format.js';
import { Badge, Row, RowCard } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';

const DEADLINE_TITLES = {
    notice: 'Copy to the respondent',
    reply: 'Respondent’s reply',
    inquiry: 'Inquiry ends',
    report: 'Committee’s report',
    employerAction: 'Employer acts',
    appeal: 'Either party may appeal',
};

function describeDeadline({ key, dueOn, doneOn }, today) {
    if (doneOn) {
        return doneOn > dueOn
            ? { label: `Late, ${formatShortDate(doneOn)}`, tone: 'waiting', icon: 'check' }
            : { label: formatShortDate(doneOn), tone: 'good', icon: 'check' };
    }
    const daysLeft = countDaysBetween(today, dueOn);
    if (daysLeft >= 0) {
        return {
            label: daysLeft === 0 ? 'Today' : `${formatCount(daysLeft, 'day')} left`,
            tone: 'brand',
        };
    }
    if (key === 'reply') {
        return { label: 'Not received', tone: 'waiting' };
    }
    return key === 'appeal'
        ? { label: 'Ended' }
        : { label: 'Overdue', tone: 'bad', icon: 'exclamation-circle' };
}

export function DeadlinesCard({ deadlines }) {
    const today = useToday();
    return (
        <RowCard title="Time limits under the Act">
            {deadlines.map((deadline) => (
                <Row
                    key={deadline.key}
                    title={DEADLINE_TITLES[deadline.key]}
                    subtitle={`By ${formatFullDate(deadline.dueOn)}`}
                    trailing={<Badge {...describeDeadline(deadline, today)} />}
                />
            ))}
        </RowCard>
    );
}
