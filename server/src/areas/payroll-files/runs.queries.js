import { FILE_REQUIREMENTS } from '@mohar/core/filings/run-files.js';
import { formatMonth } from '@mohar/core/format.js';
import { recordAudit } from '#platform/audit/record.js';
import { selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';

export async function getRun(context, id) {
    return assertFound(await selectFrom(context, 'payrollRuns').where({ id }).first());
}

/** Returns the run, or throws unless it has come far enough for `fileKind`, a key of FILE_REQUIREMENTS. */
export async function getRunForFile(context, id, fileKind) {
    const run = await getRun(context, id);
    const { statuses, message } = FILE_REQUIREMENTS[fileKind];
    if (!statuses.includes(run.status)) {
        throw new RuleError('file_not_ready', message);
    }
    return run;
}

/** `description` completes 'downloaded …', such as 'the bank file'. */
export function recordDownload(context, run, description, employeeId) {
    recordAudit(context, {
        action: 'download',
        entity: 'payrollRun',
        entityId: run.id,
        employeeId,
        summary: `downloaded ${description} for ${formatMonth(run.month)}`,
    });
}
