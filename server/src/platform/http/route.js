import { ALL_ROLES } from '@mohar/core/roles.js';

/** `allow` for a route that needs no sign-in. Its handler opens its own transaction. */
export const PUBLIC = 'public';

/**
 * Declares a route. Validation, access, the write transaction and the API reference derive from it.
 *
 * @param {string} route.method 'get', 'post', 'put', 'patch' or 'delete'
 * @param {string} route.path under /api/v1
 * @param {string} route.summary one line for the API reference
 * @param {string[]|string} route.allow the roles that may call it, or PUBLIC
 * @param {object} [route.params] zod schema by path parameter; the default is a UUID
 * @param {object} [route.query] zod schema
 * @param {object} [route.body] zod schema
 * @param {object} [route.upload] `{ maxBytes }`: the request is multipart, with a part named `file`
 * @param {object} [route.rateLimit] see consumeRateLimit; counted by user, or by address if PUBLIC
 * @param {number|function} [route.status] the success status, or a function of the result
 * @param {boolean} [route.isReadOnly] marks a POST that changes nothing, such as a preview
 * @param {function} route.handler `(context, { params, query, body, file, userAgent })`. In its
 *     result, a field named `<name>Paise` is sent as `<name>` in rupees.
 */
export function defineRoute(route) {
    const { method, path, allow } = route;
    const namesRoles =
        Array.isArray(allow) && allow.length > 0 && allow.every((role) => ALL_ROLES.includes(role));
    if (allow !== PUBLIC && !namesRoles) {
        throw new Error(`Route ${method} ${path}: allow must be PUBLIC or a list of roles`);
    }
    return { status: method === 'delete' ? 204 : 200, isReadOnly: method === 'get', ...route };
}
