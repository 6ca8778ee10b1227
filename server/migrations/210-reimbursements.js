import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table reimbursements (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            category text not null,
            amount_paise bigint not null check (amount_paise > 0),
            spent_on date,
            note text,
            receipt_key uuid not null,
            receipt_mime text not null,
            -- The receipt's content_hash, which finds the same file uploaded twice.
            receipt_hash text not null,
            status text not null default 'pending'
                check (status in ('pending', 'approved', 'rejected', 'paid')),
            decided_by uuid,
            decided_at timestamptz,
            reason text,
            run_id uuid,
            paid_month text,
            check ((status = 'paid') = (run_id is not null)),
            foreign key (company_id, employee_id) references employees,
            foreign key (company_id, decided_by) references users
        );
        create index on reimbursements (company_id, status, id);
        create index on reimbursements (employee_id, id);
        create index on reimbursements (company_id, receipt_hash);

        create view employee_app.reimbursements as
            select id, employee_id, category, round(amount_paise / 100.0, 2) as amount, spent_on,
                note, status, reason, paid_month, created_at
            from reimbursements;
    `);
}
