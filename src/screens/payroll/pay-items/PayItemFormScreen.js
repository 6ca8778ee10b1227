import { payItemSchema } from '@mohar/core/schemas/payroll.js';
import {
    FormScreen,
    FormSection,
    MonthField,
    RecordField,
    SwitchField,
    useSchemaForm,
} from '../../../components/form/index.js';
import { createPayItem } from '../../../services/payroll.service.js';
import { useIsOffline } from '../../../state/connection.js';
import { PayItemFields } from '../payslip/LineDialogs.js';
import { useOpenMonths } from './useOpenMonths.js';

export function PayItemFormScreen({ route }) {
    const isOffline = useIsOffline();
    const openMonths = useOpenMonths();
    const { employeeId = null, month = openMonths.firstMonth } = route.params ?? {};
    const form = useSchemaForm({
        schema: payItemSchema,
        defaultValues: {
            employeeId,
            kind: 'earning',
            amount: null,
            reason: '',
            firstMonth: month,
            isRecurring: false,
            lastMonth: null,
        },
        onSubmit: (values) => createPayItem(values),
    });
    const isRecurring = form.watch('isRecurring');
    return (
        <FormScreen
            form={form}
            title="New earning or deduction"
            submitLabel="Add to pay"
            isSubmitDisabled={isOffline}
            successMessage="Added to their pay"
        >
            <FormSection>
                <RecordField name="employeeId" kind="employee" label="Employee" />
                <PayItemFields />
            </FormSection>
            <FormSection>
                <SwitchField name="isRecurring" label="Repeat every month" />
                <MonthField
                    name="firstMonth"
                    label={isRecurring ? 'First month' : 'Month'}
                    {...openMonths}
                />
                {isRecurring ? (
                    <MonthField
                        name="lastMonth"
                        label="Last month"
                        placeholder="No end"
                        isOptional
                        {...openMonths}
                    />
                ) : null}
            </FormSection>
        </FormScreen>
    );
}
