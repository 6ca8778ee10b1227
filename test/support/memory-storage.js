/** The storage interface of server/src/platform/storage.js, in memory. */
export function createMemoryStorage() {
    const bytesByKey = new Map();
    const toMapKey = (context, key) => `${context.companyId}:${key}`;
    return {
        async saveBytes(context, key, bytes) {
            bytesByKey.set(toMapKey(context, key), Buffer.from(bytes));
        },
        async loadBytes(context, key) {
            return bytesByKey.get(toMapKey(context, key)) ?? null;
        },
        async deleteBytes(context, key) {
            bytesByKey.delete(toMapKey(context, key));
        },
    };
}
