import { getMonthEnd, getMonthStart, toYear } from '@mohar/core/dates.js';
import { sumEntries } from '@mohar/core/leave/account.js';
import { whereHasStatus } from '#areas/employees/directory.service.js';
import { loadAccounts } from '#areas/leave/ledger.service.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { selectFrom } from '#platform/database/queries.js';
import { defineColumns, defineEmployeeList, formatEnum, selectRelated } from '../columns.js';

const EMPLOYEES_PER_BATCH = 200;

async function* readLeaveBalances(context) {
    const year = toYear(context.today);
    const query = selectFrom(context, 'employees')
        .modify(whereHasStatus, context, 'current')
        .select('id', 'code', 'name');
    for await (const employees of fetchInBatches(query, ['name', 'id'], EMPLOYEES_PER_BATCH)) {
        const { listAccounts } = await loadAccounts(
            context,
            employees.map(({ id }) => id),
        );
        yield employees.flatMap((employee) =>
            listAccounts(employee.id).map((account) => ({
                ...employee,
                year,
                typeName: account.leaveType.name,
                taken: Math.abs(sumEntries(account, year, 'taken')),
                balance: sumEntries(account, year),
            })),
        );
    }
}

export const TIME_LISTS = {
    leaveRequests: defineEmployeeList(
        'leaveRequests',
        {
            'Leave type': 'typeName',
            From: 'from',
            To: 'to',
            Days: 'days',
            'Unpaid days': 'unpaidDays',
            Status: formatEnum('status'),
            Note: 'note',
            'Decided by': 'deciderName',
            Reason: 'reason',
        },
        {
            keyColumns: ['from', 'id'],
            extendQuery: (query) =>
                query
                    .modify(selectRelated, 'typeName', {
                        table: 'leaveTypes',
                        foreignKey: 'leaveRequests.leaveTypeId',
                    })
                    .modify(selectRelated, 'deciderName', {
                        table: 'users',
                        foreignKey: 'leaveRequests.decidedBy',
                    }),
        },
    ),
    leaveBalances: {
        readRows: readLeaveBalances,
        columns: defineColumns({
            'Employee code': 'code',
            Name: 'name',
            Year: 'year',
            'Leave type': 'typeName',
            Taken: 'taken',
            Balance: 'balance',
        }),
    },
    leaveTypes: {
        selectRows: (context) => selectFrom(context, 'leaveTypes').select('*'),
        sortColumns: ['name'],
        columns: defineColumns({
            'Leave type': 'name',
            Paid: 'paid',
            'Days a year': 'annualQuota',
            Granted: formatEnum('accrual'),
            'Carry forward up to': 'carryForwardMax',
            Encashable: 'encashable',
        }),
    },
    holidays: {
        selectRows: (context) =>
            selectFrom(context, 'holidays').select('*').modify(selectRelated, 'officeName', {
                table: 'offices',
                foreignKey: 'holidays.officeId',
            }),
        sortColumns: ['date', 'id'],
        columns: defineColumns({ Date: 'date', Holiday: 'name', Office: 'officeName' }),
    },
    attendance: defineEmployeeList(
        'attendanceRecords',
        {
            Date: 'date',
            In: 'inAt',
            Out: 'outAt',
            Late: 'isLate',
            'Outside the geofence': 'isOutside',
            'Leave days': 'leaveDays',
            'Reason for correction': ({ corrections }) => corrections.at(-1)?.reason,
        },
        {
            keyColumns: ['date', 'employeeId'],
            extendQuery: (query, { month }) =>
                month && query.whereBetween('date', [getMonthStart(month), getMonthEnd(month)]),
        },
    ),
};
