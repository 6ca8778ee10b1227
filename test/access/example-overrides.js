// What the example requests need beyond their schemas. Each function receives the fixture, with
// `sendExample(routeName, record?)`, which sends another route's example and returns its reply.
import { createSession } from '../../dev/server/api-client.js';
import { computeMonth } from '../../dev/server/payroll-driver.js';
import { enterCase } from '../support/committee.js';
import { EMPLOYEE_HEADINGS, toCsvBytes } from '../support/imports.js';
import { createSoftwareAuthenticator } from '../support/software-authenticator.js';

const OPEN_MONTH = '2027-01';
const FREE_WORKING_DAY = '2027-03-17';
const LEAVE_DATES = { from: FREE_WORKING_DAY, to: FREE_WORKING_DAY };

const HEARING_VERBS = ['start-inquiry', 'add-hearing', 'record-minutes'];

const findFirst =
    (path, query) =>
    async ({ hr }) =>
        (await hr.get(path, query)).items[0];
const findLockedRun = findFirst('/payroll-runs', { status: 'locked' });
const findOpenRun = findFirst('/payroll-runs', { month: OPEN_MONTH });
const addEmployee = ({ sendExample }) => sendExample('POST /employees');
const getFirstHearing = (_fixture, { hearings }) => ({ hearingId: hearings[0].id });

async function addDraftEmployee({ hr, employee }) {
    const { departmentId, joinDate, ctcAnnual, basicMonthly } = employee;
    const values = { departmentId, joinDate, ctcAnnual, basicMonthly };
    return hr.post('/employees', { ...values, code: 'DRAFT', name: 'Draft', status: 'draft' });
}

async function prepareSubmittableRun({ hr }) {
    const run = await computeMonth(hr, OPEN_MONTH);
    const linesPath = `/payroll-runs/${run.id}/lines`;
    for (const { id, version, net } of await hr.listAll(linesPath, { flag: 'blocked' })) {
        const changes =
            net > 0
                ? { held: true, holdReason: 'No IFSC' }
                : { wayOut: 'skipEmi', reason: 'No pay left' };
        await hr.patch(`${linesPath}/${id}`, { version, ...changes });
    }
    return computeMonth(hr, OPEN_MONTH);
}

async function lockOwingSettlement({ hr, sendExample }) {
    const { id: employeeId } = await sendExample('POST /employees/:id/exit');
    const draft = await hr.post('/settlements', { employeeId, noticeShortfallDays: 365 });
    await hr.postVerb(
        '/settlements',
        await hr.postVerb('/settlements', draft, 'submit'),
        'approve',
    );
    await sendExample('POST /payroll-runs/:id/lock');
    return hr.get(`/settlements/${draft.id}`);
}

/** The record in the path, by route name or by collection path. */
export const RECORD_OVERRIDES = {
    '/me/sessions': async ({ hr, server }) => {
        await createSession(server, hr.user.email);
        return findFirst('/me/sessions')({ hr });
    },
    'POST /settlements/:id/record-repayment': lockOwingSettlement,
    '/employees': ({ hr, employee }) => hr.get(`/employees/${employee.id}`),
    'DELETE /employees/:id': addDraftEmployee,
    'POST /employees/:id/activate': addDraftEmployee,
    'DELETE /employees/:id/salaries/:salaryId': async ({ hr, employee, sendExample }) => {
        await sendExample('POST /employees/:id/salaries');
        const { items } = await hr.get(`/employees/${employee.id}/salaries`);
        return { id: employee.id, salaryId: items[0].id };
    },
    'POST /employees/:id/rehire': findFirst('/employees', { status: 'exited' }),
    'GET /departments/:id': ({ employee }) => ({ id: employee.departmentId }),
    'GET /users/:id': ({ callers }) => callers.salesManager.user,
    '/files': async ({ sendExample }) => ({
        fileKey: (await sendExample('POST /reimbursements')).receiptKey,
    }),
    '/payroll-runs': findLockedRun,
    'DELETE /payroll-runs/:id': findOpenRun,
    'PATCH /payroll-runs/:id/lines/:lineId': async (fixture) => {
        const { id } = await findOpenRun(fixture);
        const { version } = await fixture.hr.get(
            `/payroll-runs/${id}/lines/${fixture.employee.id}`,
        );
        return { id, version };
    },
    'POST /payroll-runs/:id/compute': findOpenRun,
    'POST /payroll-runs/:id/assume-tax-openings': findOpenRun,
    'POST /payroll-runs/:id/confirm-tax-openings': findOpenRun,
    'POST /payroll-runs/:id/submit': prepareSubmittableRun,
    'POST /payroll-runs/:id/approve': prepareSubmittableRun,
    'POST /payroll-runs/:id/send-back': prepareSubmittableRun,
    'POST /payroll-runs/:id/lock': prepareSubmittableRun,
    '/filings': findFirst('/filings', { kind: 'PF', period: OPEN_MONTH }),
    'GET /filings/:id/file': findFirst('/filings', { kind: 'PF', period: '2026-11' }),
    'GET /filings/:id/file/check': findFirst('/filings', { kind: 'PF', period: '2026-11' }),
    '/attendance': (fixture) =>
        findFirst('/attendance', { employeeId: fixture.employee.id })(fixture),
    'GET /payroll-runs/:id/files/payslips': async ({ sample, server, sendExample, hr }) => {
        const run = await findLockedRun({ hr });
        await sendExample('POST /payroll-runs/:id/files/payslips', run);
        // No job runs on the rollback server, so the archive stays empty.
        await server
            .db('payslipArchives')
            .where({ companyId: sample.id })
            .update({ status: 'ready' });
        return run;
    },
    'POST /policies/:id/discard-draft': async ({ hr, sendExample }) => {
        const { id, version } = await sendExample('POST /policies/:id/publish');
        return hr.patch(`/policies/${id}`, { version, bodyMd: 'New text' });
    },
    'POST /committee-members/:id/refer': async ({ callers, sendExample }) => {
        await enterCase(callers.externalMember, {
            respondentEmployeeId: callers.presidingManager.user.employeeId,
        });
        return sendExample('POST /committee-members');
    },
    '/rca-actions': async ({ sendExample }) => (await sendExample('POST /rcas')).actions[0],
    'GET /performance-cycles/:id/participants': ({ cycle }) => cycle,
};

