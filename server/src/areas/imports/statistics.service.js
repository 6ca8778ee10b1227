// Until its statistics include a company's new rows, PostgreSQL scans all of them to find a few.
// Autovacuum waits for a tenth of a table to change, which one company's import may never reach.
import { enqueueJob } from '#platform/jobs.js';

const MIN_ROW_COUNT_TO_ANALYZE = 1_000;

export async function scheduleAnalysis(context, importedRowCount) {
    if (importedRowCount >= MIN_ROW_COUNT_TO_ANALYZE) {
        await enqueueJob(context, 'analyzeImportedTables', {}, { jobKey: 'analyzeImportedTables' });
    }
}

export async function analyzeImportedTables(context) {
    await context.db.raw('select analyze_imported_tables()');
}
