import { drawPhoto } from '../../dev/sample/drawings.js';
import { createSampleCompany } from '../../dev/sample/index.js';
import { toSampleEmail } from '../../dev/sample/organisation.js';
import { createApiClient } from '../../dev/server/api-client.js';
import { CASES_PATH, proposeMember } from '../support/committee.js';
import { startRollbackServer } from './rollback-server.js';

/** Every name in the other company contains this. */
export const FOREIGN_MARKER = 'Zanskar';

async function createForeignCompany(server, photo) {
    const name = FOREIGN_MARKER;
    const company = await server.createCompany({ name, hrName: name });
    const { hr } = company;
    await proposeMember(company, hr, 'presiding');
    const addRecord = async (path, values) => (await hr.post(path, { name, ...values })).id;
    const departmentId = await addRecord('/departments');
    const employee = await company.addEmployee({ name, departmentId });
    return {
        callers: {
            foreignHr: hr,
            foreignLeader: await company.addUser('leader'),
            foreignManager: await company.addUser('manager', { departmentId }),
            foreignExternal: await company.addUser('external'),
        },
        // Each id stands beside a pattern for the names of the fields that take its kind.
        ids: [
            [/company/i, company.id],
            [/department/i, departmentId],
            [/office/i, await addRecord('/offices', { state: 'KA' })],
            [
                /leaveType/i,
                await addRecord('/leave-types', { annualQuota: 12, carryForwardMax: 0 }),
            ],
            [
                /cycle/i,
                await addRecord('/performance-cycles', { start: '2027-01-01', end: '2027-06-30' }),
            ],
            [
                /incident/i,
                await addRecord('/incidents', {
                    title: name,
                    severity: 'low',
                    occurredAt: '2027-01-15T10:00:00Z',
                }),
            ],
            [/user|owner|assignee|actor|attendee/i, hr.user.id],
            [/key/i, (await hr.uploadFile(photo)).fileKey],
            [/./, employee.id],
        ],
    };
}

/** The sample company and one other, behind a rollback server, with a client for each kind of caller. */
export async function createFixture(localServer) {
    const photo = await drawPhoto({ title: 'Receipt' });
    const sample = await createSampleCompany(localServer);
    const foreign = await createForeignCompany(localServer, photo);
    const inviteUser = (name, role, departmentId) =>
        sample.inviteUser({ name, role, departmentId, email: toSampleEmail(name) });
    const ownCallers = {
        signedOut: {},
        hr: sample.hr,
        leader: sample.users.leader,
        salesManager: sample.users.manager,
        designManager: await inviteUser('Tara Bhide', 'manager', sample.departments.Design.id),
        presidingManager: sample.users.presiding,
        externalMember: sample.users.external,
        externalWithoutSeat: await inviteUser('Usha Kiran', 'external'),
    };
    const { presiding } = sample.users;
    const cases = await Promise.all(
        (await presiding.listAll(CASES_PATH)).map(({ id }) => presiding.get(`${CASES_PATH}/${id}`)),
    );
    const server = await startRollbackServer(localServer);
    const connectCallers = (clients) =>
        Object.fromEntries(
            Object.entries(clients).map(([name, { getAccessToken, user }]) => [
                name,
                { ...createApiClient(server.apiUrl, getAccessToken), getAccessToken, user },
            ]),
        );
    const callers = connectCallers(ownCallers);
    const cycles = await callers.hr.listAll('/performance-cycles');
    const leaveTypes = await callers.hr.listAll('/leave-types');
    return {
        server,
        sample,
        photo,
        cases,
        callers,
        hr: callers.hr,
        foreignCallers: connectCallers(foreign.callers),
        findForeignId: (fieldPath) => foreign.ids.find(([pattern]) => pattern.test(fieldPath))[1],
        employees: await server.db('employees').where({ companyId: sample.id }),
        users: await callers.hr.listAll('/users'),
        employee: sample.findEmployee('Meera Nair'),
        cycle: cycles.find(({ status }) => status === 'review'),
        leaveType: leaveTypes.find(({ paid }) => paid),
    };
}
