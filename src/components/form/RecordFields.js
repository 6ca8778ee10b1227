import { formatFullDate } from '@mohar/core/format.js';
import { ROLE_LABELS } from '@mohar/core/roles.js';
import { useState } from 'react';
import { usePagedList, useServerData } from '../../hooks/useServerData.js';
import {
    queryDepartment,
    queryDepartments,
    queryOffice,
    queryOffices,
} from '../../services/company.service.js';
import { queryEmployee, queryEmployees } from '../../services/employees.service.js';
import { queryParties } from '../../services/harassment.service.js';
import { queryUser, queryUsers } from '../../services/users.service.js';
import { QueryStatus } from '../common/index.js';
import { StatusMessage } from '../ui/index.js';
import { PickerFrame } from './FieldFrame.js';
import { OptionSheet } from './OptionSheet.js';
import { useFormField } from './useSchemaForm.js';

function toEmployeeOption({ id, name, code, departmentName, lastDay }) {
    const exitText = lastDay && `Last day ${formatFullDate(lastDay)}`;
    return {
        value: id,
        label: name,
        personName: name,
        description: [code, departmentName, exitText].filter(Boolean).join(' · '),
    };
}

const RECORD_SOURCES = {
    department: {
        queryList: queryDepartments,
        queryRecord: queryDepartment,
        toOption: ({ id, name }) => ({ value: id, label: name }),
        empty: {
            icon: 'sitemap',
            title: 'No departments yet',
            message: 'HR adds them in Settings.',
        },
    },
    office: {
        queryList: queryOffices,
        queryRecord: queryOffice,
        toOption: ({ id, name }) => ({ value: id, label: name }),
        empty: { icon: 'building', title: 'No offices yet', message: 'HR adds them in Settings.' },
    },
    employee: {
        queryList: (filters) => queryEmployees({ status: 'recent', ...filters }),
        queryRecord: queryEmployee,
        toOption: toEmployeeOption,
        empty: {
            icon: 'users',
            title: 'No employees yet',
            message: 'HR adds them under Employees.',
        },
    },
    // Any employee, for committee members only. Its results are not stored on the phone.
    party: {
        queryList: queryParties,
        queryRecord: queryEmployee,
        toOption: toEmployeeOption,
        empty: { icon: 'search', title: 'Type a name or a code' },
    },
    user: {
        queryList: (filters) => queryUsers({ status: 'active', ...filters }),
        queryRecord: queryUser,
        toOption: ({ id, name, role, departmentName }) => ({
            value: id,
            label: name,
            personName: name,
            description: [ROLE_LABELS[role], departmentName].filter(Boolean).join(' · '),
        }),
        empty: {
            icon: 'user',
            title: 'No one to choose',
            message: 'HR invites people in Settings.',
        },
    },
};

function RecordSheet({ source, filters, empty = source.empty, ...sheet }) {
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(source.queryList({ ...filters, q: searchText }));
    const emptyStatus = searchText ? { icon: 'search', title: 'No matches' } : empty;
    return (
        <OptionSheet
            {...sheet}
            options={list.items.map((record) => ({ ...source.toOption(record), record }))}
            onSearch={setSearchText}
            onEndReached={list.loadNextPage}
            emptyContent={
                list.data ? <StatusMessage {...emptyStatus} /> : <QueryStatus query={list} />
            }
        />
    );
}

/** A searchable sheet of the server's records. `kind` is a key of RECORD_SOURCES. */
export function RecordPickerSheet({ kind, onSelect, ...sheet }) {
    return (
        <RecordSheet
            source={RECORD_SOURCES[kind]}
            onSelect={(option) => onSelect(option.record)}
            {...sheet}
        />
    );
}

/**
 * Picks a record outside a form. `onChange` receives `(id, record)`. `filters` narrow the list.
 * `knownRecord` (`{ id, name }`) names a value that the user may not be allowed to load.
 */
export function RecordSelect({ kind, filters, knownRecord, value, onChange, ...frame }) {
    const [isOpen, setIsOpen] = useState(false);
    const [pickedRecord, setPickedRecord] = useState(null);
    const localRecord = [pickedRecord, knownRecord].find((each) => value && each?.id === value);
    const initialRecord = useServerData(RECORD_SOURCES[kind].queryRecord(value), {
        enabled: Boolean(value) && !localRecord,
    });
    const record = localRecord ?? initialRecord.data;

    function selectRecord(selectedRecord) {
        setPickedRecord(selectedRecord);
        onChange(selectedRecord.id, selectedRecord);
    }

    return (
        <>
            <PickerFrame
                {...frame}
                text={value ? (record?.name ?? '…') : undefined}
                onOpen={() => setIsOpen(true)}
                onClear={() => onChange(null, null)}
            />
            {isOpen ? (
                <RecordPickerSheet
                    kind={kind}
                    filters={filters}
                    title={frame.label}
                    value={value}
                    onSelect={selectRecord}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}

/** The form's value is the record's id. `onRecordChange` receives the picked record. */
export function RecordField({ name, onRecordChange, ...select }) {
    const { value, onChange, error } = useFormField(name);

    function changeRecord(id, record) {
        onChange(id);
        onRecordChange?.(record);
    }

    return <RecordSelect value={value} onChange={changeRecord} error={error} {...select} />;
}
