import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCrontab, run } from 'graphile-worker';
import { loadContext } from './context.js';
import { releaseOrphanedJobs } from './orphaned-jobs.js';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 2_000;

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

async function createRunner(services, { taskList, crontab }) {
    const events = new EventEmitter();
    const poolCreation = once(events, 'pool:create');
    const runner = await run({
        connectionString: services.settings.databaseUrl,
        concurrency: JOB_CONCURRENCY,
        maxPoolSize: JOB_CONCURRENCY + 1,
        noHandleSignals: true,
        // Only the batched path retries saving a job's result. The default path rejects unhandled
        // when the database is down, which ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        logger: new Logger(() => (level, message) => {
            if (level === 'error') {
                services.logger.warn(message);
            }
        }),
        events,
        taskList,
        parsedCronItems: parseCrontab(crontab),
    });
    const [{ workerPool }] = await poolCreation;
    const sweep = new AbortController();
    const completion = Promise.all([
        runner.promise.finally(() => sweep.abort()),
        releaseOrphanedJobs(services, workerPool.id, sweep.signal),
    ]);
    return { stop: () => (sweep.signal.aborted ? null : runner.stop()), completion };
}

/**
 * Returns a function that stops the runner after its current jobs.
 *
 * @param {object} options.jobs handler by job name
 * @param {object} options.cronTasks function by name, for the entries of `options.crontab`
 */
export async function startJobRunner(services, { jobs, cronTasks, crontab }) {
    const tasks = Object.entries(jobs).map(([name, handler]) => [
        name,
        wrapJobHandler(services, name, handler),
    ]);
    const options = { taskList: { ...Object.fromEntries(tasks), ...cronTasks }, crontab };
    let requestStop;
    const stopRequest = new Promise((resolve) => {
        requestStop = () => resolve(true);
    });
    const isStopRequestedBefore = (promise) =>
        Promise.race([stopRequest, promise.then(() => false)]);

    // A runner shuts itself down after a database outage of several minutes.
    async function superviseRunner(firstRunner) {
        let runner = firstRunner;
        while (!(await isStopRequestedBefore(runner.completion))) {
            try {
                runner = await createRunner(services, options);
            } catch (error) {
                services.logger.error({ error }, 'job runner restart failed');
                await delay(RESTART_DELAY_MS);
            }
        }
        await runner.stop();
        await runner.completion;
    }

    const supervision = superviseRunner(await createRunner(services, options));
    return function stopJobRunner() {
        requestStop();
        return supervision;
    };
}
