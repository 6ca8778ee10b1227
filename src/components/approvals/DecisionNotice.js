import { removeDecision } from '../../state/approvals.js';
import { useIsOffline } from '../../state/connection.js';
import { Notice } from '../ui/index.js';

const VERB_WORDS = {
    approve: { noun: 'Approval', result: 'Approved', tone: 'good' },
    reject: { noun: 'Rejection', result: 'Rejected', tone: 'bad' },
};

/** Returns the Badge props for a decision from the approval queue. */
export function getDecisionBadge({ status, verb }) {
    const badges = {
        applied: { label: VERB_WORDS[verb].result, tone: VERB_WORDS[verb].tone },
        conflict: { label: 'Changed', tone: 'waiting' },
        refused: { label: 'Refused', tone: 'bad' },
    };
    return badges[status] ?? { label: 'Queued', tone: 'info', icon: 'clock' };
}

/** Says where a queued `decision` stands. `changeText` says what changed, for a conflict. */
export function DecisionNotice({ decision, changeText }) {
    const isOffline = useIsOffline();
    const { noun, result } = VERB_WORDS[decision.verb];
    const sendingTime = isOffline ? 'when you are back online' : 'in a moment';
    const notices = {
        queued: {
            icon: 'cloud-upload-alt',
            message: `${noun} queued. It will be sent ${sendingTime}.`,
            action: { label: 'Undo', onPress: () => removeDecision(decision) },
        },
        sending: { icon: 'cloud-upload-alt', message: `Sending your ${noun.toLowerCase()}…` },
        unconfirmed: {
            icon: 'cloud-upload-alt',
            message: `${noun} queued. There was no reply, so it will be sent again ${sendingTime}.`,
        },
        applied: { tone: 'good', message: `${noun} sent.` },
        conflict: {
            tone: 'waiting',
            title: 'Changed elsewhere, review again',
            message: changeText,
        },
        refused: { tone: 'bad', title: `Not ${result.toLowerCase()}`, message: decision.message },
    };
    return <Notice {...notices[decision.status]} />;
}
