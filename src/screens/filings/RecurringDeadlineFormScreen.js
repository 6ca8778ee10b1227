import { INTERVAL_LABELS, recurringDeadlineSchema } from '@mohar/core/schemas/filings.js';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    ChipField,
    DateField,
    FormScreen,
    FormSection,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import {
    createRecurringDeadline,
    deleteRecurringDeadline,
    editRecurringDeadline,
    queryRecurringDeadline,
} from '../../services/filings.service.js';
import { useCurrentUser } from '../../state/session.js';

const INTERVAL_OPTIONS = Object.entries(INTERVAL_LABELS).map(([monthCount, label]) => ({
    value: Number(monthCount),
    label,
}));

function RecurringDeadlineForm({ deadline }) {
    const user = useCurrentUser();
    const form = useSchemaForm({
        schema: recurringDeadlineSchema,
        defaultValues: { title: '', firstDueDate: null, intervalMonths: 12, ownerId: user.id },
        record: deadline,
        onSubmit: (values, changedValues) =>
            deadline
                ? editRecurringDeadline(deadline, changedValues)
                : createRecurringDeadline(values),
    });
    const deletion = deadline && {
        title: `Delete ${deadline.title}?`,
        message: 'Its open dates leave the calendar. What was already filed stays.',
        submitLabel: 'Delete deadline',
        successMessage: 'Deadline deleted',
        onConfirm: () => deleteRecurringDeadline(deadline),
    };
    return (
        <FormScreen
            form={form}
            title={deadline ? 'Deadline' : 'New deadline'}
            deletion={deletion}
            submitLabel="Save deadline"
            successMessage="Deadline saved"
        >
            <FormSection>
                <TextField name="title" label="What is due" />
                <DateField name="firstDueDate" label="First due on" />
                <ChipField name="intervalMonths" label="Repeats" options={INTERVAL_OPTIONS} />
                <RecordField name="ownerId" kind="user" filters={{ role: 'hr' }} label="Owner" />
            </FormSection>
        </FormScreen>
    );
}

export function RecurringDeadlineFormScreen({ route }) {
    return (
        <FormRecordLoader
            id={route.params?.id}
            queryRecord={queryRecurringDeadline}
            title="Deadline"
        >
            {(deadline) => <RecurringDeadlineForm deadline={deadline} />}
        </FormRecordLoader>
    );
}
