import { MIN_PARTY_SEARCH_LENGTH } from '@mohar/core/schemas/harassment.js';
import { useState } from 'react';
import { QueryStatus } from '../../components/common/index.js';
import { PickerFrame } from '../../components/form/FieldFrame.js';
import { OptionSheet, useFormField } from '../../components/form/index.js';
import { StatusMessage } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryParties } from '../../services/harassment.service.js';

function PartySheet(props) {
    const [searchText, setSearchText] = useState('');
    const list = usePagedList(queryParties({ q: searchText }));
    const emptyTitle =
        searchText.length < MIN_PARTY_SEARCH_LENGTH ? 'Type a name or a code' : 'No matches';
    const options = list.items.map(({ id, name, code, departmentName }) => ({
        value: id,
        label: name,
        description: `${code} · ${departmentName}`,
    }));
    return (
        <OptionSheet
            {...props}
            options={options}
            onSearch={setSearchText}
            emptyContent={
                list.data ? (
                    <StatusMessage icon="search" title={emptyTitle} />
                ) : (
                    <QueryStatus query={list} />
                )
            }
        />
    );
}

/**
 * Picks any employee through the committee's own search. RecordField would limit a manager to one
 * department, refuse the external member, and store its results on the phone.
 */
export function PartyField({ name, initialName, ...frame }) {
    const { value, onChange, error } = useFormField(name);
    const [isOpen, setIsOpen] = useState(false);
    const [partyName, setPartyName] = useState(initialName);

    function selectParty(option) {
        setPartyName(option.label);
        onChange(option.value);
    }

    return (
        <>
            <PickerFrame
                {...frame}
                isOptional
                error={error}
                text={value ? partyName : undefined}
                onOpen={() => setIsOpen(true)}
                onClear={() => onChange(null)}
            />
            {isOpen ? (
                <PartySheet
                    title={frame.label}
                    value={value}
                    onSelect={selectParty}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
