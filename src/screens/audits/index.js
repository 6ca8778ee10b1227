import { formatShortDate } from '@mohar/core/format.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { AuditsScreen } from './AuditsScreen.js';
import { OwnFindingsScreen, RuleFindingsScreen } from './FindingsScreens.js';

function getAssignedLink({ audits, today }) {
    if (!audits?.assignedCount) {
        return null;
    }
    const isOverdue = audits.nextDue < today;
    return {
        section: 'governance',
        icon: 'wrench',
        tone: isOverdue ? 'bad' : 'cyan',
        title: 'Findings to fix',
        subtitle: `${isOverdue ? 'Overdue since' : 'Next due'} ${formatShortDate(audits.nextDue)}`,
        count: audits.assignedCount,
        screen: 'OwnFindings',
    };
}

export const auditsArea = {
    screens: {
        Audits: AuditsScreen,
        AuditFindings: RuleFindingsScreen,
        OwnFindings: OwnFindingsScreen,
    },
    getHomeLinks: ({ home, user }) => [
        HR_AND_LEADERS.includes(user.role) && {
            section: 'governance',
            icon: 'clipboard-check',
            tone: 'cyan',
            title: 'Audits',
            isCompact: true,
            subtitle: 'Data quality and compliance',
            screen: 'Audits',
        },
        getAssignedLink(home),
    ],
    getWaitingLinks: ({ home }) => [getAssignedLink(home)],
};
