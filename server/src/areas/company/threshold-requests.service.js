// HR cannot raise the limit on what HR approves alone: a raise waits here for a leader.
import { formatPaise } from '@mohar/core/format.js';
import {
    countRows,
    fetchPage,
    hasRows,
    buildJoin,
    selectFrom,
} from '#platform/database/queries.js';
import { insertRecord, lockRecordAtVersion, updateRecord } from '#platform/database/records.js';
import { ForbiddenError, RuleError } from '#platform/errors.js';

const THRESHOLD_REQUEST = { table: 'thresholdRequests', name: 'thresholdRequest' };
const ACTIONS_BY_STATUS = { approved: 'approve', rejected: 'reject', withdrawn: 'withdraw' };

function selectPendingRequest(context) {
    return selectFrom(context, THRESHOLD_REQUEST.table).where({ status: 'pending' });
}

// Suspended and former leaders count, or HR could remove them and raise the threshold alone.
function hasLeader(context) {
    return hasRows(selectFrom(context, 'users').whereRaw("(role = 'leader' or was_leader)"));
}

function describeRaise(thresholdPaise) {
    return `raise the approval threshold to ${formatPaise(thresholdPaise)}`;
}

function closeRequest(context, request, { status, reason }) {
    const verb = status === 'withdrawn' ? 'withdrew' : status;
    return updateRecord(
        context,
        THRESHOLD_REQUEST,
        request,
        { status, reason, decidedBy: context.actor.id, decidedAt: context.now },
        {
            action: ACTIONS_BY_STATUS[status],
            summary: `${verb} the request to ${describeRaise(request.thresholdPaise)}`,
            note: reason,
        },
    );
}

export function findPendingThresholdRequest(context) {
    return selectPendingRequest(context).first();
}

/**
 * Returns the threshold that takes effect now: `thresholdPaise`, or the current one while a leader
 * has to approve. A new value replaces a pending request. `company` is the locked record.
 */
export async function proposeThreshold(context, company, thresholdPaise) {
    const previousThresholdPaise = company.approvalThresholdPaise;
    if (thresholdPaise === previousThresholdPaise) {
        return thresholdPaise;
    }
    const pendingRequest = await findPendingThresholdRequest(context);
    if (pendingRequest) {
        await closeRequest(context, pendingRequest, { status: 'withdrawn' });
    }
    if (thresholdPaise < previousThresholdPaise || !(await hasLeader(context))) {
        return thresholdPaise;
    }
    await insertRecord(
        context,
        THRESHOLD_REQUEST,
        { previousThresholdPaise, thresholdPaise, requestedBy: context.actor.id },
        { summary: `asked a leader to ${describeRaise(thresholdPaise)}` },
    );
    return previousThresholdPaise;
}

export async function decideThresholdRequest(context, { id, version, reason }, status) {
    const request = await lockRecordAtVersion(context, THRESHOLD_REQUEST, { id, version });
    if (request.status !== 'pending') {
        throw new RuleError('wrong_status', 'This request is no longer waiting');
    }
    // The requester may have been made a leader since.
    if (status === 'approved' && request.requestedBy === context.actor.id) {
        throw new ForbiddenError();
    }
    return closeRequest(context, request, { status, reason });
}

export async function listThresholdRequests(context, page) {
    const query = selectFrom(context, THRESHOLD_REQUEST.table)
        .join(...buildJoin('users as requesters', 'thresholdRequests.requestedBy'))
        .leftJoin(...buildJoin('users as deciders', 'thresholdRequests.decidedBy'))
        .select(
            'thresholdRequests.*',
            'requesters.name as requestedByName',
            'deciders.name as decidedByName',
        );
    return {
        ...(await fetchPage(query, page, ['thresholdRequests.id'], 'desc')),
        hasLeader: await hasLeader(context),
    };
}

export async function getThresholdSummary(context) {
    if (context.actor.role !== 'leader') {
        return undefined;
    }
    return { threshold: { pendingCount: await countRows(selectPendingRequest(context)) } };
}
