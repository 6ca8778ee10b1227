import { shiftDate, toCompanyDate, toInstant, toYear } from '@mohar/core/dates.js';
import { formatCount, formatFullDate, formatPaise } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { computeEsi, computePf } from '@mohar/core/payroll/contributions.js';
import { createFullMonthInputs } from '@mohar/core/payroll/estimate.js';
import { sumComponents } from '@mohar/core/payroll/salary.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { buildEmployeeFinding, linkToField, selectEmployees } from './employee-findings.js';
import { defineDuplicateRule, defineIdentifierRule } from './identifiers.js';

const STALE_DRAFT_DAYS = 30;
// Rounding the monthly components can move a year's total by this much.
const CTC_TOLERANCE_PAISE = toPaise(120);

function isPfCovered(employee, { period }) {
    return employee.isPfMember && period.rates.schemes.includes('PF');
}

function isEsiCovered(employee, { period }) {
    return computeEsi(period, createFullMonthInputs(period, employee, employee)).isCovered;
}

function getEmployerSharePaise(employee, period) {
    const inputs = createFullMonthInputs(period, employee, employee);
    return computePf(period, inputs).pfErPaise + computeEsi(period, inputs).esiErPaise;
}

const ctcMismatch = {
    id: 'ctcMismatch',
    title: 'Salary that disagrees with CTC',
    focusField: 'ctcAnnual',
    checkEmployee(employee, { company, period }) {
        const sharePaise = company.ctcIncludesEmployerContributions
            ? getEmployerSharePaise(employee, period)
            : 0;
        const yearPaise = 12 * (sumComponents(employee) + sharePaise);
        return (
            Math.abs(yearPaise - employee.ctcAnnualPaise) > CTC_TOLERANCE_PAISE &&
            `The salary comes to ${formatPaise(yearPaise)} a year, but CTC is ${formatPaise(employee.ctcAnnualPaise)}`
        );
    },
};

const noManager = {
    id: 'noManager',
    title: 'No manager',
    async listFindings(context) {
        const hasReports = context.db.raw(`exists (
            select from employees reports
            where reports.company_id = employees.company_id and reports.manager_id = employees.id
        )`);
        const employees = await selectEmployees(context)
            .where({ status: 'active', managerId: null })
            .select({ hasReports });
        // When one reporting tree exists, its root is the head of the company.
        const roots = employees.filter((employee) => employee.hasReports);
        const companyHead = roots.length === 1 ? roots[0] : null;
        return employees
            .filter((employee) => employee !== companyHead)
            .map((employee) =>
                buildEmployeeFinding(
                    employee,
                    'Has no manager',
                    linkToField(employee, 'managerId'),
                ),
            );
    },
};

const exitedManager = {
    id: 'exitedManager',
    title: 'Manager who has left',
    async listFindings(context) {
        const rows = await selectEmployees(context)
            .join(...buildJoin('employees as managers', 'employees.managerId'))
            .where({ 'employees.status': 'active', 'managers.status': 'exited' })
            .where('managers.lastDay', '<', context.today)
            .select('managers.lastDay');
        return rows.map((row) => {
            const message = `Their manager left on ${formatFullDate(row.lastDay)}`;
            return buildEmployeeFinding(row, message, linkToField(row, 'managerId'));
        });
    },
};

const negativeBalance = {
    id: 'negativeBalance',
    title: 'Negative leave balance',
    async listFindings(context) {
        const balances = selectFrom(context, 'leaveLedger')
            .where({ year: toYear(context.today) })
            .groupBy('companyId', 'employeeId', 'leaveTypeId')
            .havingRaw('sum(days) < 0')
            .select('companyId', 'employeeId', 'leaveTypeId')
            .sum({ balance: 'days' });
        const rows = await selectEmployees(context)
            .join(balances.as('balances'), 'balances.employeeId', 'employees.id')
            .join(...buildJoin('leaveTypes', 'balances.leaveTypeId'))
            .where({ status: 'active' })
            .select('balance', 'leaveTypeId', 'leaveTypes.name as typeName');
        return rows.map((row) => {
            const message = `The balance of ${row.typeName} is ${formatCount(row.balance, 'day')}`;
            return buildEmployeeFinding(
                row,
                message,
                {
                    screen: 'LeaveLedger',
                    params: { employeeId: row.id, leaveTypeId: row.leaveTypeId },
                },
                `${row.id}/${row.leaveTypeId}`,
            );
        });
    },
};

const staleDraft = {
    id: 'staleDraft',
    title: `Draft untouched for ${STALE_DRAFT_DAYS} days`,
    async listFindings(context) {
        const cutoff = toInstant(shiftDate(context.today, -STALE_DRAFT_DAYS), '00:00');
        const drafts = await selectEmployees(context)
            .where({ status: 'draft' })
            .where('updatedAt', '<', cutoff)
            .select('updatedAt');
        return drafts.map((draft) => {
            const message = `This draft was last changed on ${formatFullDate(toCompanyDate(draft.updatedAt))}`;
            return buildEmployeeFinding(draft, message, {
                screen: 'Employee',
                params: { id: draft.id },
            });
        });
    },
};

// Leaders read findings, so this one leaves out the title, which can be HR-only.
const expiredDocument = {
    id: 'expiredDocument',
    title: 'Expired document',
    async listFindings(context) {
        const documents = await selectFrom(context, 'documents')
            .leftJoin(...buildJoin('employees', 'documents.employeeId'))
            .where('expiresOn', '<', context.today)
            .whereRaw("employees.status is distinct from 'exited'")
            .select('documents.id', 'employeeId', 'expiresOn', 'employees.name');
        return documents.map(({ id, employeeId, expiresOn, name }) => ({
            recordRef: id,
            employeeId,
            subject: name ?? 'Company',
            message: `A document expired on ${formatFullDate(expiresOn)}`,
            link: { screen: 'DocumentFolder', params: { employeeId } },
        }));
    },
};

export const DATA_QUALITY_RULES = [
    defineIdentifierRule('pan', 'PAN'),
    defineIdentifierRule('uan', 'UAN', isPfCovered),
    defineIdentifierRule('esicNo', 'ESI number', isEsiCovered),
    defineIdentifierRule('ifsc', 'IFSC'),
    defineIdentifierRule('bankAccount', 'bank account'),
    defineDuplicateRule('pan', 'PAN'),
    defineDuplicateRule('uan', 'UAN'),
    defineDuplicateRule('esicNo', 'ESI number'),
    defineDuplicateRule('bankAccount', 'bank account'),
    defineDuplicateRule('email', 'e-mail'),
    noManager,
    exitedManager,
    ctcMismatch,
    negativeBalance,
    staleDraft,
    expiredDocument,
];
