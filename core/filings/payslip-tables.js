import { groupBy, sumBy } from '../collections.js';
import { listPayslipRows } from '../payroll/payslip-rows.js';

// An item's key is its index in one line, so items are matched by their reason.
const getRowId = ({ key, label }) => (key.startsWith('item') ? `item ${label}` : key);

function mergeRows(monthRows, yearRows) {
    const rowsByColumn = [monthRows, yearRows].map((rows) => groupBy(rows, getRowId));
    return [...groupBy([...yearRows, ...monthRows], getRowId)]
        .map(([rowId, mergedRows]) => ({
            label: mergedRows[mergedRows.length - 1].label,
            amountsPaise: rowsByColumn.map((rowsById) =>
                sumBy(rowsById.get(rowId) ?? [], (row) => row.amountPaise),
            ),
        }))
        .filter(({ amountsPaise }) => amountsPaise.some(Boolean));
}

/**
 * Returns the groups of listPayslipRows as `{ label, amountsPaise: [month, yearToDate] }`, without
 * rows of zeros. `yearLine` is the sum of the year's lines so far. `payment` has no second amount.
 */
export function listPayslipTables(line, yearLine) {
    const { payment, ...monthGroups } = listPayslipRows(line);
    const yearGroups = listPayslipRows(yearLine);
    return {
        ...Object.fromEntries(
            Object.entries(monthGroups).map(([name, rows]) => [
                name,
                mergeRows(rows, yearGroups[name]),
            ]),
        ),
        payment: payment.map(({ label, amountPaise }) => ({ label, amountsPaise: [amountPaise] })),
    };
}
