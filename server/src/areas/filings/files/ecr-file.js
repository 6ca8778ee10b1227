import { getMonthStart } from '@mohar/core/dates.js';
import { createMemberChecker } from '@mohar/core/filings/file-checks.js';
import { formatEcrLine } from '@mohar/core/filings/provident-fund.js';
import { IS_PF_NEGATIVE, loadRunLines, PF_FIELDS } from '#areas/payroll-files/run-lines.service.js';
import { FileResponse } from '#platform/http/responses.js';

// An earlier leaver whose line only releases held pay is no longer a member.
const IS_LISTED = `(pf_wages_paise <> 0
    or (payslip_lines.is_pf_member and (last_day is null or last_day >= ?)))`;

export const ecrFile = {
    getRegistration: (registrations) => registrations.pfEstablishmentCode,

    loadRows: (context, { filing, runs }) =>
        loadRunLines(context, runs, (query) =>
            query
                .select('uan', 'grossPaise', 'unpaidDays', ...PF_FIELDS)
                .select(context.db.raw(`${IS_PF_NEGATIVE} as is_negative`))
                .whereRaw(IS_LISTED, [getMonthStart(filing.month)]),
        ),

    createChecker: (members) => createMemberChecker(members, 'uan'),

    createFile: ({ rows, baseName }) =>
        new FileResponse({
            fileName: `${baseName}.txt`,
            mime: 'text/plain',
            content: Buffer.from(rows.map(formatEcrLine).join('\n')),
        }),
};
