import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { useListExport } from '../../components/files/index.js';
import { Row, SearchBar, Tabs } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryPips } from '../../services/pips.service.js';
import { useCurrentUser } from '../../state/session.js';
import { getPipIdentity, PipPeriod } from './PipStatus.js';

const TABS = [
    { value: 'running', label: 'Running' },
    { value: 'ended', label: 'Ended' },
];

export function PipsScreen({ navigation }) {
    const [tab, setTab] = useState('running');
    const [searchText, setSearchText] = useState('');
    const isRunning = tab === 'running';
    const list = usePagedList(queryPips({ q: searchText, isRunning }));
    const canStart = HR_AND_MANAGERS.includes(useCurrentUser().role);
    const addAction = {
        label: 'Start a plan',
        onPress: () => navigation.navigate('PipForm'),
    };
    const { exportAction, exportSheet } = useListExport('pips');

    return (
        <Screen
            title="Improvement plans"
            action={exportAction}
            toolbar={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
            addAction={canStart && list.items.length > 0 ? addAction : undefined}
        >
            <PagedList
                list={list}
                isFiltered={Boolean(searchText)}
                header={<SearchBar placeholder="Search by name or code" onSearch={setSearchText} />}
                empty={{
                    icon: 'user-clock',
                    tone: 'people',
                    title: isRunning ? 'No one is on a plan' : 'No plan has ended yet',
                    message:
                        'A plan gives someone clear goals, regular check-ins and time to improve.',
                    action: canStart && isRunning ? addAction : undefined,
                }}
                renderRow={(pip) => (
                    <Row
                        {...getPipIdentity(pip)}
                        onPress={() => navigation.navigate('Pip', { id: pip.id })}
                    >
                        <PipPeriod pip={pip} />
                    </Row>
                )}
            />
            {exportSheet}
        </Screen>
    );
}
