import { isActivityOpen } from '@mohar/core/performance.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryView, RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import { Select } from '../../components/form/index.js';
import { Badge, Button, ButtonRow, PersonHero, StatusMessage } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryReview } from '../../services/performance.service.js';
import { useCurrentUser } from '../../state/session.js';
import { AppraisalCard } from './AppraisalCard.js';
import { FeedbackCard } from './FeedbackCard.js';
import { GoalsCard } from './GoalsCard.js';
import { CYCLE_BADGES } from './labels.js';
import { canPerformActivity, toParticipant } from './review-access.js';

function ReviewCards({ review }) {
    const navigation = useNavigation();
    const canEditGoals = canPerformActivity(useCurrentUser(), review, 'goals');
    const openGoalForm = (goalId) =>
        navigation.navigate('GoalForm', { ...toParticipant(review), goalId });
    return (
        <>
            {review.appraisal ? <AppraisalCard appraisal={review.appraisal} /> : null}
            <GoalsCard review={review} onEdit={canEditGoals ? openGoalForm : undefined} />
            <FeedbackCard review={review} />
        </>
    );
}

function ReviewButtons({ review }) {
    const navigation = useNavigation();
    const openForm = (screen) => navigation.navigate(screen, toParticipant(review));
    return (
        <ButtonRow>
            <Button
                label="Request 360°"
                icon="paper-plane"
                variant="tinted"
                onPress={() => openForm('FeedbackRequestForm')}
            />
            {isActivityOpen(review.cycle, 'appraisal') ? (
                <Button
                    label={review.appraisal ? 'Edit appraisal' : 'Write appraisal'}
                    icon="pen"
                    onPress={() => openForm('AppraisalForm')}
                />
            ) : null}
        </ButtonRow>
    );
}

export function ReviewScreen({ navigation, route }) {
    const user = useCurrentUser();
    const openOtherCycles = () =>
        navigation.navigate('Employee', { id: route.params.employeeId, tab: 'performance' });
    return (
        <RecordLoader query={queryReview(route.params)} title="Performance" variant="hero">
            {(review) => (
                <Screen
                    title="Performance"
                    subtitle={review.cycle.name}
                    variant="hero"
                    action={{
                        icon: 'history',
                        label: 'Their other cycles',
                        onPress: openOtherCycles,
                    }}
                    headerContent={
                        <PersonHero
                            employee={review.employee}
                            badge={<Badge {...CYCLE_BADGES[review.cycle.status]} />}
                        />
                    }
                    footer={
                        canPerformActivity(user, review, 'feedback') ? (
                            <ReviewButtons review={review} />
                        ) : null
                    }
                >
                    <ScrollBody>
                        <ReviewCards review={review} />
                    </ScrollBody>
                </Screen>
            )}
        </RecordLoader>
    );
}

export function ReviewTab({ employee }) {
    const user = useCurrentUser();
    const [cycleId, setCycleId] = useState(null);
    const query = useServerData(queryReview({ employeeId: employee.id, cycleId }));
    const review = query.data;
    if (!review?.cycle) {
        return (
            <QueryView query={query}>
                {() => (
                    <ScrollBody>
                        <StatusMessage
                            icon="bullseye"
                            tone="leave"
                            title="Not in a cycle yet"
                            message="Goals, feedback and appraisals appear once HR plans a performance cycle."
                        />
                    </ScrollBody>
                )}
            </QueryView>
        );
    }
    const cycleOptions = review.cycles.map(({ id, name, status }) => ({
        value: id,
        label: `${name} · ${CYCLE_BADGES[status].label.toLowerCase()}`,
    }));
    return (
        <ScrollBody>
            <Select
                label="Cycle"
                options={cycleOptions}
                value={review.cycle.id}
                onChange={setCycleId}
            />
            <ReviewCards review={review} />
            {canPerformActivity(user, review, 'feedback') ? (
                <ReviewButtons review={review} />
            ) : null}
        </ScrollBody>
    );
}
