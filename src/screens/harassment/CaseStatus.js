import { countDaysBetween } from '@mohar/core/dates.js';
import { Badge } from '../../components/ui/index.js';

const WARNING_DAYS_LEFT = 30;

export const CASE_STATUS_BADGES = {
    received: { label: 'Received', tone: 'info', icon: 'inbox' },
    inquiry: { label: 'Inquiry', tone: 'waiting', icon: 'search' },
    reportIssued: { label: 'Report issued', tone: 'brand', icon: 'file-signature' },
    closed: { label: 'Closed', tone: 'neutral', icon: 'check' },
};

export function CaseStatusBadge({ status }) {
    return <Badge {...CASE_STATUS_BADGES[status]} />;
}

/** Describes the 90-day timer: `figure` and `caption` read together, as in '29 days left'. */
export function describeTimer({ filedOn, dueBy, inquiryEndedOn }, today) {
    const elapsedDays = countDaysBetween(filedOn, inquiryEndedOn ?? today);
    const daysLeft = countDaysBetween(inquiryEndedOn ?? today, dueBy);

    function buildTimer(figure, suffix, tone) {
        const caption = `${figure === 1 ? 'day' : 'days'} ${suffix}`;
        return { elapsedDays, figure, caption, tone };
    }

    if (inquiryEndedOn) {
        return buildTimer(elapsedDays, 'in all', daysLeft < 0 ? 'bad' : 'good');
    }
    if (daysLeft < 0) {
        return buildTimer(-daysLeft, 'over', 'bad');
    }
    return buildTimer(daysLeft, 'left', daysLeft <= WARNING_DAYS_LEFT ? 'waiting' : 'brand');
}
