// Plants a marker in every field of a case, and looks for it wherever a non-member could.
// The phone's storage is searched in test/journeys/harassment.journey.js, and the replies to other
// areas' successful writes in test/access/every-route.test.js.
import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { drawPhoto } from '../../../../dev/sample/drawings.js';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { buildValue, toJsonSchema } from '../../../../test/access/schema-values.js';
import {
    applySteps,
    CASES_PATH,
    enterCase,
    createCommittee,
    proposeMember,
    ROSTER_PATH,
} from '../../../../test/support/committee.js';
import { ROUTES, sendRequest, toText } from '../../../../test/support/routes.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

// Requests search for the prefix only, so a reply that echoes its query does not hold the marker.
const MARKER_PREFIX = 'zqxj';
const MARKER = `${MARKER_PREFIX}marker`;
const UNKNOWN_ID = randomUUID();
const DATE = '2027-01-18';
const CONCURRENT_REQUEST_COUNT = 8;
const QUERY = { from: DATE, to: DATE, date: DATE, month: '2027-01', year: 2027, limit: 200 };
const FIELD_VALUES = { email: 'probe@kaverilooms.example', financialYear: '2026-27', state: 'KA' };
// Fields that a schema's refinement requires.
const EXTRA_BODY_FIELDS = {
    'POST /auth/sign-in': { code: '00000000' },
    'POST /documents': { ownerId: UNKNOWN_ID },
};

const NON_MEMBER_KINDS = [
    'HR',
    'a manager',
    'a leader',
    'an external user with no seat',
    'a member who is a party',
    'a newer member',
    'a former member',
    'another company’s member',
];

const server = setUpTestServer({ hasOwnDatabase: true });
let company, committee, nonMembers, markedCase, photo;

async function insertMarker() {
    const { presiding, member, external, maleMember } = committee;
    const attachment = Buffer.concat([photo, Buffer.from(MARKER)]);
    const respondentEmployeeId = maleMember.employee.id;
    const texts = {
        complainantRef: MARKER,
        respondentRef: MARKER,
        complainantName: MARKER,
        respondentName: MARKER,
        summary: MARKER,
    };
    await company.sendEmployeeRequest({
        employeeId: (await company.addEmployee()).id,
        kind: 'complaint',
        payload: { summary: MARKER, respondentName: MARKER, respondentEmployeeId },
        attachment,
    });
    const newCase = await enterCase(presiding, { ...texts, respondentEmployeeId });
    const { fileKey } = await presiding.uploadFile(attachment, {
        path: `${CASES_PATH}/${newCase.id}/files`,
        fileName: `${MARKER}.jpg`,
    });
    const attendeeIds = [presiding, member, external].map(({ user }) => user.id);
    const reportedCase = await applySteps(presiding, newCase, [
        ['add-evidence', { title: MARKER, fileKey }],
        ['add-relief', { kind: 'other', note: MARKER }],
        ['start-inquiry', { noticeSentOn: DATE }],
        ['record-reply', { repliedOn: DATE, reply: MARKER }],
        ['add-hearing', { title: MARKER, date: DATE, time: '10:00' }],
        [
            'record-minutes',
            ({ hearings }) => ({ hearingId: hearings[0].id, attendeeIds, notes: MARKER }),
        ],
        [
            'issue-report',
            { outcome: 'proved', findings: MARKER, recommendation: MARKER, reportIssuedOn: DATE },
        ],
    ]);
    // With an Idempotency-Key, the server also stores the reply, which holds the whole case.
    const closure = {
        version: reportedCase.version,
        actionTaken: 'other',
        closingNote: MARKER,
        closedOn: DATE,
    };
    const reply = await presiding.request('post', `${CASES_PATH}/${newCase.id}/close`, closure, {
        'Idempotency-Key': UNKNOWN_ID,
    });
    return reply.body;
}

const confirmChange = (seat) => committee.presiding.postVerb(ROSTER_PATH, seat, 'confirm');

beforeAll(async () => {
    photo = await drawPhoto({ title: 'Messages' });
    company = await server.createCompany();
    committee = await createCommittee(company);
    const formerMember = await company.addUser('manager');
    const newerMember = await company.addUser('hr');
    const formerSeat = await confirmChange(await proposeMember(company, formerMember));
    markedCase = await insertMarker();
    await confirmChange(await company.hr.postVerb(ROSTER_PATH, formerSeat, 'remove'));
    await confirmChange(await proposeMember(company, newerMember));
    await company.hr.post('/audits', { kind: 'compliance' });
    await company.runScheduledTasks();
    const otherCompany = await server.createCompany();
    await proposeMember(otherCompany, otherCompany.hr, 'presiding');
    nonMembers = {
        HR: await company.addUser('hr'),
        'a manager': await company.addUser('manager'),
        'a leader': await company.addUser('leader'),
        'an external user with no seat': await company.addUser('external'),
        'a member who is a party': committee.maleMember,
        'a newer member': newerMember,
        'a former member': formerMember,
        'another company’s member': otherCompany.hr,
    };
});

const buildExample = (schema) => schema && buildValue(toJsonSchema(schema), FIELD_VALUES);

