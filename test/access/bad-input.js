// Derives bad requests from a route's schema, by replacing one value of a valid request at a time.
import { buildValue, toJsonSchema, unwrapNode } from './schema-values.js';

const UNKNOWN_ID = '01900000-0000-7000-8000-000000000000';
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [[null]], {}, { toString: 1 }];
const BAD_TEXTS = [
    '',
    ' ',
    'a\0b',
    '\ud800',
    "'; select 1 --",
    '%_\\ ? :id $1',
    '=1+1',
    'a\r\nBcc: b',
    '__proto__',
    'constructor',
    '😀ಕ‮',
];
const BAD_NUMBERS = [0, -1, 0.001, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308];
const BAD_DATES = [
    '2027-02-30',
    '2027-13-01',
    '0000-01-01',
    '1900-01-01',
    '2000-02-29',
    '2099-12-31',
    '9999-12-31',
];
// Months, financial years and times of day.
const BAD_PERIODS = [
    '2000-01',
    '2099-12',
    '2027-13',
    '2099-00',
    '2026-28',
    '00:00',
    '23:59',
    '24:00',
];
const BAD_CURSORS = ['text', '-1', '9'.repeat(30), '2027-02-30', UNKNOWN_ID].flatMap((value) =>
    [1, 2, 3, 4].map((count) =>
        Buffer.from(Array(count).fill(value).join('\0')).toString('base64url'),
    ),
);
const BAD_PATH_SEGMENTS = [
    UNKNOWN_ID,
    'text',
    '%00',
    '%E0%A4',
    '-1',
    '9'.repeat(30),
    '2000-01',
    '2099-00',
    'constructor',
];
const UNBOUNDED_TEXT_LENGTH = 10_000;
const UNBOUNDED_ITEM_COUNT = 5_000;

function listBadTexts({ format, pattern, maxLength = UNBOUNDED_TEXT_LENGTH }) {
    const textsByFormat = {
        date: BAD_DATES,
        'date-time': BAD_DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59Z`]),
        uuid: [UNKNOWN_ID],
    };
    const longTexts = [
        'ಕ'.repeat(Math.min(maxLength, 1_000)),
        'x'.repeat(maxLength),
        'x'.repeat(maxLength + 1),
    ];
    return textsByFormat[format] ?? [...BAD_TEXTS, ...longTexts, ...(pattern ? BAD_PERIODS : [])];
}

function listEdgeValues(node, validValue) {
    if (node.enum) {
        return [...node.enum.slice(0, 12), 'constructor'];
    }
    switch (node.type) {
        case 'object':
        case 'boolean':
            return [false];
        case 'array': {
            const count = node.maxItems ?? UNBOUNDED_ITEM_COUNT;
            return [2, count, count + 1].map((length) => Array(length).fill(validValue[0]));
        }
        case 'integer':
        case 'number':
            return [...BAD_NUMBERS, node.minimum ?? 1, node.maximum ?? 1];
        default:
            return listBadTexts(node);
    }
}

function listChildNodes(node) {
    if (node.type === 'array') {
        return [[0, node.items]];
    }
    const recordKey = node.propertyNames && buildValue(node.propertyNames);
    return recordKey
        ? [[recordKey, node.additionalProperties]]
        : Object.entries(node.properties ?? {});
}

/** Yields `{ path, badValue, value }`, where `value` is `current` with `badValue` at `path`. */
function* mutateValue(schemaNode, current, path, findForeignId) {
    const node = unwrapNode(schemaNode);
    const validValue = current ?? buildValue(node);
    const edgeValues = path === 'query.cursor' ? BAD_CURSORS : listEdgeValues(node, validValue);
    const wrongTypes = path.startsWith('query')
        ? [undefined, '', 'text', 'a\0b', ['a', 'b']]
        : WRONG_TYPES;
    for (const badValue of [...wrongTypes, ...edgeValues]) {
        yield { path, badValue, value: badValue };
    }
    // A list item's own `id` refers to no record: an unknown one marks the item as new.
    if (node.format === 'uuid' && !path.endsWith('.0.id')) {
        const foreignId = findForeignId(path);
        yield { path, badValue: foreignId, value: foreignId, isForeignId: true };
    }
    for (const [key, childNode] of listChildNodes(node)) {
        for (const mutation of mutateValue(
            childNode,
            validValue[key],
            `${path}.${key}`,
            findForeignId,
        )) {
            const copy = Array.isArray(validValue) ? [...validValue] : { ...validValue };
            copy[key] = mutation.value;
            yield { ...mutation, value: copy };
        }
    }
}

function* mutateFields(route, request, findForeignId) {
    for (const part of ['query', 'body'].filter((name) => route[name])) {
        const isJson = part === 'body' && !route.upload;
        // A multipart field is text, as a query parameter is.
        const root = isJson ? 'body' : 'query';
        for (const { value, ...mutation } of mutateValue(
            toJsonSchema(route[part]),
            request[part],
            root,
            findForeignId,
        )) {
            if (isJson || mutation.path !== root) {
                yield { ...mutation, request: { ...request, [part]: value } };
            }
        }
    }
}

function replaceValues(request, part, key, badValues) {
    return badValues.map((badValue) => ({
        path: `${part}.${key}`,
        badValue,
        request: { ...request, [part]: { ...request[part], [key]: badValue } },
    }));
}

function listBadUploads(request) {
    const { bytes } = request.file;
    return [
        ...replaceValues(request, 'file', 'bytes', [
            Buffer.alloc(0),
            Buffer.alloc(64),
            bytes.subarray(0, 40),
            Buffer.from('PK\x03\x04'),
        ]),
        ...replaceValues(request, 'file', 'name', [
            ...BAD_TEXTS,
            '../photo.jpg',
            'x'.repeat(5_000),
        ]),
    ];
}

/** Returns `[{ path, badValue, isForeignId, request }]`. Some are extreme but valid, and may succeed. */
export function listBadRequests(route, request, findForeignId) {
    return [
        ...Object.keys(request.params).flatMap((name) =>
            replaceValues(request, 'params', name, [...BAD_PATH_SEGMENTS, findForeignId(name)]),
        ),
        ...mutateFields(route, request, findForeignId),
        ...(route.upload ? listBadUploads(request) : []),
    ];
}

/** Returns requests that are past a limit of size or nesting, each with its `expectedStatus`. */
export function listOversizedRequests(route, request) {
    const expectStatus = (expectedStatus, ...replacement) => ({
        ...replaceValues(request, ...replacement)[0],
        expectedStatus,
    });
    if (route.upload) {
        return [expectStatus(413, 'file', 'bytes', [Buffer.alloc(route.upload.maxBytes + 1)])];
    }
    if (!route.body) {
        return [];
    }
    return [
        expectStatus(413, 'body', 'padding', ['x'.repeat(1024 * 1024)]),
        expectStatus(400, 'body', 'padding', [JSON.parse('['.repeat(1_000) + ']'.repeat(1_000))]),
    ];
}
