import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ADMIN_ENTRY = fileURLToPath(new URL('../../server/src/admin.js', import.meta.url));

/** Runs `npm run admin -- ...args` on `server`'s database. A failure has `code` and `stderr`. */
export function runAdminCommand(server, args) {
    const { databaseUrl, secretKeys } = server.services.settings;
    return promisify(execFile)(process.execPath, [ADMIN_ENTRY, ...args], {
        env: { ...process.env, DATABASE_URL: databaseUrl, SECRET_KEY: secretKeys[0] },
    });
}
