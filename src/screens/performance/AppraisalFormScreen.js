import { RATING_LABELS, RATINGS } from '@mohar/core/performance.js';
import { appraisalSchema } from '@mohar/core/schemas/performance.js';
import { StyleSheet } from 'react-native';
import { RecordLoader } from '../../components/common/index.js';
import {
    FieldFrame,
    FormScreen,
    FormSection,
    SwitchRow,
    TextField,
    useFormField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Icon, Inline, Text, Touchable } from '../../components/ui/index.js';
import { queryReview, saveAppraisal } from '../../services/performance.service.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { FeedbackCard } from './FeedbackCard.js';
import { GoalsCard } from './GoalsCard.js';
import { toParticipant } from './review-access.js';

function RatingField() {
    const { palette, tones } = useTheme();
    const { value, onChange, error } = useFormField('rating');
    return (
        <FieldFrame
            label="Rating"
            hint={RATING_LABELS[value] ?? '3 meets expectations, and 5 is outstanding'}
            error={error}
        >
            <Inline role="radiogroup" aria-label="Rating">
                {RATINGS.map((rating) => {
                    const isSelected = rating === value;
                    return (
                        <Touchable
                            key={rating}
                            role="radio"
                            aria-checked={isSelected}
                            aria-label={`${rating}, ${RATING_LABELS[rating]}`}
                            onPress={() => onChange(rating)}
                            style={[
                                styles.rating,
                                { backgroundColor: isSelected ? tones.brand.ink : palette.sunken },
                            ]}
                        >
                            <Icon name="star" size={12} color={isSelected ? 'onInk' : 'muted'} />
                            <Text variant="row" color={isSelected ? 'onInk' : 'text'}>
                                {rating}
                            </Text>
                        </Touchable>
                    );
                })}
            </Inline>
        </FieldFrame>
    );
}

function AppraisalForm({ review }) {
    const { employee, cycle, appraisal } = review;
    const form = useSchemaForm({
        schema: appraisalSchema,
        defaultValues: { rating: null, comment: '', status: 'draft' },
        record: appraisal ?? undefined,
        onSubmit: (values) => saveAppraisal(appraisal, { ...values, ...toParticipant(review) }),
    });
    const isFinal = form.watch('status') === 'final';
    return (
        <FormScreen
            form={form}
            title="Appraisal"
            subtitle={`${employee.name} · ${cycle.name}`}
            submitLabel={isFinal ? 'Finalise appraisal' : 'Save draft'}
            successMessage={isFinal ? 'Appraisal finalised' : 'Draft saved'}
        >
            <FormSection>
                <RatingField />
                <TextField name="comment" label="Comments" multiline />
                <SwitchRow
                    label="This is final"
                    hint="A final appraisal and its goals can never be changed."
                    value={isFinal}
                    onChange={(isOn) =>
                        form.setValue('status', isOn ? 'final' : 'draft', { shouldDirty: true })
                    }
                />
            </FormSection>
            <GoalsCard review={review} initialOpenIndex={null} />
            <FeedbackCard review={review} />
        </FormScreen>
    );
}

export function AppraisalFormScreen({ route }) {
    return (
        <RecordLoader query={queryReview(route.params)} title="Appraisal">
            {(review) => <AppraisalForm review={review} />}
        </RecordLoader>
    );
}

const styles = StyleSheet.create({
    rating: {
        flex: 1,
        alignItems: 'center',
        gap: 2,
        paddingVertical: 9,
        borderRadius: RADIUS.control,
    },
});