/** The verbs that bring the record into the status that the route needs. */
export const PRIOR_VERBS = {
    'POST /users/:id/reactivate': ['suspend'],
    'POST /employees/:id/withdraw-exit': ['exit'],
    'POST /rate-updates/:id/decline': ['apply'],
    'POST /payroll-runs/:id/approve': ['submit'],
    'POST /payroll-runs/:id/send-back': ['submit'],
    'POST /payroll-runs/:id/lock': ['submit', 'approve'],
    'POST /settlements/:id/approve': ['submit'],
    'POST /settlements/:id/send-back': ['submit'],
    'POST /settlements/:id/mark-paid': ['submit', 'approve'],
    'POST /reimbursements/:id/cancel': ['approve'],
    'POST /loans/:id/cancel': ['approve'],
    'POST /loans/:id/disburse': ['approve'],
    'POST /loans/:id/prepay': ['approve', 'disburse'],
    'POST /loans/:id/skip': ['approve', 'disburse'],
    'POST /loans/:id/restore': ['approve', 'disburse', 'skip'],
    'POST /filings/:id/correct': ['mark-filed'],
    'POST /filings/:id/reopen': ['mark-filed'],
    'GET /policies/:id': ['publish'],
    'GET /policies/:id/editions/:edition': ['publish'],
    'GET /policies/:id/unacknowledged': ['publish'],
    'POST /policies/:id/archive': ['publish'],
    'POST /policies/:id/restore': ['publish', 'archive'],
    'GET /committee-members/:id': ['confirm'],
    'POST /committee-members/:id/remove': ['confirm'],
    'POST /harassment-cases/:id/record-reply': ['start-inquiry'],
    'POST /harassment-cases/:id/add-hearing': ['start-inquiry'],
    'POST /harassment-cases/:id/reschedule-hearing': ['start-inquiry', 'add-hearing'],
    'POST /harassment-cases/:id/cancel-hearing': ['start-inquiry', 'add-hearing'],
    'POST /harassment-cases/:id/record-minutes': ['start-inquiry', 'add-hearing'],
    'POST /harassment-cases/:id/end-inquiry': HEARING_VERBS,
    'POST /harassment-cases/:id/issue-report': HEARING_VERBS,
    'POST /harassment-cases/:id/close': [...HEARING_VERBS, 'issue-report'],
    'POST /incidents/:id/remove-photo': ['add-photo'],
};

