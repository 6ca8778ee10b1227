import { fetchPage } from './queries.js';

const DEFAULT_BATCH_SIZE = 500;

/** Yields every row of `query` in arrays of at most `batchSize`. See fetchPage for `sortColumns`. */
export async function* fetchInBatches(query, sortColumns, batchSize = DEFAULT_BATCH_SIZE) {
    let cursor;
    do {
        const page = await fetchPage(query.clone(), { limit: batchSize, cursor }, sortColumns);
        yield page.items;
        cursor = page.nextCursor;
    } while (cursor);
}
