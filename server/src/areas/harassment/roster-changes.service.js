import { formatFullDate } from '@mohar/core/format.js';
import { COMMITTEE_ROLE_LABELS, getLatestTermEnd } from '@mohar/core/harassment/committee.js';
import { recordAudit } from '#platform/audit/record.js';
import { acquireLock, buildJoin, selectFrom } from '#platform/database/queries.js';
import { insertRecord, lockRecordAtVersion, updateRecord } from '#platform/database/records.js';
import { FieldError, ForbiddenError, RuleError } from '#platform/errors.js';
import { enqueueMail } from '#platform/mail.js';
import {
    canConfirmChange,
    canReferChanges,
    getSeat,
    isConfirmationRequired,
    loadSeat,
    PENDING_STATUSES,
} from './roster.service.js';
import {
    findPresidingMember,
    HELD_STATUSES,
    listSeatsInTerm,
    selectSeats,
} from './seats.service.js';

const SEAT = { table: 'committeeMembers', name: 'committeeMember' };
const ROSTER_LOCK = 'committee';

async function lockSeat(context, { id, version }) {
    await acquireLock(context, ROSTER_LOCK);
    return lockRecordAtVersion(context, SEAT, { id, version });
}

/** Keeps users.is_committee_member equal to "holds a seat whose term is running". */
export async function syncMemberFlags(context) {
    const userIds = (await listSeatsInTerm(context)).map((seat) => seat.userId);
    const holdsSeat = context.db.raw('(id = any(cast(? as uuid[])))', [userIds]);
    await selectFrom(context, 'users')
        .whereNot('isCommitteeMember', holdsSeat)
        .update({ isCommitteeMember: holdsSeat });
}

async function describeChange(context, seat) {
    const { name } = await loadSeat(context, seat.id);
    const roleLabel = COMMITTEE_ROLE_LABELS[seat.roleInCommittee].toLowerCase();
    return seat.status === 'proposed'
        ? `${name}’s appointment to the committee as ${roleLabel}`
        : `${name}’s removal from the committee`;
}

/** Suspended members and those whose term has ended are told too, so neither hides a change. */
async function notifyMembers(context, seat, summary) {
    const recipients = await selectSeats(context).where((query) =>
        query
            .whereIn('committeeMembers.status', HELD_STATUSES)
            .orWhere('committeeMembers.id', seat.id),
    );
    for (const to of new Set(recipients.map(({ email }) => email))) {
        await enqueueMail(context, {
            to,
            subject: `A change to the Internal Committee of ${context.company.name}`,
            text: `${context.actor.name} (${context.actor.email}) ${summary}.\n\nOpen Mohar to see the roster.`,
        });
    }
}

/** Tells the members and updates the seat. `verb` starts the sentence: 'confirmed'. */
async function announceChange(context, seat, changes, { action, verb }) {
    const summary = `${verb} ${await describeChange(context, seat)}`;
    await notifyMembers(context, seat, summary);
    if (seat.status === 'proposed' && changes.status === 'active') {
        await endReplacedSeats(context, seat);
    }
    return updateRecord(context, SEAT, seat, changes, { action, summary });
}

/** A new seat replaces the same user's earlier one, and a new presiding member the earlier one. */
async function endReplacedSeats(context, newSeat) {
    const heldSeats = await selectFrom(context, SEAT.table).whereIn('status', HELD_STATUSES);
    for (const seat of heldSeats) {
        const isRenewed = seat.userId === newSeat.userId;
        const isSucceeded = [seat, newSeat].every((each) => each.roleInCommittee === 'presiding');
        if (isRenewed || isSucceeded) {
            const { name } = await loadSeat(context, seat.id);
            const summary = `ended ${name}’s earlier term on the committee`;
            await updateRecord(context, SEAT, seat, { status: 'ended' }, { summary });
        }
    }
}

/** Someone who leaves and is appointed again starts with no cases, as any new member does. */
async function revokeFormerMembers(context) {
    const seatHolderIds = selectFrom(context, SEAT.table)
        .whereIn('status', HELD_STATUSES)
        .select('userId');
    await selectFrom(context, 'caseMembers').whereNotIn('userId', seatHolderIds).delete();
}

// A referral is written without a new version or a readable log entry: HR sees both.
function setReferral(context, seat, isReferred) {
    return selectFrom(context, SEAT.table).where({ id: seat.id }).update({ isReferred });
}

/** The mail is sent whether or not a complaint is waiting, so it reveals none. */
function notifyFirstPresidingMember(context, { email }) {
    return enqueueMail(context, {
        to: email,
        subject: `Your first task as presiding member at ${context.company.name}`,
        text: 'Any complaint sent before the committee was formed is kept sealed, and only the operator of your Mohar server can hand it to you. Ask them to run “admit-to-case”, which shows whether there is one.\n\nEvery company’s first presiding member gets this message.',
    });
}

