// `context.auditEntries` holds entries, and Buffers of entries that bulk work has packed.
import { deflateSync, inflateSync } from 'node:zlib';
import { splitIntoChunks } from '@mohar/core/collections.js';

function countPacks(auditEntries) {
    return auditEntries.findLastIndex((item) => Buffer.isBuffer(item)) + 1;
}

/** Compresses the entries recorded so far. As objects, those of 100,000 rows take over 200 MB. */
export function packAuditEntries({ auditEntries }) {
    const entries = auditEntries.splice(countPacks(auditEntries));
    if (entries.length > 0) {
        auditEntries.push(deflateSync(JSON.stringify(entries), { level: 1 }));
    }
}

/** Yields every pending entry in order, in arrays of at most `chunkSize`. */
export function* readPendingEntries({ auditEntries }, chunkSize) {
    const packCount = countPacks(auditEntries);
    for (const pack of auditEntries.slice(0, packCount)) {
        yield* splitIntoChunks(JSON.parse(inflateSync(pack)), chunkSize);
    }
    yield* splitIntoChunks(auditEntries.slice(packCount), chunkSize);
}
