import { parse as parseCsv } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { recordAudit } from '#platform/audit/record.js';
import { toText } from '../../../../test/support/routes.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { describeChanges } from './changes.js';

const CASE_ID = '0194a1b2-0000-7000-8000-000000000001';
const DRAFT_COMMENT = 'Misses deadlines';
const server = setUpTestServer();
let hr;
let manager;
let employee;

beforeAll(async () => {
    const company = await server.createCompany();
    hr = company.hr;
    manager = await company.addUser('manager');
    await company.addEmployee({ departmentId: (await company.addDepartment()).id });
    employee = await company.addEmployee({ name: 'Meera Nair' });
    server.clock.setTime('2027-01-19T18:30:00Z');
    await hr.patch(`/employees/${employee.id}`, {
        version: 1,
        designation: 'Sales lead',
        bankAccount: '99887766554433',
    });
    await company.runAsSystem((context) =>
        recordAudit(context, {
            actor: { kind: 'user', id: manager.user.id },
            action: 'create',
            entity: 'harassmentCase',
            entityId: CASE_ID,
            employeeId: employee.id,
            summary: 'entered a complaint',
            isRestricted: true,
        }),
    );
});

test('an entry says who changed what, with before and after', async () => {
    const [entry] = await hr.listAll('/audit-log', { entityId: employee.id });
    expect(entry).toMatchObject({
        actorName: 'Ananya Rao',
        summary: 'changed Meera Nair’s record',
        changes: [
            { label: 'Job title', before: null, after: 'Sales lead' },
            { label: 'Bank account', after: '••••4433' },
        ],
    });
});

test('a date range follows the company’s midnight', async () => {
    expect(await hr.listAll('/audit-log', { from: '2027-01-19', to: '2027-01-19' })).toEqual([]);
    expect(await hr.listAll('/audit-log', { from: '2027-01-20', entity: 'employee' })).toHaveLength(
        1,
    );
});

test('a manager gets only their team’s entries, without salary entries', async () => {
    expect(await manager.listAll('/audit-log')).toMatchObject(
        Array(2).fill({ entityId: employee.id }),
    );
});

test('a manager gets only the fields that they may read', async () => {
    const [entry] = await manager.listAll('/audit-log');
    expect(entry.after).toEqual({ designation: 'Sales lead' });
});

function recordDraftAppraisal(company, employeeId) {
    const entry = {
        action: 'create',
        entity: 'appraisal',
        entityId: employeeId,
        employeeId,
        teamFields: ['status'],
        after: { status: 'draft', comment: DRAFT_COMMENT },
    };
    return company.runAsSystem((context) => recordAudit(context, entry));
}

test('a manager does not get entries about their own appraisal', async () => {
    const company = await server.createCompany();
    const { id: employeeId } = await company.addEmployee();
    const appraisedManager = await company.addUser('manager', { employeeId });
    await recordDraftAppraisal(company, employeeId);
    expect(await appraisedManager.listAll('/audit-log')).toMatchObject([{ entity: 'employee' }]);
});

test.each(['/audit-log', '/audit-log/export', '/company/export'])(
    '%s does not give HR the draft of their own appraisal',
    async (path) => {
        const company = await server.createCompany();
        const { id: employeeId } = await company.addEmployee();
        const appraisedHr = await company.addUser('hr', { employeeId });
        await recordDraftAppraisal(company, employeeId);
        expect(toText(await company.hr.get(path))).toContain(DRAFT_COMMENT);
        expect(toText(await appraisedHr.get(path))).not.toContain(DRAFT_COMMENT);
    },
);

test('an export holds the filtered range, oldest first', async () => {
    const rows = parseCsv(await hr.get('/audit-log/export', { from: '2027-01-20' }), {
        bom: true,
        columns: true,
    });
    expect(rows).toMatchObject([
        { Who: 'Ananya Rao', What: 'changed Meera Nair’s record' },
        { Who: '', What: 'restricted' },
    ]);
});

describe('a restricted entry', () => {
    test('shows no actor, action or record', async () => {
        const entry = (await hr.listAll('/audit-log')).find(({ isRestricted }) => isRestricted);
        expect(entry).toMatchObject({
            summary: 'restricted',
            action: 'restricted',
            entity: 'restricted',
            actorId: null,
            actorName: null,
            entityId: null,
            employeeId: null,
        });
    });

    test.each([
        ['entity', () => 'restricted'],
        ['entity', () => 'harassmentCase'],
        ['action', () => 'restricted'],
        ['entityId', () => CASE_ID],
        ['actorId', () => manager.user.id],
        ['employeeId', () => employee.id],
        ['q', () => 'complaint'],
        ['q', () => 'restricted'],
    ])('is not found by the filter %s', async (filter, getValue) => {
        const entries = await hr.listAll('/audit-log', { [filter]: getValue() });
        expect(entries.filter(({ isRestricted }) => isRestricted)).toEqual([]);
    });

    test('adds no kind of record to the filter’s choices', async () => {
        const entities = (await hr.listAll('/audit-log/entities')).map(({ value }) => value);
        expect(entities).toContain('employee');
        expect(entities).not.toContain('restricted');
    });
});

test.each([
    [{ totalNetPaise: 123_456_700 }, 'Total net', '₹12,34,567'],
    [{ status: 'goalSetting' }, 'Status', 'Goal setting'],
    [{ isPfMember: false }, 'PF member', 'No'],
    [{ joinDate: '2027-01-07' }, 'Join date', '7 Jan 2027'],
    [{ year: 2027 }, 'Year', '2027'],
    [{ state: 'KA' }, 'State', 'Karnataka'],
    [{ headUserId: CASE_ID }, 'Head', 'Rahul Menon'],
    [{ ratePct: 8.33 }, 'Rate', '8.33%'],
    [{ ptRegistrations: { KA: '3720' } }, 'PT registrations', 'Karnataka: 3720'],
    [{ declarations: { rentAnnual: 360_000 } }, 'Declarations', 'Rent a year: ₹3,60,000'],
    [
        { keyResults: [{ text: 'Sign dealers', progressPct: 5 }] },
        'Key results',
        'Sign dealers (Progress: 5%)',
    ],
    [{ reason: '2027-13-45' }, 'Reason', '2027-13-45'],
])('%j reads as “%s: %s”', (after, label, text) => {
    expect(describeChanges({ after }, new Map([[CASE_ID, 'Rahul Menon']]))).toEqual([
        { label, before: null, after: text },
    ]);
});

test('a change at the end of a long text shows in its excerpt', () => {
    const opening = 'Keep every receipt. '.repeat(40);
    const entry = { before: { bodyMd: `${opening}₹10` }, after: { bodyMd: `${opening}₹12` } };
    expect(describeChanges(entry, new Map())).toMatchObject([
        { before: expect.stringMatching(/^….*₹10$/), after: expect.stringMatching(/^….*₹12$/) },
    ]);
});
