// Reads of the roster. A seat is a row of committee_members.
import { checkComposition } from '@mohar/core/harassment/committee.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { ForbiddenError } from '#platform/errors.js';

export const HELD_STATUSES = ['active', 'leaving'];

// Every employee record that is or was this user's. Unlinking the user removes none of them.
const OWN_EMPLOYEE_IDS = `array_remove(array(
    select users.employee_id
    union select appointed_employee_id from committee_members seats
        where seats.company_id = users.company_id and seats.user_id = users.id
            and seats.term_start is not null
    union select id from employees
        where employees.company_id = users.company_id and employees.email = users.email
), null) as own_employee_ids`;

export function selectSeats(context) {
    return selectFrom(context, 'committeeMembers')
        .join(...buildJoin('users', 'committeeMembers.userId'))
        .select('committeeMembers.*', 'users.name', 'users.email', 'users.status as userStatus');
}

/** Returns the confirmed seats whose term is running, including those of suspended users. */
export function listSeatsInTerm(context) {
    return selectSeats(context)
        .select(context.db.raw(OWN_EMPLOYEE_IDS))
        .whereIn('committeeMembers.status', HELD_STATUSES)
        .where('termEnd', '>=', context.today)
        .orderBy([{ column: 'roleInCommittee', order: 'desc' }, 'users.name']);
}

async function listSittingMembers(context) {
    const seats = await listSeatsInTerm(context);
    return seats.filter((seat) => seat.userStatus === 'active');
}

export async function findActorSeat(context) {
    const members = await listSittingMembers(context);
    return members.find((member) => member.userId === context.actor.id);
}

export async function getActorSeat(context) {
    const seat = await findActorSeat(context);
    if (!seat) {
        throw new ForbiddenError();
    }
    return seat;
}

export async function findPresidingMember(context) {
    const members = await listSittingMembers(context);
    return members.find((member) => member.roleInCommittee === 'presiding');
}

/** Checks the sitting committee against the Act. It reads nothing of any case. */
export async function checkCommittee(context) {
    const members = await listSittingMembers(context);
    return { memberCount: members.length, checks: checkComposition(members) };
}
