import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const CHUNK_SIZE = 1_000;

/** Yields `convertChunk(chunk, startIndex)` for each chunk of `items`, and lets other requests run in between. */
export async function* convertInChunks(items, convertChunk) {
    for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
        yield convertChunk(items.slice(startIndex, startIndex + CHUNK_SIZE), startIndex);
        await yieldToEventLoop();
    }
}
