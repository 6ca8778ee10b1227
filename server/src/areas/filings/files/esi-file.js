import { getMonthStart, shiftMonth } from '@mohar/core/dates.js';
import {
    ESI_HEADINGS,
    findEsiWageProblem,
    isContributionPeriodStart,
    listEsiCells,
} from '@mohar/core/filings/esi.js';
import { createMemberChecker } from '@mohar/core/filings/file-checks.js';
import { formatNumber } from '@mohar/core/format.js';
import { utils as sheetUtils, write as writeWorkbook } from '@e965/xlsx';
import { loadRunLines } from '#areas/payroll-files/run-lines.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { RuleError } from '#platform/errors.js';
import { FileResponse } from '#platform/http/responses.js';

const MAX_XLS_DATA_ROWS = 65_535;
const TEXT_FORMAT = '@';
const COLUMN_WIDTHS = [14, 32, 50, 20, 34, 18];

// Someone who has just gone out of cover gets one last row, which says so. An earlier leaver whose
// line only releases held pay gets none.
const IS_LISTED = `(esi_wages_paise <> 0 or (
    (last_day is null or last_day >= :monthStart) and (is_esi_covered or (
        select previous.is_esi_covered from payslip_lines previous
        where previous.company_id = payslip_lines.company_id
            and previous.employee_id = payslip_lines.employee_id
            and previous.month = :previousPeriodEnd))))`;

const IS_EXIT_RECORDED_AFTER_LOCK = `(
    select max(sequence) from audit_entries entry
    where entry.company_id = :companyId and entry.action = 'exit'
        and entry.entity_id = cast(employees.id as text)
) > (
    select max(sequence) from audit_entries entry
    where entry.company_id = :companyId and entry.entity_id = :runId and entry.action = 'lock'
)`;

const MEMBER_FIELDS = ['esicNo', 'lastDay', 'exitKind', 'pastEmployments'];

function loadMembers(context, runs, month) {
    return loadRunLines(context, runs, (query) =>
        query
            .select(...MEMBER_FIELDS, 'isEsiCovered', 'paidDays', 'esiWagesPaise')
            .whereRaw(IS_LISTED, {
                monthStart: getMonthStart(month),
                previousPeriodEnd: isContributionPeriodStart(month) ? shiftMonth(month, -1) : null,
            }),
    );
}

/** The portal expects a row until it is told of an exit, and the previous sheet lacked one recorded after its lock. */
async function loadUnreportedLeavers(context, month) {
    const previousRun = await selectFrom(context, 'payrollRuns')
        .where('month', '<', month)
        .orderBy('month', 'desc')
        .first('id');
    if (!previousRun) {
        return [];
    }
    const leavers = await loadRunLines(context, [previousRun], (query) =>
        query
            .select(MEMBER_FIELDS)
            .where({ isEsiCovered: true })
            .where('lastDay', '<', getMonthStart(month))
            .whereRaw(IS_EXIT_RECORDED_AFTER_LOCK, {
                companyId: context.companyId,
                runId: previousRun.id,
            }),
    );
    return leavers.map((leaver) => ({ ...leaver, paidDays: 0, esiWagesPaise: 0 }));
}

export const esiFile = {
    getRegistration: (registrations) => registrations.esiEmployerCode,

    async loadRows(context, { filing, runs }) {
        const members = await loadMembers(context, runs, filing.month);
        const listedIds = new Set(members.map(({ employeeId }) => employeeId));
        const leavers = await loadUnreportedLeavers(context, filing.month);
        return [...members, ...leavers.filter(({ employeeId }) => !listedIds.has(employeeId))];
    },

    createChecker(members) {
        const findMemberProblem = createMemberChecker(members, 'esicNo');
        return (member) => findMemberProblem(member) ?? findEsiWageProblem(member);
    },

    createFile({ rows, filing, baseName }) {
        if (rows.length > MAX_XLS_DATA_ROWS) {
            throw new RuleError(
                'too_many_rows',
                `The portal’s .xls format holds at most ${formatNumber(MAX_XLS_DATA_ROWS)} people`,
            );
        }
        const cellRows = [
            ESI_HEADINGS,
            ...rows.map((member) => listEsiCells(member, filing.month)),
        ];
        const sheet = sheetUtils.aoa_to_sheet(
            cellRows.map((cells) => cells.map((text) => ({ t: 's', v: text, z: TEXT_FORMAT }))),
            { dense: true },
        );
        sheet['!cols'] = COLUMN_WIDTHS.map((wch) => ({ wch }));
        return new FileResponse({
            fileName: `${baseName}.xls`,
            mime: 'application/vnd.ms-excel',
            content: writeWorkbook(sheetUtils.book_new(sheet, 'Sheet1'), {
                bookType: 'biff8',
                type: 'buffer',
            }),
        });
    },
};
