import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import {
    employeeExitSchema,
    employeeListQuerySchema,
    employeeProfileSchema,
    newEmployeeSchema,
    salarySchema,
} from '@mohar/core/schemas/employees.js';
import { toPatchSchema } from '@mohar/core/schemas/fields.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import * as employees from './employees.service.js';

export const employeeRoutes = defineResourceRoutes({
    path: '/employees',
    singular: 'an employee',
    plural: 'employees',
    list: { allow: STAFF_ROLES, query: employeeListQuerySchema, call: employees.listEmployees },
    read: { allow: STAFF_ROLES, call: employees.getEmployee },
    create: { allow: HR_ONLY, body: newEmployeeSchema, call: employees.createEmployee },
    edit: {
        allow: HR_ONLY,
        body: toPatchSchema(employeeProfileSchema),
        call: employees.editEmployee,
    },
    remove: { allow: HR_ONLY, call: employees.deleteEmployee },
    verbs: {
        activate: {
            summary: 'Make a draft employee active',
            allow: HR_ONLY,
            call: employees.activateEmployee,
        },
        exit: {
            summary: 'Record an employee’s exit',
            allow: HR_ONLY,
            body: employeeExitSchema,
            call: employees.exitEmployee,
        },
        salaries: {
            summary: 'Add a dated salary',
            allow: HR_ONLY,
            body: salarySchema,
            status: 201,
            call: employees.reviseSalary,
        },
    },
});
