import { sumBy } from '@mohar/core/collections.js';
import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { FILING_STATUSES, formatFilingPeriod } from '@mohar/core/filings/kinds.js';
import { formatMonth, formatRupees } from '@mohar/core/format.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { PeriodBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryFilings } from '../../services/filings.service.js';
import { FilingCard } from './FilingCard.js';
import { countByStatus, getPayableAmount, joinDetails } from './presentation.js';

const renderFiling = (filing) => <FilingCard filing={filing} />;

function describeCounts(filings) {
    return joinDetails(
        ...FILING_STATUSES.map((status) => {
            const count = countByStatus(filings, status);
            return count > 0 && `${count} ${status}`;
        }),
    );
}

function describeRemainder(filings) {
    const openFilings = filings.filter(({ status }) => status !== 'filed');
    const openAmount = sumBy(openFilings, getPayableAmount);
    if (openAmount > 0) {
        return `${formatRupees(openAmount)} still to file`;
    }
    if (openFilings.some(({ kind, amount }) => kind !== 'CUSTOM' && amount === null)) {
        return 'Amounts follow the payroll lock';
    }
    const shortfall = sumBy(filings, ({ difference }) => Math.max(0, -(difference ?? 0)));
    if (shortfall > 0) {
        return `Paid ${formatRupees(shortfall)} less than was due`;
    }
    return filings.length > 0 && openFilings.length === 0 ? 'Everything is filed' : undefined;
}

export function FilingsScreen({ navigation, route }) {
    const today = useToday();
    const month = route.params?.month ?? shiftMonth(toMonth(today), -1);
    const list = usePagedList(queryFilings({ month }));
    const filings = FILING_STATUSES.flatMap((status) =>
        list.items.filter((filing) => filing.status === status && filing.kind !== 'CUSTOM'),
    );
    const { firstMonth, lastMonth } = list.data ?? {};
    return (
        <Screen
            title="Statutory filings"
            subtitle={describeCounts(filings)}
            action={{
                icon: 'calendar-alt',
                label: 'Open the calendar',
                onPress: () => navigation.navigate('ComplianceCalendar', undefined, { pop: true }),
            }}
            toolbar={
                <PeriodBar
                    title={formatMonth(month)}
                    subtitle={describeRemainder(filings)}
                    unit="month"
                    hasPrevious={!firstMonth || month > firstMonth}
                    hasNext={!lastMonth || month < lastMonth}
                    onStep={(step) => navigation.setParams({ month: shiftMonth(month, step) })}
                />
            }
        >
            <PagedList
                list={{ ...list, items: filings }}
                layout="cards"
                renderRow={renderFiling}
                empty={{
                    icon: 'landmark',
                    tone: 'teal',
                    title: 'No filings for this month',
                    message:
                        month < firstMonth
                            ? `Your deadlines start with ${formatMonth(firstMonth)}.`
                            : 'Every scheme is turned off in Settings.',
                }}
            />
        </Screen>
    );
}

const QUEUES = {
    overdue: {
        title: 'Overdue filings',
        filters: { status: 'overdue' },
        emptyTitle: 'Nothing is overdue',
    },
    due: {
        title: 'Filings due soon',
        filters: { status: 'due' },
        emptyTitle: 'Nothing is due this week',
    },
    undated: {
        title: 'Due dates to confirm',
        filters: { needsDueDate: true },
        emptyTitle: 'Every filing has a due date',
    },
};

/** The filings of any month that need attention. `queue` is a key of QUEUES. */
export function FilingQueueScreen({ navigation, route }) {
    const { queue, ownerId } = route.params;
    const { title, filters, emptyTitle } = QUEUES[queue];
    const list = usePagedList(queryFilings({ ...filters, ownerId }));
    return (
        <Screen
            title={title}
            subtitle={joinDetails(ownerId && 'Yours', describeRemainder(list.items))}
        >
            <PagedList
                list={list}
                layout="cards"
                getSection={(filing) => ({ title: formatFilingPeriod(filing) })}
                renderRow={renderFiling}
                empty={{
                    icon: 'check',
                    tone: 'good',
                    title: emptyTitle,
                    message: 'The calendar shows what comes next.',
                    action: {
                        label: 'Open the calendar',
                        variant: 'tinted',
                        onPress: () => navigation.popTo('ComplianceCalendar'),
                    },
                }}
            />
        </Screen>
    );
}
