import { createCounterTable } from './shared/counters.js';
import { RECORD_COLUMNS } from './shared/helpers.js';

export { refuseRollback as down } from './shared/helpers.js';

export function up(knex) {
    return knex.raw(`
        create table performance_cycles (
            ${RECORD_COLUMNS},
            name text not null,
            start date not null,
            "end" date not null,
            status text not null check (status in ('planned', 'goalSetting', 'review', 'closed')),
            constraint performance_cycles_dates_ordered check ("end" >= start)
        );
        create unique index performance_cycles_name_unique
            on performance_cycles (company_id, lower(name));

        create table goals (
            ${RECORD_COLUMNS},
            cycle_id uuid not null,
            employee_id uuid not null,
            objective text not null,
            -- [{ text, progressPct }]
            key_results jsonb not null,
            weight integer not null check (weight between 1 and 100),
            foreign key (company_id, cycle_id) references performance_cycles,
            foreign key (company_id, employee_id) references employees
        );
        -- The employee app filters on employee_id alone.
        create index on goals (employee_id, cycle_id);

        create table feedback_requests (
            ${RECORD_COLUMNS},
            cycle_id uuid not null,
            subject_id uuid not null,
            reviewer_id uuid not null,
            relation text not null check (relation in ('self', 'manager', 'peer', 'report')),
            status text not null default 'sent' check (status in ('sent', 'submitted')),
            unique (company_id, subject_id, cycle_id, reviewer_id),
            foreign key (company_id, cycle_id) references performance_cycles,
            foreign key (company_id, subject_id) references employees,
            foreign key (company_id, reviewer_id) references employees
        );
        create index on feedback_requests (reviewer_id);

        -- An answer has no id, time or reviewer, so no column joins it to its request.
        create table feedback_answers (
            company_id uuid not null,
            cycle_id uuid not null,
            subject_id uuid not null,
            relation text not null,
            ratings jsonb not null,
            comment text,
            is_revealed boolean not null default false,
            foreign key (company_id, cycle_id) references performance_cycles,
            foreign key (company_id, subject_id) references employees
        );
        create index on feedback_answers (company_id, subject_id, cycle_id);

        create table appraisals (
            ${RECORD_COLUMNS},
            cycle_id uuid not null,
            employee_id uuid not null,
            rating integer not null check (rating between 1 and 5),
            comment text not null,
            status text not null check (status in ('draft', 'final')),
            appraised_by uuid not null,
            constraint appraisals_once_per_cycle unique (company_id, employee_id, cycle_id),
            foreign key (company_id, cycle_id) references performance_cycles,
            foreign key (company_id, employee_id) references employees
        );
        create trigger frozen_when_final before update on appraisals
            for each row when (old.status = 'final') execute function refuse_statement();

        -- Derived from the tables above by refreshParticipants.
        create table cycle_participants (
            company_id uuid not null,
            cycle_id uuid not null,
            employee_id uuid not null,
            department_id uuid not null,
            goal_weight integer not null,
            unanswered_count integer not null,
            appraisal_status text,
            final_rating integer,
            primary key (company_id, cycle_id, employee_id),
            foreign key (company_id, cycle_id) references performance_cycles on delete cascade
        );
        create index on cycle_participants (company_id, employee_id);

        ${createCounterTable({
            table: 'cycle_counts',
            source: 'cycle_participants',
            keys: { cycle_id: 'uuid', department_id: 'uuid', final_rating: 'integer' },
            counts: {
                participant_count: 'true',
                goals_owed_count: 'goal_weight < 100',
                feedback_owed_count: 'unanswered_count > 0',
                appraisal_owed_count: 'final_rating is null',
            },
        })}

        create view employee_app.goals as
            select goals.company_id, goals.id, goals.employee_id, goals.cycle_id,
                cycles.name as cycle_name, cycles.status as cycle_status,
                goals.objective, goals.key_results, goals.weight
            from goals
            join performance_cycles cycles
                on (cycles.company_id, cycles.id) = (goals.company_id, goals.cycle_id)
            where cycles.status <> 'planned';

        create view employee_app.feedback_requests as
            select requests.company_id, requests.id, requests.reviewer_id as employee_id,
                requests.subject_id, subjects.name as subject_name, cycles.name as cycle_name,
                requests.relation, requests.relation in ('peer', 'report') as is_anonymous,
                requests.status
            from feedback_requests requests
            join performance_cycles cycles
                on (cycles.company_id, cycles.id) = (requests.company_id, requests.cycle_id)
            join employees subjects
                on (subjects.company_id, subjects.id) = (requests.company_id, requests.subject_id)
            where cycles.status <> 'closed';
    `);
}
