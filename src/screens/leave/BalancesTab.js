import { useState } from 'react';
import { PagedList } from '../../components/common/index.js';
import { Card, Identity, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryTeamBalances } from '../../services/leave.service.js';
import { BalanceTiles } from './BalanceTiles.js';

export function BalancesTab({ departmentId }) {
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryTeamBalances({ departmentId, q: searchText }));
    return (
        <PagedList
            list={list}
            layout="cards"
            header={<SearchBar placeholder="Search by name or code" onSearch={setSearchText} />}
            isFiltered={Boolean(searchText)}
            empty={{
                icon: 'users',
                tone: 'leave',
                title: 'No employees yet',
                message: 'Each active employee’s days left this year appear here.',
            }}
            renderRow={({ name, code, departmentName, balances }) => (
                <Card gap={10}>
                    <Identity
                        personName={name}
                        title={name}
                        subtitle={`${code} · ${departmentName}`}
                    />
                    <BalanceTiles balances={balances} />
                </Card>
            )}
        />
    );
}
