import { beforeAll, describe, expect, test } from 'vitest';
import { drawPhoto } from '../../../../dev/sample/drawings.js';
import {
    applySteps,
    CASES_PATH,
    enterCase,
    createCommittee,
} from '../../../../test/support/committee.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, presiding, member, maleMember, external;

beforeAll(async () => {
    company = await server.createCompany();
    ({ presiding, member, maleMember, external } = await createCommittee(company));
});

const getCase = (client, { id }) => client.get(`${CASES_PATH}/${id}`);

async function scheduleHearing() {
    return applySteps(presiding, await enterCase(presiding), [
        ['start-inquiry', { noticeSentOn: '2026-11-23' }],
        ['add-hearing', { title: 'Complainant heard', date: '2026-12-09', time: '15:00' }],
    ]);
}

function recordMinutes(harassmentCase, attendees) {
    return presiding.postVerb(CASES_PATH, harassmentCase, 'record-minutes', {
        hearingId: harassmentCase.hearings[0].id,
        attendeeIds: attendees.map((client) => client.user.id),
        notes: 'She gave her account.',
    });
}

const REPORT = {
    outcome: 'proved',
    findings: 'The messages were sent.',
    recommendation: 'A written warning.',
    reportIssuedOn: '2027-01-11',
};

describe('an inquiry', () => {
    test('is due 90 days after filing', async () => {
        expect(await enterCase(external)).toMatchObject({
            status: 'received',
            dueBy: '2027-02-16',
        });
    });

    test('cannot gain time by moving its filing past its start', async () => {
        const { id, version } = await scheduleHearing();
        const edit = presiding.patch(`${CASES_PATH}/${id}`, { version, filedOn: '2027-01-18' });
        await expect(edit).rejects.toHaveProperty('fields.filedOn');
    });

    test('cannot be entered by a non-member', async () => {
        await expect(enterCase(company.hr)).rejects.toMatchObject({ status: 403 });
    });

    test('refuses minutes without the presiding member', async () => {
        const minutes = recordMinutes(await scheduleHearing(), [member, maleMember, external]);
        await expect(minutes).rejects.toThrow('No quorum');
    });

    test('does not count one member three times towards the quorum', async () => {
        const minutes = recordMinutes(await scheduleHearing(), [presiding, presiding, presiding]);
        await expect(minutes).rejects.toThrow('No quorum');
    });

    test('keeps recorded minutes unchanged', async () => {
        const heardCase = await recordMinutes(await scheduleHearing(), [
            presiding,
            member,
            external,
        ]);
        const secondMinutes = recordMinutes(heardCase, [presiding, member, external]);
        await expect(secondMinutes).rejects.toMatchObject({ code: 'wrong_status' });
    });

    test('needs a hearing before its report', async () => {
        const report = presiding.postVerb(
            CASES_PATH,
            await scheduleHearing(),
            'issue-report',
            REPORT,
        );
        await expect(report).rejects.toMatchObject({ code: 'wrong_status' });
    });

    test('closes after the report with the employer’s action', async () => {
        const heardCase = await recordMinutes(await scheduleHearing(), [
            presiding,
            member,
            external,
        ]);
        const closedCase = await applySteps(presiding, heardCase, [
            ['issue-report', REPORT],
            ['close', { actionTaken: 'warning', closedOn: '2027-01-15' }],
        ]);
        expect(closedCase).toMatchObject({
            status: 'closed',
            outcome: 'proved',
            inquiryEndedOn: '2027-01-11',
        });
    });

    test('refuses a step on a stale version', async () => {
        const harassmentCase = await enterCase(presiding);
        const relief = [['add-relief', { kind: 'leave', note: 'Four weeks' }]];
        await applySteps(member, harassmentCase, relief);
        await expect(applySteps(presiding, harassmentCase, relief)).rejects.toMatchObject({
            status: 409,
        });
    });
});

