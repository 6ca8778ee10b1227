import { loanSchema } from '@mohar/core/schemas/loans.js';
import {
    FormScreen,
    FormSection,
    MoneyField,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { createLoan } from '../../services/loans.service.js';
import { useIsOffline } from '../../state/connection.js';
import { LoanTermsFields } from './LoanTermsFields.js';

export function LoanFormScreen({ navigation, route }) {
    const isOffline = useIsOffline();
    const form = useSchemaForm({
        schema: loanSchema,
        defaultValues: {
            employeeId: route.params?.employeeId ?? null,
            principal: null,
            ratePct: 0,
            tenureMonths: 12,
            purpose: '',
        },
        onSubmit: (values) => createLoan(values),
    });
    return (
        <FormScreen
            form={form}
            title="New loan"
            submitLabel="Save request"
            isSubmitDisabled={isOffline}
            onSaved={({ id }) => navigation.replace('Loan', { id })}
        >
            <FormSection>
                <RecordField
                    name="employeeId"
                    kind="employee"
                    filters={{ status: 'active' }}
                    label="Employee"
                />
                <TextField name="purpose" label="Purpose" isOptional />
            </FormSection>
            <FormSection>
                <MoneyField name="principal" label="Amount" />
                <LoanTermsFields form={form} principal={form.watch('principal')} />
            </FormSection>
        </FormScreen>
    );
}
