import { z } from 'zod';
import { COMPETENCY_LABELS, CYCLE_STATUSES, RELATIONS, TOTAL_WEIGHT } from '../performance.js';
import { dateField, idField, listQuerySchema, optionalField, textField } from './fields.js';

export const MAX_KEY_RESULT_COUNT = 8;
const MAX_REVIEWER_COUNT = 30;

function wholeNumberField(min, max, message = `Enter a whole number from ${min} to ${max}`) {
    return z.int(message).min(min, message).max(max, message);
}

const progressField = wholeNumberField(0, 100);
const ratingField = wholeNumberField(1, 5, 'Choose a rating from 1 to 5');
const participantFields = {
    cycleId: idField('Choose a cycle'),
    employeeId: idField('Choose an employee'),
};

export const cycleSchema = z.object({
    name: textField('Enter the cycle’s name', 80),
    start: dateField,
    end: dateField,
});

export const newCycleSchema = cycleSchema.extend({
    status: z
        .enum(CYCLE_STATUSES)
        .exclude(['closed'], 'A new cycle can’t be closed')
        .default('planned'),
});

export const cycleChangesSchema = cycleSchema.extend({
    status: z.enum(CYCLE_STATUSES, 'Choose a status'),
});

export const participantListQuerySchema = listQuerySchema.extend({
    departmentId: idField().optional(),
    owes: z.enum(['goals', 'feedback', 'appraisal']).optional(),
});

export const reviewListQuerySchema = listQuerySchema.extend({
    cycleId: idField().optional(),
    employeeId: idField().optional(),
});

export const reviewQuerySchema = z.object({ cycleId: idField().optional() });

export const participantSchema = z.object(participantFields);

export const goalSchema = z.object({
    objective: textField('Enter the objective', 200),
    weight: wholeNumberField(1, TOTAL_WEIGHT),
    keyResults: z
        .array(
            z.object({
                text: textField('Describe the key result', 200),
                progressPct: progressField.default(0),
            }),
            'Add a key result',
        )
        .min(1, 'Add a key result')
        .max(MAX_KEY_RESULT_COUNT, `Use at most ${MAX_KEY_RESULT_COUNT} key results`),
});

export const newGoalSchema = goalSchema.extend(participantFields);

export const goalProgressSchema = z.object({
    goalId: idField('Choose a goal'),
    keyResultIndex: wholeNumberField(0, MAX_KEY_RESULT_COUNT - 1, 'Choose a key result'),
    progressPct: progressField,
});

const feedbackSubjectFields = {
    // The default is the subject's latest cycle that has started.
    cycleId: idField('Choose a cycle').optional(),
    subjectId: idField('Choose an employee'),
};

export const feedbackRequestSchema = z.object({
    ...feedbackSubjectFields,
    reviewerId: idField('Choose a reviewer'),
    // The default follows the reporting lines.
    relation: z.enum(RELATIONS, 'Choose a relation').optional(),
});

export const feedbackRoundSchema = z.object({
    ...feedbackSubjectFields,
    reviewerIds: z
        .array(idField())
        .min(1, 'Choose at least one reviewer')
        .max(MAX_REVIEWER_COUNT, `Choose at most ${MAX_REVIEWER_COUNT} reviewers`),
});

export const feedbackGroupSchema = participantSchema.extend({
    relation: z.enum(RELATIONS, 'Choose a relation'),
});

export const feedbackListQuerySchema = listQuerySchema.extend({
    cycleId: idField().optional(),
    subjectId: idField().optional(),
});

export const feedbackAnswerSchema = z.object({
    requestId: idField('Choose a feedback request'),
    ratings: z.record(z.enum(Object.keys(COMPETENCY_LABELS)), ratingField, 'Rate each competency'),
    comment: optionalField(textField('Write a comment', 2000)),
});

export const appraisalSchema = z.object({
    rating: ratingField,
    comment: textField('Write your comments', 5000),
    status: z.enum(['draft', 'final']).default('draft'),
});

export const newAppraisalSchema = appraisalSchema.extend(participantFields);
