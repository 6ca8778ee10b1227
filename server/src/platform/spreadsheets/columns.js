import { toRupees } from '@mohar/core/money.js';

const MIN_MONEY_WIDTH = 15;

export const EMPLOYEE_COLUMNS = [
    { heading: 'Code', getValue: (row) => row.employeeCode },
    { heading: 'Name', width: 30, getValue: (row) => row.employeeName },
];

/** A column that shows each row's `paiseField` in rupees. */
export function createMoneyColumn(heading, paiseField) {
    return {
        heading,
        isMoney: true,
        width: Math.max(MIN_MONEY_WIDTH, heading.length + 3),
        getValue: (row) => (row[paiseField] === null ? null : toRupees(row[paiseField])),
    };
}
