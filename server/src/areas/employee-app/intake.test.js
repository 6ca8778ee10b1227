import { setTimeout as delay } from 'node:timers/promises';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { acquireLock } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { startRequestIntake } from './intake.service.js';

const server = setUpTestServer();
const payload = z.object({ index: z.int() });

beforeAll(() => server.stopWorkers());

function startIntake(employeeRequests) {
    onTestFinished(startRequestIntake({ ...server.services, areas: [{ employeeRequests }] }));
}

test('three servers answer each request once, and each employee’s in order', async () => {
    const company = await server.createCompany();
    const employees = [await company.addEmployee(), await company.addEmployee()];
    const handled = [];
    async function handleBatch(_context, requests) {
        await delay(requests[0].payload.index % 5);
        handled.push(...requests.map((request) => request.payload.index));
        return requests.map(({ employee }) => employee.id);
    }
    const handle = async (context, request) => (await handleBatch(context, [request]))[0];
    const indexes = Array.from({ length: 60 }, (_, index) => index);
    for (let serverCount = 0; serverCount < 3; serverCount += 1) {
        startIntake({ single: { payload, handle }, batched: { payload, handleBatch } });
    }
    await company.sendEmployeeRequests(
        indexes.map((index) => ({
            employeeId: employees[index % 2].id,
            kind: index % 7 < 2 ? 'single' : 'batched',
            payload: { index },
        })),
    );
    const sortByEmployee = (list) => list.toSorted((first, second) => (first % 2) - (second % 2));
    expect(sortByEmployee(handled)).toEqual(sortByEmployee(indexes));
});

test('a request that waits for its company’s lock does not delay another company', async () => {
    const [busyCompany, otherCompany] = [
        await server.createCompany(),
        await server.createCompany(),
    ];
    const toRequest = async (company, index) => ({
        employeeId: (await company.addEmployee()).id,
        kind: 'locking',
        payload: { index },
    });
    const [busyRequest, otherRequest] = [
        await toRequest(busyCompany, 0),
        await toRequest(otherCompany, 1),
    ];
    const handled = [];
    async function handle(context, request) {
        await acquireLock(context, 'long work');
        handled.push(request.payload.index);
    }
    startIntake({ locking: { payload, handle } });

    await busyCompany.runAsSystem(async (context) => {
        await acquireLock(context, 'long work');
        await server.db('employeeApp.requests').insert({ key: busyCompany.id, ...busyRequest });
        await otherCompany.sendEmployeeRequest(otherRequest);
    });

    await expect.poll(() => handled, { timeout: 20_000 }).toEqual([1, 0]);
});

test('a batch that is still running does not delay another kind', async () => {
    const company = await server.createCompany();
    const [first, second] = [await company.addEmployee(), await company.addEmployee()];
    let finishBatch;
    const batchOutcomes = new Promise((resolve) => {
        finishBatch = () => resolve([first.id]);
    });
    startIntake({
        batched: { payload, handleBatch: () => batchOutcomes },
        single: { payload, handle: finishBatch },
    });
    const results = await company.sendEmployeeRequests([
        { employeeId: first.id, kind: 'batched', payload: { index: 0 } },
        { employeeId: second.id, kind: 'single', payload: { index: 1 } },
    ]);
    expect(results).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
});

test('a confidential kind is refused without its cause', async () => {
    const company = await server.createCompany();
    const { id: employeeId } = await company.addEmployee();
    const handle = () => Promise.reject(new RuleError('no_committee', 'There is no committee'));
    startIntake({ secret: { payload, handle, isConfidential: true } });
    expect(
        await company.sendEmployeeRequest({ employeeId, kind: 'secret', payload: { index: 0 } }),
    ).toMatchObject({
        status: 'refused',
        message: expect.stringContaining('A detail is missing'),
    });
});
