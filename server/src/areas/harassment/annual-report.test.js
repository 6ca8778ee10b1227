// Section 21 of the Act and Rule 14: the report covers the committee's whole calendar year.
import { beforeEach, describe, expect, test } from 'vitest';
import {
    addStaffUser,
    applySteps,
    createCommittee,
    enterCase,
    proposeMember,
    ROSTER_PATH,
} from '../../../../test/support/committee.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const ENDED_YEAR = 2026;
const CURRENT_YEAR = 2027;
const START_INQUIRY = ['start-inquiry', { noticeSentOn: '2026-11-23' }];

const server = setUpTestServer();
let company, presiding, member, maleMember;

beforeEach(async () => {
    company = await server.createCompany();
    ({ presiding, member, maleMember } = await createCommittee(company));
});

const getReport = (client, year = ENDED_YEAR) => client.get('/committee-report', { year });
const buildEarlyClosure = (outcome) => [
    'close-early',
    { outcome, closingNote: 'At her request.', closedOn: '2026-12-01' },
];

async function appointMember() {
    const newerMember = await addStaffUser(company, 'Divya Menon', 'female');
    await presiding.postVerb(ROSTER_PATH, await proposeMember(company, newerMember), 'confirm');
    return newerMember;
}

describe('an ended year’s report', () => {
    test('counts the cases from before its reader’s appointment', async () => {
        const respondentEmployeeId = (await company.addEmployee()).id;
        await enterCase(presiding, { filedOn: '2026-09-01', respondentEmployeeId });
        await applySteps(presiding, await enterCase(presiding), [START_INQUIRY]);
        await applySteps(presiding, await enterCase(presiding), [buildEarlyClosure('conciliated')]);
        expect(await getReport(await appointMember())).toMatchObject({
            receivedCount: 3,
            disposedCount: 1,
            pendingCount: 2,
            overdueCount: 1,
        });
    });

    test('counts a case from which its reader stepped down', async () => {
        await applySteps(member, await enterCase(presiding), [
            START_INQUIRY,
            ['recuse', { userId: member.user.id }],
        ]);
        expect((await getReport(member)).receivedCount).toBe(1);
    });

    test('does not change for the respondent', async () => {
        const reportBefore = await getReport(maleMember);
        await enterCase(presiding, { respondentEmployeeId: maleMember.employee.id });
        expect(await getReport(maleMember)).toEqual(reportBefore);
    });

    test('does not change for a member who may be the unidentified respondent', async () => {
        const reportBefore = await getReport(maleMember);
        await enterCase(presiding, { respondentName: 'Suresh sir' });
        expect(await getReport(maleMember)).toEqual(reportBefore);
    });

    test('does not change for a member taken off a case before its respondent is told', async () => {
        const reportBefore = await getReport(maleMember);
        await applySteps(presiding, await enterCase(presiding), [
            ['recuse', { userId: maleMember.user.id }],
        ]);
        expect(await getReport(maleMember)).toEqual(reportBefore);
    });
});

test('the current year’s report counts only its reader’s cases', async () => {
    const respondentEmployeeId = (await company.addEmployee()).id;
    await enterCase(presiding, { filedOn: '2027-01-04', respondentEmployeeId });
    expect((await getReport(await appointMember(), CURRENT_YEAR)).receivedCount).toBe(0);
});
