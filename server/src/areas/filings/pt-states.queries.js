import { toMonth } from '@mohar/core/dates.js';
import { STATE_CODES } from '@mohar/core/states.js';

/**
 * Returns `[{ state, firstDay, lastDay, ptTables }]` for the states where anyone has worked.
 * `lastDay` is null while someone still works there, and `ptTables` is newest first.
 */
export async function loadStaffedStates(context) {
    const employeesInState = `from employees where company_id = :companyId
        and employees.state = states.state and status <> 'draft'`;
    const { rows } = await context.db.raw(
        `select state,
            (select min(join_date) ${employeesInState}) as first_day,
            (select last_day ${employeesInState} order by last_day desc limit 1) as last_day,
            array(
                select json_build_object('effectiveFrom', effective_from, 'basis', parameters -> 'basis')
                from rate_tables
                where company_id = :companyId and kind = 'pt' and rate_tables.state = states.state
                order by effective_from desc
            ) as pt_tables
         from unnest(cast(:states as text[])) as states (state)`,
        { companyId: context.companyId, states: STATE_CODES },
    );
    return rows.filter(({ firstDay }) => firstDay);
}

/** A state with no table levies the tax; HR has yet to enter its slabs. */
function isPtLevied({ ptTables }, month) {
    return ptTables.find(({ effectiveFrom }) => toMonth(effectiveFrom) <= month)?.basis !== 'none';
}

function isStaffed({ firstDay, lastDay }, month) {
    return toMonth(firstDay) <= month && (!lastDay || toMonth(lastDay) >= month);
}

/** Returns the codes of the states that expect a PT filing for `month`. */
export function listPtStates(staffedStates, month) {
    return staffedStates
        .filter((staffedState) => isStaffed(staffedState, month) && isPtLevied(staffedState, month))
        .map(({ state }) => state);
}
