import { useEffect } from 'react';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';
import { notifyFailure } from '../components/ui/index.js';
import { useDevice } from '../hooks/useDevice.js';
import { sendDecision } from '../services/approvals.service.js';
import { createApprovalQueue, getQueueStorageKey, needsReview } from './approval-queue.js';

const decisionsState = atom({ key: 'decisions', default: [] });

// The signed-in user's queue.
let queue = null;

function reportStorageFailure() {
    notifyFailure('Your decisions couldn’t be saved. Free some space on this phone and try again.');
}

/** Opens the queue of `userId` while the calling component is mounted. */
export function useOpenApprovalQueue(userId) {
    const { storage } = useDevice();
    const setDecisions = useSetRecoilState(decisionsState);
    useEffect(() => {
        const userQueue = createApprovalQueue({
            storage,
            userId,
            sendDecision,
            onChange: setDecisions,
        });
        queue = userQueue;
        userQueue.restoreDecisions().catch(reportStorageFailure);
        return () => {
            userQueue.closeQueue();
            setDecisions([]);
        };
    }, [setDecisions, storage, userId]);
}

export async function deleteApprovalQueue(storage, userId) {
    await queue?.closeQueue();
    await storage.removeItem(getQueueStorageKey(userId));
}

/**
 * Queues POST `<path>/<record.id>/<verb>` for each of `decisions`:
 *   record      has `id` and `version`. It is stored unencrypted, so it must hold no pay.
 *   body        optional fields, such as `reason`
 *   subject     names the record in messages: 'Meera Nair’s leave'
 *   link        `{ screen, params? }`, where the record can be reviewed
 *   isUndoable  delays sending for a few seconds
 */
export function queueDecisions(decisions) {
    const queuedAt = Date.now();
    return queue
        .addDecisions(decisions.map((decision) => ({ ...decision, queuedAt })))
        .catch(reportStorageFailure);
}

export function removeDecision({ key }) {
    return queue.removeDecision(key).catch(reportStorageFailure);
}

export function sendNextDecision() {
    return queue.sendNextDecision().catch(reportStorageFailure);
}

export function useDecisions() {
    return useRecoilValue(decisionsState);
}

/** Returns the decision on `record` that the server's copy does not reflect, if there is one. */
export function findDecision(decisions, record) {
    const decision = decisions.find((candidate) => candidate.record.id === record.id);
    const isReflected = decision?.status === 'applied' && record.version > decision.record.version;
    return isReflected ? undefined : decision;
}

/**
 * Returns `list`, from usePagedList, with the records under `path` whose decision failed moved to the
 * top. One that has left the list is represented by the copy in its decision.
 */
export function useInboxList(path, list) {
    const failedRecords = useDecisions()
        .filter((decision) => decision.path === path && needsReview(decision))
        .map(({ record }) => list.items.find((item) => item.id === record.id) ?? record);
    const otherRecords = list.items.filter((item) => !failedRecords.includes(item));
    return { ...list, items: [...failedRecords, ...otherRecords] };
}
