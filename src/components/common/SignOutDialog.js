import { useSessionActions } from '../../state/session.js';
import { DecisionDialog } from '../form/index.js';

export function SignOutDialog({ onClose }) {
    const { signOut } = useSessionActions();
    return (
        <DecisionDialog
            title="Sign out?"
            message="Your company’s data is removed from this phone."
            submitLabel="Sign out"
            tone="bad"
            onConfirm={signOut}
            onClose={onClose}
        />
    );
}
