import { selectFrom } from '#platform/database/queries.js';

/**
 * Rebuilds cycle_participants for `cycleId` or for `employeeIds`. An open cycle has the active
 * employees who joined by its end, and anyone whose appraisal is final. A closed cycle keeps its people.
 */
export function refreshParticipants(context, { cycleId = null, employeeIds = null }) {
    const scope = cycleId ? 'cycles.id = :cycleId' : 'employees.id = any(:employeeIds)';
    return context.db.raw(
        `with candidates as (
            select cycles.company_id, cycles.id as cycle_id, employees.id as employee_id,
                employees.department_id, appraisals.status as appraisal_status,
                case when appraisals.status = 'final' then appraisals.rating end as final_rating,
                case
                    when cycles.status = 'closed' then participants.employee_id is not null
                    when appraisals.status = 'final' then true
                    else employees.status = 'active' and employees.join_date <= cycles."end"
                end as is_participant
            from performance_cycles cycles
            join employees using (company_id)
            left join cycle_participants participants
                on (participants.company_id, participants.cycle_id, participants.employee_id)
                    = (cycles.company_id, cycles.id, employees.id)
            left join appraisals
                on (appraisals.company_id, appraisals.cycle_id, appraisals.employee_id)
                    = (cycles.company_id, cycles.id, employees.id)
            where cycles.company_id = :companyId and ${scope}
        ), removed as (
            delete from cycle_participants
            where company_id = :companyId and (cycle_id, employee_id) in
                (select cycle_id, employee_id from candidates where not is_participant)
        )
        insert into cycle_participants
        select company_id, cycle_id, employee_id, department_id,
            (select coalesce(sum(weight), 0) from goals
             where (company_id, cycle_id, employee_id)
                = (candidates.company_id, candidates.cycle_id, candidates.employee_id)),
            (select count(*) from feedback_requests
             where status = 'sent' and (company_id, cycle_id, subject_id)
                = (candidates.company_id, candidates.cycle_id, candidates.employee_id)),
            appraisal_status, final_rating
        from candidates
        where is_participant
        on conflict (company_id, cycle_id, employee_id) do update
        set department_id = excluded.department_id, goal_weight = excluded.goal_weight,
            unanswered_count = excluded.unanswered_count,
            appraisal_status = excluded.appraisal_status, final_rating = excluded.final_rating
        where cycle_participants is distinct from excluded`,
        { companyId: context.companyId, cycleId, employeeIds },
    );
}

/** Locks first, so that the rebuild sees a goal or an appraisal that is being saved concurrently. */
export async function refreshChangedEmployees(context, { employeeIds }) {
    await selectFrom(context, 'cycleParticipants')
        .whereRaw('employee_id = any(?)', [employeeIds])
        .select('cycleId')
        .forUpdate();
    await refreshParticipants(context, { employeeIds });
}
