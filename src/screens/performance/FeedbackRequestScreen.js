import { formatCount } from '@mohar/core/format.js';
import {
    getRelation,
    isAnonymousRelation,
    MIN_ANONYMOUS_GROUP_SIZE,
    RELATIONS,
} from '@mohar/core/performance.js';
import { feedbackRoundSchema } from '@mohar/core/schemas/performance.js';
import { useState } from 'react';
import { RecordLoader } from '../../components/common/index.js';
import {
    FormScreen,
    RecordPickerSheet,
    SwitchRow,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button, Card, Notice, notifyFailure, Text } from '../../components/ui/index.js';
import { queryReviewers, requestFeedback } from '../../services/performance.service.js';
import { RELATION_LABELS } from './labels.js';

function RelationCard({ relation, asked, candidates, group, selectedIds, onToggle }) {
    // Those whose answers are already shown cannot hide a new reviewer's.
    const revealedCount = group ? group.answeredCount - group.hiddenCount : 0;
    const groupSize =
        asked.length -
        revealedCount +
        candidates.filter(({ id }) => selectedIds.includes(id)).length;
    const isTooSmall =
        isAnonymousRelation(relation) && groupSize > 0 && groupSize < MIN_ANONYMOUS_GROUP_SIZE;
    if (asked.length + candidates.length === 0) {
        return null;
    }
    return (
        <Card
            title={RELATION_LABELS[relation]}
            aside={isAnonymousRelation(relation) ? 'Anonymous' : undefined}
            gap={6}
        >
            {asked.length > 0 ? (
                <Text color="muted">{`Already asked: ${asked.map(({ name }) => name).join(', ')}`}</Text>
            ) : null}
            {candidates.map(({ id, name, designation }) => (
                <SwitchRow
                    key={id}
                    label={name}
                    hint={designation}
                    value={selectedIds.includes(id)}
                    onChange={(isSelected) => onToggle(id, isSelected)}
                />
            ))}
            {isTooSmall ? (
                <Notice
                    tone="waiting"
                    message={`Ask ${MIN_ANONYMOUS_GROUP_SIZE - groupSize} more. Answers are shown only ${MIN_ANONYMOUS_GROUP_SIZE} or more at a time.`}
                />
            ) : null}
        </Card>
    );
}

function FeedbackRequestForm({ cycleId, reviewers: { subject, asked, suggested, groups } }) {
    const [pickedReviewers, setPickedReviewers] = useState([]);
    const [isPicking, setIsPicking] = useState(false);
    const form = useSchemaForm({
        schema: feedbackRoundSchema,
        record: {
            cycleId,
            subjectId: subject.id,
            reviewerIds: asked.length === 0 ? suggested.map(({ id }) => id) : [],
        },
        onSubmit: (values) => requestFeedback(values),
    });
    const selectedIds = form.watch('reviewerIds');
    const candidates = [...suggested, ...pickedReviewers];

    function toggleReviewer(reviewerId, isSelected) {
        const otherIds = selectedIds.filter((id) => id !== reviewerId);
        form.setValue('reviewerIds', isSelected ? [...otherIds, reviewerId] : otherIds, {
            shouldDirty: true,
        });
    }

    function addReviewer(employee) {
        const isSameEmployee = ({ id }) => id === employee.id;
        if (asked.some(isSameEmployee)) {
            notifyFailure(`${employee.name} has already been asked`);
            return;
        }
        if (!candidates.some(isSameEmployee)) {
            setPickedReviewers([
                ...pickedReviewers,
                { ...employee, relation: getRelation(subject, employee) },
            ]);
        }
        toggleReviewer(employee.id, true);
    }

    return (
        <FormScreen
            form={form}
            title="Request 360°"
            subtitle={subject.name}
            submitLabel={
                selectedIds.length > 0
                    ? `Ask ${formatCount(selectedIds.length, 'person', 'people')}`
                    : 'Choose who to ask'
            }
            isSubmitDisabled={selectedIds.length === 0}
            successMessage="Feedback requested"
        >
            <Notice message="Suggested from the reporting lines. Reviewers answer in the employee app." />
            {RELATIONS.map((relation) => (
                <RelationCard
                    key={relation}
                    relation={relation}
                    asked={asked.filter((reviewer) => reviewer.relation === relation)}
                    candidates={candidates.filter((reviewer) => reviewer.relation === relation)}
                    group={groups.find((group) => group.relation === relation)}
                    selectedIds={selectedIds}
                    onToggle={toggleReviewer}
                />
            ))}
            <Button
                label="Add someone else"
                icon="user-plus"
                variant="tinted"
                onPress={() => setIsPicking(true)}
            />
            {isPicking ? (
                <RecordPickerSheet
                    kind="employee"
                    filters={{ status: 'current' }}
                    title="Reviewer"
                    onSelect={addReviewer}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </FormScreen>
    );
}

export function FeedbackRequestScreen({ route }) {
    return (
        <RecordLoader query={queryReviewers(route.params)} title="Request 360°">
            {(reviewers) => (
                <FeedbackRequestForm cycleId={route.params.cycleId} reviewers={reviewers} />
            )}
        </RecordLoader>
    );
}
