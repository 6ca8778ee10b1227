import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let hr;

beforeAll(async () => {
    const company = await server.createCompany();
    for (const name of ['Asha Raman', 'ramesh Jain', 'Zoya Raman', 'Rama Iyer', 'Tanvi Bhat']) {
        await company.addEmployee({ name });
    }
    ({ hr } = company);
});

test.each([1, 2, 3, 50])(
    'names that begin with the search text come first, in pages of %i',
    async (limit) => {
        const employees = await hr.listAll('/employees', { q: 'RAM', limit });

        expect(employees.map(({ name }) => name)).toEqual([
            'Rama Iyer',
            'ramesh Jain',
            'Asha Raman',
            'Zoya Raman',
        ]);
    },
);
