import { formatShortDate } from '@mohar/core/format.js';
import { Fact, FactGrid, Notice } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import {
    formatBalanceChange,
    formatDays,
    formatLeaveDates,
    formatLeavePeriod,
    formatWorkingDays,
    formatYearSuffix,
    getGivenName,
} from './wording.js';

/** The dates, and the balance before and after for each year that a pending request draws on. */
export function RequestFacts({ request }) {
    const today = useToday();
    const { impact, paid, unpaidDays } = request;
    return (
        <FactGrid>
            <Fact
                label={formatWorkingDays(request)}
                value={formatLeavePeriod(request) + formatYearSuffix(request, today)}
            />
            {impact.map(({ year, balanceBefore, balanceAfter }) => (
                <Fact
                    key={year}
                    label={impact.length > 1 ? `Balance for ${year}` : 'Balance'}
                    value={formatBalanceChange(balanceBefore, balanceAfter)}
                    color={balanceAfter < 0 ? 'bad' : 'text'}
                />
            ))}
            {paid ? null : <Fact label="Pay" value="Unpaid" />}
            {paid && unpaidDays > 0 ? (
                <Fact label="Pay" value={`${formatDays(unpaidDays)} unpaid`} />
            ) : null}
        </FactGrid>
    );
}

export function AlsoAwayNotice({ request }) {
    const { alsoAway, isMoreAway, departmentName = 'the team' } = request;
    if (alsoAway.length === 0) {
        return (
            <Notice
                tone="neutral"
                icon="user-check"
                message={`No one else in ${departmentName} is away`}
            />
        );
    }
    const people = alsoAway.map(
        ({ employeeName, from, to, status }) =>
            `${getGivenName(employeeName)} (${formatLeaveDates({ from, to })}${status === 'pending' ? ', pending' : ''})`,
    );
    return (
        <Notice
            tone="waiting"
            icon="user-friends"
            message={`Also away: ${people.join(', ')}${isMoreAway ? ' and more' : ''}`}
        />
    );
}

export function HolidaysNotice({ holidays = [] }) {
    if (holidays.length === 0) {
        return null;
    }
    const names = holidays.map(({ date, name }) => `${name} (${formatShortDate(date)})`);
    return <Notice tone="good" icon="flag" message={`Not counted: ${names.join(', ')}`} />;
}
