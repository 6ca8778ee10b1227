import { getMonthStart, shiftMonth } from '@mohar/core/dates.js';
import { ESI_HEADINGS, isContributionPeriodStart, listEsiCells } from '@mohar/core/filings/esi.js';
import { createMemberChecker } from '@mohar/core/filings/file-checks.js';
import { formatNumber } from '@mohar/core/format.js';
import { utils as sheetUtils, write as writeWorkbook } from '@e965/xlsx';
import { loadRunLines } from '#areas/payroll-files/run-lines.service.js';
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

export const esiFile = {
    getRegistration: (registrations) => registrations.esiEmployerCode,

    loadRows: (context, { filing, runs }) =>
        loadRunLines(context, runs, (query) =>
            query
                .select('esicNo', 'lastDay', 'exitKind', 'pastEmployments')
                .select('isEsiCovered', 'paidDays', 'esiWagesPaise')
                .whereRaw(IS_LISTED, {
                    monthStart: getMonthStart(filing.month),
                    previousPeriodEnd: isContributionPeriodStart(filing.month)
                        ? shiftMonth(filing.month, -1)
                        : null,
                }),
        ),

    createChecker: (members) => createMemberChecker(members, 'esicNo'),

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
