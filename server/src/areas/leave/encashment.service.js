import { sumBy } from '@mohar/core/collections.js';
import { toYear } from '@mohar/core/dates.js';
import { formatCount } from '@mohar/core/format.js';
import { getAvailableDays, settleAccount } from '@mohar/core/leave/account.js';
import { recordAudit } from '#platform/audit/record.js';
import { RuleError } from '#platform/errors.js';
import { loadAccounts, lockLeave, postEntries } from './ledger.service.js';

function getFinalYear(context, employee) {
    return toYear(employee.lastDay ?? context.today);
}

/** Returns `[{ leaveTypeId, leaveTypeName, days }]`: what is left to encash on the last day. */
export async function listEncashableDays(context, employee) {
    const year = getFinalYear(context, employee);
    // During a notice period, the grants and the carry-forward up to the last day count too.
    const today = employee.lastDay > context.today ? employee.lastDay : context.today;
    const { listAccounts } = await loadAccounts(context, [employee.id]);
    return listAccounts(employee.id, [year])
        .filter((account) => account.leaveType.encashable)
        .map((account) => ({
            leaveTypeId: account.leaveType.id,
            leaveTypeName: account.leaveType.name,
            days: getAvailableDays(settleAccount({ ...account, today }), year),
        }))
        .filter(({ days }) => days > 0);
}

/** Takes `encashments`, each `{ leaveTypeId, days }`, off the employee's balances. */
export async function recordEncashment(context, employee, encashments) {
    if (encashments.length === 0) {
        return;
    }
    await lockLeave(context);
    const balances = await listEncashableDays(context, employee);
    const isCovered = ({ leaveTypeId, days }) =>
        balances.some((balance) => balance.leaveTypeId === leaveTypeId && balance.days >= days);
    if (!encashments.every(isCovered)) {
        throw new RuleError(
            'insufficient_balance',
            `${employee.name} now has less leave left than this pays for. Work it out again.`,
        );
    }
    const year = getFinalYear(context, employee);
    await postEntries(
        context,
        encashments.map(({ leaveTypeId, days }) => ({
            employeeId: employee.id,
            leaveTypeId,
            year,
            kind: 'encashed',
            days: -days,
        })),
    );
    const totalDays = sumBy(encashments, ({ days }) => days);
    recordAudit(context, {
        action: 'encash',
        entity: 'leaveBalance',
        entityId: employee.id,
        employeeId: employee.id,
        summary: `encashed ${formatCount(totalDays, 'day')} of ${employee.name}’s leave`,
    });
}
