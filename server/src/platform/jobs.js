import { Logger, parseCrontab, run } from 'graphile-worker';
import { loadContext } from './context.js';

const JOB_CONCURRENCY = 3;

/**
 * Queues the job `name` in the context's transaction. Its handler, declared in an area's `jobs`,
 * receives `(context, payload)` with the same company and actor, outside any transaction.
 * The payload is stored encrypted. A job with the same `jobKey` replaces a queued one.
 */
export async function enqueueJob(context, name, payload, { jobKey = null, maxAttempts = 25 } = {}) {
    const envelope = { companyId: context.companyId, actor: context.actor, payload };
    const ciphertext = context.keyring.encryptJson('jobs', envelope).toString('base64');
    await context.db.raw(
        'select graphile_worker.add_job(?, ?::json, job_key => ?, max_attempts => ?)',
        [name, JSON.stringify({ ciphertext }), jobKey, maxAttempts],
    );
}

function wrapJobHandler(services, name, handler) {
    return async ({ ciphertext }) => {
        try {
            const envelope = services.keyring.decryptJson(
                'jobs',
                Buffer.from(ciphertext, 'base64'),
            );
            await handler(await loadContext(services, envelope), envelope.payload);
        } catch (error) {
            services.logger.error({ error, job: name }, 'job failed');
            // The job table stores the message, and the original may quote personal data.
            throw new Error(`Job ${name} failed with code ${error.code}`);
        }
    };
}

/**
 * @param {object} options.jobs handler by job name
 * @param {object} options.cronTasks function by name, for the entries of `options.crontab`
 */
export function startJobRunner(services, { jobs, cronTasks, crontab }) {
    const tasks = Object.entries(jobs).map(([name, handler]) => [
        name,
        wrapJobHandler(services, name, handler),
    ]);
    return run({
        connectionString: services.settings.databaseUrl,
        concurrency: JOB_CONCURRENCY,
        maxPoolSize: JOB_CONCURRENCY + 1,
        noHandleSignals: true,
        logger: new Logger(() => (level, message) => {
            if (level === 'error') {
                services.logger.warn(message);
            }
        }),
        taskList: { ...Object.fromEntries(tasks), ...cronTasks },
        parsedCronItems: parseCrontab(crontab),
    });
}
