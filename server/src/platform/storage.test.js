import { randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryStorage } from '../../../test/support/memory-storage.js';
import { setUpTestServer } from '../../../test/support/test-server.js';
import { databaseStorage } from './storage.js';

describe.each([
    ['PostgreSQL', databaseStorage],
    ['memory', createMemoryStorage()],
])('storage in %s', (_name, storage) => {
    const server = setUpTestServer({ storage });
    const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2000)]);
    let company;
    let context;

    beforeEach(async () => {
        company = await server.createCompany();
        context = { db: server.db, companyId: company.id };
        await storage.saveBytes(context, 'saved', bytes);
    });

    test('returns the saved bytes', async () => {
        expect(await storage.loadBytes(context, 'saved')).toEqual(bytes);
    });

    test('returns null for an unknown key', async () => {
        expect(await storage.loadBytes(context, 'unknown')).toBeNull();
    });

    test('returns null for a deleted key', async () => {
        await storage.deleteBytes(context, 'saved');
        expect(await storage.loadBytes(context, 'saved')).toBeNull();
    });

    test('keeps each company’s keys apart', async () => {
        const otherContext = { ...context, companyId: (await server.createCompany()).id };
        expect(await storage.loadBytes(otherContext, 'saved')).toBeNull();
        await storage.deleteBytes(otherContext, 'saved');
        expect(await storage.loadBytes(context, 'saved')).toEqual(bytes);
    });

    test('serves an upload through the API', async () => {
        const { fileKey } = await company.hr.uploadFile(bytes);
        expect(await company.hr.get(`/files/${fileKey}`)).toEqual(bytes);
    });
});
