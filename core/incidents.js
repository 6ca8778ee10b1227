export const SEVERITY_LABELS = { low: 'Low', medium: 'Medium', high: 'High' };

export const INCIDENT_STATUS_LABELS = {
    open: 'Open',
    investigating: 'Investigating',
    resolved: 'Resolved',
    closed: 'Closed',
};

/** The statuses that Home counts as open incidents. */
export const UNRESOLVED_STATUSES = ['open', 'investigating'];

export const NEXT_INCIDENT_STATUSES = {
    open: ['investigating', 'resolved'],
    investigating: ['resolved'],
    resolved: ['investigating', 'closed'],
    closed: ['investigating'],
};

export function isReopening(currentStatus, nextStatus) {
    return !UNRESOLVED_STATUSES.includes(currentStatus) && UNRESOLVED_STATUSES.includes(nextStatus);
}
