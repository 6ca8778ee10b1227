import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { insertRows, buildJoin, selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { buildLoanDeciderCondition, buildTeamDeciderCondition } from './approvals.service.js';

const ORGANISATION_COUNT = 80;
const MAX_PERSON_COUNT = 6;

const server = setUpTestServer();

const personIndex = fc.option(fc.nat(MAX_PERSON_COUNT - 1));
const organisations = fc.record({
    headIndexes: fc.tuple(personIndex, personIndex),
    people: fc.array(
        fc.record({
            role: fc.constantFrom('hr', 'manager', 'manager', 'leader', 'external', null),
            status: fc.constantFrom('active', 'active', 'active', 'suspended'),
            departmentIndex: fc.nat(1),
            managerIndex: personIndex,
        }),
        { minLength: 1, maxLength: MAX_PERSON_COUNT },
    ),
});

// One `{ subject, otherUsers, listDeciders(rule) }` for each employee of each organisation.
const cases = [];

/** A person is an employee and, if they have a role, a user with the same id. The first is HR. */
async function insertOrganisation(context, { headIndexes, people: plans }) {
    const departmentIds = headIndexes.map(() => createId());
    const ids = plans.map(() => createId());
    const people = plans.map((plan, index) => ({
        ...plan,
        ...(index === 0 && { role: 'hr', status: 'active' }),
        id: ids[index],
        departmentId: departmentIds[plan.departmentIndex],
        managerId: plan.managerIndex === index ? null : (ids[plan.managerIndex] ?? null),
        headId: ids[headIndexes[plan.departmentIndex]],
    }));
    const users = people.filter((person) => person.role);
    const toRow = (id, values) => ({
        id,
        name: id,
        createdAt: context.now,
        updatedAt: context.now,
        ...values,
    });
    await insertRows(context, 'companies', [toRow(context.companyId, { state: 'KA' })]);
    await insertRows(
        context,
        'departments',
        departmentIds.map((id) => toRow(id)),
    );
    await insertRows(
        context,
        'employees',
        people.map(({ id, departmentId, managerId }) =>
            toRow(id, {
                code: id,
                departmentId,
                managerId,
                state: 'KA',
                status: 'active',
                joinDate: '2024-04-01',
            }),
        ),
    );
    await insertRows(
        context,
        'users',
        users.map(({ id, role, status, departmentId }) =>
            toRow(id, { email: id, role, status, departmentId, employeeId: id }),
        ),
    );
    for (const [index, id] of departmentIds.entries()) {
        const head = people[headIndexes[index]];
        await selectFrom(context, 'departments')
            .where({ id })
            .update({ headUserId: head?.role ? head.id : null });
    }
    return { people, users: users.filter((user) => user.status === 'active') };
}

function selectDecisionRights(context, user) {
    const actor = { ...user, employeeId: user.id };
    // Every employee's version is 1, which stands for a loan of 1 paisa.
    const buildLoanCondition = (approvalThresholdPaise) =>
        buildLoanDeciderCondition(
            { ...context, actor, company: { approvalThresholdPaise } },
            'employees.version',
        );
    return selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .select('employees.id', {
            leave: buildTeamDeciderCondition({ ...context, actor }),
            smallLoan: buildLoanCondition(1),
            largeLoan: buildLoanCondition(0),
        });
}

beforeAll(async () => {
    for (const organisation of fc.sample(organisations, {
        seed: 2027,
        numRuns: ORGANISATION_COUNT,
    })) {
        const context = {
            db: await server.db.transaction(),
            companyId: createId(),
            now: server.clock.now(),
        };
        const { people, users } = await insertOrganisation(context, organisation);
        const rightsByUser = new Map();
        for (const user of users) {
            rightsByUser.set(user, await selectDecisionRights(context, user));
        }
        await context.db.rollback();
        for (const subject of people) {
            const listDeciders = (rule) =>
                users.filter(
                    (user) => rightsByUser.get(user).find(({ id }) => id === subject.id)[rule],
                );
            cases.push({
                subject,
                otherUsers: users.filter((user) => user !== subject),
                listDeciders,
            });
        }
    }
});

function listExpectedLeaveDeciders(subject, otherUsers) {
    const colleagues = otherUsers.filter(
        (user) => user.role !== 'external' && user.departmentId === subject.departmentId,
    );
    const superiors = colleagues.filter(
        ({ id }) => id === subject.managerId || id === subject.headId,
    );
    const teamDeciders =
        superiors.length > 0 ? superiors : colleagues.filter(({ role }) => role === 'manager');
    const deciders = otherUsers.filter(
        (user) =>
            teamDeciders.includes(user) ||
            user.role === 'hr' ||
            (user.role === 'leader' && subject.role === 'hr'),
    );
    return deciders.length > 0 ? deciders : [subject];
}

test('leave is decided by the manager or head, else the department’s managers, and by HR', () => {
    for (const { subject, otherUsers, listDeciders } of cases) {
        expect(listDeciders('leave')).toEqual(listExpectedLeaveDeciders(subject, otherUsers));
    }
});

test('a loan up to the threshold is decided by HR or a leader, and by its borrower only as a last resort', () => {
    for (const { subject, otherUsers, listDeciders } of cases) {
        const expected = otherUsers.filter(({ role }) => role === 'hr' || role === 'leader');
        expect(listDeciders('smallLoan')).toEqual(expected.length > 0 ? expected : [subject]);
    }
});

test('a loan above the threshold is decided only by a leader other than its borrower', () => {
    for (const { otherUsers, listDeciders } of cases) {
        expect(listDeciders('largeLoan')).toEqual(
            otherUsers.filter(({ role }) => role === 'leader'),
        );
    }
});
