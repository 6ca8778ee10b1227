import { toCompanyDate } from '@mohar/core/dates.js';
import { formatCount, formatFullDate } from '@mohar/core/format.js';
import { SEVERITY_LABELS } from '@mohar/core/incidents.js';
import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { useListExport } from '../../components/files/index.js';
import { toOptions } from '../../components/form/index.js';
import {
    ChipBar,
    Inline,
    ProgressBar,
    Row,
    SearchBar,
    Tabs,
    Text,
} from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryIncidents, queryRcas } from '../../services/incidents.service.js';
import { useCurrentUser } from '../../state/session.js';
import { IncidentStatusBadge, SEVERITY_APPEARANCES } from './IncidentBadges.js';

const TABS = [
    { value: 'open', label: 'Open' },
    { value: 'resolved', label: 'Resolved' },
    { value: 'rcas', label: 'Root causes' },
];

const SEVERITY_FILTERS = [
    { value: null, label: 'All' },
    ...toOptions(SEVERITY_LABELS).map((option) => ({
        ...option,
        tone: SEVERITY_APPEARANCES[option.value].tone,
    })),
];

function IncidentRow({ incident, onPress }) {
    const { title, severity, status, occurredAt, departmentName, ownerName } = incident;
    const facts = [
        SEVERITY_LABELS[severity],
        departmentName ?? 'Company-wide',
        formatFullDate(toCompanyDate(occurredAt)),
    ];
    return (
        <Row
            {...SEVERITY_APPEARANCES[severity]}
            title={title}
            subtitle={facts.join(' · ')}
            onPress={onPress}
        >
            <Inline wrap justify="space-between">
                <IncidentStatusBadge status={status} />
                <Text variant="caption" color="muted">
                    {ownerName ? `Owner: ${ownerName}` : 'No owner yet'}
                </Text>
            </Inline>
        </Row>
    );
}

function IncidentList({ isUnresolved, onOpen }) {
    const [searchText, setSearchText] = useState('');
    const [severity, setSeverity] = useState(null);
    const list = usePagedList(queryIncidents({ q: searchText, severity, isUnresolved }));
    return (
        <PagedList
            list={list}
            isFiltered={Boolean(searchText || severity)}
            header={
                <>
                    <SearchBar placeholder="Search incidents" onSearch={setSearchText} />
                    <ChipBar options={SEVERITY_FILTERS} value={severity} onChange={setSeverity} />
                </>
            }
            empty={{
                icon: 'hard-hat',
                tone: 'waiting',
                title: isUnresolved ? 'No open incidents' : 'Nothing resolved yet',
                message: 'Injuries, near misses, damage and misconduct are logged here.',
            }}
            renderRow={(incident) => (
                <IncidentRow incident={incident} onPress={() => onOpen(incident.id)} />
            )}
        />
    );
}

function RcaRow({ rca: { incidentTitle, causes, actions }, onPress }) {
    const doneCount = actions.filter((action) => action.done).length;
    return (
        <Row
            icon="project-diagram"
            tone="teal"
            title={incidentTitle}
            subtitle={causes[causes.length - 1]}
            onPress={onPress}
        >
            <ProgressBar value={doneCount} total={actions.length} tone="good" />
            <Text variant="caption" color="muted">
                {doneCount} of {formatCount(actions.length, 'action')} done
            </Text>
        </Row>
    );
}

function RcaList({ onOpen }) {
    return (
        <PagedList
            list={usePagedList(queryRcas())}
            empty={{
                icon: 'project-diagram',
                tone: 'teal',
                title: 'No analyses yet',
                message: 'A root-cause analysis starts from its incident’s page.',
            }}
            renderRow={(rca) => <RcaRow rca={rca} onPress={() => onOpen(rca.incidentId)} />}
        />
    );
}

export function IncidentsScreen({ navigation }) {
    const [tab, setTab] = useState('open');
    const canReport = HR_AND_MANAGERS.includes(useCurrentUser().role);
    const addAction = {
        label: 'Report an incident',
        onPress: () => navigation.navigate('IncidentForm'),
    };
    const openIncident = (id) => navigation.navigate('Incident', { id });
    const { exportAction, exportSheet } = useListExport(
        tab === 'rcas' ? 'rcaActions' : 'incidents',
    );

    return (
        <Screen
            title="Incidents"
            action={exportAction}
            toolbar={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
            addAction={canReport && tab !== 'rcas' ? addAction : undefined}
        >
            {tab === 'rcas' ? (
                <RcaList onOpen={openIncident} />
            ) : (
                <IncidentList isUnresolved={tab === 'open'} onOpen={openIncident} />
            )}
            {exportSheet}
        </Screen>
    );
}
