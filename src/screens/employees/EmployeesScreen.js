import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { FieldFrame, RecordSelect } from '../../components/form/index.js';
import { Button, ButtonRow, ChipBar, SearchBar, Sheet } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryEmployees } from '../../services/employees.service.js';
import { useCurrentUser } from '../../state/session.js';
import { EmployeeRow } from './EmployeeRow.js';

const NO_FILTERS = { status: null, departmentId: null, officeId: null };
const STATUS_OPTIONS = [
    { value: null, label: 'Everyone' },
    { value: 'active', label: 'Active' },
    { value: 'draft', label: 'Draft' },
    { value: 'exited', label: 'Exited' },
];

function EmployeeFilterSheet({ filters, onChange, onClose }) {
    const isManager = useCurrentUser().role === 'manager';
    const bindFilter = (name) => ({
        value: filters[name],
        onChange: (value) => onChange({ ...filters, [name]: value }),
    });
    return (
        <Sheet
            title="Filter employees"
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button
                        label="Clear filters"
                        variant="outlined"
                        tone="neutral"
                        onPress={() => onChange(NO_FILTERS)}
                    />
                    <Button label="Show employees" onPress={onClose} />
                </ButtonRow>
            }
        >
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
        </Sheet>
    );
}

export function EmployeesScreen({ navigation, route }) {
    const isHr = useCurrentUser().role === 'hr';
    const today = useToday();
    const [searchText, setSearchText] = useState('');
    const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params });
    const [isFiltering, setIsFiltering] = useState(false);
    const list = usePagedList(queryEmployees({ ...filters, q: searchText }));
    const filterCount = Object.values(filters).filter(Boolean).length;
    const isFiltered = Boolean(searchText) || filterCount > 0;
    const addAction = {
        label: 'Add an employee',
        onPress: () => navigation.navigate('EmployeeForm'),
    };
    const importAction = {
        icon: 'file-import',
        label: 'Import from a spreadsheet',
        onPress: () => navigation.navigate('Import', { kind: 'employees' }),
    };
    return (
        <Screen
            title="Employees"
            action={isHr ? importAction : undefined}
            addAction={isHr && (isFiltered || list.items.length > 0) ? addAction : undefined}
        >
            <PagedList
                list={list}
                isFiltered={isFiltered}
                header={
                    <SearchBar
                        placeholder="Search by name, code or e-mail"
                        onSearch={setSearchText}
                        onOpenFilters={() => setIsFiltering(true)}
                        filterCount={filterCount}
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
            {isFiltering ? (
                <EmployeeFilterSheet
                    filters={filters}
                    onChange={setFilters}
                    onClose={() => setIsFiltering(false)}
                />
            ) : null}
        </Screen>
    );
}
