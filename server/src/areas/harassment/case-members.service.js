import { FieldError, ForbiddenError, RuleError } from '#platform/errors.js';
import { admitSeats, listCaseMembers, listEligibleSeats } from './case-access.js';
import { defineCaseStep } from './case-steps.service.js';

export async function listAdmissibleSeats(context, harassmentCase) {
    const seats = await listEligibleSeats(context, harassmentCase);
    return seats.filter((seat) => seat.userStatus === 'active' && !seat.isAdmitted);
}

export const admitMember = defineCaseStep(
    'admit',
    'admitted a member to',
    async (context, harassmentCase, { userId }) => {
        const seats = await listAdmissibleSeats(context, harassmentCase);
        const seat = seats.find((each) => each.userId === userId);
        if (!seat) {
            throw new FieldError({
                userId: 'Choose a committee member who is free to sit on this case',
            });
        }
        await admitSeats(context, harassmentCase, [seat]);
        return {};
    },
);

/** A member steps down, or the presiding member takes them off. Neither can be undone. */
export const recuseMember = defineCaseStep(
    'recuse',
    'took a member off',
    async (context, harassmentCase, { userId }) => {
        const members = await listCaseMembers(context, harassmentCase);
        const actorSeat = members.find((member) => member.userId === context.actor.id);
        if (userId !== actorSeat.userId && actorSeat.roleInCommittee !== 'presiding') {
            throw new ForbiddenError();
        }
        if (!members.some((member) => member.userId === userId)) {
            throw new FieldError({ userId: 'Choose a member of this case' });
        }
        if (members.length === 1) {
            throw new RuleError('last_member', 'Admit another member before you step down');
        }
        return { recusedUserIds: [...harassmentCase.recusedUserIds, userId] };
    },
);
