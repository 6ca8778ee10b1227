// The roster as its readers see it, and who may confirm a change to it.
import { pickFields } from '@mohar/core/collections.js';
import { hasRows, selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { isEligible, listAccessibleCases } from './case-access.js';
import {
    checkCommittee,
    findPresidingMember,
    HELD_STATUSES,
    selectSeats,
} from './seats.service.js';

export const PENDING_STATUSES = ['proposed', 'leaving'];

const SEAT_FIELDS = [
    'id',
    'version',
    'userId',
    'name',
    'email',
    'userStatus',
    'roleInCommittee',
    'status',
    'isWoman',
    'termStart',
    'termEnd',
];

/** True from the first presiding member onwards, so a vacancy does not lift the requirement. */
export function isConfirmationRequired(context) {
    return hasRows(
        selectFrom(context, 'committeeMembers')
            .where({ roleInCommittee: 'presiding' })
            .whereNotNull('termStart'),
    );
}

/** The presiding member confirms. A leader does when there is none or the change was referred. */
export function canConfirmChange({ actor }, seat, presidingMember) {
    if (!PENDING_STATUSES.includes(seat.status)) {
        return false;
    }
    if (presidingMember && !seat.isReferred) {
        return actor.id === presidingMember.userId;
    }
    const interestedUserIds = [seat.userId, seat.proposedBy, presidingMember?.userId];
    return actor.role === 'leader' && !interestedUserIds.includes(actor.id);
}

/**
 * True when the actor sits on an open case from which the presiding member is barred. A leader's
 * right to confirm needs such a member's referral: were it automatic, it would reveal the case.
 */
export async function canReferChanges(context, presidingMember) {
    const cases = presidingMember ? await listAccessibleCases(context) : [];
    return cases.some(
        (harassmentCase) =>
            harassmentCase.status !== 'closed' && !isEligible(presidingMember, harassmentCase),
    );
}

async function presentSeats(context, seats) {
    const presidingMember = await findPresidingMember(context);
    const canRefer = await canReferChanges(context, presidingMember);
    return seats.map((seat) => ({
        ...pickFields(seat, SEAT_FIELDS),
        canConfirm: canConfirmChange(context, seat, presidingMember),
        canRefer: canRefer && PENDING_STATUSES.includes(seat.status) && !seat.isReferred,
    }));
}

export async function listRoster(context) {
    const seats = await selectSeats(context)
        .whereIn('committeeMembers.status', ['proposed', ...HELD_STATUSES])
        .orderBy([{ column: 'roleInCommittee', order: 'desc' }, 'users.name']);
    return {
        items: await presentSeats(context, seats),
        nextCursor: null,
        ...(await checkCommittee(context)),
    };
}

export async function loadSeat(context, id) {
    return assertFound(await selectSeats(context).where('committeeMembers.id', id).first());
}

export async function getSeat(context, id) {
    const [seat] = await presentSeats(context, [await loadSeat(context, id)]);
    return seat;
}

/** Home is stored on the phone, so this summary reads the roster only. */
export async function getCommitteeSummary(context) {
    const seats = await selectSeats(context).whereIn('committeeMembers.status', PENDING_STATUSES);
    const presidingMember = seats.length > 0 ? await findPresidingMember(context) : undefined;
    const confirmable = seats.filter((seat) => canConfirmChange(context, seat, presidingMember));
    return { committee: { waitingCount: confirmable.length } };
}
