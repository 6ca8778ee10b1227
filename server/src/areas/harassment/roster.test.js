import { beforeEach, describe, expect, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import {
    addStaffUser,
    CASES_PATH,
    enterCase,
    createCommittee,
    proposeMember,
    ROSTER_PATH,
} from '../../../../test/support/committee.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { admitToCaseCommand } from './admit-command.js';

const server = setUpTestServer();
let company;

beforeEach(async () => {
    company = await server.createCompany();
});

async function suspendUser(client) {
    const user = await company.hr.get(`/users/${client.user.id}`);
    await company.hr.postVerb('/users', user, 'suspend');
}

async function patchRecord(path, changes) {
    const { version } = await company.hr.get(path);
    return company.hr.request('patch', path, { version, ...changes });
}

async function getCaseStatus(client, { id }) {
    return (await client.request('get', `${CASES_PATH}/${id}`)).status;
}

async function findSeat(client) {
    const { items } = await company.hr.get(ROSTER_PATH);
    return items.find((seat) => seat.userId === client.user.id);
}

describe('forming a committee', () => {
    test('a man cannot preside', async () => {
        const man = await addStaffUser(company, 'Suresh Gowda', 'male');
        await expect(proposeMember(company, man, 'presiding', { isWoman: true })).rejects.toThrow(
            'The presiding member must be a woman',
        );
    });

    test('an employee cannot take the external seat', async () => {
        const woman = await addStaffUser(company, 'Revathi Prabhu', 'female');
        await expect(proposeMember(company, woman, 'external')).rejects.toMatchObject({
            status: 422,
        });
    });

    test('a term over three years is refused', async () => {
        const proposal = proposeMember(company, company.hr, 'member', { termEnd: '2030-01-18' });
        await expect(proposal).rejects.toHaveProperty('fields.termEnd');
    });
});

describe('with a committee and a case', () => {
    let committee;
    let harassmentCase;

    beforeEach(async () => {
        committee = await createCommittee(company);
        harassmentCase = await enterCase(committee.member);
    });

    const confirmChange = (client, seat) => client.postVerb(ROSTER_PATH, seat, 'confirm');
    const seatHr = async (client) =>
        confirmChange(client, await proposeMember(company, company.hr));

    function runAdmitCommand() {
        const values = {
            case: harassmentCase.id,
            email: company.hr.user.email,
        };
        return admitToCaseCommand.run(server.services, values);
    }

    async function replaceCommitteeWithHr() {
        for (const client of Object.values(committee)) {
            await suspendUser(client);
        }
        await seatHr(await company.addUser('leader'));
    }

    test('a proposal does not make a member', async () => {
        await proposeMember(company, company.hr);
        const laterCase = await enterCase(committee.member);
        expect(await getCaseStatus(company.hr, laterCase)).toBe(404);
        expect(await company.hr.get('/me')).toMatchObject({ isCommitteeMember: false });
    });

    test.each(['member', 'presiding'])(
        'only the presiding member confirms a %s seat',
        async (role) => {
            const seat = await proposeMember(company, company.hr, role);
            for (const client of [company.hr, committee.member, await company.addUser('leader')]) {
                await expect(confirmChange(client, seat)).rejects.toMatchObject({ status: 403 });
            }
        },
    );

    test('every member is told of a proposal, even a suspended one', async () => {
        await suspendUser(committee.presiding);
        await proposeMember(company, company.hr);
        const emails = Object.values(committee).map((client) => client.user.email);
        const listRecipients = () =>
            server.mailbox.messages
                .filter(
                    ({ to, text }) => emails.includes(to) && text.includes('proposed Ananya Rao'),
                )
                .map(({ to }) => to);
        await waitUntil(() => listRecipients().length === emails.length);
        expect(listRecipients().sort()).toEqual(emails.sort());
    });

    test('a new member sees an earlier case only once admitted', async () => {
        await seatHr(committee.presiding);
        expect(await getCaseStatus(company.hr, harassmentCase)).toBe(404);
        const userId = company.hr.user.id;
        await committee.member.postVerb(CASES_PATH, harassmentCase, 'admit', { userId });
        expect(await getCaseStatus(company.hr, harassmentCase)).toBe(200);
    });

    test('a new member cannot admit themselves', async () => {
        await seatHr(committee.presiding);
        const body = { userId: company.hr.user.id };
        const admission = company.hr.postVerb(CASES_PATH, harassmentCase, 'admit', body);
        await expect(admission).rejects.toMatchObject({ status: 404 });
    });

    test('a removal takes effect only when confirmed', async () => {
        const seat = await company.hr.postVerb(
            ROSTER_PATH,
            await findSeat(committee.member),
            'remove',
        );
        expect(await getCaseStatus(committee.member, harassmentCase)).toBe(200);
        await confirmChange(committee.presiding, seat);
        expect(await getCaseStatus(committee.member, harassmentCase)).toBe(404);
    });

    test('a member who is removed and appointed again has no earlier case', async () => {
        const seat = await company.hr.postVerb(
            ROSTER_PATH,
            await findSeat(committee.member),
            'remove',
        );
        await confirmChange(committee.presiding, seat);
        await confirmChange(committee.presiding, await proposeMember(company, committee.member));
        expect(await getCaseStatus(committee.member, harassmentCase)).toBe(404);
    });

    test('a renewed term keeps the member’s cases', async () => {
        await confirmChange(committee.presiding, await proposeMember(company, committee.member));
        expect(await getCaseStatus(committee.member, harassmentCase)).toBe(200);
    });

    test('a member whose term has ended loses access', async () => {
        const seat = await proposeMember(company, committee.member, 'member', {
            termEnd: '2027-01-18',
        });
        await confirmChange(committee.presiding, seat);
        server.clock.setTime('2027-01-19T00:01:00+05:30');
        expect(await getCaseStatus(committee.member, harassmentCase)).toBe(404);
        await company.runScheduledTasks();
        expect(await committee.member.get('/me')).toMatchObject({ isCommitteeMember: false });
    });

    test('suspending the presiding member does not let HR confirm', async () => {
        await suspendUser(committee.presiding);
        await expect(seatHr(company.hr)).rejects.toMatchObject({ status: 403 });
    });

    test('a leader cannot confirm their own appointment', async () => {
        await suspendUser(committee.presiding);
        const leader = await company.addUser('leader');
        const seat = await proposeMember(company, leader);
        await expect(confirmChange(leader, seat)).rejects.toMatchObject({ status: 403 });
    });

    test('suspending every member and inventing a leader opens no case', async () => {
        await replaceCommitteeWithHr();
        expect(await getCaseStatus(company.hr, harassmentCase)).toBe(404);
        const report = await company.hr.get('/committee-report', { year: 2026 });
        expect(report.receivedCount).toBe(0);
    });

    test('the operator cannot admit while the case has a member', async () => {
        await seatHr(committee.presiding);
        await expect(runAdmitCommand()).rejects.toHaveProperty('fields.case');
    });

    test('the operator admits when no member is left', async () => {
        await replaceCommitteeWithHr();
        await runAdmitCommand();
        expect(await getCaseStatus(company.hr, harassmentCase)).toBe(200);
    });

    test('HR cannot redirect a member’s sign-in to another address', async () => {
        const path = `/users/${committee.presiding.user.id}`;
        await patchRecord(path, { email: `second.${company.hr.user.email}` });
        expect(await company.hr.get(path)).toMatchObject({ email: committee.presiding.user.email });
    });

    test('editing the presiding member’s gender does not unseat her', async () => {
        await patchRecord(`/employees/${committee.presiding.employee.id}`, { gender: 'male' });
        await expect(seatHr(await company.addUser('leader'))).rejects.toMatchObject({
            status: 403,
        });
    });

    test('a member relinked to another employee record is still a party', async () => {
        const { maleMember } = committee;
        const employeeId = (await company.addEmployee()).id;
        await patchRecord(`/users/${maleMember.user.id}`, { employeeId });
        const respondentEmployeeId = maleMember.employee.id;
        const ownCase = await enterCase(committee.member, { respondentEmployeeId });
        expect(await getCaseStatus(maleMember, ownCase)).toBe(404);
    });

    test('a change cannot be referred while the presiding member is no party', async () => {
        const seat = await proposeMember(company, company.hr);
        const referral = committee.member.postVerb(ROSTER_PATH, seat, 'refer');
        await expect(referral).rejects.toMatchObject({ status: 403 });
    });

    test('when the presiding member is a party, a leader confirms a referred change', async () => {
        await enterCase(committee.member, {
            respondentEmployeeId: committee.presiding.employee.id,
        });
        const leader = await company.addUser('leader');
        const seat = await proposeMember(company, committee.member, 'presiding');
        await committee.external.postVerb(ROSTER_PATH, seat, 'refer');
        await expect(confirmChange(committee.presiding, seat)).rejects.toMatchObject({
            status: 403,
        });
        expect(await confirmChange(leader, seat)).toMatchObject({ status: 'active' });
    });
});
