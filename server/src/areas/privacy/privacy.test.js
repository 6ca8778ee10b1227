import { beforeAll, describe, expect, test } from 'vitest';
import { drawPdf } from '../../../../dev/sample/drawings.js';
import { waitUntil } from '../../../../dev/server/company-driver.js';
import { computeMonth, editLine, getLine, lockMonth } from '../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../test/support/test-server.js';

const server = setUpTestServer();
let company;
let hr;

beforeAll(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

const completeRequest = (request) => hr.postVerb('/deletion-requests', request, 'complete');

async function listTablesContaining(text) {
    const { rows } = await server.db.raw(
        `select tablename from pg_tables where case when schemaname in ('public', 'employee_app') then
            strpos(query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, ?) > 0 end`,
        [text],
    );
    return rows.map(({ tablename }) => tablename);
}

function waitForErasureNotice(email) {
    return waitUntil(() =>
        server.mailbox.messages.find(
            ({ to, subject }) => to === email && subject.includes('erased'),
        ),
    );
}

async function addLeaver(lastDay, values) {
    return hr.postVerb('/employees', await company.addEmployee(values), 'exit', {
        lastDay,
        reason: values?.exitReason,
    });
}

async function addClaim(employee, values) {
    const { fileKey } = await hr.uploadFile(await drawPdf({ title: 'Receipt' }));
    return hr.post('/reimbursements', {
        employeeId: employee.id,
        category: 'Medical',
        amount: 900,
        receiptKey: fileKey,
        ...values,
    });
}

function addLoan(employee, purpose) {
    return hr.post('/loans', {
        employeeId: employee.id,
        principal: 6_000,
        ratePct: 0,
        tenureMonths: 1,
        purpose,
    });
}

describe('an erased account', () => {
    let colleague;
    let department;

    beforeAll(async () => {
        colleague = await company.addUser('hr', { name: 'Zarina Quereshi' });
        department = await colleague.post('/departments', { name: 'Design' });
        const incident = await hr.post('/incidents', {
            title: 'Oil spill',
            severity: 'low',
            occurredAt: '2027-01-15T05:00:00Z',
        });
        await hr.patch(`/incidents/${incident.id}`, {
            version: incident.version,
            ownerId: colleague.user.id,
        });
        await completeRequest(await colleague.post('/deletion-requests'));
    });

    test.each(['name', 'email'])('leaves its %s in no table', async (field) => {
        expect(await listTablesContaining(colleague.user[field])).toEqual([]);
    });

    test('is signed out', async () => {
        await expect(colleague.get('/me')).rejects.toMatchObject({ status: 401 });
    });

    test('keeps what it did in the log, without its name', async () => {
        expect(await hr.listAll('/audit-log', { entityId: department.id })).toMatchObject([
            { actorName: 'Erased user', summary: 'added the department Design' },
        ]);
    });

    test('leaves the chain verifiable', async () => {
        expect(await hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    });
});

describe('an erased employee', () => {
    let employee;

    beforeAll(async () => {
        employee = await addLeaver('2026-06-30', {
            phone: '9812340987',
            bankAccount: '556677001122',
            exitReason: 'Moving to Shillong',
        });
        await completeRequest(await hr.post('/deletion-requests', { employeeId: employee.id }));
    });

    test.each(['email', 'phone', 'bankAccount', 'exitReason'])(
        'leaves their %s in no table',
        async (field) => {
            expect(await listTablesContaining(employee[field])).toEqual([]);
        },
    );

    test('keeps the PAN that payroll records need', async () => {
        expect(await listTablesContaining(employee.pan)).toContain('employees');
    });

    test('is told that records stay for 8 years after their last financial year', async () => {
        expect((await waitForErasureNotice(employee.email)).text).toContain('31 Mar 2035');
    });

    test('leaves the chain verifiable', async () => {
        expect(await hr.get('/audit-log/verification')).toMatchObject({ isIntact: true });
    });
});

test('erasing an employee leaves a namesake’s entries alone', async () => {
    const namesake = await company.addEmployee({ name: 'Ajay Khan' });
    const leaver = await addLeaver('2026-06-30', { name: 'Ajay Khan' });
    await completeRequest(await hr.post('/deletion-requests', { employeeId: leaver.id }));
    expect(await hr.listAll('/audit-log', { entityId: namesake.id })).toMatchObject([
        { isErased: false },
    ]);
});

test('the last HR user cannot be erased', async () => {
    await expect(completeRequest(await hr.post('/deletion-requests'))).rejects.toMatchObject({
        code: 'last_hr_user',
    });
});

test('a current employee cannot be erased', async () => {
    const { id } = await company.addEmployee();
    await expect(hr.post('/deletion-requests', { employeeId: id })).rejects.toMatchObject({
        code: 'still_employed',
    });
});

test('a leaver is not erased before their last month is paid', async () => {
    const { id } = await addLeaver('2027-01-15');
    await expect(
        completeRequest(await hr.post('/deletion-requests', { employeeId: id })),
    ).rejects.toMatchObject({ code: 'pay_pending' });
});

test('a manager sees only their own request', async () => {
    const [manager, leader] = [await company.addUser('manager'), await company.addUser('leader')];
    await leader.post('/deletion-requests');
    await manager.post('/deletion-requests');
    expect(await manager.listAll('/deletion-requests')).toMatchObject([
        { userId: manager.user.id, status: 'received' },
    ]);
});

test('a leaver is not erased while a claim of theirs is open', async () => {
    const leaver = await addLeaver('2026-06-30');
    await addClaim(leaver);
    await expect(
        completeRequest(await hr.post('/deletion-requests', { employeeId: leaver.id })),
    ).rejects.toMatchObject({ code: 'pay_pending' });
});

describe('an erased employee who was paid', () => {
    const TEXTS = {
        loanPurpose: 'Mother’s surgery',
        rejectedLoanPurpose: 'Card debt',
        claimNote: 'Dialysis',
        rejectionReason: 'Cosmetic treatment',
        holdReason: 'Police inquiry',
    };
    let leaver;
    let run;
    let paidClaim;
    let rejectedClaim;

    beforeAll(async () => {
        const employee = await company.addEmployee();
        const rejection = { reason: TEXTS.rejectionReason };
        const loan = await hr.postVerb(
            '/loans',
            await addLoan(employee, TEXTS.loanPurpose),
            'approve',
        );
        await hr.postVerb('/loans', loan, 'disburse', { firstEmiMonth: '2026-12' });
        await hr.postVerb(
            '/loans',
            await addLoan(employee, TEXTS.rejectedLoanPurpose),
            'reject',
            rejection,
        );
        paidClaim = await addClaim(employee, { note: TEXTS.claimNote });
        await hr.postVerb('/reimbursements', paidClaim, 'approve');
        rejectedClaim = await addClaim(employee);
        await hr.postVerb('/reimbursements', rejectedClaim, 'reject', rejection);
        leaver = await hr.postVerb('/employees', employee, 'exit', { lastDay: '2026-12-31' });
        run = await computeMonth(hr, '2026-12');
        await editLine(hr, run, leaver, { held: true, holdReason: TEXTS.holdReason });
        await editLine(hr, run, leaver, { held: false });
        await lockMonth(hr, '2026-12');
        await completeRequest(await hr.post('/deletion-requests', { employeeId: leaver.id }));
    });

    test.each(Object.keys(TEXTS))('leaves the %s in no table', async (name) => {
        expect(await listTablesContaining(TEXTS[name])).toEqual([]);
    });

    test('leaves no receipt of a rejected claim', async () => {
        expect(await listTablesContaining(rejectedClaim.receiptKey)).not.toContain('file_contents');
    });

    test('keeps the receipt of a paid claim', async () => {
        expect(await listTablesContaining(paidClaim.receiptKey)).toContain('file_contents');
    });

    test('keeps the locked payslip', async () => {
        expect(await getLine(hr, run, leaver)).toMatchObject({ gross: 40_000, loanEmi: 6_000 });
    });
});
