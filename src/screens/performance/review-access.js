import { isActivityOpen } from '@mohar/core/performance.js';
import { HR_AND_MANAGERS } from '@mohar/core/roles.js';

export function canPerformActivity(user, { employee, cycle, appraisal }, activity) {
    const isReviewer = HR_AND_MANAGERS.includes(user.role) && user.employeeId !== employee.id;
    return isReviewer && appraisal?.status !== 'final' && isActivityOpen(cycle, activity);
}

export function toParticipant({ employee, cycle }) {
    return { employeeId: employee.id, cycleId: cycle.id };
}
