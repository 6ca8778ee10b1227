import { QueryView, Screen } from '../../components/common/index.js';
import { useCurrentUser } from '../../state/session.js';

const FORBIDDEN_QUERY = { error: { status: 403 } };

/** For a screen that loads nothing, so that no reply from the server could refuse it. */
export function HrOnly({ title, children }) {
    if (useCurrentUser().role === 'hr') {
        return children;
    }
    return (
        <Screen title={title}>
            <QueryView query={FORBIDDEN_QUERY} />
        </Screen>
    );
}
