import { listQuerySchema, versionSchema } from '@mohar/core/schemas/fields.js';
import { defineRoute } from './route.js';

/**
 * Declares the conventional routes of one resource. Each operation is optional, and is
 * `{ allow, call, ...other defineRoute options }`:
 *
 *   list    GET    /things             call(context, query)
 *   read    GET    /things/:id         call(context, id)
 *   create  POST   /things             call(context, body)
 *   edit    PATCH  /things/:id         call(context, { id, ...body })
 *   remove  DELETE /things/:id         call(context, id)
 *   verbs   POST   /things/:id/<verb>  call(context, { id, ...body }); each needs a `summary`
 *
 * `singular` includes its article: 'an office'. Declare a route such as /things/summary before these.
 */
export function defineResourceRoutes({ path, singular, plural, verbs = {}, ...operations }) {
    const recordPath = `${path}/:id`;
    const getId = ({ params }) => params.id;
    const getIdAndBody = ({ params, body }) => ({ ...body, ...params });
    const conventions = {
        list: {
            method: 'get',
            path,
            summary: `List ${plural}`,
            query: listQuerySchema,
            getArgument: ({ query }) => query,
        },
        read: { method: 'get', path: recordPath, summary: `Read ${singular}`, getArgument: getId },
        create: {
            method: 'post',
            path,
            summary: `Add ${singular}`,
            status: 201,
            getArgument: ({ body }) => body,
        },
        edit: {
            method: 'patch',
            path: recordPath,
            summary: `Change ${singular}`,
            getArgument: getIdAndBody,
        },
        remove: {
            method: 'delete',
            path: recordPath,
            summary: `Delete ${singular}`,
            getArgument: getId,
        },
    };
    const declarations = [
        ...Object.entries(operations).map(([name, options]) => ({
            ...conventions[name],
            ...options,
        })),
        ...Object.entries(verbs).map(([verb, options]) => ({
            method: 'post',
            path: `${recordPath}/${verb}`,
            body: versionSchema,
            getArgument: getIdAndBody,
            ...options,
        })),
    ];
    return declarations.map(({ call, getArgument, ...route }) =>
        defineRoute({ ...route, handler: (context, input) => call(context, getArgument(input)) }),
    );
}
