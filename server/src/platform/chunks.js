import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const CHUNK_SIZE = 1_000;
const MAX_BLOCKING_MS = 1;

/** Yields `convertChunk(chunk, startIndex)` for each chunk of `items`, and lets other requests run in between. */
export async function* convertInChunks(items, convertChunk) {
    for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
        yield convertChunk(items.slice(startIndex, startIndex + CHUNK_SIZE), startIndex);
        await yieldToEventLoop();
    }
}

/** Calls `visitItem` for each of `items`, and yields to the event loop every MAX_BLOCKING_MS. */
export async function forEachYielding(items, visitItem) {
    let deadline = 0;
    for (const item of items) {
        if (performance.now() > deadline) {
            await yieldToEventLoop();
            deadline = performance.now() + MAX_BLOCKING_MS;
        }
        visitItem(item);
    }
}
