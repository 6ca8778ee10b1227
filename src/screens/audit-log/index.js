import { STAFF_ROLES } from '@mohar/core/roles.js';
import { AuditLogScreen } from './AuditLogScreen.js';
import { HistoryTab } from './EntryList.js';

export const auditLogArea = {
    screens: { AuditLog: AuditLogScreen },
    getHomeLinks: ({ user }) => [
        STAFF_ROLES.includes(user.role) && {
            section: 'governance',
            icon: 'history',
            tone: 'brand',
            title: 'Audit log',
            isCompact: true,
            subtitle:
                user.role === 'manager'
                    ? 'What changed in your team, and when'
                    : 'Who did what, and when',
            screen: 'AuditLog',
        },
    ],
    employeeTabs: [
        {
            value: 'history',
            label: 'History',
            tile: { icon: 'history', tone: 'brand' },
            roles: STAFF_ROLES,
            Component: HistoryTab,
        },
    ],
};
