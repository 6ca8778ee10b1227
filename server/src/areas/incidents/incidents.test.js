import { beforeEach, describe, expect, test } from 'vitest';
import { drawPhoto } from '../../../../dev/sample/drawings.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, manager, otherManager;

beforeEach(async () => {
    company = await server.createCompany();
    manager = await company.addUser('manager');
    const department = await company.addDepartment();
    otherManager = await company.addUser('manager', { departmentId: department.id });
});

function reportIncident(client, values) {
    const defaults = { title: 'Dye spill', severity: 'high', occurredAt: '2027-01-15T04:30:00Z' };
    return client.post('/incidents', { ...defaults, ...values });
}

function editIncident(client, { id, version }, changes) {
    return client.patch(`/incidents/${id}`, { version, ...changes });
}

describe('incidents', () => {
    test('a manager’s incident is hidden from another department', async () => {
        const incident = await reportIncident(manager);
        expect((await otherManager.get('/incidents')).items).toEqual([]);
        expect((await otherManager.get('/home')).incidents.openCount).toBe(0);
        await expect(otherManager.get(`/incidents/${incident.id}`)).rejects.toThrow(
            'Not permitted',
        );
    });

    test('a manager cannot report for another department', async () => {
        const { departmentId } = otherManager.user;
        await expect(reportIncident(manager, { departmentId })).rejects.toThrow('Not permitted');
    });

    test('a photo follows its incident’s department', async () => {
        const { fileKey } = await manager.uploadFile(await drawPhoto({ title: 'Spill' }));
        await reportIncident(manager, { photoKey: fileKey });
        expect((await company.hr.request('get', `/files/${fileKey}`)).status).toBe(200);
        expect((await otherManager.request('get', `/files/${fileKey}`)).status).toBe(403);
    });

    test('a time in the future is refused', async () => {
        const report = reportIncident(manager, { occurredAt: '2027-01-19T04:30:00Z' });
        await expect(report).rejects.toHaveProperty('fields.occurredAt');
    });

    test('the owner must be able to see the incident', async () => {
        const report = reportIncident(manager, { ownerId: otherManager.user.id });
        await expect(report).rejects.toHaveProperty('fields.ownerId');
    });

    test('the timeline records the owner and each status', async () => {
        const ownerId = company.hr.user.id;
        const assigned = await editIncident(manager, await reportIncident(manager), { ownerId });
        const resolved = await editIncident(manager, assigned, { status: 'resolved' });
        const { events } = await editIncident(manager, resolved, { status: 'investigating' });
        expect(events.map(({ title }) => title)).toEqual([
            'Reported',
            'Assigned to Ananya Rao',
            'Resolved',
            'Reopened',
        ]);
    });

    test('an incident is resolved before it is closed', async () => {
        const closure = editIncident(manager, await reportIncident(manager), { status: 'closed' });
        await expect(closure).rejects.toMatchObject({ code: 'wrong_status' });
    });

    test('Home counts open and investigated incidents', async () => {
        await reportIncident(manager);
        await editIncident(manager, await reportIncident(manager), { status: 'investigating' });
        await editIncident(manager, await reportIncident(manager), { status: 'resolved' });
        expect((await company.hr.get('/home')).incidents.openCount).toBe(2);
    });

    test('a manager’s edit keeps the people of other departments', async () => {
        const outsider = await company.addEmployee({
            departmentId: otherManager.user.departmentId,
        });
        const incident = await reportIncident(company.hr, {
            departmentId: manager.user.departmentId,
            employeeIds: [outsider.id],
        });
        expect((await editIncident(manager, incident, { employeeIds: [] })).people).toEqual([]);
        expect((await company.hr.get(`/incidents/${incident.id}`)).employeeIds).toEqual([
            outsider.id,
        ]);
    });
});

describe('root-cause analyses', () => {
    async function addRca(dueDates) {
        const incident = await reportIncident(manager);
        return company.hr.post('/rcas', {
            incidentId: incident.id,
            causes: ['The valve leaked', 'It was never inspected'],
            actions: dueDates.map((due) => ({
                text: 'Inspect',
                ownerId: otherManager.user.id,
                due,
            })),
        });
    }

    const completeAction = (client, { id, version }) =>
        client.patch(`/rca-actions/${id}`, { version, done: true });

    test('an incident has one analysis', async () => {
        const { incidentId } = await addRca([]);
        const second = manager.post('/rcas', { incidentId, causes: ['Another cause'] });
        await expect(second).rejects.toHaveProperty('fields.incidentId');
    });

    test('an overdue action is on its owner’s Home until it is done', async () => {
        const { actions } = await addRca(['2027-01-17', '2027-01-18']);
        expect((await otherManager.get('/home')).incidents.overdueActionCount).toBe(1);
        await completeAction(otherManager, actions[0]);
        expect((await otherManager.get('/home')).incidents.overdueActionCount).toBe(0);
    });

    test('an owner in another department sees the action without its incident', async () => {
        await addRca(['2027-01-20']);
        const { items } = await otherManager.get('/rca-actions');
        expect(items).toMatchObject([{ text: 'Inspect' }]);
        expect(JSON.stringify(items)).not.toContain('Dye spill');
    });

    test('an unrelated manager cannot complete an action', async () => {
        const { actions } = await addRca(['2027-01-20']);
        const { departmentId } = otherManager.user;
        const unrelatedManager = await company.addUser('manager', { departmentId });
        await expect(completeAction(unrelatedManager, actions[0])).rejects.toThrow('Not permitted');
    });

    test('an edit keeps a completed action done, and drops an omitted one', async () => {
        const rca = await addRca(['2027-01-20', '2027-01-21']);
        const { id, ownerId, due } = await completeAction(otherManager, rca.actions[0]);
        const actions = [{ id, ownerId, due, text: 'Inspect monthly' }];
        const edited = await manager.patch(`/rcas/${rca.id}`, { version: rca.version, actions });
        expect(edited.actions).toMatchObject([{ id, text: 'Inspect monthly', done: true }]);
    });
});
