import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

const PAYSLIP_AMOUNTS = [
    'basic',
    'hra',
    'allowance',
    'arrears',
    'earnings',
    'leave_encashment',
    'gratuity',
    'gross',
    'pf_emp',
    'pf_er',
    'esi_emp',
    'esi_er',
    'pt',
    'tds',
    'deductions',
    'notice_recovery',
    'owed_before',
    'owed_balance',
    'loan_emi',
    'reimbursement',
    'net',
    'payable',
    'ytd_gross',
    'ytd_tds',
];

export function up(knex) {
    return knex.raw(`
        create table payroll_runs (
            ${RECORD_COLUMNS},
            month text collate "C" not null,
            status text not null default 'draft'
                check (status in ('draft', 'computed', 'submitted', 'approved', 'locked')),
            line_count integer not null default 0,
            total_net_paise bigint not null default 0,
            -- Sums and counts of the lines; see core/payroll/summary.js.
            summary jsonb,
            -- The result of resolveRates that the lines were computed on.
            rates jsonb,
            -- By month: the rates of the locked months on which this run raised arrears.
            revised_rates jsonb,
            -- { doneCount, totalCount, reportedAt } while a background compute runs.
            progress jsonb,
            constraint payroll_runs_month_unique unique (company_id, month)
        );

        -- The timeline of a run.
        create table payroll_run_events (
            company_id uuid not null,
            run_id uuid not null,
            position bigint generated always as identity,
            action text not null,
            summary text not null,
            employee_id uuid,
            note text,
            actor_id uuid,
            at timestamptz not null,
            primary key (company_id, run_id, position),
            foreign key (company_id, run_id) references payroll_runs on delete cascade
        );

        -- A line's id in the API is its employee_id. There are no foreign keys, because they are
        -- checked row by row; the statement triggers below check the run instead.
        --   gross   = basic + hra + allowance + arrears + earnings + leave_encashment + gratuity
        --   net     = gross - pf_emp - esi_emp - pt - tds - deductions - notice_recovery
        --             - owed_before + owed_balance - loan_emi + reimbursement
        --   payable = net + held_before - held_balance - paid_ahead
        create table payslip_lines (
            company_id uuid not null,
            run_id uuid not null,
            employee_id uuid not null,
            -- The run's version when this line was written.
            version integer not null,
            month text collate "C" not null,
            -- As they stood at submit.
            employee_code text not null,
            employee_name text not null,
            department_id uuid not null,
            state text not null,
            bank_account text,
            ifsc text,
            paid_days real not null,
            -- Unpaid leave: the ECR's non-contributing days. It can end in .5.
            unpaid_days real not null,

            -- This month's salary as earned, after unpaid_leave was taken off.
            basic_paise bigint not null,
            hra_paise bigint not null,
            allowance_paise bigint not null,
            unpaid_leave_paise bigint not null,
            -- Salary for locked months; negative for a recovery.
            arrears_paise bigint not null,
            -- One-off and recurring earnings.
            earnings_paise bigint not null,
            leave_encashment_paise bigint not null,
            gratuity_paise bigint not null,
            gross_paise bigint not null,

            -- PF and ESI figures include those on arrears (by month in details.arrears), and are
            -- never negative. pf_emp includes voluntary PF; pf_er includes eps.
            is_pf_member boolean not null,
            pf_wages_paise bigint not null,
            eps_wages_paise bigint not null,
            edli_wages_paise bigint not null,
            pf_emp_paise bigint not null,
            pf_er_paise bigint not null,
            eps_paise bigint not null,
            is_esi_covered boolean not null,
            esi_wages_paise bigint not null,
            esi_emp_paise bigint not null,
            esi_er_paise bigint not null,
            -- By field: what a recovery would have taken below 0. Later lines set it off.
            excess_contributions json,
            -- The PT slab is above pt_slab_from, up to and including pt_slab_to (null: no limit).
            -- Both are null when no slab applied.
            pt_slab_from_paise bigint,
            pt_slab_to_paise bigint,
            pt_paise bigint not null,
            -- gross less tax-free gratuity and leave encashment.
            taxable_paise bigint not null,
            tds_paise bigint not null,

            -- One-off and recurring deductions.
            deductions_paise bigint not null,
            notice_recovery_paise bigint not null,
            -- What the employee owed before this run, and still owes after it.
            owed_before_paise bigint not null,
            owed_balance_paise bigint not null,
            -- In a final settlement, the whole balance of the loans.
            loan_emi_paise bigint not null,
            reimbursement_paise bigint not null,
            net_paise bigint not null,

            held boolean not null,
            -- Pay that was on hold before this run, and is on hold after it.
            held_before_paise bigint not null,
            held_balance_paise bigint not null,
            -- A final settlement that was paid before this run.
            paid_ahead_paise bigint not null,
            -- The amount in the bank file; 0 leaves the line out.
            payable_paise bigint not null,

            -- The financial year's runs up to and including this one, without opening figures.
            ytd_basic_paise bigint not null,
            ytd_hra_paise bigint not null,
            ytd_gross_paise bigint not null,
            ytd_taxable_paise bigint not null,
            ytd_pf_emp_paise bigint not null,
            ytd_esi_emp_paise bigint not null,
            ytd_pt_paise bigint not null,
            ytd_tds_paise bigint not null,
            ytd_net_paise bigint not null,
            half_year_pay_paise bigint not null,
            -- Only the professional tax that is levied by the half-year.
            half_year_pt_paise bigint not null,

            -- The code of the first blocker; details.issues has all of them.
            issue text,
            -- 0 blocked, 1 held, 2 ready.
            sort_rank smallint not null,
            -- Bridge causes, review items and 'changed', for filters.
            tags text[],
            -- A checksum of the dated inputs up to this month, to notice a backdated change.
            history_checksum bigint not null,
            -- A checksum of the figures, to notice at submit that an input has changed.
            checksum bigint not null,
            -- The year's tax computation; see projectYearTax. Null when TDS is off or has no table.
            tax json,
            -- Only the keys that apply: items [{ kind, amountPaise, reason }], arrears [{ month,
            -- basicPaise, ..., pfEmpPaise, ... }], loans, claims, and the workings of explanations.
            details json not null,
            primary key (company_id, employee_id, month)
        );
        -- Page through a run in this order.
        create index on payslip_lines (company_id, run_id, sort_rank, employee_name, employee_id);
        create index on payslip_lines (company_id, run_id, sort_rank, employee_name, employee_id)
            where tags is not null;

        -- What HR decided for one line. It outlives a recompute.
        create table payslip_line_decisions (
            company_id uuid not null,
            run_id uuid not null,
            employee_id uuid not null,
            held boolean not null default false,
            hold_reason text,
            -- Why a net of 0 or below is accepted.
            zero_net_reason text,
            adjustments jsonb not null default '[]',
            primary key (company_id, run_id, employee_id),
            foreign key (company_id, run_id) references payroll_runs on delete cascade
        );

        -- A one-off has first_month = last_month. A null last_month recurs until it is ended.
        create table pay_items (
            ${RECORD_COLUMNS},
            employee_id uuid not null,
            kind text not null check (kind in ('earning', 'deduction')),
            amount_paise bigint not null check (amount_paise > 0),
            reason text not null,
            first_month text collate "C" not null,
            last_month text collate "C",
            constraint pay_items_months_ordered check (last_month >= first_month),
            foreign key (company_id, employee_id) references employees on delete cascade
        );
        create index on pay_items (company_id, employee_id, first_month);
        create index on pay_items (company_id, first_month, id);

        create index on leave_days (company_id, employee_id, date) where unpaid_days > 0;

        create function protect_frozen_lines() returns trigger language plpgsql as $$
        begin
            if exists (
                select from (select distinct company_id, run_id from changed_lines) changed
                left join payroll_runs run
                    on run.company_id = changed.company_id and run.id = changed.run_id
                where run.status is null or run.status not in ('draft', 'computed')
            ) then
                raise exception '% on payslip_lines needs a draft or computed run', tg_op;
            end if;
            return null;
        end $$;
        create trigger protect_insert after insert on payslip_lines
            referencing new table as changed_lines
            for each statement execute function protect_frozen_lines();
        create trigger protect_delete after delete on payslip_lines
            referencing old table as changed_lines
            for each statement execute function protect_frozen_lines();
        create trigger replace_only before update or truncate on payslip_lines
            for each statement execute function refuse_statement();
        create trigger protect_locked before update or delete on payroll_runs
            for each row when (old.status = 'locked') execute function refuse_statement();

        create view employee_app.payslips as
            select line.company_id, line.employee_id, line.run_id, line.month,
                line.paid_days, line.unpaid_days, line.held,
                ${PAYSLIP_AMOUNTS.map((name) => `round(line.${name}_paise / 100.0, 2) as ${name}`)}
            from payslip_lines line
            join payroll_runs run on run.company_id = line.company_id and run.id = line.run_id
            where run.status = 'locked';
    `);
}
