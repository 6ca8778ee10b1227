import { formatCount, formatNumber } from '@mohar/core/format.js';
import { TOTAL_WEIGHT } from '@mohar/core/performance.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    Button,
    Card,
    Icon,
    Inline,
    ProgressBar,
    ProgressRing,
    Row,
    RowCard,
    Stack,
    Text,
    Touchable,
} from '../../components/ui/index.js';
import { SPACE } from '../../theme/index.js';
import { MeterLine } from './MeterLine.js';

const LOW_PROGRESS_PCT = 50;

function ScoreHeading({ review: { goals, score, totalWeight } }) {
    const sumText =
        goals.length > 1 ? `${goals.map((goal) => formatNumber(goal.points)).join(' + ')} = ` : '';
    return (
        <Inline gap={SPACE.card} style={styles.section}>
            <ProgressRing value={score} total={totalWeight} size={60}>
                <Text variant="header" allowFontScaling={false}>
                    {formatNumber(score)}
                </Text>
            </ProgressRing>
            <Stack fill gap={1}>
                <Text role="heading" variant="group">
                    Weighted score
                </Text>
                <Text
                    variant="caption"
                    color="muted"
                >{`${formatCount(goals.length, 'OKR')}, each progress × weight`}</Text>
                <Text variant="tag">{`${sumText}${formatNumber(score)} out of ${totalWeight}`}</Text>
            </Stack>
        </Inline>
    );
}

function GoalSection({ goal, isOpen, onToggle, onEdit }) {
    return (
        <View>
            <Touchable
                aria-expanded={isOpen}
                onPress={onToggle}
                style={[styles.section, styles.goal]}
            >
                <Inline wrap gap={2} justify="flex-end">
                    <Text variant="label" style={styles.objective}>
                        {goal.objective}
                    </Text>
                    <Inline gap={6}>
                        <Text
                            variant="caption"
                            color="muted"
                        >{`${goal.progressPct}% × ${goal.weight} =`}</Text>
                        <Text variant="row" isTabular>
                            {formatNumber(goal.points)}
                        </Text>
                        <Icon
                            name={isOpen ? 'chevron-up' : 'chevron-down'}
                            size={11}
                            color="outline"
                        />
                    </Inline>
                </Inline>
                <ProgressBar
                    value={goal.progressPct}
                    tone={goal.progressPct < LOW_PROGRESS_PCT ? 'waiting' : 'brand'}
                />
            </Touchable>
            {isOpen ? (
                <Card isSunken gap={6} style={styles.keyResults}>
                    {goal.keyResults.map(({ text, progressPct }, index) => (
                        <MeterLine
                            key={index}
                            isCompact
                            label={text}
                            value={progressPct}
                            valueText={`${progressPct}%`}
                        />
                    ))}
                    {onEdit ? (
                        <Button
                            label="Update goal"
                            variant="text"
                            isCompact
                            onPress={() => onEdit(goal.id)}
                            style={styles.edit}
                        />
                    ) : null}
                </Card>
            ) : null}
        </View>
    );
}

/** `onEdit(goalId)` makes the goals editable. It is called without an id to add one. */
export function GoalsCard({ review, onEdit, initialOpenIndex = 0 }) {
    const [openIndex, setOpenIndex] = useState(initialOpenIndex);
    const freeWeight = TOTAL_WEIGHT - review.totalWeight;
    return (
        <RowCard>
            {review.goals.length > 0 ? (
                <ScoreHeading review={review} />
            ) : (
                <Row
                    icon="bullseye"
                    tone="neutral"
                    title="No goals"
                    subtitle={`None are set in ${review.cycle.name}`}
                />
            )}
            {review.goals.map((goal, index) => (
                <GoalSection
                    key={goal.id}
                    goal={goal}
                    isOpen={index === openIndex}
                    onToggle={() => setOpenIndex(index === openIndex ? null : index)}
                    onEdit={onEdit}
                />
            ))}
            {onEdit && freeWeight > 0 ? (
                <Row
                    icon="plus"
                    title="Add a goal"
                    subtitle={`${freeWeight} of ${TOTAL_WEIGHT} weight is left to give`}
                    onPress={onEdit}
                />
            ) : null}
        </RowCard>
    );
}

const styles = StyleSheet.create({
    section: { paddingHorizontal: SPACE.card, paddingVertical: 11 },
    goal: { gap: 6 },
    objective: { flexGrow: 1, flexBasis: 150 },
    keyResults: { marginHorizontal: SPACE.card, marginBottom: SPACE.gap, padding: 10 },
    edit: { marginVertical: -8 },
});
