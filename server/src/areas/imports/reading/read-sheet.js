import { pickFields } from '@mohar/core/collections.js';
import { Piscina } from 'piscina';
import { ApiError } from '#platform/errors.js';

const READ_TIMEOUT_MS = 120_000;
const MAX_WORKER_HEAP_MB = 320;
const LARGE_FILE_BYTES = 512 * 1024;
const MAX_WAITING_FILE_COUNT = 2;

const readerPool = new Piscina({
    filename: new URL('sheet-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    // Ending the thread returns its memory, and leaves no decrypted sheet in it.
    idleTimeout: 1_000,
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB, maxYoungGenerationSizeMb: 16 },
});

/** Returns what createHeadingMatcher needs of `fields`, without the functions that a thread cannot receive. */
function pickFieldHeadings(fields) {
    const properties = ['label', 'headings', 'valueName', 'isSum', 'hasPeriod'];
    return Object.fromEntries(
        Object.entries(fields).map(([name, field]) => [name, pickFields(field, properties)]),
    );
}

/** Reads a file's `bytes` off the main thread, and returns `{ sheet, batches }`. */
export async function readSheet({ bytes, kind, fields }) {
    const task = { bytes, kind, fieldHeadings: pickFieldHeadings(fields) };
    // Each waiting request holds a database connection.
    if (bytes.length > LARGE_FILE_BYTES && readerPool.queueSize >= MAX_WAITING_FILE_COUNT) {
        throw new ApiError(
            503,
            'busy',
            'Mohar is reading other large files. Try again in a minute.',
        );
    }
    const { refusal, ...result } = await readerPool
        .run(task, { signal: AbortSignal.timeout(READ_TIMEOUT_MS) })
        .catch((error) => {
            if (error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
                throw new ApiError(
                    413,
                    'too_large',
                    'This file is too large to read. Save it as CSV, or split it.',
                );
            }
            throw error;
        });
    if (refusal) {
        throw new ApiError(refusal.status, refusal.code, refusal.message);
    }
    return result;
}
