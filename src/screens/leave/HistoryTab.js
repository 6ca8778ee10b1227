import { toMonth } from '@mohar/core/dates.js';
import { formatMonth } from '@mohar/core/format.js';
import { useState } from 'react';
import { PagedList } from '../../components/common/index.js';
import { ChipBar, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryLeaveRequests } from '../../services/leave.service.js';
import { RequestRow } from './RequestRow.js';

const STATUS_OPTIONS = [
    { value: 'decided', label: 'All' },
    { value: 'approved', label: 'Approved' },
    { value: 'rejected', label: 'Rejected' },
    { value: 'cancelled', label: 'Cancelled' },
];

export function HistoryTab({ departmentId }) {
    const [searchText, setSearchText] = useState('');
    const [status, setStatus] = useState('decided');
    const list = usePagedList(queryLeaveRequests({ status, departmentId, q: searchText }));
    return (
        <PagedList
            list={list}
            header={
                <>
                    <SearchBar placeholder="Search by name or code" onSearch={setSearchText} />
                    <ChipBar options={STATUS_OPTIONS} value={status} onChange={setStatus} />
                </>
            }
            isFiltered={Boolean(searchText) || status !== 'decided'}
            empty={{
                icon: 'history',
                tone: 'leave',
                title: 'No decisions yet',
                message: 'Approved, rejected and cancelled leave is kept here.',
            }}
            getSection={(request) => ({ title: formatMonth(toMonth(request.from)) })}
            renderRow={(request) => <RequestRow request={request} />}
        />
    );
}
