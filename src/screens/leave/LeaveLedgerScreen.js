import { toYear } from '@mohar/core/dates.js';
import { formatDateRange, formatFullDate, formatNumber } from '@mohar/core/format.js';
import { useState } from 'react';
import { QueryStatus, Screen, ScrollBody } from '../../components/common/index.js';
import {
    Button,
    Notice,
    PeriodBar,
    Row,
    RowCard,
    RowValue,
    StatusMessage,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryLeaveLedger } from '../../services/leave.service.js';
import { useCurrentUser } from '../../state/session.js';
import { AdjustBalanceDialog } from './AdjustBalanceDialog.js';
import { formatDays } from './wording.js';

function getEntryIdentity({ kind, year, days, from, to }) {
    const isCredit = days > 0;
    if (kind === 'taken') {
        const title = `${isCredit ? 'Given back' : 'Leave'}, ${formatDateRange(from, to)}`;
        return { title, icon: isCredit ? 'undo' : 'umbrella-beach', tone: 'leave' };
    }
    const identities = {
        granted: {
            title: isCredit ? 'Granted' : 'Grant reduced',
            icon: 'calendar-plus',
            tone: 'good',
        },
        adjusted: { title: 'Adjusted by HR', icon: 'pen', tone: 'brand' },
        encashed: { title: 'Encashed', icon: 'rupee-sign', tone: 'payroll' },
        carriedIn: { title: `Carried from ${year - 1}`, icon: 'sign-in-alt', tone: 'teal' },
        carriedOut: { title: `Carried to ${year + 1}`, icon: 'sign-out-alt', tone: 'teal' },
        lapsed: {
            title: isCredit ? 'Lapse reversed' : 'Lapsed',
            icon: 'hourglass-end',
            tone: 'waiting',
        },
    };
    return identities[kind];
}

function LedgerEntries({ ledger }) {
    const { entries, year, balance, lapsedLastYear } = ledger;
    if (entries.length === 0) {
        return (
            <StatusMessage
                icon="calendar"
                title={`Nothing in ${year}`}
                message="Grants, leave taken and adjustments appear here."
            />
        );
    }
    return (
        <>
            {lapsedLastYear > 0 ? (
                <Notice
                    tone="waiting"
                    icon="hourglass-end"
                    message={`${formatDays(lapsedLastYear)} lapsed at the end of ${year - 1}.`}
                />
            ) : null}
            <RowCard>
                {entries.map((entry, index) => (
                    <Row
                        key={index}
                        {...getEntryIdentity(entry)}
                        subtitle={[entry.postedOn && formatFullDate(entry.postedOn), entry.note]
                            .filter(Boolean)
                            .join(' · ')}
                        trailing={
                            <RowValue
                                value={`${entry.days > 0 ? '+' : ''}${formatNumber(entry.days)}`}
                                color={entry.days > 0 ? 'good' : 'text'}
                            />
                        }
                    />
                ))}
                <Row
                    title="Balance"
                    trailing={
                        <RowValue
                            value={formatDays(balance)}
                            color={balance < 0 ? 'bad' : 'text'}
                        />
                    }
                />
            </RowCard>
        </>
    );
}

export function LeaveLedgerScreen({ route }) {
    const { employeeId, leaveTypeId } = route.params;
    const isHr = useCurrentUser().role === 'hr';
    const currentYear = toYear(useToday());
    const [year, setYear] = useState(currentYear);
    const [isAdjusting, setIsAdjusting] = useState(false);
    const query = useServerData(queryLeaveLedger(employeeId, { leaveTypeId, year }));
    const ledger = query.data;
    const canAdjust = isHr && Boolean(ledger) && year >= currentYear - 1;
    return (
        <Screen
            title={ledger?.leaveTypeName ?? 'Leave balance'}
            subtitle={ledger?.employeeName}
            toolbar={
                <PeriodBar
                    title={String(year)}
                    subtitle={ledger ? `${formatDays(ledger.taken)} taken` : '…'}
                    unit="year"
                    hasPrevious={!ledger || year > ledger.firstYear}
                    hasNext={year <= currentYear}
                    onStep={(step) => setYear(year + step)}
                />
            }
            footer={
                canAdjust ? (
                    <Button label="Adjust balance" onPress={() => setIsAdjusting(true)} />
                ) : null
            }
        >
            <ScrollBody>
                {ledger ? <LedgerEntries ledger={ledger} /> : <QueryStatus query={query} />}
            </ScrollBody>
            {isAdjusting ? (
                <AdjustBalanceDialog ledger={ledger} onClose={() => setIsAdjusting(false)} />
            ) : null}
        </Screen>
    );
}
