import { formatNumber } from '@mohar/core/format.js';
import { hasReviewStarted } from '@mohar/core/performance.js';
import { Inline, ProgressBar, Stack, Text } from '../../components/ui/index.js';

/** How far the work of the cycle's current stage has come. */
export function CycleProgress({ cycle }) {
    const [label, owedCount] = hasReviewStarted(cycle)
        ? ['Appraisals final', cycle.appraisalOwedCount]
        : ['Goals set', cycle.goalsOwedCount];
    const doneCount = cycle.participantCount - owedCount;
    return (
        <Stack gap={6}>
            <Inline justify="space-between">
                <Text variant="caption" color="muted">
                    {label}
                </Text>
                <Text variant="tag">{`${formatNumber(doneCount)} of ${formatNumber(cycle.participantCount)}`}</Text>
            </Inline>
            <ProgressBar
                value={doneCount}
                total={cycle.participantCount}
                tone={owedCount === 0 ? 'good' : 'brand'}
            />
        </Stack>
    );
}
