import { holidaySchema } from '@mohar/core/schemas/calendar.js';
import { useState } from 'react';
import {
    DateField,
    DecisionDialog,
    FormDialog,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button } from '../../components/ui/index.js';
import { createHoliday, deleteHoliday, editHoliday } from '../../services/holidays.service.js';

/** Edits `holiday`, or adds one without it. `initialDate` is where the date picker opens. */
export function HolidayDialog({ holiday, initialDate, onSaved, onClose }) {
    const [isDeleting, setIsDeleting] = useState(false);
    const form = useSchemaForm({
        schema: holidaySchema,
        defaultValues: { name: '', officeId: null },
        record: holiday,
        onSubmit: (values, changedValues) =>
            holiday ? editHoliday(holiday, changedValues) : createHoliday(values),
    });
    if (isDeleting) {
        return (
            <DecisionDialog
                title={`Delete ${holiday.name}?`}
                message="Leave that covers this date will count it as a working day again."
                submitLabel="Delete holiday"
                tone="bad"
                successMessage="Holiday deleted"
                onConfirm={() => deleteHoliday(holiday)}
                onSaved={onClose}
                onClose={() => setIsDeleting(false)}
            />
        );
    }
    return (
        <FormDialog
            form={form}
            title={holiday ? 'Holiday' : 'New holiday'}
            message="Anyone with leave on this date gets the day back."
            submitLabel="Save holiday"
            successMessage="Holiday saved"
            onSaved={onSaved}
            onClose={onClose}
        >
            <TextField name="name" label="Name" autoCapitalize="words" />
            <DateField name="date" label="Date" initialValue={initialDate} />
            <RecordField
                name="officeId"
                kind="office"
                label="Office"
                placeholder="All offices"
                isOptional
            />
            {holiday ? (
                <Button
                    label="Delete this holiday"
                    icon="trash-alt"
                    variant="tinted"
                    tone="bad"
                    isCompact
                    onPress={() => setIsDeleting(true)}
                />
            ) : null}
        </FormDialog>
    );
}
