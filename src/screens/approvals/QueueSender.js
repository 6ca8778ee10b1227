import { formatCount } from '@mohar/core/format.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDecisionBadge } from '../../components/approvals/index.js';
import { notifyFailure, notifySuccess } from '../../components/ui/index.js';
import { useRefreshData } from '../../hooks/useServerData.js';
import { isUnsent, needsReview } from '../../state/approval-queue.js';
import { sendNextDecision, useDecisions, useOpenApprovalQueue } from '../../state/approvals.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';

const UNDO_WINDOW_MS = 4_000;
const RETRY_DELAY_MS = 3_000;

function getSendDelay({ status, isUndoable, queuedAt }) {
    if (status === 'unconfirmed') {
        return RETRY_DELAY_MS;
    }
    // The elapsed time is negative if the phone's clock was set back.
    const elapsedMs = Math.max(0, Date.now() - queuedAt);
    return isUndoable ? Math.max(0, UNDO_WINDOW_MS - elapsedMs) : 0;
}

function announceResults(results) {
    const failedCount = results.filter(needsReview).length;
    const [first] = results;
    if (results.length > 1 && failedCount > 0) {
        notifyFailure(
            `${results.length - failedCount} of ${results.length} decisions went through. ${failedCount} to review.`,
        );
    } else if (results.length > 1) {
        notifySuccess(`${formatCount(results.length, 'decision')} sent`);
    } else if (failedCount > 0) {
        notifyFailure(`Your decision on ${first.subject} didn’t go through`);
    } else {
        notifySuccess(`${getDecisionBadge(first).label} ${first.subject}`);
    }
}

/** Sends the user's queue while online. When it is empty, reports the results and reloads. */
export function QueueSender() {
    useOpenApprovalQueue(useCurrentUser().id);
    const decisions = useDecisions();
    const nextDecision = decisions.find(isUnsent);
    const isOffline = useIsOffline();
    const refreshData = useRefreshData();
    const [unreportedKeys] = useState(() => new Set());

    useEffect(() => {
        if (!nextDecision || nextDecision.status === 'sending' || isOffline) {
            return undefined;
        }
        // Timers stop in the background, so leaving the app ends the undo window.
        function sendIfInBackground(appState) {
            if (appState === 'background' && nextDecision.status === 'queued') {
                sendNextDecision();
            }
        }
        sendIfInBackground(AppState.currentState);
        const subscription = AppState.addEventListener('change', sendIfInBackground);
        const timer = setTimeout(sendNextDecision, getSendDelay(nextDecision));
        return () => {
            subscription.remove();
            clearTimeout(timer);
        };
    }, [isOffline, nextDecision]);

    useEffect(() => {
        if (nextDecision) {
            decisions.filter(isUnsent).forEach(({ key }) => unreportedKeys.add(key));
            return;
        }
        const results = decisions.filter(({ key }) => unreportedKeys.has(key));
        unreportedKeys.clear();
        if (results.length > 0) {
            announceResults(results);
            refreshData();
        }
    }, [decisions, nextDecision, refreshData, unreportedKeys]);

    return null;
}
