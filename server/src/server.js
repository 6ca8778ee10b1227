import { areas } from '#areas/index.js';
import { authenticateRequest } from '#areas/sign-in/sessions.service.js';
import { startRequestIntake } from '#areas/employee-app/intake.service.js';
import { connectDatabase } from '#platform/database/connection.js';
import { createHttpApp } from '#platform/http/app.js';
import { startJobRunner } from '#platform/jobs.js';
import { createKeyring } from '#platform/keyring.js';
import { mailJobs } from '#platform/mail.js';
import { enqueueScheduledTasks, runScheduledTask } from '#platform/schedule.js';

/** `dependencies` is `{ settings, db, mailer, storage, clock, logger }`. */
export function createServices(dependencies) {
    return { ...dependencies, areas, keyring: createKeyring(dependencies.settings.secretKeys) };
}

export function createApp(services) {
    return createHttpApp(services, { authenticate: authenticateRequest });
}

/** Starts the job runner and the employee app's request intake. Returns a function that stops them. */
export async function startWorkers(requestServices, { crontab }) {
    // A job reports progress on a second connection while its transaction holds locks. On a shared
    // pool, the requests waiting for those locks could hold every other connection.
    const db = connectDatabase(requestServices.settings.databaseUrl);
    const services = { ...requestServices, db };
    const stopJobRunner = await startJobRunner(services, {
        jobs: Object.assign({ ...mailJobs, runScheduledTask }, ...areas.map((area) => area.jobs)),
        cronTasks: { enqueueScheduledTasks: () => enqueueScheduledTasks(services) },
        crontab,
    });
    const stopRequestIntake = startRequestIntake(services);
    let stopping;
    return function stopWorkers() {
        stopping ??= Promise.all([stopRequestIntake(), stopJobRunner()]).then(() => db.destroy());
        return stopping;
    };
}
