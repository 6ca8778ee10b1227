import { pickFields } from '@mohar/core/collections.js';
import { employeeTransferSchema } from '@mohar/core/schemas/employees.js';
import { RecordLoader } from '../../components/common/index.js';
import { FormScreen, FormSection, TextField, useSchemaForm } from '../../components/form/index.js';
import { Notice } from '../../components/ui/index.js';
import { queryEmployee, transferEmployee } from '../../services/employees.service.js';
import { PLACEMENT_FIELDS } from './employee-fields.js';

function TransferForm({ employee }) {
    const form = useSchemaForm({
        schema: employeeTransferSchema,
        record: {
            ...pickFields(
                employee,
                PLACEMENT_FIELDS.map(({ name }) => name),
            ),
            reason: '',
        },
        onSubmit: (values) => transferEmployee(employee, values),
    });
    return (
        <FormScreen
            form={form}
            title="Transfer"
            subtitle={employee.name}
            submitLabel="Transfer now"
            isSubmitDisabled={!form.hasChanges}
            successMessage="Transfer recorded"
        >
            <Notice message="Their open requests go to the new department’s managers. Any Mohar account of theirs moves with them." />
            <FormSection>
                {PLACEMENT_FIELDS.map(({ Field, ...field }) => (
                    <Field key={field.name} {...field} />
                ))}
                <TextField name="reason" label="Reason" isOptional multiline />
            </FormSection>
        </FormScreen>
    );
}

export function TransferFormScreen({ route }) {
    return (
        <RecordLoader query={queryEmployee(route.params.employeeId)} title="Transfer">
            {(employee) => <TransferForm employee={employee} />}
        </RecordLoader>
    );
}
