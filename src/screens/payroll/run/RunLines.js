import { formatCount, formatMonth, formatMonthName } from '@mohar/core/format.js';
import { useState } from 'react';
import { FilterSheet, PagedList, Screen, useFilters } from '../../../components/common/index.js';
import { RecordSelect } from '../../../components/form/index.js';
import { ChipBar, SearchBar } from '../../../components/ui/index.js';
import { usePagedList } from '../../../hooks/useServerData.js';
import { queryLines } from '../../../services/payroll.service.js';
import { LineRow } from './LineRow.js';

const renderLine = (line) => <LineRow line={line} />;

function listFlagOptions(counts, selectedFlag) {
    return [
        { value: null, label: 'All', count: counts.all },
        { value: 'blocked', label: 'Blocked', count: counts.blocked, tone: 'bad' },
        { value: 'held', label: 'Held', count: counts.held, tone: 'waiting' },
        { value: 'changed', label: 'Changed', count: counts.changed },
    ].filter(({ value, count }) => count > 0 || value === selectedFlag);
}

export function RunLines({ run }) {
    const [searchText, setSearchText] = useState('');
    const [flag, setFlag] = useState(null);
    const filters = useFilters();
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const list = usePagedList(queryLines(run.id, { q: searchText, flag, ...filters.values }));
    const flagOptions = listFlagOptions(run.counts, flag);
    const isFiltered = Boolean(searchText || flag || filters.activeCount);
    const legend = run.previous
        ? `Net pay, and change on ${formatMonthName(run.previous.month)}`
        : 'Net pay';

    function getSection({ status }) {
        if (status !== 'ready') {
            return { title: 'Flagged', aside: legend };
        }
        const needsLegend = isFiltered || run.counts.ready === run.counts.all;
        return {
            title: 'Ready',
            aside: needsLegend ? legend : formatCount(run.counts.ready, 'line'),
        };
    }

    return (
        <>
            <PagedList
                list={list}
                header={
                    <>
                        <SearchBar
                            placeholder="Search by name or code"
                            onSearch={setSearchText}
                            onOpenFilters={() => setIsFilterOpen(true)}
                            filterCount={filters.activeCount}
                        />
                        {flagOptions.length > 1 ? (
                            <ChipBar options={flagOptions} value={flag} onChange={setFlag} />
                        ) : null}
                    </>
                }
                getSection={getSection}
                isFiltered={isFiltered}
                empty={{
                    icon: 'users',
                    title: 'No one to pay',
                    message: 'Nobody was employed in this month.',
                }}
                renderRow={renderLine}
            />
            {isFilterOpen ? (
                <FilterSheet
                    filters={filters}
                    submitLabel="Show lines"
                    onClose={() => setIsFilterOpen(false)}
                >
                    <RecordSelect
                        kind="department"
                        label="Department"
                        placeholder="All departments"
                        isOptional
                        {...filters.bindFilter('departmentId')}
                    />
                </FilterSheet>
            ) : null}
        </>
    );
}

export function FilteredLinesScreen({ route }) {
    const { runId, month, title, filters } = route.params;
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryLines(runId, { ...filters, q: searchText }));
    return (
        <Screen title={title} subtitle={`Payroll for ${formatMonth(month)}`}>
            <PagedList
                list={list}
                header={<SearchBar placeholder="Search by name or code" onSearch={setSearchText} />}
                isFiltered={Boolean(searchText)}
                empty={{ icon: 'check', tone: 'good', title: 'No one is left here' }}
                renderRow={renderLine}
            />
        </Screen>
    );
}
