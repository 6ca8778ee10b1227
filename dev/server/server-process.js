import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { API_PREFIX } from '@mohar/server/platform/http/app.js';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

/** Starts the production entry point as a child process, on a local server's `settings`. */
export async function startServerProcess(settings, environment) {
    const child = spawn(process.execPath, [SERVER_ENTRY], {
        stdio: ['ignore', 'pipe', 'pipe'],
        env: {
            ...process.env,
            DATABASE_URL: settings.databaseUrl,
            SECRET_KEY: settings.secretKeys[0],
            PUBLIC_URL: settings.publicUrl,
            SMTP_URL: settings.smtpUrl,
            MAIL_FROM: settings.mailFrom,
            HOST: '127.0.0.1',
            PORT: '0',
            ...environment,
        },
    });
    const exit = once(child, 'close');
    const logLines = [];
    createInterface({ input: child.stderr }).on('line', (line) => logLines.push(line));
    const port = await new Promise((resolve, reject) => {
        createInterface({ input: child.stdout }).on('line', (line) => {
            logLines.push(line);
            if (line.includes('"listening"')) {
                resolve(JSON.parse(line).port);
            }
        });
        exit.then(([code]) =>
            reject(new Error(`Server process exited with code ${code}: ${logLines.join('\n')}`)),
        );
    });
    child.stderr.pipe(process.stderr);
    const url = `http://127.0.0.1:${port}`;

    /** Returns the exit code, or null if the signal ended the process. */
    async function stop(signal = 'SIGTERM') {
        child.kill(signal);
        const [code] = await exit;
        return code;
    }
    return { url, apiUrl: url + API_PREFIX, pid: child.pid, logLines, stop };
}
