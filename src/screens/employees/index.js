import { formatNumber } from '@mohar/core/format.js';
import { HR_AND_LEADERS, STAFF_ROLES } from '@mohar/core/roles.js';
import { EmployeeFormScreen } from './EmployeeFormScreen.js';
import { EmployeeScreen } from './EmployeeScreen.js';
import { EmployeesScreen } from './EmployeesScreen.js';
import { ProfileTab } from './ProfileTab.js';
import { RehireFormScreen, SalaryFormScreen } from './SalaryFormScreen.js';
import { SalaryTab } from './SalaryTab.js';
import { TransferFormScreen } from './TransferFormScreen.js';

function describeHeadCount({ activeCount, joinedThisMonthCount }) {
    if (activeCount === 0) {
        return 'No one is active yet';
    }
    const joined =
        joinedThisMonthCount > 0 && `${formatNumber(joinedThisMonthCount)} joined this month`;
    return [`${formatNumber(activeCount)} active`, joined].filter(Boolean).join(' · ');
}

export const employeesArea = {
    screens: {
        Employees: EmployeesScreen,
        Employee: EmployeeScreen,
        EmployeeForm: EmployeeFormScreen,
        SalaryForm: SalaryFormScreen,
        RehireForm: RehireFormScreen,
        TransferForm: TransferFormScreen,
    },
    getHomeLinks: ({ home }) => [
        home.employees && {
            section: 'people',
            icon: 'id-badge',
            tone: 'people',
            title: 'Employees',
            subtitle: describeHeadCount(home.employees),
            screen: 'Employees',
        },
    ],
    employeeTabs: [
        { value: 'profile', label: 'Profile', roles: STAFF_ROLES, Component: ProfileTab },
        {
            value: 'salary',
            label: 'Salary',
            tile: { icon: 'wallet', tone: 'teal' },
            roles: HR_AND_LEADERS,
            Component: SalaryTab,
        },
    ],
};
