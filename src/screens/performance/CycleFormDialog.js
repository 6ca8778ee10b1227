import { cycleSchema } from '@mohar/core/schemas/performance.js';
import { DateField, FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { saveCycle } from '../../services/performance.service.js';

export function CycleFormDialog({ cycle, ...dialog }) {
    const form = useSchemaForm({
        schema: cycleSchema,
        defaultValues: { name: '', start: null, end: null },
        record: cycle,
        onSubmit: (values, changedValues) => saveCycle(cycle, cycle ? changedValues : values),
    });
    const start = form.watch('start') ?? undefined;
    return (
        <FormDialog
            form={form}
            title={cycle ? 'Edit cycle' : 'New cycle'}
            message="It covers every active employee who joined by its last day."
            submitLabel="Save cycle"
            successMessage="Cycle saved"
            {...dialog}
        >
            <TextField name="name" label="Name" />
            <DateField name="start" label="First day" />
            <DateField name="end" label="Last day" minDate={start} initialValue={start} />
        </FormDialog>
    );
}
