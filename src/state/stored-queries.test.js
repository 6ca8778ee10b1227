import { expect, test } from 'vitest';
import { queryEmployee } from '../services/employees.service.js';
import { queryHome } from '../services/home.service.js';
import { isStorableQuery, serializeCache } from './stored-queries.js';

function createQuery(state, offline = true) {
    return { meta: { offline }, state: { dataUpdatedAt: 1, ...state } };
}

function getStoredData(queries) {
    const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));
    return clientState.queries.map(({ state }) => state.data);
}

test('a query that is not marked offline is not stored', () => {
    expect(isStorableQuery({ meta: {}, state: { data: { net: 40_000 } } })).toBe(false);
});

test('data that the server has since refused is not stored', () => {
    expect(isStorableQuery(createQuery({ data: {}, error: { status: 403 } }))).toBe(false);
});

test('omitted fields are left out at any depth', () => {
    const data = { payroll: { month: '2027-01', amounts: { net: 40_000 } } };
    expect(getStoredData([createQuery({ data }, { omittedFields: ['amounts'] })])).toEqual([
        { payroll: { month: '2027-01' } },
    ]);
});

test('Home is stored without the committee’s summary', () => {
    const data = { leave: { pendingCount: 2 }, committee: { waitingCount: 1 } };
    expect(getStoredData([createQuery({ data }, queryHome().offline)])).toEqual([
        { leave: { pendingCount: 2 } },
    ]);
});

test('an employee is stored without pay, bank, ID or birth fields', () => {
    const data = {
        name: 'Meera Nair',
        ctcAnnual: 480_000,
        ifsc: 'HDFC0001234',
        pan: '••••••234L',
        birthDate: '1990-06-15',
    };
    expect(getStoredData([createQuery({ data }, queryEmployee('id').offline)])).toEqual([
        { name: 'Meera Nair', isPartial: true },
    ]);
});

test('the oldest query is dropped when the cache is too large', () => {
    const text = 'x'.repeat(500_000);
    const queries = [1, 2].map((dataUpdatedAt) =>
        createQuery({ dataUpdatedAt, data: { dataUpdatedAt, text } }),
    );
    expect(getStoredData(queries).map((data) => data.dataUpdatedAt)).toEqual([2]);
});
