import { getFinancialYear, getFinancialYearRange, getMonthEnd, shiftMonth } from './dates.js';
import { formatFullDate } from './format.js';

// The acts ask for 5 to 8 years, and the longest period governs.
const RETENTION_YEARS = 8;

/** The last day on which the payroll records of `lastPayDate`'s financial year must be kept. */
export function getRetentionEnd(lastPayDate) {
    const { lastMonth } = getFinancialYearRange(getFinancialYear(lastPayDate));
    return getMonthEnd(shiftMonth(lastMonth, 12 * RETENTION_YEARS));
}

/** Says what outlives a deletion request. `retainedUntil` may be null. */
export function describeRetention(retainedUntil) {
    const deadline = retainedUntil ? `, so at least until ${formatFullDate(retainedUntil)}` : '';
    return (
        `The law makes the company keep an employee’s payroll records for ${RETENTION_YEARS} years${deadline}: ` +
        'name, PAN, UAN, ESI number, salary, payslips with the account that was paid, tax, loans, ' +
        'paid claims, leave and days worked.'
    );
}

/** Says what completing the deletion `request` erases. It follows 'your' or 'their'. */
export function describeErasedData(request) {
    return request.employeeId
        ? 'contact, birth and bank details, documents, and details in the audit log'
        : 'account’s name, e-mail, sign-ins, and details in the audit log';
}
