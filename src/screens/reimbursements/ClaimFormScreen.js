import { claimSchema } from '@mohar/core/schemas/reimbursements.js';
import { FileField } from '../../components/files/index.js';
import {
    ChipField,
    DateField,
    FormScreen,
    FormSection,
    MoneyField,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { createClaim } from '../../services/claims.service.js';

const CATEGORIES = ['Travel', 'Meals', 'Lodging', 'Phone', 'Supplies', 'Training', 'Other'];
const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({ value: category, label: category }));

export function ClaimFormScreen() {
    const today = useToday();
    const form = useSchemaForm({
        schema: claimSchema,
        defaultValues: {
            employeeId: null,
            category: null,
            amount: null,
            spentOn: null,
            note: '',
            receiptKey: null,
        },
        onSubmit: (values) => createClaim(values),
    });
    return (
        <FormScreen
            form={form}
            title="New claim"
            submitLabel="Save claim"
            successMessage="Claim saved"
        >
            <FormSection>
                <RecordField name="employeeId" kind="employee" label="Employee" />
                <MoneyField name="amount" label="Amount" />
                <ChipField name="category" label="Category" options={CATEGORY_OPTIONS} />
                <FileField name="receiptKey" label="Receipt" />
            </FormSection>
            <FormSection>
                <DateField name="spentOn" label="Spent on" maxDate={today} isOptional />
                <TextField name="note" label="What it was for" isOptional multiline />
            </FormSection>
        </FormScreen>
    );
}
