import { STATE_NAMES } from '@mohar/core/states.js';
import { useState } from 'react';
import { PickerFrame } from './FieldFrame.js';
import { OptionSheet } from './OptionSheet.js';
import { useFormField } from './useSchemaForm.js';

const MAX_OPTIONS_WITHOUT_SEARCH = 14;

/** Converts `{ value: label }` to the `options` of a field. */
export function toOptions(labelsByValue) {
    return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** A picker outside a form, such as in a filter sheet. */
export function Select({ options, value, onChange, ...frame }) {
    const [isOpen, setIsOpen] = useState(false);
    const [searchText, setSearchText] = useState('');

    function openSheet() {
        setSearchText('');
        setIsOpen(true);
    }

    return (
        <>
            <PickerFrame
                {...frame}
                text={options.find((option) => option.value === value)?.label}
                onOpen={openSheet}
                onClear={() => onChange(null)}
            />
            {isOpen ? (
                <OptionSheet
                    title={frame.label}
                    options={options.filter(({ label }) =>
                        label.toLowerCase().includes(searchText.toLowerCase()),
                    )}
                    value={value}
                    onSearch={
                        options.length > MAX_OPTIONS_WITHOUT_SEARCH ? setSearchText : undefined
                    }
                    onSelect={(option) => onChange(option.value)}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}

export function SelectField({ name, ...select }) {
    const { value, onChange, error } = useFormField(name);
    return <Select value={value} onChange={onChange} error={error} {...select} />;
}

export function StateField(props) {
    return <SelectField options={toOptions(STATE_NAMES)} {...props} />;
}
