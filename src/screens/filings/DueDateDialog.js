import { getMonthStart } from '@mohar/core/dates.js';
import { needsConfirmedDueRule } from '@mohar/core/filings/deadlines.js';
import { describeFiling } from '@mohar/core/filings/kinds.js';
import { dueDateSchema } from '@mohar/core/schemas/filings.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import {
    DateField,
    FormDialog,
    SwitchField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { changeDueDate } from '../../services/filings.service.js';

export function DueDateDialog({ filing, onClose }) {
    const form = useSchemaForm({
        schema: dueDateSchema,
        defaultValues: { dueDate: filing.dueDate, reason: '', isStateRule: false },
        onSubmit: (values) => changeDueDate(filing, values),
    });
    const stateName = STATE_NAMES[filing.state];
    return (
        <FormDialog
            form={form}
            title={filing.dueDate ? 'Change the due date' : 'Confirm the due date'}
            message={describeFiling(filing)}
            submitLabel="Save date"
            successMessage="Due date saved"
            onClose={onClose}
        >
            <DateField
                name="dueDate"
                label="Due date"
                minDate={getMonthStart(filing.firstMonth)}
                hint={
                    filing.dueDate
                        ? undefined
                        : `Other open filings for ${stateName} will follow the same day.`
                }
            />
            {filing.dueDate ? <TextField name="reason" label="Reason" multiline /> : null}
            {filing.dueDate && needsConfirmedDueRule(filing) ? (
                <SwitchField
                    name="isStateRule"
                    label={`Move other open filings for ${stateName} too`}
                />
            ) : null}
        </FormDialog>
    );
}
