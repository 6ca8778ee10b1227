import { formatCount } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/ui/index.js';
import { needsReview } from '../../state/approval-queue.js';
import { useDecisions } from '../../state/approvals.js';

export function FailedDecisionsNotice() {
    const navigation = useNavigation();
    const failedCount = useDecisions().filter(needsReview).length;
    if (failedCount === 0) {
        return null;
    }
    return (
        <Notice
            tone="waiting"
            title={`${formatCount(failedCount, 'decision')} didn’t go through`}
            action={{ label: 'Review', onPress: () => navigation.navigate('DecisionQueue') }}
        />
    );
}
