import { beforeEach, expect, test } from 'vitest';
import { runAdminCommand } from '../../../../test/support/admin-command.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

// These tests leave broken chains behind, so they share their database with no other file.
const server = setUpTestServer({ hasOwnDatabase: true });
let company;

const verifyLog = (query) => company.hr.get('/audit-log/verification', query);
const selectRows = (db, table) => db(table).where({ companyId: company.id });

/** Calls `changeRows(db)` with the append-only trigger off, as the table's owner could. */
function bypassTrigger(changeRows) {
    return server.db.transaction(async (db) => {
        await db.raw('alter table audit_entries disable trigger append_only');
        await changeRows(db);
        await db.raw('alter table audit_entries enable trigger append_only');
    });
}

function cutOffAfter(sequence) {
    return bypassTrigger(async (db) => {
        const { mac } = await selectRows(db, 'auditEntries').where({ sequence }).first();
        await selectRows(db, 'auditEntries').where('sequence', '>', sequence).delete();
        await selectRows(db, 'auditDetails').where('sequence', '>', sequence).delete();
        await selectRows(db, 'auditHeads').update({ sequence, mac });
    });
}

beforeEach(async () => {
    company = await server.createCompany();
    await company.addDepartment();
});

test('concurrent writes leave the chain intact', async () => {
    const { entryCount } = await verifyLog();
    await Promise.all(Array.from({ length: 6 }, () => company.addDepartment()));
    expect(await verifyLog()).toMatchObject({ isIntact: true, entryCount: entryCount + 6 });
});

test.each([
    "update audit_entries set action = 'view'",
    'delete from audit_entries',
    'truncate audit_entries',
    "update audit_details set body = '{}'",
])('the database refuses: %s', async (statement) => {
    await expect(server.db.raw(statement)).rejects.toThrow('is not allowed');
});

test.each([
    [
        'an edited entry',
        (db) => selectRows(db, 'auditEntries').where({ sequence: 2 }).update({ action: 'view' }),
    ],
    ['a removed entry', (db) => selectRows(db, 'auditEntries').where({ sequence: 2 }).delete()],
    [
        'details removed without an erasure',
        (db) => selectRows(db, 'auditDetails').where({ sequence: 2 }).delete(),
    ],
    [
        'replaced details',
        async (db) => {
            const [details] = await selectRows(db, 'auditDetails')
                .where({ sequence: 2 })
                .delete('*');
            await db('auditDetails').insert({ ...details, body: '{"summary":"did nothing"}' });
        },
    ],
    [
        'two swapped entries',
        async (db) => {
            for (const [from, to] of [
                [2, 0],
                [3, 2],
                [0, 3],
            ]) {
                await selectRows(db, 'auditEntries')
                    .where({ sequence: from })
                    .update({ sequence: to });
            }
        },
    ],
])('verification names %s', async (_description, changeRows) => {
    await bypassTrigger(changeRows);
    expect(await verifyLog()).toMatchObject({ isIntact: false, sequence: 2 });
});

test('a checkpoint detects an end that was cut off and then written over', async () => {
    const { checkpoint, entryCount } = await verifyLog();
    await cutOffAfter(entryCount - 1);
    await company.addDepartment();
    expect(await verifyLog({ checkpoint })).toMatchObject({
        isIntact: false,
        sequence: entryCount,
    });
});

test('verify-log exits 1 and names the first entry cut off since a checkpoint', async () => {
    const { checkpoint } = await verifyLog();
    await cutOffAfter(2);
    const command = runAdminCommand(server, ['verify-log', '--checkpoint', checkpoint]);
    await expect(command).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(`(${company.id}): entry 3 is missing`),
    });
});
