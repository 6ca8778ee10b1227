import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { companySchema, departmentSchema, officeSchema } from '@mohar/core/schemas/company.js';
import { toPatchSchema } from '@mohar/core/schemas/fields.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { editCompany, presentCompany } from './company.service.js';
import * as departments from './departments.service.js';
import * as offices from './offices.service.js';

export const companyRoutes = [
    defineRoute({
        method: 'get',
        path: '/company',
        summary: 'Read the company’s settings',
        allow: STAFF_ROLES,
        handler: (context) => presentCompany(context.company),
    }),
    defineRoute({
        method: 'patch',
        path: '/company',
        summary: 'Change the company’s settings',
        allow: HR_ONLY,
        body: toPatchSchema(companySchema),
        handler: (context, { body }) => editCompany(context, body),
    }),
    ...defineResourceRoutes({
        path: '/departments',
        singular: 'a department',
        plural: 'departments',
        list: { allow: STAFF_ROLES, call: departments.listDepartments },
        read: { allow: STAFF_ROLES, call: departments.getDepartment },
        create: { allow: HR_ONLY, body: departmentSchema, call: departments.createDepartment },
        edit: {
            allow: HR_ONLY,
            body: toPatchSchema(departmentSchema),
            call: departments.editDepartment,
        },
        remove: { allow: HR_ONLY, call: departments.deleteDepartment },
    }),
    ...defineResourceRoutes({
        path: '/offices',
        singular: 'an office',
        plural: 'offices',
        list: { allow: STAFF_ROLES, call: offices.listOffices },
        read: { allow: STAFF_ROLES, call: offices.getOffice },
        create: { allow: HR_ONLY, body: officeSchema, call: offices.createOffice },
        edit: { allow: HR_ONLY, body: toPatchSchema(officeSchema), call: offices.editOffice },
        remove: { allow: HR_ONLY, call: offices.deleteOffice },
    }),
];
