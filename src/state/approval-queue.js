// A persisted queue of one user's decisions, sent in order and one at a time. A decision is
// `{ key, path, record, verb, body, status }`, and `key` is its Idempotency-Key. Its status is:
//   queued       never sent, so it can still be undone
//   sending      in flight
//   unconfirmed  sent without a final answer, and to be sent again under the same key
//   applied      accepted by the server; kept so that a cached list does not show it as pending
//   conflict     the record had changed (409)
//   refused      refused for the reason in `message`
import { nanoid } from 'nanoid/non-secure';

const MAX_APPLIED_COUNT = 50;
const RETRYABLE_STATUSES = [401, 408, 429];

export function isUnsent({ status }) {
    return ['queued', 'sending', 'unconfirmed'].includes(status);
}

export function needsReview({ status }) {
    return status === 'conflict' || status === 'refused';
}

export function getQueueStorageKey(userId) {
    return `mohar.approvals.${userId}`;
}

function classifyFailure({ status, code, message }) {
    if (status === 409) {
        return { status: 'conflict' };
    }
    // The server stores a key only on success, and withholds its reply once the user's role changes.
    if (code === 'idempotency_key_reused') {
        return { status: 'applied' };
    }
    // Retrying a request that hits a server defect would block the decisions behind it.
    const isOutage = status >= 500 && code !== 'internal';
    return !status || isOutage || RETRYABLE_STATUSES.includes(status)
        ? { status: 'unconfirmed' }
        : { status: 'refused', message };
}

function pruneApplied(decisions) {
    const expired = decisions
        .filter(({ status }) => status === 'applied')
        .slice(0, -MAX_APPLIED_COUNT);
    return decisions.filter((decision) => !expired.includes(decision));
}

/** `sendDecision(decision)` rejects with a RequestError. `onChange` receives each stored list. */
export function createApprovalQueue({ storage, userId, sendDecision, onChange }) {
    const storageKey = getQueueStorageKey(userId);
    let decisions = null;
    let pendingUpdate = Promise.resolve();
    let isClosed = false;

    async function readStoredDecisions() {
        const stored = JSON.parse(await storage.getItem(storageKey)) ?? [];
        return stored.map((decision) =>
            decision.status === 'sending' ? { ...decision, status: 'unconfirmed' } : decision,
        );
    }

    // Updates run one at a time, and each is stored before it is shown or acted on.
    function updateDecisions(getUpdated) {
        async function applyUpdate() {
            decisions ??= await readStoredDecisions();
            if (isClosed) {
                return;
            }
            const updated = pruneApplied(getUpdated(decisions));
            await storage.setItem(storageKey, JSON.stringify(updated));
            decisions = updated;
            if (!isClosed) {
                onChange(updated);
            }
        }
        pendingUpdate = pendingUpdate.then(applyUpdate, applyUpdate);
        return pendingUpdate;
    }

    function replaceDecision(current, replacement) {
        return current.map((decision) =>
            decision.key === replacement.key ? replacement : decision,
        );
    }

    /** A record that already has an unsent decision keeps it. Any other decision is replaced. */
    function addDecisions(additions) {
        return updateDecisions((current) => {
            const unsentIds = new Set(current.filter(isUnsent).map(({ record }) => record.id));
            const added = additions
                .filter(({ record }) => !unsentIds.has(record.id))
                .map((decision) => ({ ...decision, key: nanoid(), status: 'queued' }));
            const addedIds = new Set(added.map(({ record }) => record.id));
            return [...current.filter(({ record }) => !addedIds.has(record.id)), ...added];
        });
    }

    /** Undoes a queued decision or dismisses a failed one. One that may have been applied stays. */
    function removeDecision(key) {
        const isRemovable = (decision) => decision.status === 'queued' || needsReview(decision);
        return updateDecisions((current) =>
            current.filter((decision) => decision.key !== key || !isRemovable(decision)),
        );
    }

    /** Sends the oldest unsent decision. Returns it with its new status, or null if none was sent. */
    async function sendNextDecision() {
        let decision = null;
        await updateDecisions((current) => {
            const next = current.find(isUnsent);
            if (!next || next.status === 'sending') {
                return current;
            }
            decision = { ...next, status: 'sending' };
            return replaceDecision(current, decision);
        });
        if (!decision || isClosed) {
            return null;
        }
        const outcome = await sendDecision(decision).then(
            () => ({ status: 'applied' }),
            classifyFailure,
        );
        const result = { ...decision, ...outcome };
        await updateDecisions((current) => replaceDecision(current, result));
        return result;
    }

    /** Stops all sending and storing. Resolves when the write in progress, if any, has ended. */
    function closeQueue() {
        isClosed = true;
        return Promise.allSettled([pendingUpdate]);
    }

    return {
        restoreDecisions: () => updateDecisions((current) => current),
        addDecisions,
        removeDecision,
        sendNextDecision,
        closeQueue,
    };
}
