import { INTERVAL_LABELS, recurringDeadlineSchema } from '@mohar/core/schemas/filings.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    ChipField,
    DateField,
    DecisionDialog,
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
    const navigation = useNavigation();
    const user = useCurrentUser();
    const [isDeleting, setIsDeleting] = useState(false);
    const form = useSchemaForm({
        schema: recurringDeadlineSchema,
        defaultValues: { title: '', firstDueDate: null, intervalMonths: 12, ownerId: user.id },
        record: deadline,
        onSubmit: (values, changedValues) =>
            deadline
                ? editRecurringDeadline(deadline, changedValues)
                : createRecurringDeadline(values),
    });
    return (
        <FormScreen
            form={form}
            title={deadline ? 'Deadline' : 'New deadline'}
            action={
                deadline
                    ? { icon: 'trash-alt', label: 'Delete', onPress: () => setIsDeleting(true) }
                    : undefined
            }
            submitLabel="Save deadline"
            successMessage="Deadline saved"
        >
            <FormSection>
                <TextField name="title" label="What is due" />
                <DateField name="firstDueDate" label="First due on" />
                <ChipField name="intervalMonths" label="Repeats" options={INTERVAL_OPTIONS} />
                <RecordField name="ownerId" kind="user" filters={{ role: 'hr' }} label="Owner" />
            </FormSection>
            {isDeleting ? (
                <DecisionDialog
                    title={`Delete ${deadline.title}?`}
                    message="Its open dates leave the calendar. What was already filed stays."
                    submitLabel="Delete deadline"
                    tone="bad"
                    successMessage="Deadline deleted"
                    onConfirm={() => deleteRecurringDeadline(deadline)}
                    onSaved={() => navigation.goBack()}
                    onClose={() => setIsDeleting(false)}
                />
            ) : null}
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
