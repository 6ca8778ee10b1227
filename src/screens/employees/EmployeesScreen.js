import { useState } from 'react';
import { FilterSheet, PagedList, Screen, useFilters } from '../../components/common/index.js';
import { ListExportSheet } from '../../components/files/index.js';
import { FieldFrame, RecordSelect } from '../../components/form/index.js';
import { ChipBar, MenuSheet, SearchBar } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryEmployees } from '../../services/employees.service.js';
import { useCurrentUser } from '../../state/session.js';
import { EmployeeRow } from './EmployeeRow.js';

const STATUS_OPTIONS = [
    { value: null, label: 'All' },
    { value: 'current', label: 'Active' },
    { value: 'leaving', label: 'Leaving' },
    { value: 'draft', label: 'Draft' },
    { value: 'left', label: 'Exited' },
];

function EmployeeFilterSheet({ filters, onClose }) {
    const isManager = useCurrentUser().role === 'manager';
    const { bindFilter } = filters;
    return (
        <FilterSheet submitLabel="Show employees" filters={filters} onClose={onClose}>
            <FieldFrame label="Status">
                <ChipBar options={STATUS_OPTIONS} {...bindFilter('status')} />
            </FieldFrame>
            {isManager ? null : (
                <RecordSelect
                    kind="department"
                    label="Department"
                    placeholder="All departments"
                    isOptional
                    {...bindFilter('departmentId')}
                />
            )}
            <RecordSelect
                kind="office"
                label="Office"
                placeholder="All offices"
                isOptional
                {...bindFilter('officeId')}
            />
        </FilterSheet>
    );
}

export function EmployeesScreen({ navigation, route }) {
    const isHr = useCurrentUser().role === 'hr';
    const today = useToday();
    const [searchText, setSearchText] = useState('');
    const filters = useFilters(route.params);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const list = usePagedList(queryEmployees({ ...filters.values, q: searchText }));
    const isFiltered = Boolean(searchText) || filters.activeCount > 0;
    const addAction = {
        label: 'Add an employee',
        onPress: () => navigation.navigate('EmployeeForm'),
    };
    const menuAction = {
        icon: 'ellipsis-h',
        label: 'Import or export',
        onPress: () => setOpenSheet('menu'),
    };
    const menuItems = [
        {
            icon: 'file-import',
            tone: 'teal',
            title: 'Import from a spreadsheet',
            onPress: () => navigation.navigate('Import', { kind: 'employees' }),
        },
        {
            icon: 'file-export',
            tone: 'info',
            title: 'Export everyone',
            onPress: () => setOpenSheet('export'),
        },
    ];

    return (
        <Screen
            title="Employees"
            action={isHr ? menuAction : undefined}
            addAction={isHr && (isFiltered || list.items.length > 0) ? addAction : undefined}
        >
            <PagedList
                list={list}
                isFiltered={isFiltered}
                header={
                    <SearchBar
                        placeholder="Search by name or code"
                        onSearch={setSearchText}
                        onOpenFilters={() => setOpenSheet('filters')}
                        filterCount={filters.activeCount}
                    />
                }
                empty={{
                    icon: 'users',
                    tone: 'people',
                    title: 'No employees yet',
                    message: isHr
                        ? 'Add people one by one, or import the spreadsheet you already have.'
                        : 'People appear here once HR adds them.',
                    action: isHr ? addAction : undefined,
                }}
                renderRow={(employee) => <EmployeeRow employee={employee} today={today} />}
            />
            {openSheet === 'menu' ? (
                <MenuSheet title="Employees" items={menuItems} onClose={closeSheet} />
            ) : null}
            {openSheet === 'export' ? (
                <ListExportSheet listName="employees" onClose={closeSheet} />
            ) : null}
            {openSheet === 'filters' ? (
                <EmployeeFilterSheet
                    filters={filters}

                    onClose={closeSheet}
                />
            ) : null}
        </Screen>
    );
}
