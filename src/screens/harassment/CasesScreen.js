import { formatFullDate } from '@mohar/core/format.js';
import { INQUIRY_DAYS, OUTCOME_LABELS } from '@mohar/core/harassment/cases.js';
import { useState } from 'react';
import { PagedList, ScrollBody } from '../../components/common/index.js';
import {
    ChipBar,
    Inline,
    ProgressBar,
    Row,
    SearchBar,
    StatusMessage,
    Text,
} from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryCases } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';
import { CASE_STATUS_BADGES, CaseStatusBadge, describeTimer } from './CaseStatus.js';
import { ConfidentialScreen } from './Confidential.js';

const STATUS_FILTERS = [
    { value: null, label: 'All' },
    ...Object.entries(CASE_STATUS_BADGES).map(([value, { label }]) => ({ value, label })),
];

function CaseRow({ harassmentCase, onPress }) {
    const { number, status, filedOn, complainantRef, respondentRef, outcome } = harassmentCase;
    const timer = describeTimer(harassmentCase, useToday());
    return (
        <Row
            title={number}
            subtitle={`Ref ${complainantRef} against ${respondentRef}`}
            trailing={<CaseStatusBadge status={status} />}
            onPress={onPress}
        >
            {outcome ? null : (
                <ProgressBar value={timer.elapsedDays} total={INQUIRY_DAYS} tone={timer.tone} />
            )}
            <Inline wrap justify="space-between">
                <Text variant="caption" color="muted">
                    Filed {formatFullDate(filedOn)}
                </Text>
                <Text variant="tag" color={outcome ? 'text' : timer.tone}>
                    {OUTCOME_LABELS[outcome] ?? `${timer.figure} ${timer.caption}`}
                </Text>
            </Inline>
        </Row>
    );
}

function CaseList({ navigation }) {
    const [searchText, setSearchText] = useState('');
    const [status, setStatus] = useState(null);
    const list = usePagedList(queryCases({ q: searchText, status }));
    const addAction = {
        label: 'Enter a complaint',
        disabled: useIsOffline(),
        onPress: () => navigation.navigate('HarassmentCaseForm'),
    };
    return (
        <ConfidentialScreen
            title="Harassment cases"
            action={{
                icon: 'chart-bar',
                label: 'Annual report',
                onPress: () => navigation.navigate('CommitteeReport'),
            }}
            addAction={addAction}
        >
            <PagedList
                list={list}
                isFiltered={Boolean(searchText || status)}
                header={
                    <>
                        <SearchBar placeholder="Search cases" onSearch={setSearchText} />
                        <ChipBar options={STATUS_FILTERS} value={status} onChange={setStatus} />
                    </>
                }
                empty={{
                    icon: 'user-shield',
                    title: 'No cases for you',
                    message:
                        'Complaints filed during your term appear here. To see an earlier one, ask one of its members to admit you, or whoever runs your server if it has none.',
                }}
                renderRow={(harassmentCase) => (
                    <CaseRow
                        harassmentCase={harassmentCase}
                        onPress={() =>
                            navigation.navigate('HarassmentCase', { id: harassmentCase.id })
                        }
                    />
                )}
            />
        </ConfidentialScreen>
    );
}

export function CasesScreen({ navigation }) {
    if (useCurrentUser().isCommitteeMember) {
        return <CaseList navigation={navigation} />;
    }
    return (
        <ConfidentialScreen title="Harassment cases">
            <ScrollBody>
                <StatusMessage
                    icon="lock"
                    title="Not permitted"
                    message="Only members of the internal committee can open this."
                />
            </ScrollBody>
        </ConfidentialScreen>
    );
}
