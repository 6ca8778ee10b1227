import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr, employee, firstAudit;

const runAudit = () => hr.post('/audits', { kind: 'dataQuality' });
const findPanFinding = ({ findings }) => findings.find(({ ruleId }) => ruleId === 'panInvalid');

function assignPanFinding(assignee) {
    const body = { assigneeId: assignee.user.id, due: '2027-01-25' };
    return hr.postVerb('/audit-findings', findPanFinding(firstAudit), 'assign', body);
}

function editEmployee(changes) {
    return hr.patch(`/employees/${employee.id}`, { version: employee.version, ...changes });
}

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    employee = await company.addEmployee({ pan: null });
    firstAudit = await runAudit();
});

test('a finding closes on the run after its fix', async () => {
    await editEmployee({ pan: 'ABCPK1234L' });
    const secondAudit = await runAudit();
    expect(secondAudit).toMatchObject({ fixedCount: 1, newCount: 0 });
    expect(findPanFinding(secondAudit)).toBeUndefined();
    expect(findPanFinding(await hr.get(`/audits/${firstAudit.id}`)).fixed).toBe(true);
});

test('an audit lists no finding of a later run', async () => {
    await company.addEmployee({ pan: null });
    await runAudit();
    const query = { auditId: firstAudit.id, ruleId: 'panInvalid' };
    expect(await hr.listAll('/audit-findings', query)).toMatchObject([{ employeeId: employee.id }]);
});

test('an audit lists no finding of the other kind', async () => {
    expect(findPanFinding(await hr.post('/audits', { kind: 'compliance' }))).toBeUndefined();
});

test('an open finding keeps its assignee and follows a change of name', async () => {
    await assignPanFinding(hr);
    await editEmployee({ name: 'Meera Nair' });
    expect(findPanFinding(await runAudit())).toMatchObject({
        assigneeName: 'Ananya Rao',
        subject: `Meera Nair · ${employee.code}`,
    });
});

test('an assigned finding reaches only its assignee’s Home', async () => {
    const colleague = await company.addUser('hr');
    await assignPanFinding(colleague);
    expect((await colleague.get('/home')).audits).toEqual({
        assignedCount: 1,
        nextDue: '2027-01-25',
    });
    expect((await hr.get('/home')).audits.assignedCount).toBe(0);
});

test('assigning a whole rule leaves existing assignments alone', async () => {
    await assignPanFinding(await company.addUser('hr'));
    await company.addEmployee({ pan: null });
    await runAudit();
    const body = { ruleId: 'panInvalid', assigneeId: hr.user.id, due: '2027-01-25' };
    expect(await hr.post('/audit-findings/assign', body)).toEqual({ assignedCount: 1 });
});

test('a finding cannot be assigned to a manager', async () => {
    await expect(assignPanFinding(await company.addUser('manager'))).rejects.toHaveProperty(
        'fields.assigneeId',
    );
});

test('two runs at the same moment add each finding once', async () => {
    await company.addEmployee({ pan: null });
    await Promise.all([runAudit(), runAudit()]);
    expect(await hr.listAll('/audit-findings', { ruleId: 'panInvalid', limit: 1 })).toHaveLength(2);
});
