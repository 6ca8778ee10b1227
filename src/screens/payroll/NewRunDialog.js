import { shiftMonth } from '@mohar/core/dates.js';
import { formatMonth } from '@mohar/core/format.js';
import { runMonthSchema } from '@mohar/core/schemas/payroll.js';
import { useNavigation } from '@react-navigation/native';
import {
    FieldFrame,
    FormDialog,
    useFormField,
    useSchemaForm,
} from '../../components/form/index.js';
import { notifyFailure, PeriodStepper } from '../../components/ui/index.js';
import { createRun, postRunVerb } from '../../services/payroll.service.js';

function MonthStepperField() {
    const { value, onChange, error } = useFormField('month');
    return (
        <FieldFrame error={error}>
            <PeriodStepper
                title={formatMonth(value)}
                unit="month"
                onStep={(step) => onChange(shiftMonth(value, step))}
            />
        </FieldFrame>
    );
}

async function startRun(values) {
    const run = await createRun(values);
    // The run exists even if computing fails, and its screen offers to compute it.
    await postRunVerb(run, 'compute').catch((error) => notifyFailure(error.message));
    return run;
}

export function NewRunDialog({ nextMonth, onClose }) {
    const navigation = useNavigation();
    const form = useSchemaForm({
        schema: runMonthSchema,
        defaultValues: { month: nextMonth },
        onSubmit: startRun,
    });
    return (
        <FormDialog
            form={form}
            title="Start a payroll run"
            message="Mohar works out everyone’s pay for you to review. Nothing is final until it is locked."
            submitLabel="Compute pay"
            onSaved={({ id }) => navigation.navigate('PayrollRun', { id })}
            onClose={onClose}
        >
            <MonthStepperField />
        </FormDialog>
    );
}
