// Builds, for any route, a request that succeeds in the sample company. Its fields come from the
// route's schema, and its record from the collection's POST route or else from its list.
// example-overrides.js holds what a schema cannot tell.
import { expect } from 'vitest';
import { listPathParameters, ROUTES, sendRequest } from '../support/routes.js';
import { FIELD_OVERRIDES, PRIOR_VERBS, RECORD_OVERRIDES } from './example-overrides.js';
import { PERMISSIONS } from './permissions.js';
import { buildValue, toJsonSchema } from './schema-values.js';

const FILE_FIELDS = ['fileKey', 'receiptKey'];

const findRoute = (name) => ROUTES.find((route) => route.name === name);
const getCollectionPath = (route) => route.path.split('/:')[0];

function listCommonValues({ sample, employee, cycle, leaveType, hr }) {
    return {
        companyId: sample.id,
        departmentId: employee.departmentId,
        employeeId: employee.id,
        subjectId: employee.id,
        lineId: employee.id,
        cycleId: cycle?.id,
        leaveTypeId: leaveType.id,
        ownerId: hr.user.id,
        assigneeId: hr.user.id,
        email: 'new.person@kaverilooms.example',
        ctcAnnual: 480_000,
        basicMonthly: 20_000,
        state: 'KA',
        financialYear: '2026-27',
        year: 2027,
        end: '2027-03-31',
    };
}

async function buildRequest(fixture, route, record = {}) {
    const values = { ...listCommonValues(fixture), version: record.version };
    const schema = route.body ?? route.query;
    const jsonSchema = schema && toJsonSchema(schema);
    for (const field of FILE_FIELDS.filter((name) => jsonSchema?.required?.includes(name))) {
        values[field] = (await fixture.hr.uploadFile(fixture.photo)).fileKey;
    }
    const { file = { name: 'photo.jpg', bytes: fixture.photo }, ...overrides } =
        (await FIELD_OVERRIDES[route.name]?.(withSender(fixture), record)) ?? {};
    const params = listPathParameters(route).map((name) => [
        name,
        record[name] ?? values[name] ?? buildValue(toJsonSchema(route.params[name])),
    ]);
    return {
        params: Object.fromEntries(params),
        [route.body ? 'body' : 'query']: schema && {
            ...buildValue(jsonSchema, values),
            ...overrides,
        },
        file: route.upload && file,
    };
}

function withSender(fixture) {
    return { ...fixture, sendExample: (name, record) => sendExample(fixture, name, record) };
}

async function findRecord(fixture, route) {
    const path = getCollectionPath(route);
    const getRecord = RECORD_OVERRIDES[route.name] ?? RECORD_OVERRIDES[path];
    if (getRecord) {
        return getRecord(withSender(fixture));
    }
    return findRoute(`POST ${path}`)
        ? sendExample(fixture, `POST ${path}`)
        : (await fixture.hr.get(path)).items[0];
}

async function prepareRecord(fixture, route) {
    if (!/:(id|fileKey)\b/.test(route.path) && !RECORD_OVERRIDES[route.name]) {
        return route.method === 'patch' ? fixture.hr.get(route.path) : undefined;
    }
    let record = await findRecord(fixture, route);
    for (const verb of PRIOR_VERBS[route.name] ?? []) {
        record = await sendExample(fixture, `POST ${getCollectionPath(route)}/:id/${verb}`, record);
    }
    return record;
}

/** Returns `{ client, request, record }`. Without `existingRecord`, it adds the records needed. */
export async function prepareExample(fixture, route, existingRecord) {
    const record = existingRecord ?? (await prepareRecord(fixture, route));
    const client = fixture.callers[PERMISSIONS[route.name][0]];
    return { client, record, request: await buildRequest(fixture, route, record) };
}

async function sendExample(fixture, name, record) {
    const route = findRoute(name);
    const { client, request } = await prepareExample(fixture, route, record);
    const { body } = await sendRequest(client, route, request);
    expect(body.error, `the example of ${name}: ${body.error?.message}`).toBeUndefined();
    return body;
}
