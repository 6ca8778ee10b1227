import { beforeEach, expect, test } from 'vitest';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { runAdminCommand } from '../../../../test/support/admin-command.js';
import { CASES_PATH, createCommittee, proposeMember } from '../../../../test/support/committee.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';
import { admitToCaseCommand } from './admit-command.js';

// admit-to-case reads every company in the database.
const server = setUpTestServer({ hasOwnDatabase: true });

beforeEach(() => {
    server.logLines.length = 0;
});

async function sendComplaint(company) {
    const employeeId = (await company.addEmployee()).id;
    const payload = { summary: 'Unwelcome messages after work.', respondentName: 'Ananya in HR' };
    await company.sendEmployeeRequest({ employeeId, kind: 'complaint', payload });
}

const listAlerts = () => server.logLines.filter((line) => line.includes('admit-to-case'));
const listNotices = ({ id }) => server.db('employeeApp.complaintNotices').where({ companyId: id });

test('HR who joins after a complaint has arrived cannot see it', async () => {
    const company = await server.createCompany();
    await sendComplaint(company);
    await proposeMember(company, company.hr, 'presiding');
    expect((await company.hr.get(CASES_PATH)).items).toEqual([]);
});

test('the employee app has a notice to show until a committee sits', async () => {
    const company = await server.createCompany();
    expect(await listNotices(company)).toMatchObject([
        { notice: expect.stringContaining('Local Committee') },
    ]);
    await proposeMember(company, company.hr, 'presiding');
    expect(await listNotices(company)).toEqual([]);
});

test('the operator is alerted to a complaint that no member can open', async () => {
    const company = await server.createCompany();
    await sendComplaint(company);
    await company.runScheduledTasks();
    expect(listAlerts()).not.toEqual([]);
    expect(listAlerts().join()).not.toContain(company.id);
});

test('the first presiding member is told to ask for earlier complaints, even with none', async () => {
    const company = await server.createCompany();
    const { presiding } = await createCommittee(company);
    const mail = await waitUntil(() =>
        server.mailbox.messages.find(
            ({ to, subject }) => to === presiding.user.email && subject.includes('first task'),
        ),
    );
    expect(mail.text).toContain('admit-to-case');
});

test('the operator cannot admit a later member whom the complaint names', async () => {
    const company = await server.createCompany();
    await sendComplaint(company);
    await proposeMember(company, company.hr, 'presiding');
    const { id } = await server.db('harassmentCases').where({ companyId: company.id }).first();
    const admission = admitToCaseCommand.run(server.services, {
        case: id,
        email: company.hr.user.email,
    });
    await expect(admission).rejects.toHaveProperty('fields.email');
});

test('admit-to-case hands a complaint sent before any committee to its presiding member', async () => {
    const company = await server.createCompany({ name: 'Nilgiri Foods' });
    await sendComplaint(company);
    const { presiding } = await createCommittee(company);
    const { stdout } = await runAdminCommand(server, ['admit-to-case']);
    const [, id] = stdout.match(/^(\S+): Nilgiri Foods, filed 2027-01-18, received$/m);
    await runAdminCommand(server, ['admit-to-case', '--case', id, '--email', presiding.user.email]);
    expect((await presiding.get(CASES_PATH)).items).toMatchObject([{ id }]);
});
