import { shiftMonth } from '@mohar/core/dates.js';
import { formatRupees } from '@mohar/core/format.js';
import { payItemEndSchema } from '@mohar/core/schemas/payroll.js';
import {
    DecisionDialog,
    FormDialog,
    MonthField,
    useSchemaForm,
} from '../../../components/form/index.js';
import { deletePayItem, editPayItem } from '../../../services/payroll.service.js';
import { useOpenMonths } from './useOpenMonths.js';

function describeItem({ reason, amount, employeeName }) {
    return `${reason}: ${formatRupees(amount)} for ${employeeName}.`;
}

export function DeletePayItemDialog({ item, onClose }) {
    return (
        <DecisionDialog
            title={`Delete this ${item.kind}?`}
            message={`${describeItem(item)} It isn’t in a submitted run yet.`}
            submitLabel={`Delete ${item.kind}`}
            tone="bad"
            successMessage="Deleted"
            onConfirm={() => deletePayItem(item)}
            onClose={onClose}
        />
    );
}

export function EndPayItemDialog({ item, onClose }) {
    const { firstMonth, lastMonth } = useOpenMonths();
    const form = useSchemaForm({
        schema: payItemEndSchema,
        record: item,
        onSubmit: (values) => editPayItem(item, values),
    });
    return (
        <FormDialog
            form={form}
            title={`End this ${item.kind}`}
            message={describeItem(item)}
            submitLabel="Save last month"
            successMessage="Last month saved"
            onClose={onClose}
        >
            <MonthField
                name="lastMonth"
                label="Last month"
                placeholder="No end"
                isOptional
                firstMonth={shiftMonth(firstMonth, -1)}
                lastMonth={lastMonth}
            />
        </FormDialog>
    );
}
