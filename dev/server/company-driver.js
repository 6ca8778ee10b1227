import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { createCompany } from '@mohar/server/areas/company/company.service.js';
import { loadContext, runInTransaction } from '@mohar/server/platform/context.js';
import { getScheduledTasks, runScheduledTask } from '@mohar/server/platform/schedule.js';
import { createUserClient } from './api-client.js';

const POLL_INTERVAL_MS = 25;
const POLL_TIMEOUT_MS = 120_000;

/** Calls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = POLL_TIMEOUT_MS) {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`waitUntil timed out after timeoutMs=${timeoutMs}`);
}

/** Adds `{ employeeId, kind, payload, attachment }` rows as the employee app, and returns their results. */
async function sendEmployeeRequests({ db }, requests) {
    const rows = requests.map((request) => ({
        key: randomUUID(),
        ...request,
        payload: JSON.stringify(request.payload),
    }));
    const keys = rows.map(({ key }) => key);
    await db.batchInsert('employeeApp.requests', rows);
    const selectResults = () => db('employeeApp.requestResults').whereRaw('key = any(?)', [keys]);
    await waitUntil(async () => !(await selectResults().where({ status: 'pending' }).first()));
    return selectResults().orderByRaw('array_position(?, key)', [keys]);
}

/** Creates a company on a local server, and returns the means to act in it. */
export async function createCompanyDriver(server, values) {
    const { company } = await createCompany(server.services, values);
    const hr = await createUserClient(server, values.hrEmail);
    const loadSystemContext = () => loadContext(server.services, { companyId: company.id });
    return {
        id: company.id,
        server,
        hr,

        /** Invites a user and returns their signed-in client. */
        async inviteUser(user) {
            await hr.post('/users', user);
            return createUserClient(server, user.email);
        },

        sendEmployeeRequests: (requests) => sendEmployeeRequests(server, requests),

        async sendEmployeeRequest(request) {
            const [result] = await sendEmployeeRequests(server, [request]);
            return result;
        },

        /** Calls `work(context)` in a transaction, as the system. */
        async runAsSystem(work) {
            return runInTransaction(await loadSystemContext(), work);
        },

        async runScheduledTasks() {
            for (const taskName of Object.keys(getScheduledTasks(server.services.areas))) {
                await runScheduledTask(await loadSystemContext(), { taskName });
            }
        },
    };
}
