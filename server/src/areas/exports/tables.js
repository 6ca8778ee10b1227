// Every table is either exported or excluded here; a test fails for one that is neither.
import { toRupees } from '@mohar/core/money.js';
import { camelCase } from 'change-case';
import { selectAppraisals } from '#areas/performance/appraisals.service.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { selectFrom } from '#platform/database/queries.js';
import { convertMoneyFields } from '#platform/http/responses.js';
import { ROWS_PER_BATCH } from './lists.service.js';

export const EXPORTED_TABLES = [
    'companies',
    'departments',
    'offices',
    'users',
    'employees',
    'salaries',
    'documents',
    'files',
    'deletion_requests',
    'threshold_requests',
    'holidays',
    'leave_types',
    'leave_requests',
    'leave_days',
    'leave_ledger',
    'punches',
    'attendance_records',
    'past_offices',
    'past_work_weeks',
    'loans',
    'loan_repayments',
    'reimbursements',
    'pay_items',
    'tax_years',
    'rate_tables',
    'rate_update_decisions',
    'payroll_file_settings',
    'payroll_runs',
    'payroll_run_events',
    'payslip_lines',
    'payslip_line_decisions',
    'settlements',
    'settlement_statements',
    'filing_settings',
    'recurring_deadlines',
    'filings',
    'policies',
    'policy_editions',
    'policy_acks',
    'performance_cycles',
    'goals',
    'appraisals',
    'pips',
    'pip_events',
    'committee_members',
    'committee_workshops',
    'incidents',
    'incident_events',
    'rcas',
    'rca_actions',
    'audits',
    'audit_findings',
    'audit_entries',
    'audit_details',
];

export const EXCLUDED_TABLES = {
    confidential: ['harassment_cases', 'case_members', 'case_openings'],
    identifiesReviewers: ['feedback_requests', 'feedback_answers'],
    secret: ['sessions', 'sign_in_codes', 'passkeys', 'passkey_challenges'],
    derived: [
        'headcounts',
        'attendance_counts',
        'office_attendance_counts',
        'leave_counts',
        'policy_ack_counts',
        'cycle_counts',
        'cycle_participants',
        'file_thumbnails',
        'published_documents',
        'payslip_archives',
    ],
    operational: [
        'audit_heads',
        'idempotency_keys',
        'rate_limits',
        'leave_postings',
        'filing_reminders',
        'imports',
        'import_batches',
        'knex_migrations',
        'knex_migrations_lock',
    ],
    exportedAsFiles: ['file_contents'],
};

// A referral shows that the presiding member is a party to a case.
const EXCLUDED_COLUMNS = { committee_members: ['is_referred'] };

export const EXPORTED_FILE_TYPES = ['document', 'reimbursement', 'filing', 'incident'];

export function selectExportedFiles(context) {
    return selectFrom(context, 'files').whereIn('recordType', EXPORTED_FILE_TYPES);
}

function selectUnrestrictedEntries(context) {
    return selectFrom(context, 'auditEntries').whereNot({ entity: 'restricted' });
}

/** The tables of which only some rows are exported. */
const ROW_SELECTORS = {
    files: selectExportedFiles,
    appraisals: (context) => selectAppraisals(context).clearSelect(),
    audit_entries: selectUnrestrictedEntries,
    audit_details: (context) =>
        selectFrom(context, 'auditDetails').where(
            'auditDetails.sequence',
            selectUnrestrictedEntries(context)
                .where('auditEntries.sequence', context.db.ref('auditDetails.sequence'))
                // The details of the actor's own appraisal hold its drafts.
                .whereRaw("(entity, employee_id) is distinct from ('appraisal', cast(? as uuid))", [
                    context.actor.employeeId,
                ])
                .select('sequence'),
        ),
};

async function describeColumns(context, table) {
    const { rows } = await context.db.raw(
        `select attname as name, array_position(conkey, attnum) as key_position
         from pg_attribute
         join pg_constraint on conrelid = attrelid and contype = 'p'
         where attrelid = cast(? as regclass) and attnum > 0 and not attisdropped
             and attname <> 'company_id'
         order by key_position, attnum`,
        [table],
    );
    return rows.filter(({ name }) => !EXCLUDED_COLUMNS[table]?.includes(name));
}

function createColumn({ name }) {
    const field = camelCase(name);
    const heading = name.replace(/_paise$/, '');
    function getValue({ [field]: value }) {
        if (value === null || value instanceof Date) {
            return value;
        }
        if (typeof value === 'object') {
            return JSON.stringify(convertMoneyFields(value));
        }
        return heading === name ? value : toRupees(value);
    }
    return { heading, getValue };
}

/** Returns every column of `table` as a sheet, with money in rupees. */
export async function createTableSheet(context, table) {
    const columns = await describeColumns(context, table);
    const keyColumns = columns
        .filter(({ keyPosition }) => keyPosition)
        .map(({ name }) => `${table}.${name}`);
    const query = (ROW_SELECTORS[table] ?? selectFrom)(context, table).select(`${table}.*`);
    return {
        columns: columns.map(createColumn),
        rowBatches: fetchInBatches(query, keyColumns, ROWS_PER_BATCH),
    };
}
