import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import {
    correctionSchema,
    dayListQuerySchema,
    departmentMonthQuerySchema,
    employeeMonthQuerySchema,
} from '@mohar/core/schemas/attendance.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { listUnexplainedAbsences } from './absences.service.js';
import { correctDay } from './corrections.service.js';
import { getTrend } from './counts.service.js';
import { getDay, getEmployeeMonth, listDay } from './days.service.js';
import { exportMusterRoll } from './muster-roll.service.js';

export const attendanceRoutes = [
    defineRoute({
        method: 'get',
        path: '/attendance/trend',
        summary: 'Read a month’s attendance by day and by department',
        allow: STAFF_ROLES,
        query: departmentMonthQuerySchema,
        handler: (context, { query }) => getTrend(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/attendance/absences',
        summary: 'List the people with unexplained absences in a month',
        allow: STAFF_ROLES,
        query: departmentMonthQuerySchema,
        handler: (context, { query }) => listUnexplainedAbsences(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/attendance/muster-roll',
        summary: 'Download a month’s muster roll as a spreadsheet',
        allow: STAFF_ROLES,
        query: departmentMonthQuerySchema.pick({ month: true, departmentId: true }),
        handler: (context, { query }) => exportMusterRoll(context, query),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/attendance',
        summary: 'Read an employee’s attendance for a month',
        allow: STAFF_ROLES,
        query: employeeMonthQuerySchema,
        handler: (context, { params, query }) => getEmployeeMonth(context, params.id, query.month),
    }),
    ...defineResourceRoutes({
        path: '/attendance',
        singular: 'an attendance record, with its punches',
        plural: 'a day’s attendance, by department',
        list: { allow: STAFF_ROLES, query: dayListQuerySchema, call: listDay },
        read: { allow: STAFF_ROLES, call: getDay },
        verbs: {
            correct: {
                summary: 'Correct, add or remove a punch time',
                allow: HR_ONLY,
                body: correctionSchema,
                call: correctDay,
            },
        },
    }),
];
