import { formatMonth, formatSignedRupees } from '@mohar/core/format.js';
import { toPaise, toRupees } from '@mohar/core/money.js';
import { saveOneOffPayItems } from '#areas/payroll/pay-items.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import { loadOpenMonth } from './open-month.js';
import { matchEmployeesByCode, loadRowsByEmployee } from './people.queries.js';

export async function createPayItemImporter(context, run) {
    const { openMonth, assertMonthOpen } = await loadOpenMonth(context, run);

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        const oneOffs = selectFrom(context, 'payItems').whereRaw('first_month = last_month');
        const listItems = await loadRowsByEmployee(oneOffs, employeeIds);
        return ({ code, month: givenMonth, kind, amount, reason }) => {
            const employee = getEmployee(code);
            const month = givenMonth ?? openMonth;
            const stored = listItems(employee).find(
                (item) =>
                    item.firstMonth === month && item.reason.toLowerCase() === reason.toLowerCase(),
            );
            const before = stored && {
                month,
                kind: stored.kind,
                amount: toRupees(stored.amountPaise),
            };
            if (before?.amount !== amount || before.kind !== kind) {
                assertMonthOpen('month', month);
            }
            if (employee.status === 'draft') {
                throw new FieldError({
                    code: `Make ${employee.name} active first: a draft isn’t paid`,
                });
            }
            if (!givenMonth) {
                run.notes.add(
                    `A row without a month goes into the payroll for ${formatMonth(month)}.`,
                );
            }
            const signedAmount = kind === 'earning' ? amount : -amount;
            return {
                title: employee.name,
                getDescription: () =>
                    `${employee.code} · ${reason}\n${formatSignedRupees(signedAmount)} in ${formatMonth(month)}`,
                before,
                after: { month, kind, amount },
                item: {
                    employee,
                    before: stored,
                    month,
                    kind,
                    amountPaise: toPaise(amount),
                    reason,
                },
            };
        };
    }

    return {
        getKey: ({ code, month = openMonth, reason }) => [code, month, reason],
        keyField: 'code',
        keyLabel: 'code, month and description',
        loadPlanner,
        savePlans: (plans) =>
            saveOneOffPayItems(
                context,
                plans.map(({ item }) => item),
            ),
    };
}
