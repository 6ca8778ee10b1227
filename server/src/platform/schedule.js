import { createContext, runInTransaction, SYSTEM_ACTOR } from './context.js';
import { enqueueJob } from './jobs.js';

// Half past the hour in UTC is on the hour in India, so one run falls at the company's midnight.
export const HOURLY_CRONTAB = '30 * * * * enqueueScheduledTasks ?fill=1h';

const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * 24 * 3_600_000;

/** Returns every area's `scheduledTasks`. Each runs hourly for each company and is idempotent. */
export function getScheduledTasks(areas) {
    return Object.assign({}, ...areas.map((area) => area.scheduledTasks));
}

export function runScheduledTask(context, { taskName }) {
    return runInTransaction(context, getScheduledTasks(context.areas)[taskName]);
}

async function deleteExpiredRows({ db, clock }) {
    const now = clock.now();
    await db('rateLimits').where('expire', '<', now.getTime()).delete();
    await db('signInCodes').where('expiresAt', '<', now).delete();
    await db('idempotencyKeys')
        .where('createdAt', '<', new Date(now - IDEMPOTENCY_KEY_LIFETIME_MS))
        .delete();
}

export async function enqueueScheduledTasks(services) {
    await deleteExpiredRows(services);
    for (const company of await services.db('companies').select('id')) {
        const context = createContext(services, { company, actor: SYSTEM_ACTOR });
        for (const taskName of Object.keys(getScheduledTasks(services.areas))) {
            const jobKey = `${company.id}:${taskName}`;
            await enqueueJob(context, 'runScheduledTask', { taskName }, { jobKey });
        }
    }
}
