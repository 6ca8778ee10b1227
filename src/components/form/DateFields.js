import { listMonths } from '@mohar/core/dates.js';
import { formatMonth, formatWeekdayFullDate } from '@mohar/core/format.js';
import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { useToday } from '../../hooks/useToday.js';
import { PickerFrame } from './FieldFrame.js';
import { SelectField } from './SelectField.js';
import { useFormField } from './useSchemaForm.js';

const DEFAULT_TIME = '09:30';

/**
 * Picks a date ('YYYY-MM-DD') or, with `mode` 'time', a time ('HH:mm') outside a form.
 * `initialValue` is where the picker opens while there is no value.
 */
export function DateSelect({
    mode = 'date',
    value,
    onChange,
    initialValue,
    minDate,
    maxDate,
    ...frame
}) {
    const { DateTimePicker } = useDevice();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);
    const isDate = mode === 'date';
    const text = isDate && value ? formatWeekdayFullDate(value) : value;

    function confirmValue(pickedValue) {
        setIsOpen(false);
        onChange(pickedValue);
    }

    return (
        <>
            <PickerFrame
                {...frame}
                icon={isDate ? 'calendar-alt' : 'clock'}
                text={text ?? undefined}
                onOpen={() => setIsOpen(true)}
                onClear={() => onChange(null)}
            />
            {isOpen ? (
                <DateTimePicker
                    title={frame.label}
                    mode={mode}
                    value={value ?? initialValue ?? (isDate ? today : DEFAULT_TIME)}
                    minDate={minDate}
                    maxDate={maxDate}
                    onConfirm={confirmValue}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}

export function DateField({ name, ...select }) {
    const { value, onChange, error } = useFormField(name);
    return <DateSelect value={value} onChange={onChange} error={error} {...select} />;
}

export function TimeField(props) {
    return <DateField mode="time" {...props} />;
}

export function MonthField({ firstMonth, lastMonth, ...field }) {
    const options = listMonths(firstMonth, lastMonth).map((month) => ({
        value: month,
        label: formatMonth(month),
    }));
    return <SelectField options={options} {...field} />;
}
