import { formatCount } from '@mohar/core/format.js';
import { CYCLE_STATUSES, hasReviewStarted, TOTAL_WEIGHT } from '@mohar/core/performance.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedList } from '../../components/common/index.js';
import {
    Badge,
    Card,
    ChipBar,
    Divider,
    Row,
    SearchBar,
    Stepper,
} from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryParticipants } from '../../services/performance.service.js';
import { CycleProgress } from './CycleProgress.js';
import { CYCLE_BADGES, RATING_TONES } from './labels.js';

const STAGE_LABELS = Object.fromEntries(
    CYCLE_STATUSES.map((status) => [status, CYCLE_BADGES[status].label]),
);

function StageCard({ cycle }) {
    return (
        <Card>
            <Stepper status={cycle.status} labelsByStatus={STAGE_LABELS} />
            <Divider />
            <CycleProgress cycle={cycle} />
        </Card>
    );
}

function listFilters(cycle) {
    return [
        { value: null, label: 'Everyone', count: cycle.participantCount },
        hasReviewStarted(cycle) && {
            value: 'appraisal',
            label: 'Appraisal owed',
            count: cycle.appraisalOwedCount,
        },
        { value: 'goals', label: 'Goals owed', count: cycle.goalsOwedCount },
        cycle.status !== 'planned' && {
            value: 'feedback',
            label: '360° awaited',
            count: cycle.feedbackOwedCount,
        },
    ].filter(Boolean);
}

function describeParticipant(participant, cycle) {
    const { departmentName, goalWeight, unansweredCount, appraisalStatus, appraiserName } =
        participant;
    return [
        departmentName,
        goalWeight < TOTAL_WEIGHT &&
            (goalWeight === 0 ? 'no goals' : `goals weigh ${goalWeight} of ${TOTAL_WEIGHT}`),
        unansweredCount > 0 && `${formatCount(unansweredCount, 'reply', 'replies')} awaited`,
        cycle?.status === 'review' &&
            appraisalStatus !== 'final' &&
            `${appraiserName ?? 'HR'} to appraise`,
    ]
        .filter(Boolean)
        .join(' · ');
}

function AppraisalBadge({ participant: { appraisalStatus, finalRating } }) {
    if (finalRating) {
        return <Badge label={`${finalRating} of 5`} icon="star" tone={RATING_TONES[finalRating]} />;
    }
    // The offline copy of the list has no ratings.
    return {
        draft: <Badge label="Draft" icon="pen" />,
        final: <Badge label="Final" icon="lock" />,
    }[appraisalStatus];
}

/** `cycle` is undefined while it loads, which the list does not wait for. */
export function ParticipantList({ cycleId, cycle, initialOwes = null }) {
    const navigation = useNavigation();
    const [owes, setOwes] = useState(initialOwes);
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryParticipants(cycleId, { owes, q: searchText }));
    return (
        <PagedList
            list={list}
            getKey={(participant) => participant.employeeId}
            header={
                cycle ? (
                    <>
                        <StageCard cycle={cycle} />
                        <SearchBar placeholder="Search by name or code" onSearch={setSearchText} />
                        <ChipBar options={listFilters(cycle)} value={owes} onChange={setOwes} />
                    </>
                ) : null
            }
            isFiltered={Boolean(searchText)}
            empty={
                owes
                    ? { icon: 'check-double', tone: 'good', title: 'Nothing is owed here' }
                    : {
                          icon: 'users',
                          title: 'Nobody is in this cycle',
                          message: 'It covers active employees who joined by its last day.',
                      }
            }
            renderRow={(participant) => (
                <Row
                    personName={participant.employeeName}
                    title={participant.employeeName}
                    subtitle={describeParticipant(participant, cycle)}
                    trailing={<AppraisalBadge participant={participant} />}
                    onPress={() =>
                        navigation.navigate('PerformanceReview', {
                            cycleId,
                            employeeId: participant.employeeId,
                        })
                    }
                />
            )}
        />
    );
}
