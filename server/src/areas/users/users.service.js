import { ALL_ROLES, ROLE_LABELS } from '@mohar/core/roles.js';
import { clearMovedHead } from '#areas/company/departments.service.js';
import { isManager } from '#platform/access.js';
import {
    acquireLock,
    fetchPage,
    hasRows,
    buildJoin,
    selectFrom,
    whereContains,
    whereDefined,
} from '#platform/database/queries.js';
import {
    assertFound,
    insertRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { announceNewLeader, sendAccessNotice, sendInvitation } from './user-mail.js';

export const USER = {
    table: 'users',
    name: 'user',
    describe: (user) => `${user.name}’s account`,
    getEmployeeId: () => null,
};

function selectUsers(context) {
    const query = selectFrom(context, 'users')
        .leftJoin(...buildJoin('departments', 'users.departmentId'))
        .whereNull('users.erasedAt')
        .select('users.*', 'departments.name as departmentName');
    // A manager assigns work to colleagues in the department and to HR.
    if (isManager(context)) {
        query.where((visible) =>
            visible
                .where('users.departmentId', context.actor.departmentId)
                .orWhere('users.role', 'hr'),
        );
    }
    return query;
}

export function listUsers(context, { q, role, roles = ALL_ROLES, status, departmentId, ...page }) {
    const query = selectUsers(context)
        .whereIn('users.role', roles)
        .modify(whereDefined, {
            'users.role': role,
            'users.status': status,
            'users.departmentId': departmentId,
        })
        .modify(whereContains, ['users.name', 'users.email'], q);
    return fetchPage(query, page, [context.db.raw('lower(users.name)'), 'users.id']);
}

export async function getUser(context, id) {
    return assertFound(await selectUsers(context).where('users.id', id).first());
}

/** The lock keeps two HR users from removing each other at the same moment. */
export async function isLastHrUser(context, user) {
    if (user.role !== 'hr' || user.status !== 'active') {
        return false;
    }
    await acquireLock(context, 'hr-users');
    const activeHrUsers = selectFrom(context, 'users').where({ role: 'hr', status: 'active' });
    return !(await hasRows(activeHrUsers.whereNot({ id: user.id })));
}

async function assertNotLastHrUser(context, user) {
    if (await isLastHrUser(context, user)) {
        throw new RuleError(
            'last_hr_user',
            `${user.name} is the only HR admin. Add another first.`,
        );
    }
}

async function lockUser(context, { id, version }) {
    const user = await lockRecordAtVersion(context, USER, { id, version });
    return assertFound(user.erasedAt ? null : user);
}

/** An employee with the account's e-mail is that person, so no other link is accepted. */
async function findEmployeeToLink(context, { email, employeeId }) {
    const employees = selectFrom(context, 'employees').select('id', 'name', 'departmentId');
    const sameEmail = await employees.clone().where({ email }).orderBy('joinDate', 'desc');
    if (employeeId === undefined) {
        return sameEmail[0];
    }
    if (sameEmail.length > 0 && !sameEmail.some(({ id }) => id === employeeId)) {
        throw new FieldError({
            employeeId: `This e-mail belongs to ${sameEmail[0].name}’s record`,
        });
    }
    return employees.where({ id: employeeId }).first();
}

function assertEditable(context, user, changes) {
    const isChanged = (field) => changes[field] !== undefined && changes[field] !== user[field];
    if (isChanged('email')) {
        throw new FieldError({
            email: 'An account’s e-mail can’t change. Invite the new address.',
        });
    }
    if (user.id !== context.actor.id) {
        return;
    }
    if (isChanged('role')) {
        throw new FieldError({ role: 'You can’t change your own role' });
    }
    if (isChanged('employeeId')) {
        throw new FieldError({ employeeId: 'You can’t change which employee record is yours' });
    }
}

export async function inviteUser(context, { employeeId, ...values }) {
    const employee = await findEmployeeToLink(context, {
        email: values.email,
        employeeId: employeeId ?? undefined,
    });
    const user = await insertRecord(
        context,
        USER,
        {
            ...values,
            employeeId: employeeId ?? employee?.id,
            departmentId: values.departmentId ?? employee?.departmentId,
        },
        { summary: `invited ${values.name} (${ROLE_LABELS[values.role]})` },
    );
    await sendInvitation(context, user);
    await announceNewLeader(context, user);
    return getUser(context, user.id);
}

export async function editUser(context, { id, version, ...changes }) {
    const user = await lockUser(context, { id, version });
    assertEditable(context, user, changes);
    if (changes.employeeId !== undefined && changes.employeeId !== user.employeeId) {
        await findEmployeeToLink(context, { email: user.email, employeeId: changes.employeeId });
    }
    if (changes.departmentId && changes.departmentId !== user.departmentId) {
        await clearMovedHead(context, user);
    }
    if (!changes.role || changes.role === user.role) {
        await updateRecord(context, USER, user, changes);
        return getUser(context, id);
    }
    await assertNotLastHrUser(context, user);
    const roleLabel = ROLE_LABELS[changes.role];
    const wasLeader = user.wasLeader || user.role === 'leader';
    const edited = await updateRecord(
        context,
        USER,
        user,
        { ...changes, wasLeader },
        {
            summary: `changed ${user.name}’s role to ${roleLabel}`,
        },
    );
    await sendAccessNotice(context, edited, `changed your role to ${roleLabel}`);
    await announceNewLeader(context, edited);
    return getUser(context, id);
}

/** Suspends the locked `user` and ends their sign-ins. */
export async function revokeAccess(context, user, summary) {
    await updateRecord(
        context,
        USER,
        user,
        { status: 'suspended' },
        { action: 'suspend', summary },
    );
    await selectFrom(context, 'sessions').where({ userId: user.id }).delete();
}

export async function suspendUser(context, { id, version }) {
    const user = await lockUser(context, { id, version });
    await assertNotLastHrUser(context, user);
    if (user.id === context.actor.id) {
        throw new RuleError('own_account', 'You can’t suspend your own account');
    }
    await revokeAccess(context, user, `suspended ${USER.describe(user)}`);
    await sendAccessNotice(context, user, 'suspended your account');
    return getUser(context, id);
}

export async function reactivateUser(context, { id, version }) {
    const user = await lockUser(context, { id, version });
    if (user.status !== 'suspended') {
        throw new RuleError('wrong_status', 'This account is already active');
    }
    const leaver = selectFrom(context, 'employees')
        .where({ id: user.employeeId })
        .where('lastDay', '<', context.today);
    if (await hasRows(leaver)) {
        throw new RuleError('employee_exited', `${user.name} has left. Rehire them first.`);
    }
    const audit = { action: 'reactivate', summary: `restored ${USER.describe(user)}` };
    const restored = await updateRecord(context, USER, user, { status: 'active' }, audit);
    await sendAccessNotice(context, restored, 'restored your account');
    await announceNewLeader(context, restored);
    return getUser(context, id);
}

/** Removes the person from the account, whose id stays on what they did. The caller logs it. */
export async function anonymizeUser(context, user) {
    await assertNotLastHrUser(context, user);
    await selectFrom(context, 'users')
        .where({ id: user.id })
        .update({
            name: 'Erased user',
            email: `${user.id}@erased.invalid`,
            status: 'suspended',
            employeeId: null,
            lastSignedInAt: null,
            erasedAt: context.now,
            updatedAt: context.now,
            version: user.version + 1,
        });
    await selectFrom(context, 'sessions').where({ userId: user.id }).delete();
}
