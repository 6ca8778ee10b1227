/**
 * Describes a GET, for useServerData and usePagedList. Blank and null `params` are dropped.
 *
 * Replies stay in memory unless `offline` is given, which also writes them to the phone's unencrypted
 * storage. Never give it for pay, bank, ID or harassment data. It is `true`,
 * `{ omittedFields: [...] }` to leave those fields out at any depth, or `{ keptFields: [...] }` to
 * store only those fields of a record, which is then marked `isPartial`.
 */
export function defineQuery(path, params = {}, { offline } = {}) {
    const givenParams = Object.entries(params).filter(([, value]) => value != null && value !== '');
    return { path, params: Object.fromEntries(givenParams), offline };
}
