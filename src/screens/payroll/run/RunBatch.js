import { formatRupees, formatSignedRupees } from '@mohar/core/format.js';
import { ScrollBody } from '../../../components/common/index.js';
import { AmountRow, Badge, Card, KeyFigure, Stack, Text } from '../../../components/ui/index.js';
import { describeChange, formatPeople, getRunBadge } from '../run-labels.js';
import { BanksCard } from './BanksCard.js';
import { BlockedLinesCard } from './Blockers.js';
import { BridgeCard } from './BridgeCard.js';
import { ReviewCard } from './ReviewCard.js';

function CostCard({ run }) {
    const { deducted, employerContributions, cost } = run.totals;
    const remarks = [
        describeChange(run),
        run.needsLeader &&
            run.status !== 'locked' &&
            `Above the ${formatRupees(run.approvalThreshold)} threshold`,
    ].filter(Boolean);
    return (
        <Card>
            <Stack gap={2}>
                <KeyFigure
                    label={`Net pay · ${formatPeople(run.lineCount)}`}
                    value={formatRupees(run.totalNet)}
                    aside={<Badge {...getRunBadge(run.status, run.actions.includes('approve'))} />}
                />
                {remarks.length > 0 ? (
                    <Text variant="caption" color="muted">
                        {remarks.join(' · ')}
                    </Text>
                ) : null}
            </Stack>
            <Stack gap={6}>
                <AmountRow
                    label="Tax, PF, ESI and EMIs deducted"
                    value={formatSignedRupees(deducted)}
                />
                <AmountRow
                    label="Employer’s PF and ESI"
                    value={formatSignedRupees(employerContributions)}
                />
                <AmountRow label="Cost to company" value={formatRupees(cost)} isTotal />
            </Stack>
        </Card>
    );
}

export function RunBatch({ run, hasBridge }) {
    return (
        <ScrollBody>
            <CostCard run={run} />
            <BanksCard run={run} />
            {run.counts.blocked > 0 ? <BlockedLinesCard run={run} /> : null}
            <ReviewCard run={run} />
            {hasBridge && run.previous ? <BridgeCard run={run} /> : null}
        </ScrollBody>
    );
}
