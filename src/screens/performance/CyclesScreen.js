import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { Badge, Row, RowCard } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryCycles } from '../../services/performance.service.js';
import { useCurrentUser } from '../../state/session.js';
import { CycleFormDialog } from './CycleFormDialog.js';
import { CycleProgress } from './CycleProgress.js';
import { CYCLE_BADGES, formatCycleDates } from './labels.js';

export function CyclesScreen({ navigation }) {
    const canEdit = useCurrentUser().role === 'hr';
    const [isAdding, setIsAdding] = useState(false);
    const list = usePagedList(queryCycles());
    const openCycle = ({ id }) => navigation.navigate('PerformanceCycle', { id });
    const addAction = canEdit
        ? { label: 'Plan a cycle', onPress: () => setIsAdding(true) }
        : undefined;
    return (
        <Screen title="Performance" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                layout="cards"
                empty={{
                    icon: 'bullseye',
                    tone: 'leave',
                    title: 'No cycles yet',
                    message:
                        'A cycle takes everyone from goals, through 360° feedback, to an appraisal.',
                    action: addAction,
                }}
                renderRow={(cycle) => (
                    <RowCard>
                        <Row
                            title={cycle.name}
                            subtitle={formatCycleDates(cycle)}
                            trailing={<Badge {...CYCLE_BADGES[cycle.status]} />}
                            onPress={() => openCycle(cycle)}
                        >
                            <CycleProgress cycle={cycle} />
                        </Row>
                    </RowCard>
                )}
            />
            {isAdding ? (
                <CycleFormDialog onSaved={openCycle} onClose={() => setIsAdding(false)} />
            ) : null}
        </Screen>
    );
}
