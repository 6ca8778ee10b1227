import { groupBy, sumBy } from '@mohar/core/collections.js';
import { countDaysInMonth, toMonth } from '@mohar/core/dates.js';
import { formatCount, formatDateRange } from '@mohar/core/format.js';
import {
    countUnpaidDays,
    describeLeave,
    describeShortBalance,
    listLeaveDays,
    toPaidLimits,
} from '@mohar/core/leave/requests.js';
import { toPaise, toRupees } from '@mohar/core/money.js';
import { describeDecision } from '#areas/approvals/approvals.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { assertVersion, lockRecord, updateRecord } from '#platform/database/records.js';
import { ForbiddenError, NotFoundError, RuleError } from '#platform/errors.js';
import { getLeaveRequest } from './inbox.service.js';
import { replaceLeaveDays } from './leave-days.service.js';
import { lockLeave } from './ledger.service.js';
import {
    ACTIVE_STATUSES,
    addBalanceImpact,
    getVisibleRequest,
    LEAVE_REQUEST,
} from './requests.queries.js';

function assertStatus(request, expectedStatuses) {
    if (!expectedStatuses.includes(request.status)) {
        throw new RuleError('wrong_status', `This request is already ${request.status}`);
    }
}

async function getRequestToDecide(context, { id, version }, expectedStatuses) {
    await lockLeave(context);
    const request = await getVisibleRequest(context, id);
    if (!request.canDecide) {
        throw new ForbiddenError();
    }
    assertVersion(request, version);
    assertStatus(request, expectedStatuses);
    return request;
}

async function saveDecision(context, request, action, changes) {
    const subject = describeLeave(request.employeeName, request);
    const sentence = `${changes.status} ${subject}${changes.overrideReason ? ' over the balance' : ''}`;
    await updateRecord(context, LEAVE_REQUEST, request, changes, {
        action,
        summary: describeDecision(context, request.employeeId, sentence),
        note: changes.reason ?? changes.overrideReason,
    });
    return getLeaveRequest(context, request.id);
}

/** `seenShortDays` keeps a queued override from covering more days than HR agreed to. */
function assertCanOverride(context, request, { overrideReason, seenShortDays = Infinity }) {
    const { shortDays } = request;
    if (context.actor.role !== 'hr' || !overrideReason) {
        throw new RuleError('insufficient_balance', describeShortBalance(request), { shortDays });
    }
    if (shortDays > seenShortDays) {
        throw new RuleError(
            'insufficient_balance',
            `The balance has changed: this is now short by ${formatCount(shortDays, 'day')}, not ${seenShortDays}. Review it again.`,
            { shortDays },
        );
    }
}

function getOverrideFields({ impact }, { overrideReason, overrideMode }) {
    const paidLimits = overrideMode === 'unpaid' ? toPaidLimits(impact) : undefined;
    return { overrideReason, overrideMode, paidLimits };
}

export async function approveLeaveRequest(context, { id, version, ...override }) {
    const [request] = await addBalanceImpact(context, [
        await getRequestToDecide(context, { id, version }, ['pending']),
    ]);
    const isShort = request.shortDays > 0;
    if (isShort) {
        assertCanOverride(context, request, override);
    }
    const overrideFields = isShort ? getOverrideFields(request, override) : {};
    const leaveDays = listLeaveDays({ ...request, ...overrideFields });
    await replaceLeaveDays(context, [{ request, leaveDays }]);
    return saveDecision(context, request, 'approve', {
        status: 'approved',
        decidedBy: context.actor.id,
        decidedAt: context.now,
        unpaidDays: countUnpaidDays(leaveDays),
        ...overrideFields,
    });
}

export async function rejectLeaveRequest(context, { reason, ...target }) {
    const request = await getRequestToDecide(context, target, ['pending']);
    return saveDecision(context, request, 'reject', {
        status: 'rejected',
        decidedBy: context.actor.id,
        decidedAt: context.now,
        reason,
    });
}

/** Gives an approved request's days back, and returns the fields that mark it cancelled. */
async function releaseDays(context, request, reason) {
    if (request.status === 'approved') {
        await replaceLeaveDays(context, [{ request, leaveDays: [] }], 'Leave cancelled');
    }
    return { status: 'cancelled', cancelledAt: context.now, unpaidDays: 0, reason };
}

export async function cancelLeaveRequest(context, { reason, ...target }) {
    const request = await getRequestToDecide(context, target, ACTIVE_STATUSES);
    const changes = await releaseDays(context, request, reason);
    return saveDecision(context, request, 'cancel', { ...changes, cancelledBy: context.actor.id });
}

/** An employee may withdraw a pending request, or approved leave that has not begun. */
export async function cancelOwnLeave(context, { employee, payload }) {
    await lockLeave(context);
    const request = await lockRecord(context, LEAVE_REQUEST, payload.leaveRequestId);
    if (request.employeeId !== employee.id) {
        throw new NotFoundError();
    }
    assertStatus(request, ACTIVE_STATUSES);
    if (request.status === 'approved' && request.from <= context.today) {
        throw new RuleError(
            'leave_started',
            'This leave has begun. Ask your manager or HR to cancel it.',
        );
    }
    const changes = await releaseDays(context, request, payload.reason);
    await updateRecord(context, LEAVE_REQUEST, request, changes, {
        action: 'cancel',
        summary: `cancelled their leave for ${formatDateRange(request.from, request.to)}`,
        note: payload.reason,
    });
    return request.id;
}

/** Estimates the gross pay lost in each month if the days beyond the balance are unpaid. */
export async function estimateUnpaidCost(context, id) {
    const [request] = await addBalanceImpact(context, [await getVisibleRequest(context, id)]);
    assertStatus(request, ['pending']);
    const salaries = await selectFrom(context, 'salaries')
        .where({ employeeId: request.employeeId })
        .orderBy('effectiveFrom', 'desc')
        .select(
            'effectiveFrom',
            context.db.raw(
                'basic_monthly_paise + hra_monthly_paise + allowance_monthly_paise as gross_paise',
            ),
        );

    function getLostPaise({ date, unpaidDays }) {
        const grossPaise = salaries.find((salary) => salary.effectiveFrom <= date)?.grossPaise ?? 0;
        return (grossPaise * unpaidDays) / countDaysInMonth(toMonth(date));
    }

    const leaveDays = listLeaveDays({ ...request, paidLimits: toPaidLimits(request.impact) });
    const unpaidLeaveDays = leaveDays.filter((day) => day.unpaidDays > 0);
    const months = [...groupBy(unpaidLeaveDays, ({ date }) => toMonth(date))].map(
        ([month, days]) => ({
            month,
            amountPaise: toPaise(Math.round(toRupees(sumBy(days, getLostPaise)))),
        }),
    );
    return { months };
}
