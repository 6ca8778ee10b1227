import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { useListExport } from '../../components/files/index.js';
import { SearchBar, Tabs } from '../../components/ui/index.js';
import { usePagedList, useServerData } from '../../hooks/useServerData.js';
import { queryHome } from '../../services/home.service.js';
import { queryLoans } from '../../services/loans.service.js';
import { useCurrentUser } from '../../state/session.js';
import { LOAN_BADGES, LOAN_TILE } from './loan-labels.js';
import { LoanRequestCard } from './LoanRequestCard.js';
import { LoanRow } from './LoanRow.js';

const EMPTY_STATES = {
    requested: {
        title: 'No loans to decide',
        message: 'Requests from the employee app land here.',
    },
    approved: {
        title: 'Nothing to pay out',
        message: 'An approved loan waits here for its payout.',
    },
    active: {
        title: 'No active loans',
        message: 'Each locked run takes one EMI off an active loan.',
    },
    all: {
        title: 'No loans yet',
        message: 'Every loan is kept here, closed and rejected ones too.',
    },
};

function LoanList({ status }) {
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(
        queryLoans({ status: status === 'all' ? null : status, q: searchText }),
    );
    const empty = { ...LOAN_TILE, ...EMPTY_STATES[status] };
    if (status === 'requested') {
        const renderCard = (loan) => <LoanRequestCard loan={loan} />;
        return <PagedList list={list} layout="cards" empty={empty} renderRow={renderCard} />;
    }
    return (
        <PagedList
            list={list}
            header={<SearchBar placeholder="Search by name or code" onSearch={setSearchText} />}
            isFiltered={Boolean(searchText)}
            empty={empty}
            renderRow={(loan) => (
                <LoanRow loan={loan} title={loan.employeeName} personName={loan.employeeName} />
            )}
        />
    );
}

export function LoansScreen({ navigation, route }) {
    const status = route.params?.status ?? 'requested';
    const canAdd = useCurrentUser().role === 'hr';
    const summary = useServerData(queryHome()).data?.loans;
    const counts = { requested: summary?.pendingCount, approved: summary?.undisbursedCount };
    const tabs = Object.keys(EMPTY_STATES).map((value) => ({
        value,
        label: LOAN_BADGES[value]?.label ?? 'All',
        count: counts[value],
    }));
    const addAction = { label: 'Add a loan', onPress: () => navigation.navigate('LoanForm') };
    const { exportAction, exportSheet } = useListExport('loans');

    return (
        <Screen
            title="Loans"
            action={exportAction}
            addAction={canAdd ? addAction : undefined}
            toolbar={
                <Tabs
                    tabs={tabs}
                    value={status}
                    onChange={(value) => navigation.setParams({ status: value })}
                />
            }
        >
            <LoanList key={status} status={status} />
            {exportSheet}
        </Screen>
    );
}
