// Each test has a record that trips the rule beside one that does not.
import { beforeEach, describe, expect, test } from 'vitest';
import { drawPhoto } from '../../../../../dev/sample/drawings.js';
import { createCommittee, proposeMember } from '../../../../../test/support/committee.js';
import { addLeaveFixture } from '../../../../../test/support/leave-fixture.js';
import {
    declineOpenRateUpdates,
    editLine,
    lockMonth,
    prepareMonth,
    toSalary,
} from '../../../../../test/support/payroll.js';
import { setUpTestServer } from '../../../../../test/support/test-server.js';

const server = setUpTestServer();
let company, hr;

beforeEach(async () => {
    company = await server.createCompany();
    hr = company.hr;
});

function createRuleRunner(kind) {
    return async function listFlaggedRefs(ruleId) {
        const { findings } = await hr.post('/audits', { kind });
        return findings.filter((each) => each.ruleId === ruleId).map((each) => each.recordRef);
    };
}

const setDate = (date) => server.clock.setTime(`${date}T11:00:00+05:30`);
const exitEmployee = (employee, lastDay) =>
    hr.postVerb('/employees', employee, 'exit', { lastDay });

describe('data quality', () => {
    const listFlaggedRefs = createRuleRunner('dataQuality');

    test.each(['pan', 'uan', 'esicNo', 'ifsc', 'bankAccount'])(
        'a missing or malformed %s',
        async (field) => {
            const salary = toSalary(20_000);
            const missing = await company.addEmployee({ ...salary, [field]: null });
            const malformed = await company.addEmployee(salary);
            await server
                .db('employees')
                .where({ id: malformed.id })
                .update({ [field]: '12' });
            await company.addEmployee(salary);
            expect(await listFlaggedRefs(`${field}Invalid`)).toEqual([missing.id, malformed.id]);
        },
    );

    test('someone outside PF needs no UAN', async () => {
        await company.addEmployee({ uan: null, isPfMember: false });
        expect(await listFlaggedRefs('uanInvalid')).toEqual([]);
    });

    test('an ESI number is needed up to a gross of 21,000', async () => {
        const covered = await company.addEmployee({ ...toSalary(21_000), esicNo: null });
        await company.addEmployee({ ...toSalary(21_002), esicNo: null });
        expect(await listFlaggedRefs('esicNoInvalid')).toEqual([covered.id]);
    });

    test.each([
        ['pan', 'ZZZPK9999L'],
        ['uan', '999999999999'],
        ['esicNo', '9999999999'],
        ['bankAccount', '99999999'],
        ['email', 'shared@kaverilooms.example'],
    ])('a duplicate %s', async (field, value) => {
        const first = await company.addEmployee({ [field]: value });
        const second = await company.addEmployee({ [field]: value });
        await company.addEmployee({ [field]: null });
        await company.addEmployee({ [field]: null });
        expect(await listFlaggedRefs(`${field}Duplicate`)).toEqual([first.id, second.id]);
    });

    test('only the single head of the company may have no manager', async () => {
        const head = await company.addEmployee();
        await company.addEmployee({ managerId: head.id });
        expect(await listFlaggedRefs('noManager')).toEqual([]);
        const unmanaged = await company.addEmployee();
        expect(await listFlaggedRefs('noManager')).toEqual([unmanaged.id]);
    });

    test('a manager whose last day has passed', async () => {
        const [gone, leaving] = [await company.addEmployee(), await company.addEmployee()];
        const report = await company.addEmployee({ managerId: gone.id });
        await company.addEmployee({ managerId: leaving.id });
        await exitEmployee(gone, '2027-01-17');
        await exitEmployee(leaving, '2027-01-18');
        expect(await listFlaggedRefs('exitedManager')).toEqual([report.id]);
    });

    test('a salary that disagrees with CTC beyond rounding', async () => {
        const mismatched = await company.addEmployee({ ...toSalary(40_000), ctcAnnual: 500_000 });
        await company.addEmployee({ ctcAnnual: 500_000 });
        expect(await listFlaggedRefs('ctcMismatch')).toEqual([mismatched.id]);
    });

    test('the employer’s PF counts towards CTC where the company says so', async () => {
        const { version } = await hr.get('/company');
        await hr.patch('/company', { version, ctcIncludesEmployerContributions: true });
        const withoutPf = await company.addEmployee(toSalary(40_000));
        await company.addEmployee({ ...toSalary(40_000), ctcAnnual: 12 * 41_800 });
        expect(await listFlaggedRefs('ctcMismatch')).toEqual([withoutPf.id]);
    });

    test('a leave balance below zero', async () => {
        const leave = await addLeaveFixture(company, { annualQuota: 1, carryForwardMax: 0 });
        await leave.takeLeave('2027-01-19', '2027-01-19');
        expect(await listFlaggedRefs('negativeBalance')).toEqual([]);
        await leave.approveLeave(await leave.requestLeave('2027-01-20', '2027-01-20'), {
            overrideReason: 'Illness',
        });
        expect(await listFlaggedRefs('negativeBalance')).toEqual([
            `${leave.employee.id}/${leave.leaveType.id}`,
        ]);
    });

    test('a draft untouched for over 30 days', async () => {
        const stale = await company.addEmployee({ status: 'draft' });
        setDate('2027-01-19');
        await company.addEmployee({ status: 'draft' });
        setDate('2027-02-18');
        expect(await listFlaggedRefs('staleDraft')).toEqual([stale.id]);
    });

    test('a document past its expiry date', async () => {
        const owner = { ownerType: 'employee', ownerId: (await company.addEmployee()).id };
        async function addDocument(expiresOn) {
            const { fileKey } = await hr.uploadFile(await drawPhoto({ title: expiresOn }));
            return hr.post('/documents', { ...owner, title: 'Licence', fileKey, expiresOn });
        }
        const expired = await addDocument('2027-01-17');
        await addDocument('2027-01-18');
        expect(await listFlaggedRefs('expiredDocument')).toEqual([expired.id]);
    });

    test('a leader learns whose document has expired, but not an HR-only title', async () => {
        const leader = await company.addUser('leader');
        const employee = await company.addEmployee({ name: 'Meera Nair' });
        const { fileKey } = await hr.uploadFile(await drawPhoto({ title: 'Certificate' }));
        await hr.post('/documents', {
            ownerType: 'employee',
            ownerId: employee.id,
            title: 'Medical certificate',
            fileKey,
            expiresOn: '2027-01-17',
        });
        await hr.post('/audits', { kind: 'dataQuality' });

        const findings = await leader.listAll('/audit-findings', { ruleId: 'expiredDocument' });

        expect(JSON.stringify(findings)).not.toContain('Medical');
        expect(findings).toMatchObject([{ subject: 'Meera Nair' }]);
    });
});

