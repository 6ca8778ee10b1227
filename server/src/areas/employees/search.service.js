import { fetchPage, hasRows } from '#platform/database/queries.js';
import { whereMatchesEveryTerm } from './directory.service.js';

const NAME_ORDER = ['employees.name', 'employees.id'];
const LOWERCASE_NAME = '(lower(employees.name) collate "C")';
// Starts a cursor into the matches whose name does not begin with the search text.
const OTHER_MATCHES_MARK = '.';

async function fetchOtherMatches(query, page) {
    if (page.limit === 0) {
        return { items: [], nextCursor: (await hasRows(query)) ? OTHER_MATCHES_MARK : null };
    }
    const { items, nextCursor } = await fetchPage(query, page, NAME_ORDER);
    return { items, nextCursor: nextCursor && OTHER_MATCHES_MARK + nextCursor };
}

/**
 * Returns a page of `query`, which has `employees`, by name. With the search text `q`, names that
 * begin with its first term come first. An index finds those at once, where one scan in name order
 * would have to pass every name that sorts before them.
 */
export async function fetchEmployeePage(query, { q, limit, cursor }) {
    const [firstTerm, ...otherTerms] = q?.match(/\S+/g) ?? [];
    if (!firstTerm) {
        return fetchPage(query, { limit, cursor }, NAME_ORDER);
    }
    const { client } = query;
    const beginsWithTerm = client.raw(`starts_with(${LOWERCASE_NAME}, lower(?))`, [firstTerm]);
    const otherMatches = query
        .clone()
        .modify(whereMatchesEveryTerm, q)
        .whereRaw('not ?', [beginsWithTerm]);
    if (cursor?.startsWith(OTHER_MATCHES_MARK)) {
        return fetchOtherMatches(otherMatches, { limit, cursor: cursor.slice(1) });
    }
    query.where(beginsWithTerm).modify(whereMatchesEveryTerm, otherTerms.join(' '));
    const page = await fetchPage(query, { limit, cursor }, [
        client.raw(LOWERCASE_NAME),
        'employees.id',
    ]);
    if (page.nextCursor) {
        return page;
    }
    const { items, nextCursor } = await fetchOtherMatches(otherMatches, {
        limit: limit - page.items.length,
    });
    return { items: [...page.items, ...items], nextCursor };
}
