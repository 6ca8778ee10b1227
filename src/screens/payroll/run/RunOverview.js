import { formatNumber, formatRupees, formatSignedRupees } from '@mohar/core/format.js';
import { RUN_STATUS_LABELS } from '@mohar/core/payroll/labels.js';
import { ScrollBody } from '../../../components/common/index.js';
import {
    Card,
    Divider,
    Heading,
    KeyFigure,
    Notice,
    ProgressBar,
    RowValue,
    Stack,
    Stepper,
    Text,
} from '../../../components/ui/index.js';
import { describeChange, formatPeople } from '../run-labels.js';
import { BlockedLinesCard, RunBlockerCards } from './Blockers.js';
import { BridgeCard } from './BridgeCard.js';
import { ReviewCard } from './ReviewCard.js';
import { TotalsCard } from './TotalsCard.js';
import { useRunBlockers } from './useRunBlockers.js';

function RunProgress({ doneCount, totalCount }) {
    return (
        <Stack
            accessible
            role="progressbar"
            aria-label="Working out pay"
            aria-valuenow={doneCount}
            aria-valuemax={totalCount}
        >
            <Heading
                title="Working out pay…"
                aside={`${formatNumber(doneCount)} of ${formatPeople(totalCount)}`}
            />
            <ProgressBar value={doneCount} total={totalCount} height={8} />
            <Text color="muted">It carries on if you leave this screen.</Text>
        </Stack>
    );
}

export function UncomputedRun({ run }) {
    const blockers = useRunBlockers(run);
    return (
        <ScrollBody>
            <Card>
                <Stepper status={run.status} labelsByStatus={RUN_STATUS_LABELS} />
                <Divider />
                {run.progress ? (
                    <RunProgress {...run.progress} />
                ) : (
                    <Text color="muted">
                        Computing works out everyone’s pay from their salary, leave, loans and
                        claims.
                    </Text>
                )}
            </Card>
            <RunBlockerCards run={run} blockers={blockers} />
        </ScrollBody>
    );
}

function SentBackNotice({ run }) {
    const [event] = run.timeline.filter(({ action }) => action === 'send-back').slice(-1);
    if (!event || run.status !== 'computed') {
        return null;
    }
    return (
        <Notice
            tone="waiting"
            icon="undo"
            title={`Sent back by ${event.actorName}`}
            message={event.note}
        />
    );
}

/** While such a blocker stands, the figures under it are not the ones that will be paid. */
function invalidatesFigures({ precedesLines, needsCompute }) {
    return precedesLines || needsCompute;
}

export function RunOverview({ run }) {
    const blockers = useRunBlockers(run);
    const change = run.previous ? (
        <RowValue
            value={formatSignedRupees(run.totalNet - run.previous.totalNet)}
            note={describeChange(run)}
        />
    ) : null;
    return (
        <ScrollBody>
            <SentBackNotice run={run} />
            <Card>
                <Stepper status={run.status} labelsByStatus={RUN_STATUS_LABELS} />
                <Divider />
                <KeyFigure
                    label="Total net pay"
                    value={formatRupees(run.totalNet)}
                    align="flex-end"
                    aside={change}
                />
            </Card>
            <RunBlockerCards run={run} blockers={blockers.filter(invalidatesFigures)} />
            {run.previous ? <BridgeCard run={run} /> : null}
            {run.counts.blocked > 0 ? <BlockedLinesCard run={run} /> : null}
            <RunBlockerCards
                run={run}
                blockers={blockers.filter((blocker) => !invalidatesFigures(blocker))}
            />
            <ReviewCard run={run} />
            <TotalsCard totals={run.totals} />
        </ScrollBody>
    );
}
