import { ForbiddenError } from './errors.js';

export function isManager(context) {
    return context.actor.role === 'manager';
}

/** Knex modifier that limits a manager to their own department: `.modify(limitToDepartment, context)`. */
export function limitToDepartment(query, context, column = 'employees.departmentId') {
    if (isManager(context)) {
        query.where(column, context.actor.departmentId);
    }
}

export function assertDepartmentAccess(context, departmentId) {
    if (isManager(context) && departmentId !== context.actor.departmentId) {
        throw new ForbiddenError();
    }
}
