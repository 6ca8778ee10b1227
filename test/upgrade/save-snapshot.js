// Saves a small company at today's schema: `node test/upgrade/save-snapshot.js <release name>`.
import { writeFile } from 'node:fs/promises';
import { dropDatabase, prepareDatabase } from '../../dev/server/database.js';
import { startLocalServer } from '../../dev/server/local-server.js';
import { lockMonth } from '../../dev/server/payroll-driver.js';
import { enterCase, proposeMember } from '../support/committee.js';
import { createTestCompany, TEST_START_TIME } from '../support/test-company.js';
import { readRows, SNAPSHOT_DIRECTORY, SNAPSHOT_FILE_TEXT, SNAPSHOT_HR_EMAIL } from './snapshot.js';

const DATABASE_NAME = `mohar_snapshot_${process.pid}`;

async function fillCompany(server) {
    const company = await createTestCompany(server, { hrEmail: SNAPSHOT_HR_EMAIL });
    const { hr } = company;
    const { id: employeeId } = await company.addEmployee({ name: 'Meera Nair' });
    await hr.uploadFile(SNAPSHOT_FILE_TEXT);
    const { id: leaveTypeId } = await hr.post('/leave-types', {
        name: 'Earned',
        annualQuota: 12,
        carryForwardMax: 0,
    });
    await hr.post('/leave-requests', {
        employeeId,
        leaveTypeId,
        from: '2027-02-01',
        to: '2027-02-02',
    });
    await hr.post('/loans', { employeeId, principal: 12_000, ratePct: 0, tenureMonths: 12 });
    await lockMonth(hr, '2026-12');
    await proposeMember(company, hr, 'presiding');
    await enterCase(hr);
}

const [releaseName] = process.argv.slice(2);
if (!releaseName) {
    throw new Error('Pass the release name as the first argument');
}
const databaseUrl = await prepareDatabase(DATABASE_NAME);
const server = await startLocalServer({ databaseUrl });
try {
    server.clock.setTime(TEST_START_TIME);
    await fillCompany(server);
    const snapshot = {
        lastMigration: (await server.db('knexMigrations').orderBy('id', 'desc').first()).name,
        secretKey: server.services.settings.secretKeys[0],
        rowsByTable: await readRows(databaseUrl),
    };
    await writeFile(
        new URL(`${releaseName}.json`, SNAPSHOT_DIRECTORY),
        JSON.stringify(snapshot, null, 4),
    );
} finally {
    await server.stop();
    await dropDatabase(DATABASE_NAME);
}
