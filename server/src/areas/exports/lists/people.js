import { EMPLOYEE_FIELDS } from '@mohar/core/imports/employee-fields.js';
import { ROLE_LABELS } from '@mohar/core/roles.js';
import { EXIT_KIND_LABELS, SALARY_FIELDS } from '@mohar/core/schemas/employees.js';
import { selectAppraisals } from '#areas/performance/appraisals.service.js';
import { selectFrom } from '#platform/database/queries.js';
import {
    defineColumns,
    defineEmployeeList,
    formatEnum,
    formatState,
    selectRelated,
} from '../columns.js';

const EMPLOYEE_SOURCES = {
    gender: formatEnum('gender'),
    status: formatEnum('status'),
    state: formatState,
    exitKind: ({ exitKind }) => EXIT_KIND_LABELS[exitKind],
    department: 'departmentName',
    office: 'officeName',
    ...Object.fromEntries(SALARY_FIELDS.map((field) => [field, `${field}Paise`])),
};

// The template's columns, so that the sheet imports again.
const employees = {
    selectRows: (context) =>
        selectFrom(context, 'employees')
            .joinRaw(
                `left join lateral (
                    select ctc_annual_paise, basic_monthly_paise, hra_monthly_paise,
                        allowance_monthly_paise
                    from salaries
                    where company_id = employees.company_id and employee_id = employees.id
                        and effective_from <= greatest(join_date, least(last_day, cast(? as date)))
                    order by effective_from desc limit 1
                ) salary on true`,
                [context.today],
            )
            .select('employees.*', 'salary.*')
            .modify(selectRelated, 'departmentName', {
                table: 'departments',
                foreignKey: 'employees.departmentId',
            })
            .modify(selectRelated, 'officeName', {
                table: 'offices',
                foreignKey: 'employees.officeId',
            })
            .modify(selectRelated, 'manager', {
                table: 'employees',
                foreignKey: 'employees.managerId',
                column: 'code',
            }),
    sortColumns: ['employees.name', 'employees.id'],
    columns: defineColumns(
        Object.fromEntries(
            Object.entries(EMPLOYEE_FIELDS)
                .filter(([, field]) => field.example)
                .map(([name, { label }]) => [label, EMPLOYEE_SOURCES[name] ?? name]),
        ),
    ),
};

const selectCycleName = (query, table) =>
    query.modify(selectRelated, 'cycleName', {
        table: 'performanceCycles',
        foreignKey: `${table}.cycleId`,
    });

export const PEOPLE_LISTS = {
    employees,
    departments: {
        selectRows: (context) =>
            selectFrom(context, 'departments').select('name').modify(selectRelated, 'headName', {
                table: 'users',
                foreignKey: 'departments.headUserId',
            }),
        sortColumns: ['name'],
        columns: defineColumns({ Department: 'name', Head: 'headName' }),
    },
    offices: {
        selectRows: (context) => selectFrom(context, 'offices').select('*'),
        sortColumns: ['name'],
        columns: defineColumns({
            Office: 'name',
            State: formatState,
            Latitude: 'lat',
            Longitude: 'lng',
            'Late after': 'lateAfter',
            'Geofence in metres': 'geofenceRadiusMetres',
        }),
    },
    users: {
        selectRows: (context) =>
            selectFrom(context, 'users')
                .whereNull('erasedAt')
                .select('*')
                .modify(selectRelated, 'departmentName', {
                    table: 'departments',
                    foreignKey: 'users.departmentId',
                }),
        sortColumns: ['name', 'id'],
        columns: defineColumns({
            Name: 'name',
            'E-mail': 'email',
            Role: ({ role }) => ROLE_LABELS[role],
            Department: 'departmentName',
            Status: formatEnum('status'),
        }),
    },
    documents: {
        selectRows: (context) =>
            selectFrom(context, 'documents')
                .select('*')
                .modify(selectRelated, 'employeeName', {
                    table: 'employees',
                    foreignKey: 'documents.employeeId',
                })
                .modify(selectRelated, 'code', {
                    table: 'employees',
                    foreignKey: 'documents.employeeId',
                    column: 'code',
                }),
        sortColumns: ['title', 'id'],
        columns: defineColumns({
            Title: 'title',
            'Employee code': 'code',
            Name: 'employeeName',
            'Expires on': 'expiresOn',
            'Employee can see it': 'isEmployeeFacing',
            'Manager can see it': 'isSharedWithManager',
            Added: 'createdAt',
            'File in the company export': 'fileKey',
        }),
    },
    policies: {
        selectRows: (context) =>
            selectFrom(context, 'policies').select('title', 'status', 'edition', 'publishedAt'),
        sortColumns: ['title', 'id'],
        columns: defineColumns({
            Policy: 'title',
            Status: formatEnum('status'),
            Version: 'edition',
            Published: 'publishedAt',
        }),
    },
    policyAcks: defineEmployeeList(
        'policyAcks',
        { Policy: 'title', Version: 'edition', Acknowledged: 'acknowledgedAt' },
        {
            keyColumns: ['employeeId', 'policyId', 'edition'],
            extendQuery: (query) =>
                selectRelated(query, 'title', {
                    table: 'policies',
                    foreignKey: 'policyAcks.policyId',
                    column: 'title',
                }),
        },
    ),
    goals: defineEmployeeList(
        'goals',
        {
            Cycle: 'cycleName',
            Objective: 'objective',
            'Key results': ({ keyResults }) =>
                keyResults.map(({ text, progressPct }) => `${text} (${progressPct}%)`).join('; '),
            Weight: 'weight',
        },
        { extendQuery: (query) => selectCycleName(query, 'goals') },
    ),
    appraisals: {
        ...defineEmployeeList('appraisals', {
            Cycle: 'cycleName',
            Rating: 'rating',
            Comment: 'comment',
            Status: formatEnum('status'),
            'Appraised by': 'appraisedByName',
        }),
        selectRows: (context) => selectCycleName(selectAppraisals(context), 'appraisals'),
    },
};
