import { createEmployeeImporter } from './employees.js';
import { createHolidayImporter } from './holidays.js';
import { createLeaveBalanceImporter } from './leave-balances.js';
import { createLoanImporter } from './loans.js';
import { createPayItemImporter } from './pay-items.js';
import { createSalaryImporter } from './salaries.js';
import { createTaxOpeningImporter } from './tax-openings.js';

/**
 * Each takes `(context, run)`; see runImport. It returns:
 *   getKey       (values) => the parts that identify a row; two rows must not share them, unless one is undefined
 *   keyField     the field on which such a pair is reported
 *   keyLabel     the parts in users' words
 *   loadPlanner  async (codes) => planRow(values, rowNumber), for the employee codes of one batch.
 *                planRow returns a plan, or null to skip the row, or throws a FieldError or a
 *                MissingValuesError. It must not depend on whether earlier batches are saved.
 *   savePlans    async (plans) => saves those that add or change something
 *   finishRun    optional
 *
 * A plan is `{ title, getDescription, before, after }` and whatever savePlans needs. `before` and `after`
 * are values by import field, and `before` is undefined for a new record.
 */
export const IMPORTER_FACTORIES = {
    employees: createEmployeeImporter,
    salaries: createSalaryImporter,
    leaveBalances: createLeaveBalanceImporter,
    taxOpenings: createTaxOpeningImporter,
    loans: createLoanImporter,
    holidays: createHolidayImporter,
    payItems: createPayItemImporter,
};