/** Fills the route's `:fileKey` with `fileKey`, and its other id parameters with `id`. */
function buildProbe(route, { id, fileKey = id, q }) {
    const typedParams = Object.entries(route.params ?? {}).map(([name, schema]) => [
        name,
        FIELD_VALUES[name] ?? buildExample(schema),
    ]);
    return {
        params: { ...Object.fromEntries(typedParams), id, fileKey },
        query: { ...buildExample(route.query), ...QUERY, q },
        body: route.body && { ...buildExample(route.body), ...EXTRA_BODY_FIELDS[route.name] },
        file: route.upload && { name: 'photo.jpg', bytes: photo },
    };
}

async function callRoute(client, route, values) {
    const { status, body } = await sendRequest(client, route, buildProbe(route, values));
    return `${route.name} ${status} ${toText(body)}`;
}

/** Returns the replies to `route` that are about the case, its respondent, or a search for it. */
async function probeRoute(client, route) {
    const caseIds = { id: markedCase.id, fileKey: markedCase.evidence[0].fileKey };
    const replies = [await callRoute(client, route, caseIds)];
    if (!route.allow.includes(client.user.role)) {
        return replies;
    }
    const hasIdParameter = /:(id|fileKey|\w+Id)\b/.test(route.path);
    if (hasIdParameter) {
        expect(replies[0]).toBe(await callRoute(client, route, { id: UNKNOWN_ID }));
    }
    if (hasIdParameter && route.method === 'get') {
        replies.push(await callRoute(client, route, { id: markedCase.respondent.id }));
    }
    if (route.query) {
        replies.push(await callRoute(client, route, { ...caseIds, q: MARKER_PREFIX }));
    }
    return replies;
}

const listLeaks = (texts, secrets) =>
    texts.filter((text) => secrets.some((secret) => text.includes(secret)));
const listCaseSecrets = () => [MARKER, markedCase.number, markedCase.id];

test('a member of the case finds the marker in its text and its evidence', async () => {
    const { member } = committee;
    expect((await member.get(CASES_PATH, { q: MARKER_PREFIX })).items).toHaveLength(2);
    expect(toText(await member.get(`/files/${markedCase.evidence[0].fileKey}`))).toContain(MARKER);
});

describe('the audit log', () => {
    test('shows HR only that a restricted action happened', async () => {
        const entries = (await company.hr.listAll('/audit-log')).filter(
            (entry) => entry.isRestricted,
        );
        const distinctEntries = new Set(
            entries.map(
                ({ summary, action, actorId, entityId }) =>
                    `${summary} ${action} ${actorId} ${entityId}`,
            ),
        );
        expect([...distinctEntries]).toEqual(['restricted restricted null null']);
    });

    test('has no filter that selects a restricted entry', async () => {
        const filters = [
            { actorId: committee.presiding.user.id },
            { entityId: markedCase.id },
            { employeeId: markedCase.respondent.id },
            { entity: 'harassmentCase' },
            { action: 'issueReport' },
            { q: markedCase.number },
        ];
        for (const filter of filters) {
            const entries = await company.hr.listAll('/audit-log', filter);
            expect(entries.filter((entry) => entry.isRestricted)).toEqual([]);
        }
    });
});

test('every probe passes its route’s schemas, and so reaches the handler', () => {
    const refusedRoutes = ROUTES.filter((route) => {
        const { query, body } = buildProbe(route, { id: UNKNOWN_ID });
        return route.query?.safeParse(query).error || route.body?.safeParse(body).error;
    });
    expect(refusedRoutes.map(({ name }) => name)).toEqual([]);
});

test.each(NON_MEMBER_KINDS)('no route gives the case away to %s', async (kind) => {
    const isSignOut = (route) => route.path.includes('sign-out');
    const batches = splitIntoChunks(
        ROUTES.filter((route) => !isSignOut(route)),
        CONCURRENT_REQUEST_COUNT,
    );
    const client = nonMembers[kind];
    const replies = [];
    for (const batch of batches) {
        replies.push(
            ...(await Promise.all(batch.map((route) => probeRoute(client, route)))).flat(),
        );
    }
    expect(await client.get('/me')).toMatchObject({ id: client.user.id });
    for (const route of ROUTES.filter(isSignOut)) {
        replies.push(await callRoute(client, route, markedCase));
    }
    expect(listLeaks(replies, listCaseSecrets())).toEqual([]);
});

test('no mail and no log line holds anything of the case', async () => {
    await waitUntil(
        async () =>
            !(await server.db('graphileWorker.jobs').where({ taskIdentifier: 'sendMail' }).first()),
    );
    const texts = [...server.mailbox.messages.map(toText), ...server.logLines];
    expect(listLeaks(texts, listCaseSecrets())).toEqual([]);
});

test('a dump of the database does not hold the marker', async () => {
    const { rows: tables } = await server.db.raw(
        `select format('%I.%I', schemaname, tablename) as name from pg_tables
         where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    const texts = [];
    for (const { name } of tables) {
        const { rows } = await server.db.raw(`select cast(dumped as text) from ${name} dumped`);
        texts.push(...rows.map(({ dumped }) => `${name} ${dumped}`));
    }
    expect(listLeaks(texts, ['Lakshmi Narayan'])).not.toEqual([]);
    expect(
        listLeaks(texts, [MARKER, Buffer.from(MARKER).toString('hex'), markedCase.number]),
    ).toEqual([]);
});
