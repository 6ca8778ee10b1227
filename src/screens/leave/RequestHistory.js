import { formatInstant } from '@mohar/core/format.js';
import { Card, Timeline } from '../../components/ui/index.js';

const OVERRIDE_EFFECTS = { negative: 'into a negative balance', unpaid: 'with unpaid days' };

function getDecisionEvent({
    status,
    decidedByName,
    decidedAt,
    reason,
    overrideMode,
    overrideReason,
}) {
    const subtitle = formatInstant(decidedAt);
    if (status === 'rejected') {
        return {
            title: `Rejected by ${decidedByName}`,
            subtitle,
            note: reason,
            icon: 'times',
            tone: 'bad',
        };
    }
    const effect = overrideMode ? `, ${OVERRIDE_EFFECTS[overrideMode]}` : '';
    return { title: `Approved by ${decidedByName}${effect}`, subtitle, note: overrideReason };
}

export function RequestHistory({ request }) {
    // The inbox's copy of a request has no names.
    const { enteredBy, enteredByName = 'HR', cancelledByName } = request;
    const events = [
        {
            title: enteredBy ? `Entered by ${enteredByName}` : 'Requested in the employee app',
            subtitle: formatInstant(request.createdAt),
            note: request.note,
            icon: 'paper-plane',
            tone: 'leave',
        },
        request.decidedAt && getDecisionEvent(request),
        request.cancelledAt && {
            title: cancelledByName ? `Cancelled by ${cancelledByName}` : 'Cancelled',
            subtitle: formatInstant(request.cancelledAt),
            note: request.reason,
            icon: 'ban',
            tone: 'neutral',
        },
    ];
    return (
        <Card title="History">
            <Timeline events={events.filter(Boolean)} />
        </Card>
    );
}
