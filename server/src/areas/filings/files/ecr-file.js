import { Readable } from 'node:stream';
import { getMonthStart } from '@mohar/core/dates.js';
import { createMemberChecker } from '@mohar/core/filings/file-checks.js';
import { formatEcrLine } from '@mohar/core/filings/provident-fund.js';
import { loadRunLines, PF_FIELDS } from '#areas/payroll-files/run-lines.service.js';
import { convertInChunks } from '#platform/chunks.js';
import { FileResponse } from '#platform/http/responses.js';

// An earlier leaver whose line only releases held pay is no longer a member.
const IS_LISTED = `(pf_wages_paise <> 0
    or (payslip_lines.is_pf_member and (last_day is null or last_day >= ?)))`;

// The file has no line break at its end, which could be read as an empty member.
function formatChunk(members, startIndex) {
    return (startIndex > 0 ? '\n' : '') + members.map(formatEcrLine).join('\n');
}

export const ecrFile = {
    getRegistration: (registrations) => registrations.pfEstablishmentCode,

    loadRows: (context, { filing, runs }) =>
        loadRunLines(context, runs, (query) =>
            query
                .select('uan', 'grossPaise', 'unpaidDays', ...PF_FIELDS)
                .whereRaw(IS_LISTED, [getMonthStart(filing.month)]),
        ),

    createChecker: (members) => createMemberChecker(members, 'uan'),

    createFile: ({ rows, baseName }) =>
        new FileResponse({
            fileName: `${baseName}.txt`,
            mime: 'text/plain',
            content: Readable.from(convertInChunks(rows, formatChunk)),
        }),
};
