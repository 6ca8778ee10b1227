import { sumBy } from '@mohar/core/collections.js';
import { TOTAL_WEIGHT } from '@mohar/core/performance.js';
import { goalSchema, MAX_KEY_RESULT_COUNT } from '@mohar/core/schemas/performance.js';
import { useFieldArray } from 'react-hook-form';
import { RecordLoader } from '../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    NumberField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button, Inline, RoundButton, Stack } from '../../components/ui/index.js';
import { deleteGoal, queryReview, saveGoal } from '../../services/performance.service.js';

const NEW_KEY_RESULT = { text: '', progressPct: 0 };

function KeyResultFields({ form }) {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'keyResults' });
    return (
        <>
            {fields.map((field, index) => (
                <FormSection key={field.id}>
                    <TextField
                        name={`keyResults.${index}.text`}
                        label={`Key result ${index + 1}`}
                    />
                    <Inline align="flex-end">
                        <Stack fill>
                            <NumberField
                                name={`keyResults.${index}.progressPct`}
                                label="Progress"
                                icon="percent"
                            />
                        </Stack>
                        {fields.length > 1 ? (
                            <RoundButton
                                icon="trash-alt"
                                label={`Remove key result ${index + 1}`}
                                onPress={() => remove(index)}
                            />
                        ) : null}
                    </Inline>
                </FormSection>
            ))}
            {fields.length < MAX_KEY_RESULT_COUNT ? (
                <Button
                    label="Add a key result"
                    icon="plus"
                    variant="tinted"
                    onPress={() => append(NEW_KEY_RESULT)}
                />
            ) : null}
        </>
    );
}

function GoalForm({ review: { employee, cycle, goals }, goalId }) {
    const goal = goals.find(({ id }) => id === goalId);
    const freeWeight = TOTAL_WEIGHT - sumBy(goals, (other) => (other === goal ? 0 : other.weight));
    const form = useSchemaForm({
        schema: goalSchema,
        defaultValues: { objective: '', weight: null, keyResults: [NEW_KEY_RESULT] },
        record: goal,
        onSubmit: (values) =>
            saveGoal(goal, { ...values, cycleId: cycle.id, employeeId: employee.id }),
    });
    const deletion = goal && {
        title: 'Delete this goal?',
        message: 'Its key results and their progress go with it.',
        submitLabel: 'Delete goal',
        successMessage: 'Goal deleted',
        onConfirm: () => deleteGoal(goal),
    };
    return (
        <FormScreen
            form={form}
            title={goal ? 'Goal' : 'New goal'}
            subtitle={`${employee.name} · ${cycle.name}`}
            deletion={deletion}
            submitLabel="Save goal"
            successMessage="Goal saved"
        >
            <FormSection>
                <TextField name="objective" label="Objective" />
                <NumberField
                    name="weight"
                    label="Weight"
                    hint={`Its share of the score. Up to ${freeWeight} of ${TOTAL_WEIGHT} is free.`}
                />
            </FormSection>
            <KeyResultFields form={form} />
        </FormScreen>
    );
}

export function GoalFormScreen({ route }) {
    return (
        <RecordLoader query={queryReview(route.params)} title="Goal">
            {(review) => <GoalForm review={review} goalId={route.params.goalId} />}
        </RecordLoader>
    );
}
