import { useState } from 'react';
import { Button, ButtonRow, Sheet } from '../ui/index.js';

/** Holds a list's filter `values`. `bindFilter(name)` returns a picker's `value` and `onChange`. */
export function useFilters(initialValues = {}) {
    const [values, setValues] = useState(initialValues);
    return {
        values,
        activeCount: Object.values(values).filter(Boolean).length,
        resetValues: () => setValues({}),
        bindFilter: (name) => ({
            value: values[name] ?? null,
            onChange: (value) => setValues({ ...values, [name]: value }),
        }),
    };
}

/** A Sheet for the pickers of `filters`, from useFilters. Each change applies at once. */
export function FilterSheet({ filters, submitLabel, ...sheet }) {
    return (
        <Sheet
            title="Filters"
            {...sheet}
            footer={
                <ButtonRow>
                    <Button
                        label="Clear filters"
                        variant="outlined"
                        tone="neutral"
                        onPress={filters.resetValues}
                    />
                    <Button label={submitLabel} onPress={sheet.onClose} />
                </ButtonRow>
            }
        />
    );
}
