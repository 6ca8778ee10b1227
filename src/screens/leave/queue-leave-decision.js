import { describeLeave } from '@mohar/core/leave/requests.js';
import { LEAVE_REQUESTS_PATH } from '../../services/leave.service.js';
import { queueDecisions } from '../../state/approvals.js';

/** A decision without a `body` was made with no dialog, so it can be undone for a few seconds. */
export function queueLeaveDecision(requests, verb, body) {
    return queueDecisions(
        requests.map((request) => ({
            path: LEAVE_REQUESTS_PATH,
            record: request,
            verb,
            body,
            subject: describeLeave(request.employeeName, request),
            link: { screen: 'LeaveRequest', params: { id: request.id } },
            isUndoable: !body,
        })),
    );
}
