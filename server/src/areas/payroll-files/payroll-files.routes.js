import { HR_AND_LEADERS, HR_ONLY } from '@mohar/core/roles.js';
import { financialYearField, versionSchema } from '@mohar/core/schemas/fields.js';
import { bankLayoutSchema, ledgerNamesSchema } from '@mohar/core/schemas/payroll-files.js';
import { defineRoute } from '#platform/http/route.js';
import { checkBankFile, createBankFile } from './bank-file.service.js';
import { createJournal } from './journal.service.js';
import { downloadArchive, startArchive } from './payslip-archives.service.js';
import { createPayslip, createTaxComputation } from './payslips.service.js';
import { createRegister } from './register.service.js';
import { describeRunFiles } from './run-files.service.js';
import { editFileSettings, getFileSettings } from './settings.service.js';

function defineRunFileRoute(subpath, summary, call) {
    return defineRoute({
        method: 'get',
        path: `/payroll-runs/:id/files${subpath}`,
        summary,
        allow: HR_AND_LEADERS,
        handler: (context, { params }) => call(context, params.id),
    });
}

export const payrollFileRoutes = [
    defineRunFileRoute('', 'Read which of a run’s files are ready', describeRunFiles),
    defineRunFileRoute('/bank', 'Download an approved run’s bank file', createBankFile),
    defineRunFileRoute('/bank/check', 'List whom the bank file leaves out', checkBankFile),
    defineRunFileRoute('/register', 'Download the salary register', createRegister),
    defineRunFileRoute('/journal', 'Download the journal for Tally', createJournal),
    defineRunFileRoute('/payslips', 'Download all payslips, once they are made', downloadArchive),
    defineRoute({
        method: 'post',
        path: '/payroll-runs/:id/files/payslips',
        summary: 'Make all payslips of a locked run in the background',
        allow: HR_ONLY,
        status: 202,
        handler: (context, { params }) => startArchive(context, params.id),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll-runs/:id/lines/:lineId/payslip',
        summary: 'Download one payslip',
        allow: HR_AND_LEADERS,
        handler: (context, { params }) => createPayslip(context, params),
    }),
    defineRoute({
        method: 'get',
        path: '/employees/:id/tax-years/:financialYear/computation',
        summary: 'Download an employee’s tax computation for a year',
        allow: HR_AND_LEADERS,
        params: { financialYear: financialYearField },
        handler: (context, { params }) => createTaxComputation(context, params),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll-file-settings',
        summary: 'Read the bank file’s layout and the Tally ledger names',
        allow: HR_AND_LEADERS,
        handler: getFileSettings,
    }),
    defineRoute({
        method: 'patch',
        path: '/payroll-file-settings',
        summary: 'Change the bank file’s layout or the Tally ledger names',
        allow: HR_ONLY,
        body: versionSchema.extend({
            bankLayout: bankLayoutSchema.optional(),
            ledgerNames: ledgerNamesSchema.optional(),
        }),
        handler: (context, { body }) => editFileSettings(context, body),
    }),
];
