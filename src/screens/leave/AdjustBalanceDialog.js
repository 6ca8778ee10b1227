import { leaveAdjustmentSchema } from '@mohar/core/schemas/leave.js';
import {
    ChipField,
    FormDialog,
    NumberField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { adjustLeaveBalance } from '../../services/leave.service.js';
import { formatBalanceChange } from './wording.js';

const CHANGE_OPTIONS = [
    { value: 'add', label: 'Add days' },
    { value: 'remove', label: 'Remove days' },
    { value: 'encash', label: 'Encash' },
];

export function AdjustBalanceDialog({ ledger, onClose }) {
    const { employeeId, employeeName, leaveTypeId, leaveTypeName, year, encashable } = ledger;
    const form = useSchemaForm({
        schema: leaveAdjustmentSchema,
        defaultValues: { leaveTypeId, year, change: 'add', days: null, reason: '' },
        onSubmit: (values) => adjustLeaveBalance(employeeId, values),
    });
    const { change, days } = form.watch();
    const balance = ledger.balance + ledger.carriedOut + ledger.lapsed;
    const newBalance = balance + (change === 'add' ? days : -days);
    return (
        <FormDialog
            form={form}
            title="Adjust balance"
            message={`${employeeName}’s ${leaveTypeName} for ${year}`}
            submitLabel="Save adjustment"
            successMessage="Balance adjusted"
            onClose={onClose}
        >
            <ChipField
                name="change"
                label="Change"
                options={CHANGE_OPTIONS.filter(({ value }) => value !== 'encash' || encashable)}
                hint={
                    change === 'encash'
                        ? 'This takes the days off. Pay for them as a one-off earning in payroll.'
                        : undefined
                }
            />
            <NumberField
                name="days"
                label="Days"
                hint={
                    typeof days === 'number'
                        ? `Balance: ${formatBalanceChange(balance, newBalance)}`
                        : undefined
                }
            />
            <TextField name="reason" label="Reason" multiline />
        </FormDialog>
    );
}