/** Fields of the body or the query, and the `file` of an upload. Each also receives the record. */
export const FIELD_OVERRIDES = {
    'POST /auth/sign-in': async ({ hr, server }) => {
        const { email } = hr.user;
        await hr.post('/auth/code', { email });
        return { email, code: server.mailbox.findSignInCode(email) };
    },
    'POST /auth/refresh': async ({ hr, server }) => ({
        refreshToken: (await createSession(server, hr.user.email)).refreshToken,
    }),
    'POST /me/passkeys': async ({ hr, server }) => ({
        credential: createSoftwareAuthenticator(server.url).createCredential(
            await hr.post('/me/passkeys/options'),
        ),
    }),
    'POST /documents': ({ employee }) => ({ ownerType: 'employee', ownerId: employee.id }),
    'GET /leave-requests/preview': () => LEAVE_DATES,
    'POST /leave-requests': () => LEAVE_DATES,
    'POST /rate-tables': async (fixture) => {
        const { kind, parameters } = await findFirst('/rate-tables', { kind: 'pf' })(fixture);
        return { kind, parameters, effectiveFrom: '2027-02-01' };
    },
    'POST /payroll-runs': () => ({ month: '2027-02' }),
    'POST /pay-items': () => ({ isRecurring: true }),
    'POST /settlements': async ({ sendExample }) => ({
        employeeId: (await sendExample('POST /employees/:id/exit')).id,
    }),
    'POST /imports': () => ({
        file: {
            name: 'people.csv',
            bytes: toCsvBytes([EMPLOYEE_HEADINGS, 'N-1,Asha Rao,Sales,01/01/2027,480000,20000']),
        },
    }),
    'POST /filings/:id/change-due-date': () => ({ reason: 'Extended by circular' }),
    'POST /harassment-cases': () => ({ complainantRef: 'C-1', respondentRef: 'R-1' }),
    'POST /loans': () => ({ principal: 12_000, tenureMonths: 12 }),
    'GET /filings/:id/file': () => ({ omitInvalid: true }),
    'POST /attendance/:id/correct': () => ({ inAt: '2027-01-18T03:30:00Z' }),
    'POST /goals': async (fixture) => ({ employeeId: (await addEmployee(fixture)).id }),
    'POST /appraisals': async (fixture) => ({ employeeId: (await addEmployee(fixture)).id }),
    'POST /feedback-requests': async (fixture) => ({
        subjectId: (await addEmployee(fixture)).id,
        reviewerId: fixture.employee.id,
    }),
    'POST /feedback-requests/bulk': async (fixture) => ({
        subjectId: (await addEmployee(fixture)).id,
        reviewerIds: [fixture.employee.id],
    }),
    'POST /feedback-requests/reveal': async ({ server, cycle }) => {
        // No intake runs on the rollback server, so the sample's revealed group is hidden again.
        const [{ subjectId, relation }] = await server
            .db('feedbackAnswers')
            .where({ cycleId: cycle.id, relation: 'peer', isRevealed: true })
            .update({ isRevealed: false }, '*');
        return { employeeId: subjectId, relation };
    },
    'POST /employees': () => ({ joinDate: '2026-06-01' }),
    'POST /committee-members': async ({ sendExample }) => ({
        userId: (await sendExample('POST /users')).id,
        roleInCommittee: 'member',
    }),
    'POST /harassment-cases/:id/reschedule-hearing': getFirstHearing,
    'POST /harassment-cases/:id/cancel-hearing': getFirstHearing,
    'POST /harassment-cases/:id/record-minutes': (_fixture, { hearings, members }) => ({
        hearingId: hearings[0].id,
        attendeeIds: members.map(({ userId }) => userId),
    }),
    'POST /harassment-cases/:id/add-evidence': async ({ sendExample }, record) => ({
        fileKey: (await sendExample('POST /harassment-cases/:id/files', record)).fileKey,
    }),
    'POST /harassment-cases/:id/admit': async ({ sendExample }) => ({
        userId: (await sendExample('POST /committee-members/:id/confirm')).userId,
    }),
    'POST /harassment-cases/:id/recuse': ({ callers }) => ({
        userId: callers.externalMember.user.id,
    }),
    'POST /incidents': ({ employee }) => ({ departmentId: employee.departmentId }),
    'POST /incidents/:id/remove-photo': (_fixture, { photos }) => ({ fileKey: photos[0].fileKey }),
    'POST /rcas': async ({ callers, sendExample }) => ({
        incidentId: (await sendExample('POST /incidents')).id,
        actions: [
            { text: 'Fit a guard', ownerId: callers.salesManager.user.id, due: FREE_WORKING_DAY },
        ],
    }),
    'POST /pips/:id/extend': () => ({ end: '2027-04-30' }),
    'POST /audit-findings/assign': async (fixture) => ({
        ruleId: (await findFirst('/audit-findings', { fixed: false })(fixture)).ruleId,
    }),
};