async function applyChange(context, seat) {
    if (seat.roleInCommittee === 'presiding' && !(await isConfirmationRequired(context))) {
        await notifyFirstPresidingMember(context, await loadSeat(context, seat.id));
    }
    const changes =
        seat.status === 'proposed'
            ? { status: 'active', termStart: context.today }
            : { status: 'ended' };
    await announceChange(context, seat, changes, { action: 'confirm', verb: 'confirmed' });
    await revokeFormerMembers(context);
    await syncMemberFlags(context);
}

/** Applies a proposal at once if nobody else has to confirm it. Otherwise tells the members. */
async function submitProposal(context, seat) {
    const presidingMember = await findPresidingMember(context);
    if (presidingMember?.userId === context.actor.id || !(await isConfirmationRequired(context))) {
        await applyChange(context, seat);
    } else {
        await notifyMembers(context, seat, `proposed ${await describeChange(context, seat)}`);
    }
    return getSeat(context, seat.id);
}

async function getCandidate(context, { userId, roleInCommittee }) {
    const user = await selectFrom(context, 'users')
        .leftJoin(...buildJoin('employees', 'users.employeeId'))
        .where({ 'users.id': userId, 'users.status': 'active' })
        .first('users.*', 'employees.gender');
    if (!user) {
        throw new FieldError({ userId: 'Choose a person from the list' });
    }
    if (roleInCommittee === 'external' && user.employeeId) {
        throw new FieldError({ userId: 'The external member can’t be an employee' });
    }
    if (roleInCommittee !== 'external' && user.role === 'external') {
        throw new FieldError({ roleInCommittee: 'Someone from outside takes the external seat' });
    }
    return user;
}

export async function proposeMember(context, values) {
    await acquireLock(context, ROSTER_LOCK);
    const user = await getCandidate(context, values);
    const isPresiding = values.roleInCommittee === 'presiding';
    const isWoman = user.gender ? user.gender === 'female' : (values.isWoman ?? isPresiding);
    if (isPresiding && !isWoman) {
        throw new FieldError({ userId: 'The presiding member must be a woman' });
    }
    const latestTermEnd = getLatestTermEnd(context.today);
    const termEnd = values.termEnd ?? latestTermEnd;
    if (termEnd < context.today || termEnd > latestTermEnd) {
        throw new FieldError({
            termEnd: `A term is up to three years: choose a date from today to ${formatFullDate(latestTermEnd)}`,
        });
    }
    const seat = await insertRecord(
        context,
        SEAT,
        {
            ...values,
            isWoman,
            termEnd,
            status: 'proposed',
            appointedEmployeeId: user.employeeId,
            proposedBy: context.actor.id,
        },
        { summary: `proposed ${user.name} for the committee` },
    );
    return submitProposal(context, seat);
}

export async function proposeRemoval(context, request) {
    const seat = await lockSeat(context, request);
    if (seat.status !== 'active') {
        throw new RuleError('wrong_status', 'Only a sitting member can be removed');
    }
    const leavingSeat = await updateRecord(
        context,
        SEAT,
        seat,
        { status: 'leaving', proposedBy: context.actor.id },
        { action: 'remove', summary: `proposed ${await describeChange(context, seat)}` },
    );
    return submitProposal(context, leavingSeat);
}

async function lockPendingSeat(context, request) {
    const seat = await lockSeat(context, request);
    if (!PENDING_STATUSES.includes(seat.status)) {
        throw new RuleError('wrong_status', 'This change has already been decided');
    }
    return seat;
}

export async function confirmChange(context, request) {
    const seat = await lockPendingSeat(context, request);
    if (!canConfirmChange(context, seat, await findPresidingMember(context))) {
        throw new ForbiddenError();
    }
    await applyChange(context, seat);
    await setReferral(context, seat, false);
    return getSeat(context, seat.id);
}

/** Whoever may confirm a change may decline it, and HR may withdraw it. */
export async function declineChange(context, request) {
    const seat = await lockPendingSeat(context, request);
    const canConfirm = canConfirmChange(context, seat, await findPresidingMember(context));
    if (!canConfirm && context.actor.role !== 'hr') {
        throw new ForbiddenError();
    }
    const status = seat.status === 'proposed' ? 'declined' : 'active';
    const verb = canConfirm ? 'declined' : 'withdrew';
    await announceChange(context, seat, { status }, { action: 'decline', verb });
    await setReferral(context, seat, false);
    return getSeat(context, seat.id);
}

export async function referChange(context, request) {
    const seat = await lockPendingSeat(context, request);
    if (!(await canReferChanges(context, await findPresidingMember(context)))) {
        throw new ForbiddenError();
    }
    await setReferral(context, seat, true);
    recordAudit(context, {
        action: 'refer',
        entity: SEAT.name,
        entityId: seat.id,
        summary: `referred ${await describeChange(context, seat)} to a leader`,
        isRestricted: true,
    });
    return getSeat(context, seat.id);
}
