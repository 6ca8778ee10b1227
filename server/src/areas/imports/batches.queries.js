import { selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';

export const KEY_PURPOSE = 'imports';

function selectBatches(context, importId) {
    return selectFrom(context, 'importBatches').where({ importId });
}

export async function saveBatches(context, importId, batches) {
    const { companyId, keyring } = context;
    for (const [position, batch] of batches.entries()) {
        const ciphertext = keyring.encryptBytes(KEY_PURPOSE, batch);
        await context.db('importBatches').insert({ companyId, importId, position, ciphertext });
    }
}

/** Yields arrays of `{ rowNumber, cells }`, so that a large sheet is never in memory at once. */
export async function* readBatches(context, { id, batchCount }) {
    for (let position = 0; position < batchCount; position += 1) {
        const batch = assertFound(await selectBatches(context, id).where({ position }).first());
        yield context.keyring
            .decryptJson(KEY_PURPOSE, batch.ciphertext)
            .map(([rowNumber, ...cells]) => ({ rowNumber, cells }));
    }
}

export function deleteBatches(context, importId) {
    return selectBatches(context, importId).delete();
}
