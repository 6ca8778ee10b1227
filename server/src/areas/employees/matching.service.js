import { listEmployees } from './employees.queries.js';

const MAX_MATCH_COUNT = 500;

/** Returns the ids of the employees that match `searchText`, or null when too many do. */
export async function findMatchingEmployeeIds(context, searchText) {
    const { items, nextCursor } = await listEmployees(context, {
        q: searchText,
        limit: MAX_MATCH_COUNT,
    });
    return nextCursor ? null : items.map(({ id }) => id);
}
