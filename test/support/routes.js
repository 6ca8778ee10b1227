import { areas } from '@mohar/server/areas/index.js';
import { unzipSync } from 'fflate';

const PATH_PARAMETER = /:(\w+)/g;

/** Every declared route, each with a `name` such as 'GET /loans/:id'. */
export const ROUTES = areas
    .flatMap((area) => area.routes ?? [])
    .map((route) => ({ ...route, name: `${route.method.toUpperCase()} ${route.path}` }));

export function listPathParameters(route) {
    return [...route.path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
}

/** A parameter that `params` does not name takes `params.id`. */
function fillPath(route, params) {
    return route.path.replace(PATH_PARAMETER, (_, name) => params[name] ?? params.id);
}

/** Returns a reply's body as searchable text. A ZIP or an .xlsx is unpacked. */
export function toText(body) {
    if (!Buffer.isBuffer(body)) {
        return JSON.stringify(body);
    }
    const isZip = body.toString('latin1', 0, 2) === 'PK';
    return Buffer.concat(isZip ? Object.values(unzipSync(body)) : [body]).toString();
}

function toFormData({ body = {}, file }) {
    const form = new FormData();
    Object.entries(body).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([file.bytes]), file.name);
    return form;
}

/** Sends `request` (`{ params, query, body, file }`) to `route`, and returns the reply. */
export function sendRequest(client, route, request) {
    const query = Object.entries(request.query ?? {}).flatMap(([name, value]) =>
        value === undefined ? [] : [value].flat().map((item) => [name, item]),
    );
    return client.request(
        route.method,
        `${fillPath(route, request.params)}?${new URLSearchParams(query)}`,
        request.file ? toFormData(request) : request.body,
    );
}
