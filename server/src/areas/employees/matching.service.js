import { selectFrom } from '#platform/database/queries.js';
import { whereMatchesEveryTerm } from './directory.service.js';

const DEFAULT_MAX_COUNT = 500;

/** Returns the ids of the employees that match `searchText`, or null when over `maxCount` do. */
export async function findMatchingEmployeeIds(context, searchText, maxCount = DEFAULT_MAX_COUNT) {
    const ids = await selectFrom(context, 'employees')
        .modify(whereMatchesEveryTerm, searchText)
        .limit(maxCount + 1)
        .pluck('id');
    return ids.length > maxCount ? null : ids;
}
