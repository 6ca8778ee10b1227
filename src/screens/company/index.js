import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { DepartmentFormScreen } from './DepartmentFormScreen.js';
import { DepartmentsScreen } from './DepartmentsScreen.js';

export const companyArea = {
    screens: { Departments: DepartmentsScreen, DepartmentForm: DepartmentFormScreen },
    getSettingsLinks: ({ user }) => [
        HR_AND_LEADERS.includes(user.role) && {
            section: 'company',
            icon: 'sitemap',
            title: 'Departments',
            subtitle: 'Teams and their heads',
            screen: 'Departments',
        },
    ],
};
