import { randomBytes } from 'node:crypto';
import { dropDatabase, prepareDatabase, queryServer } from '../../dev/server/database.js';

/** Returns the URL of this test run's database `suffix`, created and migrated on first use. */
export async function prepareTestDatabase(suffix = randomBytes(4).toString('hex')) {
    const url = new URL(await prepareDatabase(`${process.env.TEST_DATABASE_PREFIX}_${suffix}`));
    url.searchParams.set('options', '--synchronous_commit=off');
    return url.href;
}

/** The global setup of every test runner. Returns the teardown that drops the run's databases. */
export default async function setUpTestDatabases() {
    await queryServer('select 1');
    const prefix = `mohar_test_${randomBytes(4).toString('hex')}`;
    process.env.TEST_DATABASE_PREFIX = prefix;
    return async function dropTestDatabases() {
        const rows = await queryServer(
            'select datname from pg_database where starts_with(datname, $1)',
            [prefix],
        );
        await Promise.all(rows.map(({ datname }) => dropDatabase(datname)));
    };
}
