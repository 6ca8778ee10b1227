// Decides what of TanStack Query's cache is written to the phone's unencrypted storage.
import { pickFields } from '@mohar/core/collections.js';

// Android reads a stored value through a 2 MB cursor window.
const MAX_STORED_CHARACTERS = 800_000;
const MAX_STORED_PAGE_COUNT = 4;

/** Cached data is withdrawn once the server says that the user may no longer see it. */
export function getVisibleData({ data, error }) {
    return error?.status === 403 || error?.status === 404 ? undefined : data;
}

export function isStorableQuery(query) {
    return Boolean(query.meta?.offline) && getVisibleData(query.state) !== undefined;
}

function limitPages(data) {
    if (!data.pageParams) {
        return data;
    }
    return {
        pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
    };
}

function serializeData({ meta, state }) {
    const { keptFields, omittedFields = [] } = meta.offline;
    if (keptFields) {
        return JSON.stringify({ ...pickFields(state.data, keptFields), isPartial: true });
    }
    return JSON.stringify(limitPages(state.data), (field, value) =>
        omittedFields.includes(field) ? undefined : value,
    );
}

/** Keeps the most recently loaded queries that fit, without their `omittedFields` or last error. */
export function serializeCache(cache) {
    const newestFirst = [...cache.clientState.queries].sort(
        (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
    const queries = [];
    let characterCount = 0;
    for (const query of newestFirst) {
        const json = serializeData(query);
        if (characterCount + json.length <= MAX_STORED_CHARACTERS) {
            characterCount += json.length;
            const state = {
                ...query.state,
                data: JSON.parse(json),
                status: 'success',
                error: null,
                fetchFailureReason: null,
            };
            queries.push({ ...query, state });
        }
    }
    return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}
