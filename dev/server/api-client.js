import { startSession } from '@mohar/server/areas/sign-in/sessions.service.js';
import { ACCESS_TOKEN, signToken, verifyToken } from '@mohar/server/areas/sign-in/tokens.js';
import { createContext } from '@mohar/server/platform/context.js';

/** A reply with an error status. It has the error's `status`, `code`, `fields` and `details`. */
class RequestFailure extends Error {
    constructor(requestLine, { status, body }) {
        super(body.error.message);
        Object.assign(this, body.error, { status, requestLine });
    }
}

async function readBody(response) {
    if (response.headers.get('Content-Type')?.includes('application/json')) {
        return response.json();
    }
    return Buffer.from(await response.arrayBuffer());
}

/**
 * `request` returns `{ status, headers, body }` for any status. The other methods return the body
 * (a Buffer for a download) and throw a RequestFailure for an error status.
 */
export function createApiClient(apiUrl, getAccessToken) {
    async function request(method, path, body, extraHeaders) {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(apiUrl + path, {
            method: method.toUpperCase(),
            headers: {
                ...(getAccessToken && { Authorization: `Bearer ${await getAccessToken()}` }),
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...extraHeaders,
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        return {
            status: response.status,
            headers: response.headers,
            body: await readBody(response),
        };
    }

    async function requestBody(method, path, body) {
        const response = await request(method, path, body);
        if (response.status >= 400) {
            throw new RequestFailure(`${method} ${path}`, response);
        }
        return response.body;
    }

    function get(path, query) {
        return requestBody('get', query ? `${path}?${new URLSearchParams(query)}` : path);
    }

    return {
        request,
        get,
        post: (path, body = {}) => requestBody('post', path, body),
        put: (path, body) => requestBody('put', path, body),
        patch: (path, body) => requestBody('patch', path, body),
        delete: (path) => requestBody('delete', path),

        /** POST <collectionPath>/<record.id>/<verb> with the record's version. */
        postVerb(collectionPath, record, verb, body) {
            return requestBody('post', `${collectionPath}/${record.id}/${verb}`, {
                version: record.version,
                ...body,
            });
        },

        /** Returns the items of every page. */
        async listAll(path, query) {
            const items = [];
            let cursor;
            do {
                const page = await get(path, { limit: 200, ...query, ...(cursor && { cursor }) });
                items.push(...page.items);
                cursor = page.nextCursor;
            } while (cursor);
            return items;
        },

        uploadFile(bytes, { path = '/files', fileName = 'file', ...fields } = {}) {
            const form = new FormData();
            Object.entries(fields).forEach(([name, value]) => form.append(name, value));
            form.append('file', new Blob([bytes]), fileName);
            return requestBody('post', path, form);
        },
    };
}

/** Starts a session without a code. Returns `{ accessToken, refreshToken, user }`. */
export function createSession({ services }, email) {
    return startSession(createContext(services, {}), { email });
}

/** Returns a signed-in client, with its `user`. It stays signed in when the clock is moved. */
export async function createUserClient(server, email) {
    const { accessToken, user } = await createSession(server, email);
    const claims = await verifyToken(server.services, ACCESS_TOKEN, accessToken);
    const getAccessToken = () => signToken(server.services, ACCESS_TOKEN, claims);
    return { ...createApiClient(server.apiUrl, getAccessToken), getAccessToken, user };
}
