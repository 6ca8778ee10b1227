// What a leaver still owes once their settlement is in a locked run.
import { formatMonth, formatPaise } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { findFrozenLine } from '#areas/payroll/run-records.service.js';
import { FieldError, RuleError } from '#platform/errors.js';
import { lockSettlement, saveDecision } from './decisions.service.js';

export async function recordRepayment(context, { amount, paymentReference, ...request }) {
    const locked = await lockSettlement(context, request, 'paid');
    const { employeeId, month, runId, owedPaise, repaidPaise } = locked.settlement;
    const unlockedMonth = runId ? (await findFrozenLine(context, employeeId))?.month : month;
    if (unlockedMonth) {
        throw new RuleError(
            'run_not_locked',
            `Lock the payroll for ${formatMonth(unlockedMonth)} first: it fixes what they owe.`,
        );
    }
    const amountPaise = toPaise(amount);
    if (amountPaise > owedPaise - repaidPaise) {
        throw new FieldError({ amount: `They owe ${formatPaise(owedPaise - repaidPaise)}` });
    }
    return saveDecision(
        context,
        locked,
        { repaidPaise: repaidPaise + amountPaise },
        { action: 'repay', verb: 'recorded a repayment on', note: paymentReference },
    );
}

/**
 * A locked line has counted the repayments, so its balance replaces the settlement's. A rehired
 * person's balance is recovered from their pay instead.
 */
export function updateLeaverDues(context, { run }) {
    return context.db.raw(
        `update settlements
         set owed_paise = case settlements.join_date when employees.join_date
                 then line.owed_balance_paise else 0 end,
             repaid_paise = 0
         from payslip_lines line
         join employees on employees.company_id = line.company_id and employees.id = line.employee_id
         where settlements.company_id = :companyId and settlements.run_id is not null
             and line.company_id = :companyId and line.employee_id = settlements.employee_id
             and line.month = :month`,
        { companyId: context.companyId, month: run.month },
    );
}
