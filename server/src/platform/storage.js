import { selectFrom } from './database/queries.js';

/** The storage interface, on PostgreSQL. Bytes commit or roll back with the context's transaction. */
export const databaseStorage = {
    async saveBytes(context, key, bytes) {
        await context.db('fileContents').insert({ companyId: context.companyId, key, bytes });
    },

    /** Returns null when `key` is unknown. */
    async loadBytes(context, key) {
        const row = await selectFrom(context, 'fileContents').where({ key }).first('bytes');
        return row?.bytes ?? null;
    },

    async deleteBytes(context, key) {
        await selectFrom(context, 'fileContents').where({ key }).delete();
    },
};
