import { eraseAuditDetails } from '#areas/audit-log/erasure.service.js';
import { EMPLOYEE } from '#areas/employees/directory.service.js';
import { clearPersonalFields } from '#areas/employees/employment.service.js';
import { deleteOrphanedPasskeys } from '#areas/sign-in/passkeys.service.js';
import { anonymizeUser, USER } from '#areas/users/users.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { emitEvent } from '#platform/events.js';

const BODY_CONTAINS = 'strpos(body, ?) > 0';

/**
 * Matches entries about other records that name `person`. The id must appear too: a name alone could
 * be a namesake's, or could have been chosen to erase unrelated entries.
 */
function whereMentions(query, person) {
    query
        .whereRaw(BODY_CONTAINS, [person.id])
        .whereRaw(BODY_CONTAINS, [JSON.stringify(person.name).slice(1, -1)]);
}

export async function eraseUser(context, user) {
    await anonymizeUser(context, user);
    await deleteOrphanedPasskeys(context, user.email);
    await emitEvent(context, 'userErased', { name: user.name });
    await eraseAuditDetails(
        context,
        (entries) =>
            entries.where({ entityId: user.id }).orWhere((others) => whereMentions(others, user)),
        { entity: USER.name, entityId: user.id, summary: 'erased an account’s personal data' },
    );
}

export async function eraseEmployee(context, employee) {
    await clearPersonalFields(context, employee);
    const user = await selectFrom(context, 'users')
        .where({ employeeId: employee.id })
        .forNoKeyUpdate()
        .first();
    if (user) {
        await eraseUser(context, user);
    }
    await emitEvent(context, 'employeeErased', { employeeId: employee.id });
    await eraseAuditDetails(
        context,
        (entries) =>
            entries
                .where({ employeeId: employee.id })
                .orWhere((others) => whereMentions(others, employee)),
        {
            entity: EMPLOYEE.name,
            entityId: employee.id,
            employeeId: employee.id,
            summary: 'erased a former employee’s personal data',
        },
    );
}
