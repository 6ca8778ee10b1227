import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { migrateDatabase, withMigrator } from '@mohar/server/platform/database/migrate.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createUserClient } from '../../dev/server/api-client.js';
import { createDatabase } from '../../dev/server/database.js';
import { startLocalServer } from '../../dev/server/local-server.js';
import {
    readRows,
    SNAPSHOT_DIRECTORY,
    SNAPSHOT_FILE_TEXT,
    SNAPSHOT_HR_EMAIL,
    writeRows,
} from './snapshot.js';

function migrateUpTo(databaseUrl, lastMigration) {
    return withMigrator(databaseUrl, async (migrator) => {
        const [, pending] = await migrator.list();
        for (const { file } of pending.filter((migration) => migration.file <= lastMigration)) {
            await migrator.up({ name: file });
        }
    });
}

function readSnapshot(fileName) {
    return JSON.parse(readFileSync(new URL(fileName, SNAPSHOT_DIRECTORY)));
}

/** Returns the address of a database that held the snapshot and has then been migrated. */
async function createUpgradedDatabase(name, { lastMigration, rowsByTable }) {
    const databaseUrl = await createDatabase(`${process.env.TEST_DATABASE_PREFIX}_${name}`);
    await migrateUpTo(databaseUrl, lastMigration);
    await writeRows(databaseUrl, rowsByTable);
    await migrateDatabase(databaseUrl);
    return databaseUrl;
}

test('an upgrade from 1.0.0 removes the title from an expired document’s finding', async () => {
    const snapshot = readSnapshot('1.0.0.json');
    const [employee] = snapshot.rowsByTable.employees;
    snapshot.rowsByTable.audit_findings = [
        {
            company_id: employee.company_id,
            id: randomUUID(),
            updated_at: employee.updated_at,
            kind: 'dataQuality',
            rule_id: 'expiredDocument',
            record_ref: randomUUID(),
            employee_id: employee.id,
            subject: 'Medical certificate · Meera Nair',
            message: 'Expired on 1 Jan 2027',
            link: {},
            first_run_number: 1,
        },
    ];

    const rowsByTable = await readRows(await createUpgradedDatabase('findings', snapshot));

    expect(rowsByTable.audit_findings).toMatchObject([{ subject: 'Meera Nair' }]);
});

describe.each(readdirSync(SNAPSHOT_DIRECTORY))('after an upgrade from %s', (fileName) => {
    const snapshot = readSnapshot(fileName);
    const { secretKey, rowsByTable } = snapshot;
    let upgradedRowsByTable, server, hr;

    beforeAll(async () => {
        const databaseUrl = await createUpgradedDatabase(fileName, snapshot);
        upgradedRowsByTable = await readRows(databaseUrl);
        server = await startLocalServer({ databaseUrl, secretKey });
        hr = await createUserClient(server, SNAPSHOT_HR_EMAIL);
    });
    afterAll(() => server?.stop());

    test.each(Object.entries(rowsByTable))('every row of %s is whole', (table, rows) => {
        expect(upgradedRowsByTable[table]).toEqual(
            expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
        );
    });

    test('search finds the employee', async () => {
        expect(await hr.listAll('/employees', { q: 'meera' })).toMatchObject([
            { name: 'Meera Nair' },
        ]);
    });

    test('the headcount includes the employee', async () => {
        expect(await server.db('headcounts').sum('activeCount')).toEqual([{ sum: 1 }]);
    });

    test('the file opens', async () => {
        expect(String(await hr.get(`/files/${rowsByTable.files[0].id}`))).toBe(SNAPSHOT_FILE_TEXT);
    });

    test('the audit log verifies', async () => {
        expect(await hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    });
});
