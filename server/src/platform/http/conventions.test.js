import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { defineRoute } from './route.js';

const server = setUpTestServer();
let company;
let hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

test('a route that names no permission is refused', () => {
    expect(() => defineRoute({ method: 'get', path: '/things' })).toThrow('allow must be');
});

describe('Idempotency-Key', () => {
    const headers = { 'Idempotency-Key': 'key-1' };

    test('concurrent repeats create one record and get the same reply', async () => {
        const sendRequest = () => hr.request('post', '/departments', { name: 'Sales' }, headers);
        const replies = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
        const [department, ...others] = await hr.listAll('/departments');
        expect(others).toEqual([]);
        expect(replies).toMatchObject(Array(3).fill({ status: 201, body: department }));
    });

    test('a key cannot be reused for another request', async () => {
        await hr.request('post', '/departments', { name: 'Sales' }, headers);
        const reply = await hr.request('post', '/departments', { name: 'Design' }, headers);
        expect(reply.body.error.code).toBe('idempotency_key_reused');
    });
});

test('a stale version gets a 409', async () => {
    const { id, version } = await company.addDepartment();
    await hr.patch(`/departments/${id}`, { version, name: 'First' });
    await expect(hr.patch(`/departments/${id}`, { version, name: 'Second' })).rejects.toMatchObject(
        {
            status: 409,
            message: 'Changed elsewhere, review again',
        },
    );
});

test('a PATCH leaves an omitted field that has a default unchanged', async () => {
    const office = await hr.post('/offices', { name: 'Mill', state: 'KA', lateAfter: '09:00' });
    const renamed = await hr.patch(`/offices/${office.id}`, {
        version: office.version,
        name: 'Works',
    });
    expect(renamed.lateAfter).toBe('09:00');
});

test('pages follow each other without a gap or a repeat', async () => {
    for (const name of ['C', 'A', 'B']) {
        await company.addDepartment({ name });
    }
    const first = await hr.get('/departments', { limit: 2 });
    const second = await hr.get('/departments', { limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['A', 'B', 'C']);
    expect(second.nextCursor).toBeNull();
});

test('a search treats % as text', async () => {
    await company.addDepartment({ name: '100% cotton' });
    await company.addDepartment({ name: 'Silk' });
    expect(await hr.listAll('/departments', { q: '%' })).toMatchObject([{ name: '100% cotton' }]);
});

test.each([
    ['blank', ' '],
    ['too long', 'x'.repeat(81)],
    ['not text', 7],
    ['NUL-terminated', 'Sales\0'],
])('a name that is %s is refused by field', async (_description, name) => {
    await expect(hr.post('/departments', { name })).rejects.toMatchObject({
        status: 422,
        fields: { name: expect.any(String) },
    });
});

test('a unique constraint is reported on its field', async () => {
    await company.addDepartment({ name: 'Sales' });
    await expect(company.addDepartment({ name: 'SALES' })).rejects.toMatchObject({
        fields: { name: 'A department with this name already exists' },
    });
});

test('a record in use cannot be deleted', async () => {
    const { departmentId } = await company.addEmployee();
    await expect(hr.delete(`/departments/${departmentId}`)).rejects.toMatchObject({
        code: 'in_use',
    });
});

test('a body over 1 MB gets a 413', async () => {
    await expect(hr.post('/departments', { name: 'x'.repeat(1_100_000) })).rejects.toMatchObject({
        status: 413,
    });
});

describe('another company’s record', () => {
    let foreignDepartment;
    beforeEach(async () => {
        foreignDepartment = await (await server.createCompany()).addDepartment();
    });

    test('cannot be read', async () => {
        await expect(hr.get(`/departments/${foreignDepartment.id}`)).rejects.toMatchObject({
            status: 404,
        });
    });

    test('cannot be referred to', async () => {
        await expect(
            company.addEmployee({ departmentId: foreignDepartment.id }),
        ).rejects.toMatchObject({
            fields: { departmentId: expect.any(String) },
        });
    });
});
