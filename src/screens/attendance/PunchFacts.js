import { toCompanyDate, toCompanyTime, toMonth } from '@mohar/core/dates.js';
import { formatInstant, formatMonthName } from '@mohar/core/format.js';
import { hasPoint } from '@mohar/core/geography.js';
import { Card, Fact, FactGrid, Text, Timeline } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDistance, formatMinutes } from './day-labels.js';

const TIME_LABELS = { inAt: 'Punch in', outAt: 'Punch out' };

function PunchInValue({ day }) {
    const isLate = day.flags.includes('late');
    const onTimeText = day.lateMinutes > 0 ? 'after leave' : `by ${day.rules.lateAfter}`;
    return (
        <>
            {`${toCompanyTime(day.inAt)} · `}
            <Text variant="label" color={isLate ? 'waiting' : 'good'}>
                {isLate ? `${formatMinutes(day.lateMinutes)} late` : onTimeText}
            </Text>
        </>
    );
}

function formatShiftTime(instant, day) {
    return `${toCompanyTime(instant)}${toCompanyDate(instant) > day.date ? ' next day' : ''}`;
}

export function PunchFacts({ day }) {
    const today = useToday();
    const { lateCount, outsideCount } = day.earlierInMonth;
    return (
        <Card>
            <FactGrid>
                <Fact
                    label="Punch in"
                    value={day.inAt ? <PunchInValue day={day} /> : null}
                    emptyText="None"
                />
                <Fact
                    label="Punch out"
                    value={day.outAt ? formatShiftTime(day.outAt, day) : null}
                    emptyText={day.inAt && day.date === today ? 'Not yet' : 'None'}
                />
                <Fact
                    label="Location"
                    value={hasPoint(day) ? `${day.lat.toFixed(4)}, ${day.lng.toFixed(4)}` : null}
                    emptyText="None"
                />
                <Fact
                    label="Time at work"
                    value={day.workedMinutes === null ? null : formatMinutes(day.workedMinutes)}
                    emptyText="–"
                />
                <Fact
                    label={`Earlier in ${formatMonthName(toMonth(day.date))}`}
                    value={`${lateCount} late, ${outsideCount} outside`}
                />
                <Fact label="Corrections" value={day.corrections.length || null} emptyText="None" />
            </FactGrid>
        </Card>
    );
}

function describePunchSource(punch) {
    if (!hasPoint(punch)) {
        return 'Employee app · no location';
    }
    return punch.distanceMetres === null
        ? 'Employee app'
        : `Employee app · ${formatDistance(punch.distanceMetres)} from the office`;
}

function describeCorrection(correction, day) {
    return Object.entries(TIME_LABELS)
        .filter(([field]) => field in correction)
        .map(([field, label]) =>
            correction[field]
                ? `${label} set to ${formatShiftTime(correction[field], day)}`
                : `${label} removed`,
        )
        .join(' · ');
}

/** The punches as they were sent, followed by each correction. */
export function PunchHistory({ day }) {
    const punchEvents = day.punches.map((punch) => ({
        icon: punch.direction === 'in' ? 'sign-in-alt' : 'sign-out-alt',
        tone: punch.isOutside ? 'info' : 'good',
        title: `Punched ${punch.direction} at ${formatShiftTime(punch.at, day)}`,
        subtitle: describePunchSource(punch),
    }));
    const correctionEvents = day.corrections.map((correction) => ({
        icon: 'pen',
        tone: 'brand',
        title: describeCorrection(correction, day),
        subtitle: `${correction.correctedByName} · ${formatInstant(correction.correctedAt)}`,
        note: correction.reason,
    }));
    return (
        <Card title="Punches and corrections">
            <Timeline events={[...punchEvents, ...correctionEvents]} />
        </Card>
    );
}
