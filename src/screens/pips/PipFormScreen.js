import { shiftDate } from '@mohar/core/dates.js';
import { pipSchema } from '@mohar/core/schemas/pips.js';
import { useNavigation } from '@react-navigation/native';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    DateField,
    FormScreen,
    FormSection,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { createPip, editPip, queryPip } from '../../services/pips.service.js';

const DEFAULT_PLAN_DAYS = 60;

function PipForm({ pip }) {
    const navigation = useNavigation();
    const today = useToday();
    const form = useSchemaForm({
        schema: pipSchema,
        defaultValues: {
            start: today,
            end: shiftDate(today, DEFAULT_PLAN_DAYS),
            goals: '',
        },
        record: pip,
        onSubmit: (values, changedValues) =>
            pip ? editPip(pip, changedValues) : createPip(values),
    });
    return (
        <FormScreen
            form={form}
            title={pip ? 'Edit plan' : 'New improvement plan'}
            subtitle={pip?.employeeName}
            submitLabel="Save plan"
            successMessage="Plan saved"
            onSaved={pip ? undefined : ({ id }) => navigation.replace('Pip', { id })}
        >
            <FormSection>
                {pip ? null : (
                    <RecordField
                        name="employeeId"
                        kind="employee"
                        filters={{ status: 'active' }}
                        label="Employee"
                    />
                )}
                <TextField
                    name="goals"
                    label="Goals"
                    multiline
                    minHeight={130}
                    hint="One goal on each line, each something that can be measured."
                />
                <DateField name="start" label="Starts" />
                <DateField name="end" label="Ends" />
            </FormSection>
        </FormScreen>
    );
}

export function PipFormScreen({ route }) {
    return (
        <FormRecordLoader id={route.params?.id} queryRecord={queryPip} title="Edit plan">
            {(pip) => <PipForm pip={pip} />}
        </FormRecordLoader>
    );
}
