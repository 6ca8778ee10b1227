// Bulk changes to what was paid before a company's first run. Callers record the audit entry.
import { splitIntoChunks } from '@mohar/core/collections.js';
import { selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';
import { assertYearOpen } from './tax-years.service.js';

const CHUNK_SIZE = 5_000;

/** `openings` is `[{ employeeId, salaryPaise, tdsPaise }]`. Regimes and declarations are kept. */
export async function saveTaxOpenings(context, { financialYear, openings, isAssumed = false }) {
    await assertYearOpen(context, financialYear);
    for (const chunk of splitIntoChunks(openings, CHUNK_SIZE)) {
        const records = JSON.stringify(chunk.map((opening) => ({ ...opening, id: createId() })));
        await context.db.raw(
            `insert into tax_years (
                 company_id, id, version, created_at, updated_at, employee_id, financial_year,
                 opening_salary_paise, opening_tds_paise, is_opening_assumed
             )
             select :companyId, id, 2, :now, :now, "employeeId", :financialYear,
                 "salaryPaise", "tdsPaise", :isAssumed
             from json_to_recordset(:records)
                 as opening (id uuid, "employeeId" uuid, "salaryPaise" bigint, "tdsPaise" bigint)
             on conflict (company_id, financial_year, employee_id) do update
             set opening_salary_paise = excluded.opening_salary_paise,
                 opening_tds_paise = excluded.opening_tds_paise,
                 is_opening_assumed = excluded.is_opening_assumed,
                 version = tax_years.version + 1, updated_at = excluded.updated_at`,
            { companyId: context.companyId, now: context.now, financialYear, isAssumed, records },
        );
    }
}

function updateAssumedOpenings(query, context, changes) {
    return query
        .where({ isOpeningAssumed: true })
        .update({ ...changes, isOpeningAssumed: false, updatedAt: context.now })
        .increment('version');
}

/** Returns how many were confirmed. */
export function confirmAssumedOpenings(context, financialYear) {
    return updateAssumedOpenings(selectFrom(context, 'taxYears').where({ financialYear }), context);
}

export function clearAssumedOpenings(context) {
    return updateAssumedOpenings(selectFrom(context, 'taxYears'), context, {
        openingSalaryPaise: null,
        openingTdsPaise: null,
    });
}
