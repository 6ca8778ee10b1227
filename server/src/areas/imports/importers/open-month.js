import { toMonth } from '@mohar/core/dates.js';
import { formatMonth } from '@mohar/core/format.js';
import { findFirstEditableMonth, lockPayroll } from '#areas/payroll/run-records.service.js';
import { FieldError } from '#platform/errors.js';

/** Returns the next payroll's month as `openMonth`, and a check that refuses an earlier one. A commit locks payroll. */
export async function loadOpenMonth(context, { isCommit }) {
    if (isCommit) {
        await lockPayroll(context);
    }
    const firstEditableMonth = await findFirstEditableMonth(context);
    return {
        openMonth: firstEditableMonth ?? toMonth(context.today),
        assertMonthOpen(fieldName, month) {
            if (firstEditableMonth && month < firstEditableMonth) {
                throw new FieldError({
                    [fieldName]: `The first payroll that is still open is ${formatMonth(firstEditableMonth)}. Give that month or a later one.`,
                });
            }
        },
    };
}
