import { sumBy } from '@mohar/core/collections.js';
import { formatCount, formatRupees, formatShortDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Row, RowGroup } from '../../components/ui/index.js';
import { describeLateCharges, getPayableAmount, joinDetails } from './presentation.js';
import { FilingBadge } from './StatusMark.js';

const MAX_ROW_COUNT = 6;

export function describeChargesSoFar(charges) {
    const description = describeLateCharges(charges);
    return description && `So far ${description}`;
}

function OverdueRow({ filing, onPress }) {
    const amount = getPayableAmount(filing);
    return (
        <Row
            personName={filing.ownerName}
            title={filing.ownerName}
            subtitle={joinDetails(filing.title, amount > 0 && formatRupees(amount))}
            trailing={<FilingBadge filing={filing} label={formatCount(filing.daysLate, 'day')} />}
            onPress={onPress}
            warning={describeChargesSoFar(filing.lateCharges)}
        />
    );
}

/** `filings` are oldest first. */
export function OverdueGroup({ filings }) {
    const navigation = useNavigation();
    if (filings.length === 0) {
        return null;
    }
    const total = sumBy(filings, getPayableAmount);
    const since = formatShortDate(filings[0].dueDate);
    return (
        <RowGroup
            title="Who is overdue"
            icon="user-clock"
            tone="bad"
            aside={total > 0 ? `${formatRupees(total)} since ${since}` : `Since ${since}`}
        >
            {filings.slice(0, MAX_ROW_COUNT).map((filing) => (
                <OverdueRow
                    key={filing.id}
                    filing={filing}
                    onPress={() => navigation.navigate('Filing', { id: filing.id })}
                />
            ))}
            {filings.length > MAX_ROW_COUNT ? (
                <Row
                    title={`See all ${filings.length}`}
                    onPress={() => navigation.navigate('FilingQueue', { queue: 'overdue' })}
                />
            ) : null}
        </RowGroup>
    );
}
