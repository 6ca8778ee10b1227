import { formatCount } from '@mohar/core/format.js';
import {
    canRevealAnswers,
    COMPETENCY_LABELS,
    isAnonymousRelation,
    MIN_ANONYMOUS_GROUP_SIZE,
} from '@mohar/core/performance.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    Card,
    Icon,
    IconNote,
    Identity,
    Inline,
    RowValue,
    Text,
    Touchable,
} from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';
import { MIN_TOUCH_SIZE } from '../../theme/index.js';
import { RELATION_LABELS } from './labels.js';
import { MeterLine } from './MeterLine.js';
import { RevealAnswersButton } from './RevealAnswersButton.js';
import { canPerformActivity } from './review-access.js';

const MAX_RATING = 5;

function RatingLine({ rating, ...line }) {
    return (
        <MeterLine
            tone="leave"
            value={rating}
            total={MAX_RATING}
            valueText={rating.toFixed(1)}
            {...line}
        />
    );
}

function describeHiddenAnswers(group) {
    if (!isAnonymousRelation(group.relation)) {
        return 'No reply';
    }
    if (canRevealAnswers(group)) {
        return 'Hidden until all reply';
    }
    return group.result
        ? `${formatCount(group.hiddenCount, 'later answer')} hidden until there are ${MIN_ANONYMOUS_GROUP_SIZE}`
        : `Hidden until ${MIN_ANONYMOUS_GROUP_SIZE} reply`;
}

function HiddenAnswers({ review, group }) {
    const canReveal = canPerformActivity(useCurrentUser(), review, 'feedback');
    return canReveal && canRevealAnswers(group) ? (
        <RevealAnswersButton review={review} group={group} />
    ) : (
        <Text variant="caption" color="muted">
            {describeHiddenAnswers(group)}
        </Text>
    );
}

function FeedbackGroup({ review, group }) {
    const { relation, requestedCount, answeredCount, hiddenCount, result } = group;
    const [isOpen, setIsOpen] = useState(false);
    const isAnonymous = isAnonymousRelation(relation);
    const label = (
        <>
            {RELATION_LABELS[relation]}
            {isAnonymous ? (
                <Text color="muted">{` · ${answeredCount} of ${requestedCount}`}</Text>
            ) : null}
        </>
    );
    if (!result) {
        return (
            <Inline wrap justify="space-between" style={styles.group}>
                <Text>{label}</Text>
                <HiddenAnswers review={review} group={group} />
            </Inline>
        );
    }
    return (
        <View>
            <Touchable
                aria-expanded={isOpen}
                onPress={() => setIsOpen(!isOpen)}
                style={styles.group}
            >
                <RatingLine label={label} rating={result.average} />
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={11} color="outline" />
            </Touchable>
            {isOpen ? (
                <Card isSunken gap={6}>
                    {Object.entries(COMPETENCY_LABELS).map(([competency, competencyLabel]) => (
                        <RatingLine
                            key={competency}
                            isCompact
                            label={competencyLabel}
                            rating={result.ratings[competency]}
                        />
                    ))}
                    {result.comments.map((comment, index) => (
                        <Text key={index}>{`“${comment}”`}</Text>
                    ))}
                </Card>
            ) : null}
            {hiddenCount > 0 ? <HiddenAnswers review={review} group={group} /> : null}
        </View>
    );
}

export function FeedbackCard({ review }) {
    const { groups, requestedCount, answeredCount, average } = review.feedback;
    return (
        <Card gap={4}>
            <Identity
                icon="comments"
                tone="leave"
                title="360° feedback"
                subtitle={
                    requestedCount > 0
                        ? `${answeredCount} of ${requestedCount} have replied`
                        : 'Nobody has been asked'
                }
                trailing={
                    average ? (
                        <RowValue value={average.toFixed(1)} note={`out of ${MAX_RATING}`} />
                    ) : null
                }
            />
            {groups.length > 0 ? (
                <View>
                    {groups.map((group) => (
                        <FeedbackGroup key={group.relation} review={review} group={group} />
                    ))}
                    <IconNote icon="eye-slash">Peers and reports are never named.</IconNote>
                </View>
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: {
        flexDirection: 'row',
        alignItems: 'center',
        alignContent: 'center',
        gap: 6,
        minHeight: MIN_TOUCH_SIZE,
    },
});
