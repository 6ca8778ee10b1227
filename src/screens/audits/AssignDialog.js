import { shiftDate } from '@mohar/core/dates.js';
import { assignmentSchema } from '@mohar/core/schemas/audits.js';
import { DateField, FormDialog, RecordField, useSchemaForm } from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';

const DEFAULT_FIX_DAYS = 7;

export function AssignDialog({ finding, onAssign, ...dialog }) {
    const today = useToday();
    const form = useSchemaForm({
        schema: assignmentSchema,
        defaultValues: {
            assigneeId: finding?.assigneeId,
            due: finding?.due ?? shiftDate(today, DEFAULT_FIX_DAYS),
        },
        onSubmit: (values) => onAssign(values),
    });
    return (
        <FormDialog form={form} submitLabel="Assign fix" successMessage="Fix assigned" {...dialog}>
            <RecordField
                name="assigneeId"
                kind="user"
                filters={{ role: 'hr' }}
                label="Who will fix it"
            />
            <DateField name="due" label="Due" minDate={today} />
        </FormDialog>
    );
}
