import { formatInstant } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { DecisionNotice, getDecisionBadge } from '../../components/approvals/index.js';
import { Screen, ScrollBody } from '../../components/common/index.js';
import {
    Badge,
    Button,
    ButtonRow,
    Card,
    Identity,
    StatusMessage,
} from '../../components/ui/index.js';
import { isUnsent, needsReview } from '../../state/approval-queue.js';
import { removeDecision, useDecisions } from '../../state/approvals.js';

function QueuedDecisionCard({ decision }) {
    const navigation = useNavigation();
    const { subject, queuedAt, link } = decision;
    return (
        <Card gap={8}>
            <Identity
                title={subject}
                subtitle={`Decided ${formatInstant(queuedAt)}`}
                trailing={<Badge {...getDecisionBadge(decision)} />}
            />
            <DecisionNotice decision={decision} />
            {needsReview(decision) ? (
                <ButtonRow>
                    <Button
                        label="Dismiss"
                        variant="outlined"
                        tone="neutral"
                        isCompact
                        onPress={() => removeDecision(decision)}
                    />
                    <Button
                        label="Open request"
                        isCompact
                        onPress={() => navigation.navigate(link.screen, link.params)}
                    />
                </ButtonRow>
            ) : null}
        </Card>
    );
}

export function DecisionQueueScreen() {
    const decisions = useDecisions();
    const openDecisions = [...decisions.filter(needsReview), ...decisions.filter(isUnsent)];
    return (
        <Screen title="Queued decisions" subtitle="Kept on this phone">
            <ScrollBody>
                {openDecisions.map((decision) => (
                    <QueuedDecisionCard key={decision.key} decision={decision} />
                ))}
                {openDecisions.length === 0 ? (
                    <StatusMessage
                        icon="check"
                        tone="good"
                        title="Everything is sent"
                        message="Decisions that you make offline wait here until you are back online."
                    />
                ) : null}
            </ScrollBody>
        </Screen>
    );
}
