import { HR_AND_LEADERS, HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import * as schemas from '@mohar/core/schemas/employees.js';
import { reasonSchema, versionSchema } from '@mohar/core/schemas/fields.js';
import { z } from 'zod';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { listEmployees } from './employees.queries.js';
import * as employees from './employees.service.js';
import * as employment from './employment.service.js';
import * as salaries from './salaries.service.js';

const resourceRoutes = defineResourceRoutes({
    path: '/employees',
    singular: 'an employee',
    plural: 'employees',
    list: { allow: STAFF_ROLES, query: schemas.employeeListQuerySchema, call: listEmployees },
    create: { allow: HR_ONLY, body: schemas.newEmployeeSchema, call: employees.createEmployee },
    edit: { allow: HR_ONLY, body: schemas.employeePatchSchema, call: employees.editEmployee },
    remove: { allow: HR_ONLY, call: employment.deleteEmployee },
    verbs: {
        activate: {
            summary: 'Make a draft employee active',
            allow: HR_ONLY,
            call: employment.activateEmployee,
        },
        transfer: {
            summary: 'Move an employee to another department, office or manager',
            allow: HR_ONLY,
            body: versionSchema.extend(schemas.employeeTransferSchema.shape),
            call: employment.transferEmployee,
        },
        exit: {
            summary: 'Record an employee’s exit',
            allow: HR_ONLY,
            body: versionSchema.extend(schemas.employeeExitSchema.shape),
            call: employment.exitEmployee,
        },
        'withdraw-exit': {
            summary: 'Undo an exit whose month is not locked',
            allow: HR_ONLY,
            body: reasonSchema,
            call: employment.withdrawExit,
        },
        rehire: {
            summary: 'Start a new employment for someone who left',
            allow: HR_ONLY,
            body: versionSchema.extend(schemas.employeeRehireSchema.shape),
            call: employment.rehireEmployee,
        },
        salaries: {
            summary: 'Add a dated salary',
            allow: HR_ONLY,
            body: schemas.salarySchema,
            status: 201,
            call: salaries.reviseSalary,
        },
    },
});

export const employeeRoutes = [
    ...resourceRoutes,
    defineRoute({
        method: 'get',
        path: '/employees/:id',
        summary: 'Read an employee; logged unless masked',
        allow: STAFF_ROLES,
        query: schemas.employeeQuerySchema,
        handler: (context, { params, query }) =>
            employees.readEmployee(context, { ...params, ...query }),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/identifiers/:field',
        summary: 'Reveal a bank or ID number, and log it',
        allow: HR_AND_LEADERS,
        params: { field: z.enum(Object.keys(schemas.SECRET_IDENTIFIER_LABELS)) },
        handler: (context, { params }) => employees.revealIdentifier(context, params),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/salaries',
        summary: 'List an employee’s salaries, newest first',
        allow: HR_AND_LEADERS,
        handler: (context, { params }) => salaries.listSalaries(context, params.id),
    }),
    defineRoute({
        method: 'delete',
        path: '/employees/:id/salaries/:salaryId',
        summary: 'Delete a revision that no locked run has paid',
        allow: HR_ONLY,
        handler: (context, { params }) => salaries.deleteSalary(context, params),
    }),
    defineRoute({
        method: 'post',
        path: '/salary-previews',
        summary: 'Work out a salary’s gross and take-home without saving it',
        allow: HR_ONLY,
        isReadOnly: true,
        body: schemas.salaryPreviewSchema,
        handler: (context, { body }) => salaries.previewSalary(context, body),
    }),
];
