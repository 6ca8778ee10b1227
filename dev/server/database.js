import { userInfo } from 'node:os';
import { migrateDatabase } from '@mohar/server/platform/database/migrate.js';
import pg from 'pg';

const SERVER_URL =
    process.env.DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

export class DatabaseUnreachableError extends Error {}

/** Runs one statement on the database that DATABASE_URL names, and returns its rows. */
export async function queryServer(sql, values) {
    const client = new pg.Client(SERVER_URL);
    try {
        await client.connect();
    } catch (error) {
        throw new DatabaseUnreachableError(
            `PostgreSQL can't be reached (${error.message || error.code}): set DATABASE_URL to a ` +
                'running server and a role that may create databases, such as ' +
                'postgres://user:password@127.0.0.1:5432/postgres',
        );
    }
    try {
        return (await client.query(sql, values)).rows;
    } finally {
        await client.end();
    }
}

/** Creates the database `name` if it is missing, and returns its URL. */
export async function createDatabase(name) {
    const existing = await queryServer('select from pg_database where datname = $1', [name]);
    if (existing.length === 0) {
        await queryServer(`create database ${pg.escapeIdentifier(name)}`);
    }
    const url = new URL(SERVER_URL);
    url.pathname = name;
    return url.href;
}

/** As createDatabase, and migrates it. */
export async function prepareDatabase(name) {
    const databaseUrl = await createDatabase(name);
    await migrateDatabase(databaseUrl);
    return databaseUrl;
}

export async function dropDatabase(name) {
    await queryServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
