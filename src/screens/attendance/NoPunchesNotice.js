import { Notice } from '../../components/ui/index.js';

/** Explains a period that reads as wholly absent, such as one before the employee app was in use. */
export function NoPunchesNotice({ counts }) {
    if (!counts?.absentCount || counts.presentCount > 0) {
        return null;
    }
    return (
        <Notice
            title="No punches were recorded"
            message="Punches come from the employee app. A working day without one counts as absent, but doesn’t reduce pay."
        />
    );
}
