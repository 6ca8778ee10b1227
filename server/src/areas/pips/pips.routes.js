import { HR_AND_MANAGERS, STAFF_ROLES } from '@mohar/core/roles.js';
import { toPatchSchema, versionSchema } from '@mohar/core/schemas/fields.js';
import * as schemas from '@mohar/core/schemas/pips.js';
import { defineResourceRoutes } from '#platform/http/resource-routes.js';
import * as pips from './pips.service.js';

export const pipRoutes = defineResourceRoutes({
    path: '/pips',
    singular: 'a performance improvement plan',
    plural: 'performance improvement plans',
    list: { allow: STAFF_ROLES, query: schemas.pipListQuerySchema, call: pips.listPips },
    read: { allow: STAFF_ROLES, call: pips.getPip },
    create: { allow: HR_AND_MANAGERS, body: schemas.pipSchema, call: pips.createPip },
    edit: {
        allow: HR_AND_MANAGERS,
        body: toPatchSchema(schemas.pipTermsSchema),
        call: pips.editPip,
    },
    remove: { allow: HR_AND_MANAGERS, call: pips.deletePip },
    verbs: {
        'check-in': {
            summary: 'Record a check-in on a plan',
            allow: HR_AND_MANAGERS,
            body: versionSchema.extend(schemas.checkInSchema.shape),
            call: pips.addCheckIn,
        },
        extend: {
            summary: 'Extend a plan',
            allow: HR_AND_MANAGERS,
            body: versionSchema.extend(schemas.pipExtensionSchema.shape),
            call: pips.extendPip,
        },
        conclude: {
            summary: 'End a plan as passed or failed',
            allow: HR_AND_MANAGERS,
            body: versionSchema.extend(schemas.pipOutcomeSchema.shape),
            call: pips.concludePip,
        },
    },
});
