import { shiftDate } from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { PIP_PROGRESS_LABELS } from '@mohar/core/pips.js';
import { checkInSchema, pipExtensionSchema, pipOutcomeSchema } from '@mohar/core/schemas/pips.js';
import {
    ChipField,
    DateField,
    FormDialog,
    RadioField,
    TextField,
    toOptions,
    useSchemaForm,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { sendPipVerb } from '../../services/pips.service.js';

const DEFAULT_EXTENSION_DAYS = 30;

const OUTCOME_OPTIONS = [
    { value: 'passed', label: 'Passed', description: 'The goals were met.' },
    {
        value: 'failed',
        label: 'Failed',
        description: 'The goals were not met. This doesn’t end their employment.',
    },
];

export function CheckInDialog({ pip, onClose }) {
    const today = useToday();
    const form = useSchemaForm({
        schema: checkInSchema,
        defaultValues: { date: today, note: '' },
        onSubmit: (values) => sendPipVerb(pip, 'check-in', values),
    });
    return (
        <FormDialog
            form={form}
            title="Add a check-in"
            submitLabel="Save check-in"
            successMessage="Check-in saved"
            onClose={onClose}
        >
            <ChipField name="progress" label="Progress" options={toOptions(PIP_PROGRESS_LABELS)} />
            <TextField name="note" label="What you discussed" multiline />
            <DateField name="date" label="Date" minDate={pip.start} maxDate={today} />
        </FormDialog>
    );
}

export function ExtensionDialog({ pip, onClose }) {
    const form = useSchemaForm({
        schema: pipExtensionSchema,
        defaultValues: { end: shiftDate(pip.end, DEFAULT_EXTENSION_DAYS), reason: '' },
        onSubmit: (values) => sendPipVerb(pip, 'extend', values),
    });
    return (
        <FormDialog
            form={form}
            title="Extend this plan?"
            message={`It now ends on ${formatFullDate(pip.end)}.`}
            submitLabel="Extend plan"
            successMessage="Plan extended"
            onClose={onClose}
        >
            <DateField name="end" label="New end" minDate={shiftDate(pip.end, 1)} />
            <TextField name="reason" label="Reason" multiline />
        </FormDialog>
    );
}

export function OutcomeDialog({ pip, onClose }) {
    const form = useSchemaForm({
        schema: pipOutcomeSchema,
        defaultValues: { reason: '' },
        onSubmit: (values) => sendPipVerb(pip, 'conclude', values),
    });
    return (
        <FormDialog
            form={form}
            title="End this plan?"
            message="The outcome can’t be changed afterwards."
            submitLabel="Save outcome"
            successMessage="Outcome saved"
            onClose={onClose}
        >
            <RadioField name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
            <TextField name="reason" label="Reason" multiline />
        </FormDialog>
    );
}
