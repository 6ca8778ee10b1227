// A settlement's statement is the leaver's line in the next run to be locked, worked out early.
import { sumBy } from '@mohar/core/collections.js';
import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { formatCount, formatMonth } from '@mohar/core/format.js';
import { computeExitPay } from '@mohar/core/payroll/exit-pay.js';
import { computeLine } from '@mohar/core/payroll/line.js';
import { listSalariesInForce } from '@mohar/core/payroll/salary.js';
import { listEncashableDays } from '#areas/leave/encashment.service.js';
import { getLoanOutstanding } from '#areas/loans/repayments.service.js';
import { prepareEmployeeCalculation } from '#areas/payroll/calculation.service.js';
import {
    findFirstOpenMonth,
    isRunOpen,
    listRunMonths,
} from '#areas/payroll/run-records.service.js';
import { FieldError, RuleError } from '#platform/errors.js';

const HUNDREDTHS_PER_DAY = 100;

export async function findFrozenRun(context, month) {
    return (await listRunMonths(context)).find((run) => run.month === month && !isRunOpen(run));
}

async function getSettlementMonth(context, { lastDay }) {
    const lastMonth = toMonth(lastDay);
    const month =
        (await findFirstOpenMonth(context)) ??
        [lastMonth, shiftMonth(toMonth(context.today), -1)].sort()[1];
    if (month < lastMonth) {
        throw new RuleError(
            'earlier_month_open',
            `Their last pay is in ${formatMonth(lastMonth)}. Lock the payroll for ${formatMonth(month)} first.`,
        );
    }
    const frozenRun = await findFrozenRun(context, month);
    if (frozenRun) {
        throw new RuleError(
            'run_frozen',
            `The payroll for ${formatMonth(month)} is ${frozenRun.status}. Lock it or send it back first.`,
        );
    }
    return month;
}

function toHundredths(days) {
    return Math.round(days * HUNDREDTHS_PER_DAY);
}

/** Takes `requestedDays`, or all that there are, from the encashable balances in their order. */
async function allocateEncashment(context, employee, requestedDays) {
    const balances = await listEncashableDays(context, employee);
    const availableDays = sumBy(balances, ({ days }) => toHundredths(days)) / HUNDREDTHS_PER_DAY;
    const encashedDays = requestedDays ?? availableDays;
    if (encashedDays > availableDays) {
        throw new FieldError({
            encashedDays: `They have ${formatCount(availableDays, 'day')} of leave to encash`,
        });
    }
    let leftHundredths = toHundredths(encashedDays);
    const encashments = balances.flatMap(({ leaveTypeId, days }) => {
        const hundredths = Math.min(leftHundredths, toHundredths(days));
        leftHundredths -= hundredths;
        return hundredths > 0 ? { leaveTypeId, days: hundredths / HUNDREDTHS_PER_DAY } : [];
    });
    return { encashedDays, encashments };
}

function computeSettlementLine(period, input, exitTerms) {
    const { lastDay } = exitTerms.employee;
    const [salary] = listSalariesInForce(input.history.salaries, lastDay, lastDay);
    const exitPay = computeExitPay({ ...exitTerms, rates: period.rates, salary });
    return computeLine(period, {
        ...input,
        emis: [],
        decision: { adjustments: input.decision?.adjustments },
        settlement: { exitPay, paidAheadPaise: 0 },
    });
}

function getBalancePaise(line) {
    return line.payablePaise - line.owedBalancePaise;
}

/**
 * `columns` are those of the settlement, `encashments` is the leave that it pays for, and
 * `changingUpdateKeys` are the open rate updates that would change it.
 */
export async function computeStatement(context, employee, terms) {
    const month = await getSettlementMonth(context, employee);
    const { encashedDays, encashments } = await allocateEncashment(
        context,
        employee,
        terms.encashedDays,
    );
    const noticeShortfallDays = terms.noticeShortfallDays ?? 0;
    const loanBalancePaise = await getLoanOutstanding(context, employee.id);
    const exitTerms = { employee, encashedDays, noticeShortfallDays, loanBalancePaise };
    const { period, openUpdates, input } = await prepareEmployeeCalculation(context, {
        month,
        employeeId: employee.id,
    });
    const line = computeSettlementLine(period, input, exitTerms);
    const isChangedBy = (update) =>
        getBalancePaise(computeSettlementLine(update.period, input, exitTerms)) !==
        getBalancePaise(line);
    return {
        line,
        rates: period.rates,
        encashments,
        changingUpdateKeys: openUpdates.filter(isChangedBy).map(({ key }) => key),
        columns: {
            month,
            encashedDays,
            noticeShortfallDays,
            netPaise: line.payablePaise,
            owedPaise: line.owedBalancePaise,
        },
    };
}