describe('access', () => {
    test('a member named as a party later loses the case', async () => {
        const harassmentCase = await enterCase(presiding);
        await presiding.patch(`${CASES_PATH}/${harassmentCase.id}`, {
            version: harassmentCase.version,
            respondentEmployeeId: maleMember.employee.id,
        });
        await expect(getCase(maleMember, harassmentCase)).rejects.toMatchObject({ status: 404 });
    });

    test('a party cannot be admitted', async () => {
        const harassmentCase = await enterCase(presiding, {
            complainantEmployeeId: member.employee.id,
        });
        const admission = applySteps(presiding, harassmentCase, [
            ['admit', { userId: member.user.id }],
        ]);
        await expect(admission).rejects.toHaveProperty('fields.userId');
    });

    test('a member who steps down loses the case', async () => {
        const harassmentCase = await enterCase(presiding);
        await applySteps(member, harassmentCase, [['recuse', { userId: member.user.id }]]);
        await expect(getCase(member, harassmentCase)).rejects.toMatchObject({ status: 404 });
    });

    test('only the presiding member takes another member off', async () => {
        const steps = [['recuse', { userId: external.user.id }]];
        const recusal = applySteps(member, await enterCase(presiding), steps);
        await expect(recusal).rejects.toMatchObject({ status: 403 });
    });

    test('members see who opened a case, once for each visit', async () => {
        const harassmentCase = await enterCase(presiding);
        await getCase(external, harassmentCase);
        await getCase(external, harassmentCase);
        const { items } = await presiding.get(`${CASES_PATH}/${harassmentCase.id}/openings`);
        expect(items.map(({ name }) => name)).toEqual(['Farida Khan']);
    });

    test('a search pages through the matching case text', async () => {
        const first = await enterCase(presiding, { summary: 'In the canteen queue' });
        const second = await enterCase(presiding, { summary: 'Outside the Canteen' });
        const items = await member.listAll(CASES_PATH, { q: 'canteen', limit: 1 });
        expect(items.map(({ id }) => id)).toEqual([second.id, first.id]);
    });
});

describe('a complaint from the employee app', () => {
    async function sendComplaint(payload, attachment) {
        const employee = await company.addEmployee();
        const request = { employeeId: employee.id, kind: 'complaint', payload, attachment };
        const result = await company.sendEmployeeRequest(request);
        const { items } = await presiding.get(CASES_PATH, { q: payload.summary });
        return { employee, result, harassmentCase: await getCase(presiding, items[0]) };
    }

    test('becomes a case with its attachment as evidence', async () => {
        const photo = await drawPhoto({ title: 'Messages' });
        const { employee, harassmentCase } = await sendComplaint(
            { summary: 'With a photo' },
            photo,
        );
        expect(harassmentCase).toMatchObject({
            filedOn: '2027-01-18',
            complainant: { id: employee.id },
        });
        const download = await external.get(`/files/${harassmentCase.evidence[0].fileKey}`);
        expect(download.equals(photo)).toBe(true);
    });

    test('is hidden from a member whom it names only in words', async () => {
        const payload = { summary: 'Named in words', respondentName: 'suresh gowda' };
        const { harassmentCase } = await sendComplaint(payload);
        await expect(getCase(maleMember, harassmentCase)).rejects.toMatchObject({ status: 404 });
    });

    test('bars the external member, who has no employee id, by her name on the roster', async () => {
        const { name } = await server
            .db('employeeApp.committeeMembers')
            .where({ companyId: company.id, roleInCommittee: 'external' })
            .first();
        const { harassmentCase } = await sendComplaint({
            summary: 'About Guddi',
            respondentName: name,
        });
        const admission = applySteps(presiding, harassmentCase, [
            ['admit', { userId: external.user.id }],
        ]);
        await expect(admission).rejects.toHaveProperty('fields.userId');
    });

    test('is hidden from a member whom it only describes', async () => {
        const payload = { summary: 'Only described', respondentName: 'The tall man in Quality' };
        const { harassmentCase } = await sendComplaint(payload);
        await expect(getCase(maleMember, harassmentCase)).rejects.toMatchObject({ status: 404 });
    });

    test('reaches the other members once its respondent is chosen', async () => {
        const { harassmentCase } = await sendComplaint({ summary: 'Respondent chosen later' });
        const { members } = await presiding.patch(`${CASES_PATH}/${harassmentCase.id}`, {
            version: harassmentCase.version,
            respondentEmployeeId: maleMember.employee.id,
        });
        expect(members.map(({ name }) => name)).toEqual([
            'Lakshmi Narayan',
            'Revathi Prabhu',
            'Farida Khan',
        ]);
    });

    test('leaves a request row that does not identify it', async () => {
        const { result, harassmentCase } = await sendComplaint({ summary: 'Leaves no trace' });
        const row = await server.db('employeeApp.requests').where({ key: result.key }).first();
        expect(row).toMatchObject({
            status: 'accepted',
            kind: null,
            payload: null,
            recordId: expect.any(String),
        });
        expect(row.recordId).not.toBe(harassmentCase.id);
    });
});
