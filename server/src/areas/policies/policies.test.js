import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr, policy, meera, rahul;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
    meera = await company.addEmployee({ name: 'Meera Nair' });
    rahul = await company.addEmployee({ name: 'Rahul Menon' });
    const draft = await hr.post('/policies', { title: 'Travel', bodyMd: 'Take the train.' });
    policy = await hr.postVerb('/policies', draft, 'publish');
});

const getPolicy = (client = hr) => client.get(`/policies/${policy.id}`);
const draftNextVersion = () =>
    hr.patch(`/policies/${policy.id}`, { version: policy.version, bodyMd: 'Take the bus.' });
const listEmployeeView = () => server.db('employeeApp.policies').where({ companyId: company.id });

function toAck(employee, version) {
    return {
        employeeId: employee.id,
        kind: 'policyAck',
        payload: { policyId: policy.id, version },
    };
}

test('an edit leaves the published text as it is', async () => {
    expect(await draftNextVersion()).toMatchObject({
        bodyMd: 'Take the train.',
        draftBodyMd: 'Take the bus.',
    });
    expect(await listEmployeeView()).toMatchObject([{ version: 1, bodyMd: 'Take the train.' }]);
});

test('a repeated acknowledgement counts once', async () => {
    await company.sendEmployeeRequests([toAck(meera), toAck(meera)]);
    expect(await getPolicy()).toMatchObject({ ackCount: 1, staffCount: 2, ackPct: 50 });
    expect(await hr.listAll(`/policies/${policy.id}/unacknowledged`)).toMatchObject([
        { id: rahul.id },
    ]);
});

test('a new version needs new acknowledgements', async () => {
    await company.sendEmployeeRequest(toAck(meera));
    const published = await hr.postVerb('/policies', await draftNextVersion(), 'publish');
    expect(published).toMatchObject({ edition: 2, bodyMd: 'Take the bus.', ackCount: 0 });
    expect(await company.sendEmployeeRequest(toAck(rahul, 1))).toMatchObject({ status: 'refused' });
});

test('someone who has left counts on neither side', async () => {
    await company.sendEmployeeRequest(toAck(meera));
    await hr.postVerb('/employees', meera, 'exit', { lastDay: '2027-01-15' });
    expect(await getPolicy()).toMatchObject({ ackCount: 0, staffCount: 1 });
});

test('an acknowledgement follows its employee to another department', async () => {
    await company.sendEmployeeRequest(toAck(meera));
    const { id: departmentId } = await company.addDepartment();
    await hr.patch(`/employees/${meera.id}`, { version: meera.version, departmentId });
    const manager = await company.addUser('manager', { departmentId });
    expect(await getPolicy(manager)).toMatchObject({ ackCount: 1, staffCount: 1 });
});

test('a manager reads no draft', async () => {
    await draftNextVersion();
    const draft = await hr.post('/policies', { title: 'Bonus', bodyMd: 'Undecided' });
    const manager = await company.addUser('manager');
    expect(await manager.listAll('/policies')).toMatchObject([{ title: 'Travel' }]);
    expect(await getPolicy(manager)).toMatchObject({ draftBodyMd: null });
    await expect(manager.get(`/policies/${draft.id}`)).rejects.toMatchObject({ status: 403 });
});

test('an archived policy leaves the employee app', async () => {
    await hr.postVerb('/policies', policy, 'archive');
    expect(await listEmployeeView()).toEqual([]);
});

test('an invalid request in a batch is refused alone', async () => {
    const results = await company.sendEmployeeRequests([
        toAck(meera),
        toAck(meera, 'latest'),
        toAck(rahul),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['accepted', 'refused', 'accepted']);
});
