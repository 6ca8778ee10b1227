import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { useListExport } from '../../components/files/index.js';
import { SearchBar, Tabs } from '../../components/ui/index.js';
import { usePagedList, usePollingOptions, useServerData } from '../../hooks/useServerData.js';
import { CLAIMS_PATH, queryClaims } from '../../services/claims.service.js';
import { queryHome } from '../../services/home.service.js';
import { useInboxList } from '../../state/approvals.js';
import { useCurrentUser } from '../../state/session.js';
import { CLAIM_BADGES, CLAIM_TILE } from './claim-labels.js';
import { ClaimCard } from './ClaimCard.js';
import { ClaimRow } from './ClaimRow.js';

const EMPTY_STATES = {
    pending: { title: 'No claims to decide', message: 'Claims from the employee app land here.' },
    approved: {
        title: 'Nothing to pay',
        message: 'Approved claims wait here for the next payroll.',
    },
    paid: { title: 'No paid claims', message: 'A claim is paid when its payroll run locks.' },
    rejected: { title: 'No rejected claims', message: 'They are kept here with their reasons.' },
};

function PendingClaims() {
    const list = usePagedList(queryClaims({ status: 'pending' }), usePollingOptions());
    return (
        <PagedList
            list={useInboxList(CLAIMS_PATH, list)}
            layout="cards"
            empty={{ ...CLAIM_TILE, ...EMPTY_STATES.pending }}
            renderRow={(claim) => <ClaimCard claim={claim} />}
        />
    );
}

function DecidedClaims({ status }) {
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryClaims({ status, q: searchText }));
    return (
        <PagedList
            list={list}
            header={<SearchBar placeholder="Name, code or category" onSearch={setSearchText} />}
            isFiltered={Boolean(searchText)}
            empty={{ ...CLAIM_TILE, ...EMPTY_STATES[status] }}
            renderRow={(claim) => <ClaimRow claim={claim} />}
        />
    );
}

export function ClaimsScreen({ navigation }) {
    const [status, setStatus] = useState('pending');
    const canAdd = useCurrentUser().role === 'hr';
    const pendingCount = useServerData(queryHome()).data?.reimbursements?.pendingCount;
    const tabs = Object.entries(CLAIM_BADGES).map(([value, { label }]) => ({
        value,
        label,
        count: value === 'pending' ? pendingCount : 0,
    }));

    function openForm() {
        setStatus('pending');
        navigation.navigate('ReimbursementForm');
    }
    const { exportAction, exportSheet } = useListExport('reimbursements');

    return (
        <Screen
            title="Reimbursements"
            action={exportAction}
            addAction={canAdd ? { label: 'Add a claim', onPress: openForm } : undefined}
            toolbar={<Tabs tabs={tabs} value={status} onChange={setStatus} />}
        >
            {status === 'pending' ? (
                <PendingClaims />
            ) : (
                <DecidedClaims key={status} status={status} />
            )}
            {exportSheet}
        </Screen>
    );
}
