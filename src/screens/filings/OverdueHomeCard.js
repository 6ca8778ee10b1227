import { formatCount } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Row, RowCard } from '../../components/ui/index.js';
import { describeChargesSoFar } from './OverdueGroup.js';

export function OverdueHomeCard({ home }) {
    const navigation = useNavigation();
    if (!home.filings?.overdueCount) {
        return null;
    }
    const { overdueCount, overdueOwners, amounts } = home.filings;
    return (
        <RowCard>
            <Row
                icon="user-clock"
                tone="bad"
                title={`${formatCount(overdueCount, 'filing is', 'filings are')} overdue`}
                subtitle={overdueOwners
                    .map(({ name, daysLate }) => `${name}, ${formatCount(daysLate, 'day')}`)
                    .join('\n')}
                onPress={() => navigation.navigate('FilingQueue', { queue: 'overdue' })}
                warning={describeChargesSoFar(amounts)}
            />
        </RowCard>
    );
}
