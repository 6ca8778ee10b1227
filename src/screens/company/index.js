import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { CompanyFormScreen } from './CompanyFormScreen.js';
import { DepartmentFormScreen } from './DepartmentFormScreen.js';
import { DepartmentsScreen } from './DepartmentsScreen.js';
import { UserFormScreen } from './UserFormScreen.js';
import { UsersScreen } from './UsersScreen.js';

const SETTINGS_LINKS = [
    {
        section: 'company',
        icon: 'building',
        title: 'Company details',
        subtitle: 'Name, address, lock day and CTC',
        screen: 'CompanyForm',
    },
    {
        section: 'company',
        icon: 'user-shield',
        tone: 'people',
        title: 'Users and roles',
        subtitle: 'Who can sign in, and what they may do',
        screen: 'Users',
    },
    {
        section: 'company',
        icon: 'sitemap',
        tone: 'cyan',
        title: 'Departments',
        subtitle: 'Teams and their heads',
        screen: 'Departments',
    },
];

export const companyArea = {
    screens: {
        CompanyForm: CompanyFormScreen,
        Departments: DepartmentsScreen,
        DepartmentForm: DepartmentFormScreen,
        Users: UsersScreen,
        UserForm: UserFormScreen,
    },
    getSettingsLinks: ({ user }) => (HR_AND_LEADERS.includes(user.role) ? SETTINGS_LINKS : []),
};
