import { leaveTypeSchema } from '@mohar/core/schemas/leave.js';
import { z } from 'zod';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    NumberField,
    RadioField,
    SwitchField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import {
    createLeaveType,
    deleteLeaveType,
    editLeaveType,
    queryLeaveType,
} from '../../services/leave.service.js';

const ACCRUAL_OPTIONS = [
    { value: 'yearly', label: 'All at once', description: 'On 1 January, or on joining.' },
    { value: 'monthly', label: 'Month by month', description: 'A twelfth as each month starts.' },
];

// An unpaid type has no balance, so the form hides these fields.
const formSchema = z.preprocess(
    (values) => (values.paid ? values : { ...values, annualQuota: 0, carryForwardMax: 0 }),
    leaveTypeSchema,
);

function BalanceFields({ isNew }) {
    return (
        <FormSection title="Balance">
            <NumberField
                name="annualQuota"
                label="Days a year"
                hint={
                    isNew
                        ? 'Joiners and leavers get their share.'
                        : 'A change applies to everyone’s balance from this year on.'
                }
            />
            <RadioField name="accrual" label="Granted" options={ACCRUAL_OPTIONS} />
            <NumberField
                name="carryForwardMax"
                label="Most days to carry forward"
                hint="The rest lapse on 31 December."
            />
            <SwitchField
                name="encashable"
                label="Encashable"
                hint="Unused days are paid in the final settlement."
            />
        </FormSection>
    );
}

function LeaveTypeForm({ leaveType }) {
    const form = useSchemaForm({
        schema: formSchema,
        defaultValues: {
            name: '',
            paid: true,
            annualQuota: null,
            accrual: 'yearly',
            carryForwardMax: 0,
            encashable: false,
        },
        record: leaveType,
        onSubmit: (values, changedValues) =>
            leaveType ? editLeaveType(leaveType, changedValues) : createLeaveType(values),
    });
    const deletion = leaveType && {
        title: `Delete ${leaveType.name}?`,
        message: 'Only a type with no requests or adjustments can be deleted.',
        submitLabel: 'Delete leave type',
        successMessage: 'Leave type deleted',
        onConfirm: () => deleteLeaveType(leaveType),
    };
    return (
        <FormScreen
            form={form}
            title={leaveType ? 'Leave type' : 'New leave type'}
            deletion={deletion}
            submitLabel="Save leave type"
            successMessage="Leave type saved"
        >
            <FormSection>
                <TextField name="name" label="Name" placeholder="Such as Earned leave" />
                <SwitchField
                    name="paid"
                    label="Paid"
                    hint="Unpaid leave needs no balance, and comes off pay."
                />
            </FormSection>
            {form.watch('paid') ? <BalanceFields isNew={!leaveType} /> : null}
        </FormScreen>
    );
}

export function LeaveTypeFormScreen({ route }) {
    return (
        <FormRecordLoader id={route.params?.id} queryRecord={queryLeaveType} title="Leave type">
            {(leaveType) => <LeaveTypeForm leaveType={leaveType} />}
        </FormRecordLoader>
    );
}
