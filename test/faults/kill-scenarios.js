// A scenario is `(server) => prepareRound`, and each round is:
//   company        whose HR does the work
//   send(client)   does the work, and resolves when it has ended
//   readState()    reads everything that the work changes
//   wholeState     what readState gives once the work is done
import { randomBytes } from 'node:crypto';
import { drawPhoto } from '../../dev/sample/drawings.js';
import { approveMonth, sendRunVerb } from '../../dev/server/payroll-driver.js';
import { EMPLOYEE_HEADINGS, previewImport } from '../support/imports.js';
import { PAYROLL_MONTH } from './installation.js';

// A gross of 40,000, less 1,800 of PF and 200 of PT.
const NET_PAY = 38_000;
const IN_REQUEST_EMPLOYEE_COUNT = 500;
const BACKGROUND_EMPLOYEE_COUNT = 2_100;
const IMPORTED_EMPLOYEE_COUNT = 300;
const UPLOAD_BYTES = 5_000_000;

function selectRows({ server, id }, table) {
    return server.db(table).where({ companyId: id });
}

async function countRows(company, table, filter = {}) {
    const [{ count }] = await selectRows(company, table).where(filter).count();
    return count;
}

async function previewEmployeeImport(company, rowCount) {
    const { name } = await company.getDefaultDepartment();
    const rows = Array.from(
        { length: rowCount },
        (_, index) => `IMP-${index},Person ${index},${name},2024-04-01,480000,20000`,
    );
    return previewImport(company.hr, 'employees', [EMPLOYEE_HEADINGS, ...rows]);
}

function createComputeScenario(employeeCount) {
    return async (server) => {
        const company = await server.createCompany();
        const { hr } = company;
        await hr.postVerb(
            '/imports',
            await previewEmployeeImport(company, employeeCount - 1),
            'commit',
        );
        const employee = await company.addEmployee();
        const { id } = await hr.post('/payroll-runs', { month: PAYROLL_MONTH });
        let roundCount = 0;

        async function readState() {
            const { totalNetPaise } = await selectRows(company, 'payrollRuns').first();
            const [lines] = await selectRows(company, 'payslipLines').count().sum('netPaise');
            return {
                totalNetPaise,
                lines,
                entryCount: await countRows(company, 'auditEntries', { action: 'compute' }),
            };
        }

        return async function prepareRound() {
            // Each round deducts one more rupee, which tells its lines from the last round's.
            roundCount += 1;
            await hr.post('/pay-items', {
                employeeId: employee.id,
                kind: 'deduction',
                amount: 1,
                reason: 'Canteen',
                firstMonth: PAYROLL_MONTH,
            });
            const run = await hr.get(`/payroll-runs/${id}`);
            const totalNetPaise = (employeeCount * NET_PAY - roundCount) * 100;
            return {
                company,
                send: (client) => sendRunVerb(client, run, 'compute'),
                readState,
                wholeState: {
                    totalNetPaise,
                    lines: { count: employeeCount, sum: totalNetPaise },
                    entryCount: roundCount,
                },
            };
        };
    };
}

async function createLockScenario(server) {
    const receipt = await drawPhoto({ title: 'Taxi' });
    return async function prepareRound() {
        const company = await server.createCompany();
        const { hr } = company;
        const employeeId = (await company.addEmployee()).id;
        const loan = await hr.post('/loans', {
            employeeId,
            principal: 12_000,
            ratePct: 0,
            tenureMonths: 12,
        });
        await hr.postVerb('/loans', await hr.postVerb('/loans', loan, 'approve'), 'disburse', {
            firstEmiMonth: PAYROLL_MONTH,
        });
        const receiptKey = (await hr.uploadFile(receipt)).fileKey;
        const claim = await hr.post('/reimbursements', {
            employeeId,
            category: 'Travel',
            amount: 500,
            receiptKey,
        });
        await hr.postVerb('/reimbursements', claim, 'approve');
        const run = await approveMonth(hr, PAYROLL_MONTH);
        return {
            company,
            send: (client) => sendRunVerb(client, run, 'lock'),
            readState: async () => ({
                runStatus: (await hr.get(`/payroll-runs/${run.id}`)).status,
                outstanding: (await hr.get(`/loans/${loan.id}`)).outstanding,
                claimStatus: (await hr.get(`/reimbursements/${claim.id}`)).status,
                ptAmounts: (
                    await hr.listAll('/filings', { kind: 'PT', period: PAYROLL_MONTH })
                ).map(({ amount }) => amount),
                entryCount: await countRows(company, 'auditEntries', { action: 'lock' }),
            }),
            wholeState: {
                runStatus: 'locked',
                outstanding: 11_000,
                claimStatus: 'paid',
                ptAmounts: [200],
                entryCount: 1,
            },
        };
    };
}

function createImportScenario(server) {
    return async function prepareRound() {
        const company = await server.createCompany();
        const preview = await previewEmployeeImport(company, IMPORTED_EMPLOYEE_COUNT);
        return {
            company,
            send: (client) => client.postVerb('/imports', preview, 'commit'),
            readState: async () => ({
                status: (await company.hr.get(`/imports/${preview.id}`)).status,
                employeeCount: await countRows(company, 'employees'),
                salaryCount: await countRows(company, 'salaries'),
                entryCount: await countRows(company, 'auditEntries', {
                    entity: 'import',
                    action: 'import',
                }),
            }),
            wholeState: {
                status: 'committed',
                employeeCount: IMPORTED_EMPLOYEE_COUNT,
                salaryCount: IMPORTED_EMPLOYEE_COUNT,
                entryCount: 1,
            },
        };
    };
}

async function createUploadScenario(server) {
    const bytes = Buffer.concat([await drawPhoto({ title: 'Scan' }), randomBytes(UPLOAD_BYTES)]);
    return async function prepareRound() {
        const company = await server.createCompany();
        const isIntact = async ({ id }) => bytes.equals(await company.hr.get(`/files/${id}`));
        return {
            company,
            send: (client) => client.uploadFile(bytes),
            readState: async () => ({
                intactFiles: await Promise.all((await selectRows(company, 'files')).map(isIntact)),
                contentCount: await countRows(company, 'fileContents'),
                entryCount: await countRows(company, 'auditEntries', { action: 'upload' }),
            }),
            wholeState: { intactFiles: [true], contentCount: 1, entryCount: 1 },
        };
    };
}

export const KILL_SCENARIOS = {
    'a compute in the request': createComputeScenario(IN_REQUEST_EMPLOYEE_COUNT),
    'a compute in the background': createComputeScenario(BACKGROUND_EMPLOYEE_COUNT),
    'a lock': createLockScenario,
    'an import': createImportScenario,
    'an upload': createUploadScenario,
};
