import { countDaysBetween } from '@mohar/core/dates.js';
import { formatCount, formatWeekdayDate } from '@mohar/core/format.js';
import { listHeldHearings, OUTCOME_LABELS } from '@mohar/core/harassment/cases.js';
import { useNavigation } from '@react-navigation/native';
import { Badge, Card, Timeline } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';

export function ScheduledHearingBadge({ hearing }) {
    const dayCount = countDaysBetween(useToday(), hearing.date);
    if (dayCount < 0) {
        return <Badge label="Minutes due" tone="waiting" />;
    }
    return (
        <Badge
            label={dayCount === 0 ? 'Today' : `In ${formatCount(dayCount, 'day')}`}
            tone="brand"
        />
    );
}

function describeHearing(hearing) {
    const dateText = formatWeekdayDate(hearing.date);
    if (hearing.status === 'held') {
        return { subtitle: `${dateText} · minutes recorded` };
    }
    return {
        subtitle: `${dateText}, ${hearing.time}`,
        icon: 'calendar-day',
        tone: 'brand',
        isCurrent: true,
        trailing: <ScheduledHearingBadge hearing={hearing} />,
    };
}

function describeOutcome({ outcome, dueBy }) {
    if (outcome) {
        return { subtitle: OUTCOME_LABELS[outcome] };
    }
    return {
        subtitle: `Inquiry ends by ${formatWeekdayDate(dueBy)}`,
        icon: 'flag',
        tone: 'neutral',
    };
}

export function HearingsCard({ harassmentCase }) {
    const navigation = useNavigation();
    const { id, hearings } = harassmentCase;
    const heldCount = listHeldHearings(harassmentCase).length;
    const hearingEvents = hearings.map((hearing, index) => ({
        ...describeHearing(hearing),
        title: `${index + 1} · ${hearing.title}`,
        onPress: () => navigation.navigate('Hearing', { id, hearingId: hearing.id }),
    }));
    const outcomeEvent = { title: 'Findings and outcome', ...describeOutcome(harassmentCase) };
    return (
        <Card
            title="Hearings"
            aside={`${heldCount} held · ${hearings.length - heldCount} scheduled`}
        >
            <Timeline events={[...hearingEvents, outcomeEvent]} />
        </Card>
    );
}
