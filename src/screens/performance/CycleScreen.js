import { formatCount } from '@mohar/core/format.js';
import { hasReviewStarted } from '@mohar/core/performance.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryView, Screen } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Button, MenuSheet, Notice, Tabs } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { advanceCycle, deleteCycle, queryCycle } from '../../services/performance.service.js';
import { useCurrentUser } from '../../state/session.js';
import { CycleFormDialog } from './CycleFormDialog.js';
import { formatCycleDates } from './labels.js';
import { ParticipantList } from './ParticipantList.js';
import { RatingSpreadList } from './RatingSpreadList.js';

const TABS = [
    { value: 'people', label: 'People' },
    { value: 'ratings', label: 'Ratings' },
];
const NEXT_STEPS = {
    planned: {
        submitLabel: 'Open goal setting',
        message: 'Employees will see their goals and can report progress on them.',
        successMessage: 'Goal setting is open',
    },
    goalSetting: {
        submitLabel: 'Start the review',
        message: 'Managers can then write appraisals.',
        successMessage: 'The review has started',
    },
    review: {
        submitLabel: 'Close the cycle',
        message: 'Its goals, feedback and appraisals can never change again.',
        successMessage: 'Cycle closed',
    },
};

function AdvanceDialog({ cycle, onClose }) {
    const step = NEXT_STEPS[cycle.status];
    const [owedCount, owedWork] =
        cycle.status === 'review'
            ? [cycle.appraisalOwedCount, 'An appraisal is']
            : [cycle.goalsOwedCount, 'Goals are'];
    return (
        <DecisionDialog
            {...step}
            title={`${step.submitLabel}?`}
            onConfirm={() => advanceCycle(cycle)}
            onClose={onClose}
        >
            {cycle.status !== 'planned' && owedCount > 0 ? (
                <Notice
                    tone="waiting"
                    message={`${owedWork} still owed for ${formatCount(owedCount, 'person', 'people')}.`}
                />
            ) : null}
        </DecisionDialog>
    );
}

function CycleOverlay({ cycle, overlay, onChange }) {
    const navigation = useNavigation();
    const onClose = () => onChange(null);
    const menuItems = [
        { icon: 'pen', title: 'Edit name and dates', onPress: () => onChange('edit') },
        cycle.status === 'planned' && {
            icon: 'trash-alt',
            tone: 'bad',
            title: 'Delete',
            onPress: () => onChange('delete'),
        },
    ];
    return {
        menu: <MenuSheet title={cycle.name} items={menuItems} onClose={onClose} />,
        edit: <CycleFormDialog cycle={cycle} onClose={onClose} />,
        advance: <AdvanceDialog cycle={cycle} onClose={onClose} />,
        delete: (
            <DecisionDialog
                title={`Delete ${cycle.name}?`}
                message="Only a cycle with no goals can be deleted."
                submitLabel="Delete cycle"
                tone="bad"
                successMessage="Cycle deleted"
                onConfirm={() => deleteCycle(cycle)}
                onSaved={() => navigation.goBack()}
                onClose={onClose}
            />
        ),
    }[overlay];
}

export function CycleScreen({ route }) {
    const { id, owes } = route.params;
    const { role } = useCurrentUser();
    const [tab, setTab] = useState('people');
    const [overlay, setOverlay] = useState(null);
    const query = useServerData(queryCycle(id));
    const cycle = query.data;
    const nextStep = role === 'hr' && NEXT_STEPS[cycle?.status];
    const hasRatings = role !== 'manager' && cycle && hasReviewStarted(cycle);
    const list =
        tab === 'ratings' ? (
            <RatingSpreadList cycleId={id} />
        ) : (
            <ParticipantList cycleId={id} cycle={cycle} initialOwes={owes} />
        );
    return (
        <Screen
            title={cycle?.name ?? 'Cycle'}
            subtitle={cycle ? formatCycleDates(cycle) : undefined}
            action={
                nextStep
                    ? {
                          icon: 'ellipsis-h',
                          label: 'More actions',
                          onPress: () => setOverlay('menu'),
                      }
                    : undefined
            }
            toolbar={hasRatings ? <Tabs tabs={TABS} value={tab} onChange={setTab} /> : null}
            footer={
                nextStep ? (
                    <Button label={nextStep.submitLabel} onPress={() => setOverlay('advance')} />
                ) : null
            }
        >
            {query.error && !cycle ? <QueryView query={query} /> : list}
            {nextStep && overlay ? (
                <CycleOverlay cycle={cycle} overlay={overlay} onChange={setOverlay} />
            ) : null}
        </Screen>
    );
}
