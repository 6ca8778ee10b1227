import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, manager;

beforeAll(async () => {
    company = await server.createCompany();
    manager = await company.addUser('manager', { employeeId: (await company.addEmployee()).id });
});

async function startPlan(values) {
    return manager.post('/pips', {
        employeeId: values?.employeeId ?? (await company.addEmployee()).id,
        start: '2027-01-04',
        end: '2027-03-04',
        goals: 'Visit eight dealers a week',
        ...values,
    });
}

const addCheckIn = (pip, date, progress) =>
    manager.postVerb('/pips', pip, 'check-in', { date, progress, note: 'Reviewed' });
const concludePlan = (pip) =>
    manager.postVerb('/pips', pip, 'conclude', { outcome: 'passed', reason: 'Goals met' });

test('a plan is hidden from another department’s manager', async () => {
    const pip = await startPlan();
    const department = await company.addDepartment();
    const otherManager = await company.addUser('manager', { departmentId: department.id });
    expect((await otherManager.get('/pips')).items).toEqual([]);
    await expect(otherManager.get(`/pips/${pip.id}`)).rejects.toThrow('Not permitted');
});

test('a manager cannot conclude their own plan', async () => {
    const pip = await company.hr.post('/pips', {
        employeeId: manager.user.employeeId,
        start: '2027-01-04',
        end: '2027-03-04',
        goals: 'Hold weekly reviews',
    });
    await expect(concludePlan(pip)).rejects.toMatchObject({ status: 403 });
});

test('a plan ends after it starts', async () => {
    await expect(startPlan({ end: '2027-01-04' })).rejects.toHaveProperty('fields.end');
});

test('an employee has one running plan at a time', async () => {
    const pip = await startPlan();
    const { employeeId } = pip;
    await expect(startPlan({ employeeId })).rejects.toHaveProperty('fields.employeeId');
    await concludePlan(pip);
    expect(await startPlan({ employeeId })).toMatchObject({ status: 'active' });
});

test('progress follows the check-in with the latest date', async () => {
    const pip = await addCheckIn(await startPlan(), '2027-01-15', 'onTrack');
    expect(await addCheckIn(pip, '2027-01-08', 'offTrack')).toMatchObject({ progress: 'onTrack' });
});

test('an extension moves the end later', async () => {
    const pip = await startPlan();
    const extendPlan = (end) =>
        manager.postVerb('/pips', pip, 'extend', { end, reason: 'Was ill' });
    await expect(extendPlan('2027-03-04')).rejects.toHaveProperty('fields.end');
    expect(await extendPlan('2027-04-04')).toMatchObject({ status: 'extended', end: '2027-04-04' });
});

test('an ended plan cannot be changed', async () => {
    const endedPip = await concludePlan(await startPlan());
    await expect(concludePlan(endedPip)).rejects.toThrow('This plan has ended');
});

test('an edit cannot lengthen a plan that has a check-in', async () => {
    const { id, version } = await addCheckIn(await startPlan(), '2027-01-15', 'atRisk');
    const edit = manager.patch(`/pips/${id}`, { version, end: '2027-04-04' });
    await expect(edit).rejects.toHaveProperty('fields.end');
});

test('a plan started by mistake can be deleted', async () => {
    const { id, employeeId } = await startPlan();
    await manager.delete(`/pips/${id}`);
    expect(await manager.listAll('/pips', { employeeId })).toEqual([]);
});

test('a plan with a check-in cannot be deleted', async () => {
    const { id } = await addCheckIn(await startPlan(), '2027-01-15', 'atRisk');
    await expect(manager.delete(`/pips/${id}`)).rejects.toMatchObject({ code: 'wrong_status' });
});
