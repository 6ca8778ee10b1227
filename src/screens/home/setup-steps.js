import { formatDayOrdinal, formatRupees } from '@mohar/core/format.js';
import { STATE_NAMES } from '@mohar/core/states.js';

// An employee sheet also creates the departments that it names.
const IMPORT_BUTTON = {
    label: 'Import a spreadsheet',
    icon: 'file-import',
    variant: 'outlined',
    screen: 'Import',
    params: { kind: 'employees' },
};

/** A step's row opens its `screen`. Its `buttons` show only while it is the next step. */
export function listSetupSteps(setup) {
    // Amounts are not stored offline.
    const threshold = setup.amounts?.approvalThreshold;
    return [
        {
            title: 'Company details',
            subtitle: `${STATE_NAMES[setup.state]} · payroll locks on the ${formatDayOrdinal(setup.payrollLockDay)}`,
            screen: 'CompanyForm',
            isDone: true,
        },
        {
            title: 'Add departments',
            subtitle: 'A manager sees only their own',
            screen: 'Departments',
            isDone: setup.hasDepartments,
            buttons: [
                { label: 'Add a department', icon: 'plus', screen: 'DepartmentForm' },
                IMPORT_BUTTON,
            ],
        },
        {
            title: 'Set leave types',
            subtitle: 'Yearly quota and carry-forward',
            screen: 'LeaveTypes',
            isDone: setup.hasLeaveTypes,
            buttons: [{ label: 'Add a leave type', icon: 'plus', screen: 'LeaveTypeForm' }],
        },
        {
            title: 'Add employees',
            subtitle: 'Job, bank details and salary',
            screen: 'Employees',
            isDone: setup.hasEmployees,
            buttons: [
                { label: 'Add an employee', icon: 'plus', screen: 'EmployeeForm' },
                IMPORT_BUTTON,
            ],
        },
        {
            title: 'Check statutory rates',
            subtitle: 'PF, ESI, professional tax and TDS',
            screen: 'RateTables',
            isDone: setup.hasDecidedRates,
            buttons: [
                {
                    label: 'Review changes in the law',
                    icon: 'balance-scale',
                    screen: 'RateUpdates',
                },
            ],
        },
        {
            title: 'Invite approvers',
            subtitle:
                threshold === undefined
                    ? 'Managers and leadership'
                    : `A leader approves pay above ${formatRupees(threshold)}`,
            screen: 'Users',
            isDone: setup.hasApprovers,
            buttons: [{ label: 'Invite someone', icon: 'user-plus', screen: 'UserForm' }],
        },
    ];
}
