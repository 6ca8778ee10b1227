import { describeFiling } from '@mohar/core/filings/kinds.js';
import { formatCount } from '@mohar/core/format.js';
import { listLineProblems, summarizeProblems } from '#areas/payroll-files/file-checks.service.js';
import { selectRunLines } from '#areas/payroll-files/run-lines.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { countRows, selectFrom } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';
import { ecrFile } from './files/ecr-file.js';
import { esiFile } from './files/esi-file.js';
import { ptStatement } from './files/pt-statement.js';
import { tdsDepositStatement, tdsQuarterlyStatement } from './files/tds-statements.js';
import { getFiling } from './filings.service.js';
import { getRegistrations } from './settings.service.js';

/**
 * The file of each kind of filing:
 *   getRegistration     (registrations, filing) => the company's number with that authority
 *   loadRows            (context, { filing, runs }) => one row for each person and month
 *   createChecker       (rows) => (row) => a problem or null
 *   findFilingProblems  optional (context, filing) => problems that other filings must mend
 *   createFile          ({ rows, filing, company, registration, baseName }, context) => FileResponse
 */
const FILE_DEFINITIONS = {
    PF: ecrFile,
    ESI: esiFile,
    PT: ptStatement,
    TDS: tdsDepositStatement,
    TDS_RETURN: tdsQuarterlyStatement,
};

// These files draw on all of one run, so their check counts the lines that the scheme does not cover.
const WHOLE_RUN_KINDS = ['PF', 'ESI', 'TDS'];

async function prepareFile(context, id) {
    const filing = await getFiling(context, id);
    const definition = FILE_DEFINITIONS[filing.kind];
    if (!definition) {
        throw new RuleError('no_file', 'Mohar makes no file for this deadline');
    }
    if (filing.amountPaise === null) {
        throw new RuleError('run_not_locked', 'The file is made once the payroll is locked');
    }
    const runs = await selectFrom(context, 'payrollRuns')
        .where({ status: 'locked' })
        .whereBetween('month', [filing.firstMonth, filing.month])
        .orderBy('month')
        .select('id', 'month');
    const rows = await definition.loadRows(context, { filing, runs });
    const filingProblems = (await definition.findFilingProblems?.(context, filing)) ?? [];
    const lineProblems = listLineProblems(rows, definition.createChecker(rows));
    const refusedIds = new Set(
        lineProblems.filter(({ isBlocking }) => isBlocking).map(({ employeeId }) => employeeId),
    );
    const acceptedRows = rows.filter(({ employeeId }) => !refusedIds.has(employeeId));
    const check = {
        ...summarizeProblems([...filingProblems, ...lineProblems]),
        personCount: new Set(acceptedRows.map(({ employeeId }) => employeeId)).size,
        canOmitInvalid: filingProblems.length === 0,
        registration: definition.getRegistration(await getRegistrations(context), filing) ?? null,
    };
    return { filing, definition, runs, listedRows: rows, rows: acceptedRows, check };
}

function countUnlistedLines(context, run, listedRows) {
    const listedIds = listedRows.map(({ employeeId }) => employeeId);
    return countRows(selectRunLines(context, run).whereRaw('employee_id <> all(?)', [listedIds]));
}

/** Lists what the portal would refuse, before the file is made. */
export async function checkFilingFile(context, id) {
    const { filing, runs, listedRows, check } = await prepareFile(context, id);
    const outsideCount = WHOLE_RUN_KINDS.includes(filing.kind)
        ? await countUnlistedLines(context, runs[0], listedRows)
        : 0;
    return { filing, ...check, outsideCount };
}

export async function createFilingFile(context, id, { omitInvalid }) {
    const { filing, definition, rows, check } = await prepareFile(context, id);
    const { blockerCount, registration, problems } = check;
    if (blockerCount > 0 && !(omitInvalid && check.canOmitInvalid)) {
        const others = blockerCount > 1 ? ` (and ${blockerCount - 1} more)` : '';
        throw new RuleError(
            'file_refused',
            `The portal would refuse this file. ${problems[0].name}: ${problems[0].message}${others}`,
            check,
        );
    }
    const omission =
        blockerCount > 0 ? `, leaving out ${formatCount(blockerCount, 'person', 'people')}` : '';
    recordAudit(context, {
        action: 'download',
        entity: 'filing',
        entityId: id,
        summary: `downloaded the file of ${describeFiling(filing)}${omission}`,
    });
    // The PF portal refuses a file name with spaces or special characters.
    const baseName = [filing.kind, filing.state, registration, filing.period]
        .filter(Boolean)
        .join('_')
        .replace(/\W/g, '');
    return definition.createFile(
        { rows, filing, company: context.company, registration, baseName },
        context,
    );
}
