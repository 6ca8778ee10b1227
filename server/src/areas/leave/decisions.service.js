import { groupBy, sumBy } from '@mohar/core/collections.js';
import { countDaysInMonth, toMonth } from '@mohar/core/dates.js';
import { formatDateRange } from '@mohar/core/format.js';
import {
    countUnpaidDays,
    describeShortBalance,
    listLeaveDays,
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
    describeLeave,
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

/** Returns the request's days, paid only as far as the balance covers them. */
function listCoveredLeaveDays(request) {
    return listLeaveDays(
        request,
        (year) => request.impact.find((part) => part.year === year)?.coveredDays ?? 0,
    );
}

export async function approveLeaveRequest(context, { overrideReason, overrideMode, ...target }) {
    const [request] = await addBalanceImpact(context, [
        await getRequestToDecide(context, target, ['pending']),
    ]);
    const isShort = request.shortDays > 0;
    if (isShort && !(context.actor.role === 'hr' && overrideReason)) {
        throw new RuleError('insufficient_balance', describeShortBalance(request), {
            shortDays: request.shortDays,
        });
    }
    const leaveDays =
        isShort && overrideMode === 'negative'
            ? listLeaveDays(request, () => Infinity)
            : listCoveredLeaveDays(request);
    await replaceLeaveDays(context, [{ request, leaveDays }]);
    return saveDecision(context, request, 'approve', {
        status: 'approved',
        decidedBy: context.actor.id,
        decidedAt: context.now,
        unpaidDays: countUnpaidDays(leaveDays),
        ...(isShort && { overrideReason, overrideMode }),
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

    const unpaidLeaveDays = listCoveredLeaveDays(request).filter((day) => day.unpaidDays > 0);
    const months = [...groupBy(unpaidLeaveDays, ({ date }) => toMonth(date))].map(
        ([month, days]) => ({
            month,
            amountPaise: toPaise(Math.round(toRupees(sumBy(days, getLostPaise)))),
        }),
    );
    return { months };
}
