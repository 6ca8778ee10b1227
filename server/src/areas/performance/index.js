import { feedbackAnswerSchema, goalProgressSchema } from '@mohar/core/schemas/performance.js';
import { getPerformanceSummary } from './cycles.service.js';
import { submitFeedback } from './feedback-answers.service.js';
import { reportGoalProgress } from './goals.service.js';
import { refreshChangedEmployees } from './participants.queries.js';
import { performanceRoutes } from './performance.routes.js';
import { eraseReviews } from './reviews.service.js';

export const performanceArea = {
    routes: performanceRoutes,
    listeners: { employeesChanged: refreshChangedEmployees, employeeErased: eraseReviews },
    getHomeSummary: getPerformanceSummary,
    employeeRequests: {
        goalProgress: { payload: goalProgressSchema, handle: reportGoalProgress },
        feedback: { payload: feedbackAnswerSchema, handle: submitFeedback },
    },
    constraintErrors: {
        performance_cycles_name_unique: { name: 'A cycle with this name already exists' },
        performance_cycles_dates_ordered: { end: 'The end can’t be before the start' },
        appraisals_once_per_cycle: { employeeId: 'They already have an appraisal in this cycle' },
    },
};
