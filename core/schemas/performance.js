import { z } from 'zod';
import { COMPETENCY_LABELS, CYCLE_STATUSES, RELATIONS, TOTAL_WEIGHT } from '../performance.js';
import {
    dateField,
    createIdField,
    listQuerySchema,
    makeOptional,
    createTextField,
    createIntegerField,
} from './fields.js';

export const MAX_KEY_RESULT_COUNT = 8;
const MAX_REVIEWER_COUNT = 30;

const progressField = createIntegerField(0, 100);
const ratingField = createIntegerField(1, 5, 'Choose a rating from 1 to 5');
const participantFields = {
    cycleId: createIdField('Choose a cycle'),
    employeeId: createIdField('Choose an employee'),
};

export const cycleSchema = z.object({
    name: createTextField('Enter the cycle’s name', 80),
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
    departmentId: createIdField().optional(),
    owes: z.enum(['goals', 'feedback', 'appraisal']).optional(),
});

export const reviewListQuerySchema = listQuerySchema.extend({
    cycleId: createIdField().optional(),
    employeeId: createIdField().optional(),
});

export const reviewQuerySchema = z.object({ cycleId: createIdField().optional() });

export const participantSchema = z.object(participantFields);

export const goalSchema = z.object({
    objective: createTextField('Enter the objective', 200),
    weight: createIntegerField(1, TOTAL_WEIGHT),
    keyResults: z
        .array(
            z.object({
                text: createTextField('Describe the key result', 200),
                progressPct: progressField.default(0),
            }),
            'Add a key result',
        )
        .min(1, 'Add a key result')
        .max(MAX_KEY_RESULT_COUNT, `Use at most ${MAX_KEY_RESULT_COUNT} key results`),
});

export const newGoalSchema = goalSchema.extend(participantFields);

export const goalProgressSchema = z.object({
    goalId: createIdField('Choose a goal'),
    keyResultIndex: createIntegerField(0, MAX_KEY_RESULT_COUNT - 1, 'Choose a key result'),
    progressPct: progressField,
});

const feedbackSubjectFields = {
    // The default is the subject's latest cycle that has started.
    cycleId: createIdField('Choose a cycle').optional(),
    subjectId: createIdField('Choose an employee'),
};

export const feedbackRequestSchema = z.object({
    ...feedbackSubjectFields,
    reviewerId: createIdField('Choose a reviewer'),
    // The default follows the reporting lines.
    relation: z.enum(RELATIONS, 'Choose a relation').optional(),
});

export const feedbackRoundSchema = z.object({
    ...feedbackSubjectFields,
    reviewerIds: z
        .array(createIdField())
        .min(1, 'Choose at least one reviewer')
        .max(MAX_REVIEWER_COUNT, `Choose at most ${MAX_REVIEWER_COUNT} reviewers`),
});

export const feedbackGroupSchema = participantSchema.extend({
    relation: z.enum(RELATIONS, 'Choose a relation'),
});

export const feedbackListQuerySchema = listQuerySchema.extend({
    cycleId: createIdField().optional(),
    subjectId: createIdField().optional(),
});

export const feedbackAnswerSchema = z.object({
    requestId: createIdField('Choose a feedback request'),
    ratings: z.record(z.enum(Object.keys(COMPETENCY_LABELS)), ratingField, 'Rate each competency'),
    comment: makeOptional(createTextField('Write a comment', 2000)),
});

export const appraisalSchema = z.object({
    rating: ratingField,
    comment: createTextField('Write your comments', 5000),
    status: z.enum(['draft', 'final']).default('draft'),
});

export const newAppraisalSchema = appraisalSchema.extend(participantFields);
