import { getFinancialYear } from '@mohar/core/dates.js';
import { formatRupees } from '@mohar/core/format.js';
import { toPaise, toRupees } from '@mohar/core/money.js';
import { earlierPaySchema } from '@mohar/core/schemas/tax.js';
import { listRunMonths } from '#areas/payroll/run-records.service.js';
import { saveConfirmedOpenings } from '#areas/tax/tax-years.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { FieldError } from '#platform/errors.js';
import { parseInput } from '#platform/validation.js';
import { assertValuesGiven } from '../row-errors.js';
import { loadOpenMonth } from './open-month.js';
import { matchEmployeesByCode, loadRowsByEmployee } from './people.queries.js';

/** An assumed opening is Mohar's estimate, so it fills no blank cell and is always replaced. */
function getConfirmedOpening(taxYear) {
    if (taxYear?.openingSalaryPaise == null || taxYear.isOpeningAssumed) {
        return undefined;
    }
    return { salary: toRupees(taxYear.openingSalaryPaise), tds: toRupees(taxYear.openingTdsPaise) };
}

export async function createTaxOpeningImporter(context, run) {
    const openYear = getFinancialYear((await loadOpenMonth(context, run)).openMonth);
    const hasRuns = (await listRunMonths(context)).length > 0;

    async function loadPlanner(codes) {
        const { employeeIds, getEmployee } = await matchEmployeesByCode(context, codes, run);
        const listTaxYears = await loadRowsByEmployee(selectFrom(context, 'taxYears'), employeeIds);
        return ({ code, financialYear = openYear, ...figures }) => {
            const employee = getEmployee(code);
            if (hasRuns && financialYear < openYear) {
                throw new FieldError({
                    financialYear: `The payroll for ${financialYear} is closed`,
                });
            }
            const taxYear = listTaxYears(employee).find(
                (row) => row.financialYear === financialYear,
            );
            const before = getConfirmedOpening(taxYear);
            assertValuesGiven(
                { ...before, ...figures },
                ['salary', 'tds'],
                'This can’t be blank. Enter 0 if there was none.',
            );
            const after = parseInput(earlierPaySchema, { ...before, ...figures });
            run.notes.add(
                `These are taken as what you paid in ${financialYear}, before your first payroll in Mohar.`,
            );
            return {
                title: employee.name,
                getDescription: () =>
                    `${employee.code} · ${formatRupees(after.salary)} paid · ${formatRupees(after.tds)} TDS`,
                before,
                after,
                opening: {
                    employee,
                    financialYear,
                    taxYear,
                    salaryPaise: toPaise(after.salary),
                    tdsPaise: toPaise(after.tds),
                },
            };
        };
    }

    return {
        getKey: ({ code, financialYear = openYear }) => [code, financialYear],
        keyField: 'code',
        keyLabel: 'code',
        loadPlanner,
        savePlans: (plans) =>
            saveConfirmedOpenings(
                context,
                plans.map(({ opening }) => opening),
            ),
    };
}
