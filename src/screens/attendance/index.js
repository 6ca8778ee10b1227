import { formatNumber } from '@mohar/core/format.js';
import { HR_AND_LEADERS, STAFF_ROLES } from '@mohar/core/roles.js';
import { AbsencesScreen } from './AbsencesScreen.js';
import { AttendanceDayScreen } from './AttendanceDayScreen.js';
import { AttendanceMonthTab } from './AttendanceMonthTab.js';
import { AttendanceTrendScreen } from './AttendanceTrendScreen.js';
import { formatRate } from './day-labels.js';
import { OfficeFormScreen } from './OfficeFormScreen.js';
import { OfficesScreen } from './OfficesScreen.js';
import { PunchDetailScreen } from './PunchDetailScreen.js';

const ATTENDANCE_LINK = {
    icon: 'user-check',
    tone: 'good',
    title: 'Attendance',
    screen: 'Attendance',
};

function describeToday({ firstPunchDate, presentCount, expectedCount }) {
    if (!firstPunchDate) {
        return 'No punches yet';
    }
    return expectedCount > 0
        ? `${formatNumber(presentCount)} of ${formatNumber(expectedCount)} in today`
        : 'Nobody is expected today';
}

function getHomeLinks({ home: { attendance } }) {
    if (!attendance) {
        return [];
    }
    const ratePct = attendance.firstPunchDate ? attendance.ratePct : null;
    return [
        { ...ATTENDANCE_LINK, section: 'today', valueText: formatRate(ratePct) },
        { ...ATTENDANCE_LINK, section: 'time', subtitle: describeToday(attendance) },
        {
            section: 'time',
            icon: 'chart-bar',
            tone: 'teal',
            title: 'Monthly attendance',
            isCompact: true,
            subtitle: 'Trends and the muster roll',
            screen: 'AttendanceTrend',
        },
    ];
}

export const attendanceArea = {
    screens: {
        Attendance: AttendanceDayScreen,
        PunchDetail: PunchDetailScreen,
        AttendanceTrend: AttendanceTrendScreen,
        Absences: AbsencesScreen,
        Offices: OfficesScreen,
        OfficeForm: OfficeFormScreen,
    },
    getHomeLinks,
    // Until someone has punched, a missing punch says nothing.
    getWaitingLinks: ({ home: { attendance }, user }) => [
        user.role === 'hr' &&
            attendance.presentCount > 0 &&
            attendance.absentCount > 0 && {
                icon: 'user-times',
                tone: 'bad',
                title: 'Absent today',
                subtitle: 'No punch, no approved leave',
                count: attendance.absentCount,
                screen: 'Attendance',
                params: { filter: 'absent' },
            },
    ],
    getSettingsLinks: ({ user }) => [
        HR_AND_LEADERS.includes(user.role) && {
            section: 'company',
            icon: 'map-marker-alt',
            title: 'Offices',
            subtitle: 'Locations, late times and geofences',
            screen: 'Offices',
        },
    ],
    employeeTabs: [
        {
            value: 'attendance',
            label: 'Attendance',
            roles: STAFF_ROLES,
            Component: AttendanceMonthTab,
        },
    ],
};
