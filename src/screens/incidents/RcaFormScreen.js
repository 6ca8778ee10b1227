import { MAX_ACTIONS, MAX_CAUSES, rcaSchema } from '@mohar/core/schemas/incidents.js';
import { useMemo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { RecordLoader } from '../../components/common/index.js';
import {
    DateField,
    FormScreen,
    FormSection,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button, ButtonRow, RoundButton } from '../../components/ui/index.js';
import { createRca, editRca, queryRca } from '../../services/incidents.service.js';
import { OwnerField } from './IncidentFields.js';

const TWO_LINE_HEIGHT = 66;

function CauseFields({ form }) {
    const causes = useWatch({ control: form.control, name: 'causes' });
    const setCauses = (newCauses) => form.setValue('causes', newCauses, { shouldDirty: true });
    return (
        <FormSection title="Chain of causes" aside="The last is the root cause">
            {causes.map((_, index) => (
                <TextField
                    key={index}
                    name={`causes.${index}`}
                    label={`${index + 1}. ${index === 0 ? 'Why did it happen?' : 'And why was that?'}`}
                    multiline
                    minHeight={TWO_LINE_HEIGHT}
                />
            ))}
            <ButtonRow>
                {causes.length > 1 ? (
                    <Button
                        label="Remove last"
                        variant="outlined"
                        tone="neutral"
                        isCompact
                        onPress={() => setCauses(causes.slice(0, -1))}
                    />
                ) : null}
                <Button
                    label="Ask why again"
                    icon="plus"
                    variant="tinted"
                    isCompact
                    disabled={causes.length >= MAX_CAUSES}
                    onPress={() => setCauses([...causes, ''])}
                />
            </ButtonRow>
        </FormSection>
    );
}

function ActionFields({ form, owners }) {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'actions' });
    return (
        <>
            {fields.map((field, index) => (
                <FormSection
                    key={field.id}
                    title={`Action ${index + 1}`}
                    aside={
                        <RoundButton
                            icon="trash-alt"
                            color="muted"
                            label={`Remove action ${index + 1}`}
                            onPress={() => remove(index)}
                        />
                    }
                >
                    <TextField
                        name={`actions.${index}.text`}
                        label="What will be done"
                        multiline
                        minHeight={TWO_LINE_HEIGHT}
                    />
                    <OwnerField
                        name={`actions.${index}.ownerId`}
                        label="Owner"
                        knownRecord={owners?.find(({ id }) => id === field.ownerId)}
                    />
                    <DateField name={`actions.${index}.due`} label="Due" />
                </FormSection>
            ))}
            <Button
                label="Add an action"
                icon="plus"
                variant="tinted"
                disabled={fields.length >= MAX_ACTIONS}
                onPress={() => append({ text: '', ownerId: null, due: null })}
            />
        </>
    );
}

// `done` stays out of the form, so that saving cannot undo a completion made in the meantime.
function toFormValues({ causes, actions }) {
    return {
        causes,
        actions: actions.map(({ id, text, ownerId, due }) => ({ id, text, ownerId, due })),
    };
}

function RcaForm({ rca, incidentId }) {
    const form = useSchemaForm({
        schema: rcaSchema,
        defaultValues: { causes: [''], actions: [] },
        record: useMemo(() => rca && toFormValues(rca), [rca]),
        onSubmit: (values) => (rca ? editRca(rca, values) : createRca({ ...values, incidentId })),
    });
    return (
        <FormScreen
            form={form}
            title="Root-cause analysis"
            subtitle={rca?.incidentTitle}
            submitLabel="Save analysis"
            successMessage="Analysis saved"
        >
            <CauseFields form={form} />
            <ActionFields
                form={form}
                owners={rca?.actions.map(({ ownerId, ownerName }) => ({
                    id: ownerId,
                    name: ownerName,
                }))}
            />
        </FormScreen>
    );
}

export function RcaFormScreen({ route }) {
    const { id, incidentId } = route.params;
    if (!id) {
        return <RcaForm incidentId={incidentId} />;
    }
    return (
        <RecordLoader query={queryRca(id)} title="Root-cause analysis">
            {(rca) => <RcaForm rca={rca} />}
        </RecordLoader>
    );
}
