import { toMonth } from '@mohar/core/dates.js';
import { RATE_UPDATES } from '@mohar/core/rates/updates.js';
import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { runMonthSchema } from '@mohar/core/schemas/payroll.js';
import {
    applyRateUpdateSchema,
    declineRateUpdateSchema,
    rateTableChangesSchema,
    rateTableListQuerySchema,
    rateTableSchema,
    rateUpdateListQuerySchema,
} from '@mohar/core/schemas/rates.js';
import { z } from 'zod';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import { defineRoute } from '#platform/http/route.js';
import { loadRates } from './rates.service.js';
import * as tables from './tables.service.js';
import * as updates from './updates.service.js';

// A rate update's id is its key.
const params = { id: z.enum(RATE_UPDATES.map(({ key }) => key)) };

export const rateRoutes = [
    defineRoute({
        method: 'get',
        path: '/rates',
        summary: 'Read the rates in force in a month',
        allow: HR_AND_LEADERS,
        query: runMonthSchema.partial(),
        handler: (context, { query }) => loadRates(context, query.month ?? toMonth(context.today)),
    }),
    ...defineResourceRoutes({
        path: '/rate-tables',
        singular: 'a rate table',
        plural: 'rate tables',
        list: {
            allow: HR_AND_LEADERS,
            query: rateTableListQuerySchema,
            call: tables.listRateTables,
        },
        read: { allow: HR_AND_LEADERS, call: tables.getRateTable },
        create: { allow: HR_ONLY, body: rateTableSchema, call: tables.createRateTable },
        edit: { allow: HR_ONLY, body: rateTableChangesSchema, call: tables.editRateTable },
        remove: { allow: HR_ONLY, call: tables.deleteRateTable },
    }),
    ...defineResourceRoutes({
        path: '/rate-updates',
        singular: 'a rate update',
        plural: 'rate updates, each with its effect on the company',
        list: {
            allow: HR_AND_LEADERS,
            query: rateUpdateListQuerySchema,
            call: updates.listRateUpdates,
        },
        read: { allow: HR_AND_LEADERS, params, call: updates.getRateUpdate },
        verbs: {
            apply: {
                summary: 'Apply a rate update from the first unlocked run',
                allow: HR_ONLY,
                params,
                body: applyRateUpdateSchema,
                call: updates.applyRateUpdate,
            },
            decline: {
                summary: 'Keep the current rates',
                allow: HR_ONLY,
                params,
                body: declineRateUpdateSchema,
                call: updates.declineRateUpdate,
            },
        },
    }),
];
