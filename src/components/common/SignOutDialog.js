import { formatCount } from '@mohar/core/format.js';
import { useDecisions } from '../../state/approvals.js';
import { useSessionActions } from '../../state/session.js';
import { DecisionDialog } from '../form/index.js';
import { Notice } from '../ui/index.js';

export function SignOutDialog({ onClose }) {
    const { signOut } = useSessionActions();
    const openCount = useDecisions().filter(({ status }) => status !== 'applied').length;
    return (
        <DecisionDialog
            title="Sign out?"
            message="Your company’s data is removed from this phone."
            submitLabel={openCount > 0 ? 'Discard and sign out' : 'Sign out'}
            tone="bad"
            onConfirm={signOut}
            onClose={onClose}
        >
            {openCount > 0 ? (
                <Notice
                    tone="waiting"
                    title={`${formatCount(openCount, 'decision has', 'decisions have')} not gone through`}
                    message="Signing out discards this work. Stay signed in to send or review it first."
                />
            ) : null}
        </DecisionDialog>
    );
}
