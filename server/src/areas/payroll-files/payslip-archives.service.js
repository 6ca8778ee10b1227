// A whole run's payslips: a job writes them into a ZIP that is stored, and later sent, in parts.
import { Readable } from 'node:stream';
import { formatMonth } from '@mohar/core/format.js';
import { ZipFile } from 'yazl';
import { recordAudit } from '#platform/audit/record.js';
import { runInTransaction } from '#platform/context.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { acquireLock, selectFrom } from '#platform/database/queries.js';
import { assertFound, createId } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';
import { FileResponse } from '#platform/http/responses.js';
import { enqueueJob } from '#platform/jobs.js';
import { createPdfBaseName, loadLetterhead, selectPayslipLines } from './payslips.service.js';
import { startPayslipRenderer } from './pdf/payslip-renderer.js';
import { LINE_SORT_COLUMNS } from './run-lines.service.js';
import { getRun, getRunForFile, recordDownload } from './runs.queries.js';

const KEY_PURPOSE = 'files';
const PART_SIZE_BYTES = 4 * 1024 * 1024;
const PAYSLIPS_PER_BATCH = 50;
const STALL_TIMEOUT_MS = 5 * 60_000;
const RETENTION_MS = 7 * 24 * 3_600_000;

const selectArchives = (context) => selectFrom(context, 'payslipArchives');

function listPartKeys({ id, partCount }) {
    return Array.from({ length: partCount }, (_, index) => `payslips:${id}:${index}`);
}

/** An archive whose server stopped while building it counts as failed. */
export async function findArchive(context, runId) {
    const archive = await selectArchives(context).where({ runId }).first();
    const isStalled =
        archive?.status === 'running' && context.now - archive.updatedAt > STALL_TIMEOUT_MS;
    return isStalled ? { ...archive, status: 'failed' } : (archive ?? null);
}

async function deleteArchives(context, query) {
    const archives = await query.delete().returning(['id', 'partCount']);
    for (const key of archives.flatMap(listPartKeys)) {
        await context.storage.deleteBytes(context, key);
    }
}

export function deleteExpiredArchives(context) {
    return deleteArchives(
        context,
        selectArchives(context).where('createdAt', '<', new Date(context.now - RETENTION_MS)),
    );
}

export async function startArchive(context, runId) {
    const run = await getRunForFile(context, runId, 'payslips');
    await acquireLock(context, `payslipArchive:${runId}`);
    recordAudit(context, {
        action: 'export',
        entity: 'payrollRun',
        entityId: runId,
        summary: `asked for all payslips for ${formatMonth(run.month)}`,
    });
    if ((await findArchive(context, runId))?.status !== 'running') {
        const { companyId, now } = context;
        const id = createId();
        await deleteArchives(context, selectArchives(context).where({ runId }));
        await context.db('payslipArchives').insert({
            companyId,
            id,
            runId,
            totalCount: run.lineCount,
            createdAt: now,
            updatedAt: now,
        });
        await enqueueJob(context, 'buildPayslipArchive', { id, runId }, { maxAttempts: 1 });
    }
    return findArchive(context, runId);
}

/** Throws if the archive has failed or been replaced, which ends its job. */
async function updateArchive(context, id, changes) {
    const [archive] = await selectArchives(context)
        .where({ id, status: 'running' })
        .update({ ...changes, updatedAt: context.clock.now() })
        .returning('*');
    return assertFound(archive);
}

async function addPayslips(context, { id, runId }, zip) {
    const run = await getRun(context, runId);
    const lineBatches = fetchInBatches(
        selectPayslipLines(context, run),
        LINE_SORT_COLUMNS,
        PAYSLIPS_PER_BATCH,
    );
    const renderer = startPayslipRenderer({ ...(await loadLetterhead(context)), run });
    // addBuffer would keep every PDF in memory until the archive is complete.
    const pendingPdfs = [];
    const openNextPdf = (callback) => callback(null, Readable.from(pendingPdfs.shift()));
    let doneCount = 0;
    try {
        for await (const lines of lineBatches) {
            for (const line of lines) {
                doneCount += 1;
                // The serial number keeps apart codes that differ only in punctuation.
                const fileName = `${createPdfBaseName(`payslip ${line.month}`, line)}-${doneCount}.pdf`;
                pendingPdfs.push(await renderer.renderLine(line));
                zip.addReadStreamLazy(fileName, { mtime: context.now }, openNextPdf);
            }
            await updateArchive(context, id, { doneCount });
        }
    } finally {
        await renderer.stop();
    }
}

function storePart(jobContext, id, bytes) {
    return runInTransaction(jobContext, async (context) => {
        const archive = await updateArchive(context, id, {
            partCount: context.db.raw('part_count + 1'),
            sizeBytes: context.db.raw('size_bytes + ?', [bytes.length]),
        });
        await context.storage.saveBytes(
            context,
            listPartKeys(archive).at(-1),
            context.keyring.encryptBytes(KEY_PURPOSE, bytes),
        );
    });
}

async function storeInParts(context, id, stream) {
    let chunks = [];
    let byteCount = 0;
    for await (const chunk of stream) {
        chunks.push(chunk);
        byteCount += chunk.length;
        if (byteCount >= PART_SIZE_BYTES) {
            await storePart(context, id, Buffer.concat(chunks));
            chunks = [];
            byteCount = 0;
        }
    }
    await storePart(context, id, Buffer.concat(chunks));
}

export async function buildPayslipArchive(context, { id, runId }) {
    const zip = new ZipFile();
    try {
        await Promise.all([
            addPayslips(context, { id, runId }, zip).finally(() => zip.end()),
            storeInParts(context, id, zip.outputStream),
        ]);
        await updateArchive(context, id, { status: 'ready' });
    } catch (error) {
        await selectArchives(context).where({ id }).update({ status: 'failed' });
        throw error;
    }
}

async function* readParts(context, archive) {
    for (const key of listPartKeys(archive)) {
        yield context.keyring.decryptBytes(
            KEY_PURPOSE,
            await context.storage.loadBytes(context, key),
        );
    }
}

export async function downloadArchive(context, runId) {
    const run = await getRunForFile(context, runId, 'payslips');
    const archive = await findArchive(context, runId);
    if (archive?.status !== 'ready') {
        throw new RuleError('file_not_ready', 'These payslips haven’t been made yet');
    }
    recordDownload(context, run, 'all payslips');
    return new FileResponse({
        fileName: `payslips-${run.month}.zip`,
        mime: 'application/zip',
        content: Readable.from(readParts(context, archive), { objectMode: false }),
    });
}
