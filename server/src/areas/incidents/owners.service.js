import { HR_AND_MANAGERS } from '@mohar/core/roles.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';

/** Returns the user who is to own a piece of work. Leaders only read, so they cannot. */
export async function getAssignableUser(context, userId, fieldName) {
    const user = await selectFrom(context, 'users')
        .where({ id: userId, status: 'active' })
        .whereIn('role', HR_AND_MANAGERS)
        .first();
    if (!user) {
        throw new FieldError({ [fieldName]: 'Choose an HR admin or a manager' });
    }
    return user;
}
