import { HR_ONLY, STAFF_ROLES } from '@mohar/core/roles.js';
import { holidayListQuerySchema, holidaySchema } from '@mohar/core/schemas/calendar.js';
import { toPatchSchema } from '@mohar/core/schemas/fields.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import * as holidays from './holidays.service.js';

export const holidayRoutes = defineResourceRoutes({
    path: '/holidays',
    singular: 'a holiday',
    plural: 'holidays',
    list: { allow: STAFF_ROLES, query: holidayListQuerySchema, call: holidays.listHolidays },
    read: { allow: STAFF_ROLES, call: holidays.getHoliday },
    create: { allow: HR_ONLY, body: holidaySchema, call: holidays.createHoliday },
    edit: { allow: HR_ONLY, body: toPatchSchema(holidaySchema), call: holidays.editHoliday },
    remove: { allow: HR_ONLY, call: holidays.deleteHoliday },
});
