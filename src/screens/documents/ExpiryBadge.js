import { countDaysBetween } from '@mohar/core/dates.js';
import { getExpiryStatus } from '@mohar/core/documents.js';
import { formatCount } from '@mohar/core/format.js';
import { Badge } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';

/** Renders nothing unless the document has expired or soon will. */
export function ExpiryBadge({ expiresOn }) {
    const today = useToday();
    const status = getExpiryStatus(expiresOn, today);
    if (status === 'expired') {
        return <Badge label="Expired" icon="exclamation-triangle" tone="bad" />;
    }
    if (status !== 'expiring') {
        return null;
    }
    const dayCount = countDaysBetween(today, expiresOn);
    const label = dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
    return <Badge label={label} icon="hourglass-half" tone="waiting" />;
}
