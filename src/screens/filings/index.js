import { formatCount } from '@mohar/core/format.js';
import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { ComplianceCalendarScreen } from './ComplianceCalendarScreen.js';
import { FilingFileScreen } from './FilingFileScreen.js';
import { FilingFormScreen } from './FilingFormScreen.js';
import { FilingScreen } from './FilingScreen.js';
import { FilingSettingsScreen } from './FilingSettingsScreen.js';
import { FilingQueueScreen, FilingsScreen } from './FilingsScreen.js';
import { OverdueHomeCard } from './OverdueHomeCard.js';
import { RecurringDeadlineFormScreen } from './RecurringDeadlineFormScreen.js';
import { RecurringDeadlinesScreen } from './RecurringDeadlinesScreen.js';
import { DeadlineSync } from './reminders.js';
import { ReminderSettingsScreen } from './ReminderSettingsScreen.js';

function getHomeLinks({ home: { filings } }) {
    if (!filings) {
        return [];
    }
    return [
        {
            section: 'today',
            icon: 'file-invoice',
            tone: 'bad',
            title: 'Overdue filings',
            count: filings.overdueCount,
            screen: 'FilingQueue',
            params: { queue: 'overdue' },
        },
        {
            section: 'compliance',
            icon: 'file-invoice',
            tone: 'teal',
            title: 'Statutory filings',
            subtitle: 'PF, ESI, professional tax and TDS',
            count: filings.overdueCount,
            screen: 'Filings',
            params: { month: filings.workingMonth },
        },
        {
            section: 'compliance',
            icon: 'calendar-alt',
            tone: 'info',
            title: 'Compliance calendar',
            subtitle:
                filings.dueCount > 0
                    ? `${formatCount(filings.dueCount, 'deadline')} in the next 7 days`
                    : 'Nothing due in the next 7 days',
            screen: 'ComplianceCalendar',
        },
    ];
}

function getWaitingLinks({ home: { filings }, user }) {
    if (!filings || user.role !== 'hr') {
        return [];
    }
    return [
        {
            icon: 'file-invoice',
            tone: 'bad',
            title: 'Your overdue filings',
            subtitle: 'Past their due date',
            count: filings.ownOverdueCount,
            params: { queue: 'overdue', ownerId: user.id },
        },
        {
            icon: 'calendar-day',
            tone: 'waiting',
            title: 'Your filings due soon',
            subtitle: 'In the next 7 days',
            count: filings.ownDueCount,
            params: { queue: 'due', ownerId: user.id },
        },
        {
            icon: 'calendar-times',
            tone: 'waiting',
            title: 'Due dates to confirm',
            subtitle: 'A state’s PT due date is not on file',
            count: filings.undatedCount,
            params: { queue: 'undated' },
        },
    ]
        .filter(({ count }) => count > 0)
        .map((link) => ({ ...link, screen: 'FilingQueue' }));
}

function getSettingsLinks({ user }) {
    const isHr = user.role === 'hr';
    return [
        isHr && {
            section: 'payroll',
            icon: 'landmark',
            tone: 'teal',
            title: 'Statutory schemes',
            subtitle: 'On or off, registrations and owners',
            screen: 'FilingSettings',
        },
        isHr && {
            section: 'payroll',
            icon: 'thumbtack',
            tone: 'cyan',
            title: 'Your own deadlines',
            subtitle: 'Recurring dates on the calendar',
            screen: 'RecurringDeadlines',
        },
        HR_AND_LEADERS.includes(user.role) && {
            section: 'account',
            icon: 'bell',
            tone: 'waiting',
            title: 'Notifications',
            subtitle: 'Reminders for deadlines',
            screen: 'ReminderSettings',
        },
    ];
}

export const filingsArea = {
    screens: {
        Filings: FilingsScreen,
        FilingQueue: FilingQueueScreen,
        Filing: FilingScreen,
        FilingForm: FilingFormScreen,
        FilingFile: FilingFileScreen,
        ComplianceCalendar: ComplianceCalendarScreen,
        RecurringDeadlines: RecurringDeadlinesScreen,
        RecurringDeadlineForm: RecurringDeadlineFormScreen,
        FilingSettings: FilingSettingsScreen,
        ReminderSettings: ReminderSettingsScreen,
    },
    HomeAlert: OverdueHomeCard,
    getHomeLinks,
    getWaitingLinks,
    getSettingsLinks,
    SessionEffects: DeadlineSync,
    onSessionEnd: ({ device }) => device.reminders.replaceReminders([]),
};