describe('compliance', () => {
    const listFlaggedRefs = createRuleRunner('compliance');

    async function lockDecember() {
        await company.addEmployee(toSalary(20_000));
        await lockMonth(hr, '2026-12');
        const filings = await hr.listAll('/filings', { period: '2026-12' });
        return Object.fromEntries(filings.map((filing) => [filing.kind, filing]));
    }

    function markFiled(filing, values) {
        return hr.postVerb('/filings', filing, 'mark-filed', {
            reference: 'R1',
            filedOn: '2027-01-15',
            ...values,
        });
    }

    test('a filing past its due date', async () => {
        const { PF, ESI } = await lockDecember();
        await markFiled(ESI);
        const refs = await listFlaggedRefs('overdueFiling');
        expect(refs).toContain(PF.id);
        expect(refs).not.toContain(ESI.id);
    });

    test('a filing made after its due date', async () => {
        const { PF, ESI } = await lockDecember();
        await markFiled(PF, { filedOn: '2027-01-16' });
        await markFiled(ESI);
        expect(await listFlaggedRefs('lateFiling')).toEqual([PF.id]);
    });

    test('a filing paid short', async () => {
        const { PF, ESI } = await lockDecember();
        await markFiled(PF, { amountPaid: PF.amount - 1 });
        await markFiled(ESI);
        expect(await listFlaggedRefs('shortPaidFiling')).toEqual([PF.id]);
    });

    test('a month with no locked run after the 7th of the next', async () => {
        await lockDecember();
        setDate('2027-02-07');
        expect(await listFlaggedRefs('unlockedMonth')).toEqual([]);
        setDate('2027-02-08');
        expect(await listFlaggedRefs('unlockedMonth')).toEqual(['2027-01']);
    });

    async function decideUpdate(key, verb) {
        const updates = await hr.listAll('/rate-updates');
        return hr.postVerb(
            '/rate-updates',
            updates.find((update) => update.key === key),
            verb,
        );
    }

    test('an undecided rate update', async () => {
        await decideUpdate('pf-ceiling-2026', 'apply');
        expect(await listFlaggedRefs('openRateUpdate')).toEqual(['wage-code-2025']);
    });

    test('a declined rate update', async () => {
        await decideUpdate('pf-ceiling-2026', 'apply');
        await decideUpdate('wage-code-2025', 'decline');
        expect(await listFlaggedRefs('declinedRateUpdate')).toEqual(['wage-code-2025']);
    });

    test('a basic under half of pay', async () => {
        const underHalf = await company.addEmployee(toSalary(40_000, 19_999));
        await company.addEmployee(toSalary(40_000, 20_000));
        expect(await listFlaggedRefs('lowBasic')).toEqual([underHalf.id]);
    });

    test('deductions over half of wages', async () => {
        const [overHalf, atHalf] = [await company.addEmployee(), await company.addEmployee()];
        const run = await prepareMonth(hr, '2027-01');
        // PF of 1,800 and PT of 200 leave 18,000 of half the gross of 40,000.
        const deductAmount = (employee, amount) =>
            editLine(hr, run, employee, {
                adjustments: [{ kind: 'deduction', amount, reason: 'Advance' }],
            });
        await deductAmount(overHalf, 18_001);
        await deductAmount(atHalf, 18_000);
        expect(await listFlaggedRefs('highDeductions')).toEqual([overHalf.id]);
    });

    test('pay that is held until a later run releases it', async () => {
        const held = await company.addEmployee();
        await company.addEmployee();
        await editLine(hr, await prepareMonth(hr, '2026-11'), held, { held: true });
        await lockMonth(hr, '2026-11');
        expect(await listFlaggedRefs('heldPay')).toEqual([held.id]);
        await lockMonth(hr, '2026-12');
        expect(await listFlaggedRefs('heldPay')).toEqual([]);
    });

    test('held pay links to its line in the run that can release it', async () => {
        const held = await company.addEmployee();
        await editLine(hr, await prepareMonth(hr, '2026-11'), held, { held: true });
        await lockMonth(hr, '2026-11');
        await hr.post('/audits', { kind: 'compliance' });
        const december = await prepareMonth(hr, '2026-12');
        const { findings } = await hr.post('/audits', { kind: 'compliance' });
        expect(findings.find(({ ruleId }) => ruleId === 'heldPay').link).toEqual({
            screen: 'Payslip',
            params: { runId: december.id, lineId: held.id },
        });
    });

    test('a leaver unpaid after two working days', async () => {
        const overdue = await exitEmployee(await company.addEmployee(), '2027-01-13');
        await exitEmployee(await company.addEmployee(), '2027-01-14');
        const settled = await exitEmployee(await company.addEmployee(), '2027-01-08');
        await declineOpenRateUpdates(hr);
        let settlement = await hr.post('/settlements', { employeeId: settled.id });
        for (const verb of ['submit', 'approve', 'mark-paid']) {
            settlement = await hr.postVerb('/settlements', settlement, verb, {
                paidOn: '2027-01-18',
            });
        }
        expect(await listFlaggedRefs('unsettledLeaver')).toEqual([overdue.id]);
    });

    test('a missing committee', async () => {
        expect(await listFlaggedRefs('committee')).toEqual(['missing']);
        await createCommittee(company);
        expect(await listFlaggedRefs('committee')).toEqual([]);
    });

    test('a committee of only a presiding member', async () => {
        await proposeMember(company, hr, 'presiding');
        expect(await listFlaggedRefs('committee')).toEqual(['employees', 'external']);
    });

    test('a policy that few have acknowledged after 14 days', async () => {
        const employee = await company.addEmployee();
        const publishPolicy = async (title) =>
            hr.postVerb(
                '/policies',
                await hr.post('/policies', { title, bodyMd: 'Text' }),
                'publish',
            );
        const unread = await publishPolicy('Travel');
        const payload = { policyId: (await publishPolicy('Leave')).id };
        await company.sendEmployeeRequest({ employeeId: employee.id, kind: 'policyAck', payload });
        setDate('2027-02-02');
        await publishPolicy('Safety');
        expect(await listFlaggedRefs('lowAcknowledgement')).toEqual([unread.id]);
    });
});
