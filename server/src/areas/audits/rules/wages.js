import { indexBy } from '@mohar/core/collections.js';
import { listMonths, shiftDate, shiftMonth, toCompanyDate, toMonth } from '@mohar/core/dates.js';
import { formatFullDate, formatMonth, formatPaise } from '@mohar/core/format.js';
import { sumComponents } from '@mohar/core/payroll/salary.js';
import { loadWorkCalendar } from '#areas/calendar/calendar.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { buildEmployeeFinding, selectEmployees } from './employee-findings.js';

const PAY_DUE_DAY = 7;
const SETTLEMENT_WORKING_DAYS = 2;
const CALENDAR_LOOKBACK_DAYS = 60;

/** Returns the lines, narrowed by the Knex modifier `narrowQuery`, of the latest run in `statuses`. */
async function listLatestLines(context, statuses, narrowQuery) {
    const run = await selectFrom(context, 'payrollRuns')
        .whereIn('status', statuses)
        .orderBy('month', 'desc')
        .first('id');
    if (!run) {
        return [];
    }
    return selectFrom(context, 'payslipLines')
        .where({ runId: run.id })
        .modify(narrowQuery)
        .select('employeeId as id', 'employeeName as name', 'employeeCode as code')
        .select('runId', 'month', 'heldBalancePaise');
}

function buildLineFinding(line, message) {
    const link = { screen: 'Payslip', params: { runId: line.runId, lineId: line.id } };
    return buildEmployeeFinding(line, message, link);
}

function linkToRun(run) {
    return run ? { screen: 'PayrollRun', params: { id: run.id } } : { screen: 'PayrollRuns' };
}

/** Returns the first run's month or, with no run, the first month in which the company had staff. */
async function findFirstPayrollMonth(context, runs) {
    if (runs.length > 0) {
        return runs[0].month;
    }
    const firstJoiner = await selectFrom(context, 'employees')
        .where({ status: 'active' })
        .orderBy('joinDate')
        .first('joinDate');
    return (
        firstJoiner &&
        toMonth([firstJoiner.joinDate, toCompanyDate(context.company.createdAt)].sort().at(-1))
    );
}

const unlockedMonth = {
    id: 'unlockedMonth',
    title: 'Month with no locked run',
    async listFindings(context) {
        const runs = await selectFrom(context, 'payrollRuns')
            .orderBy('month')
            .select('id', 'month', 'status');
        const runsByMonth = indexBy(runs, (run) => run.month);
        const firstMonth = await findFirstPayrollMonth(context, runs);
        const lastDueMonth = shiftMonth(toMonth(shiftDate(context.today, -PAY_DUE_DAY)), -1);
        return (firstMonth ? listMonths(firstMonth, lastDueMonth) : [])
            .filter((month) => runsByMonth.get(month)?.status !== 'locked')
            .map((month) => ({
                recordRef: month,
                subject: formatMonth(month),
                message: 'Its pay is past due, and no run is locked',
                link: linkToRun(runsByMonth.get(month)),
            }));
    },
};

const lowBasic = {
    id: 'lowBasic',
    title: 'Basic under half of pay',
    focusField: 'basicMonthly',
    checkEmployee: (employee) =>
        2 * employee.basicPaise < sumComponents(employee) &&
        `Basic is ${formatPaise(employee.basicPaise)} of a gross of ${formatPaise(sumComponents(employee))}`,
};

const highDeductions = {
    id: 'highDeductions',
    title: 'Deductions over half of wages',
    async listFindings(context) {
        const statuses = ['computed', 'submitted', 'approved', 'locked'];
        const lines = await listLatestLines(context, statuses, (query) =>
            query.where('tags', '@>', ['highDeductions']),
        );
        return lines.map((line) =>
            buildLineFinding(
                line,
                `Deductions take over half of ${formatMonth(line.month)}’s wages`,
            ),
        );
    },
};

const heldPay = {
    id: 'heldPay',
    title: 'Pay still held',
    async listFindings(context) {
        const lines = await listLatestLines(context, ['locked'], (query) =>
            query.where('heldBalancePaise', '>', 0),
        );
        // The locked line is read-only: the pay is released in the next run.
        const nextRun = await selectFrom(context, 'payrollRuns')
            .whereNotIn('status', ['draft', 'locked'])
            .orderBy('month')
            .first('id');
        return lines.map((line) => {
            const message = `${formatPaise(line.heldBalancePaise)} is held until a later run pays it and is locked`;
            return nextRun
                ? buildLineFinding({ ...line, runId: nextRun.id }, message)
                : buildEmployeeFinding(line, message, { screen: 'PayrollRuns' });
        });
    },
};

const unsettledLeaver = {
    id: 'unsettledLeaver',
    title: 'Leaver not settled',
    async listFindings(context) {
        const from = shiftDate(context.today, -CALENDAR_LOOKBACK_DAYS);
        const to = shiftDate(context.today, -1);
        const calendar = await loadWorkCalendar(context, { from, to });
        const workingDates = calendar.listWorkingDates(from, to, null);
        const paidSettlement = selectFrom(context, 'settlements')
            .where('settlements.status', 'paid')
            .whereRaw('(employee_id, settlements.join_date) = (employees.id, employees.join_date)');
        const leavers = await selectEmployees(context)
            .where({ status: 'exited' })
            .where('lastDay', '<', workingDates.at(-SETTLEMENT_WORKING_DAYS) ?? from)
            .whereNotExists(paidSettlement)
            .select('lastDay');
        return leavers.map((leaver) => {
            const message = `Left on ${formatFullDate(leaver.lastDay)}, and the settlement is unpaid`;
            return buildEmployeeFinding(leaver, message, {
                screen: 'Settlement',
                params: { employeeId: leaver.id },
            });
        });
    },
};

export const WAGE_RULES = [unlockedMonth, lowBasic, highDeductions, heldPay, unsettledLeaver];
