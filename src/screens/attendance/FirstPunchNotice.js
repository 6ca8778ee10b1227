import { formatFullDate } from '@mohar/core/format.js';
import { Notice } from '../../components/ui/index.js';

/** Explains working days before the company's first punch. `firstPunchDate` is null if it has none. */
export function FirstPunchNotice({ firstPunchDate }) {
    return firstPunchDate ? (
        <Notice
            title={`Punches began on ${formatFullDate(firstPunchDate)}`}
            message="Earlier days don’t count in monthly figures or the muster roll."
        />
    ) : (
        <Notice
            title="No punches yet"
            message="Punches come from the employee app. Monthly figures start with the first one, and a missing punch doesn’t reduce pay."
        />
    );
}
