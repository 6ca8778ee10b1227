import { deleteApprovalQueue } from '../../state/approvals.js';
import { DecisionQueueScreen } from './DecisionQueueScreen.js';
import { FailedDecisionsNotice } from './FailedDecisionsNotice.js';
import { QueueSender } from './QueueSender.js';

export const approvalsArea = {
    screens: { DecisionQueue: DecisionQueueScreen },
    HomeCard: FailedDecisionsNotice,
    SessionEffects: QueueSender,
    // After an expired session, the queue waits for the same user to sign in again.
    onSessionEnd: ({ device, userId, isExpired }) =>
        isExpired ? undefined : deleteApprovalQueue(device.storage, userId),
};
