import { INCIDENT_STATUS_LABELS } from '@mohar/core/incidents.js';
import { Badge } from '../../components/ui/index.js';

export const SEVERITY_APPEARANCES = {
    low: { icon: 'info-circle', tone: 'info' },
    medium: { icon: 'exclamation-circle', tone: 'waiting' },
    high: { icon: 'exclamation-triangle', tone: 'bad' },
};

export const STATUS_APPEARANCES = {
    open: { icon: 'flag', tone: 'waiting' },
    investigating: { icon: 'search', tone: 'brand' },
    resolved: { icon: 'check', tone: 'good' },
    closed: { icon: 'lock', tone: 'neutral' },
};

export function IncidentStatusBadge({ status }) {
    return <Badge label={INCIDENT_STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}
