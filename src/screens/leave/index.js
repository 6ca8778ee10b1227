import { STAFF_ROLES } from '@mohar/core/roles.js';
import { EmployeeLeaveTab } from './EmployeeLeaveTab.js';
import { HolidaysScreen } from './HolidaysScreen.js';
import { InboxPreloader } from './InboxPreloader.js';
import { LeaveLedgerScreen } from './LeaveLedgerScreen.js';
import { LeaveRequestFormScreen } from './LeaveRequestFormScreen.js';
import { LeaveRequestScreen } from './LeaveRequestScreen.js';
import { LeaveScreen } from './LeaveScreen.js';
import { LeaveTypeFormScreen } from './LeaveTypeFormScreen.js';
import { LeaveTypesScreen } from './LeaveTypesScreen.js';
import { WorkWeekScreen } from './WorkWeekScreen.js';

const INBOX_LINK = { icon: 'umbrella-beach', tone: 'leave', title: 'Leave', screen: 'Leave' };
const HOLIDAYS_LINK = {
    icon: 'flag',
    tone: 'good',
    title: 'Holidays',
    subtitle: 'For the company and each office',
    screen: 'Holidays',
};

function getHomeLinks({ home }) {
    if (!home.leave) {
        return [];
    }
    const link = { ...INBOX_LINK, count: home.leave.pendingCount };
    return [
        { ...link, section: 'approvals' },
        {
            ...link,
            section: 'time',
            title: 'Leave requests',
            subtitle: 'Inbox, calendar and balances',
        },
        { ...HOLIDAYS_LINK, section: 'time', isCompact: true },
    ];
}

function getWaitingLinks({ home }) {
    const count = home.leave?.pendingCount;
    return [
        count > 0 && {
            ...INBOX_LINK,
            title: 'Leave requests',
            subtitle: 'To approve or reject',
            count,
        },
    ];
}

function getSettingsLinks({ user }) {
    if (!STAFF_ROLES.includes(user.role)) {
        return [];
    }
    return [
        {
            section: 'leave',
            icon: 'tags',
            tone: 'leave',
            title: 'Leave types',
            subtitle: 'Quotas and carry-forward',
            screen: 'LeaveTypes',
        },
        { ...HOLIDAYS_LINK, section: 'leave' },
        user.role === 'hr' && {
            section: 'leave',
            icon: 'calendar-week',
            tone: 'cyan',
            title: 'Work week',
            subtitle: 'Weekly days off',
            screen: 'WorkWeek',
        },
    ];
}

export const leaveArea = {
    screens: {
        Leave: LeaveScreen,
        LeaveRequest: LeaveRequestScreen,
        LeaveRequestForm: LeaveRequestFormScreen,
        LeaveLedger: LeaveLedgerScreen,
        LeaveTypes: LeaveTypesScreen,
        LeaveTypeForm: LeaveTypeFormScreen,
        Holidays: HolidaysScreen,
        WorkWeek: WorkWeekScreen,
    },
    HomeCard: InboxPreloader,
    getHomeLinks,
    getWaitingLinks,
    getSettingsLinks,
    employeeTabs: [
        { value: 'leave', label: 'Leave', roles: STAFF_ROLES, Component: EmployeeLeaveTab },
    ],
};
