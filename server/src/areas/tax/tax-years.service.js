import { getFinancialYear, getFinancialYearRange } from '@mohar/core/dates.js';
import { toPaise } from '@mohar/core/money.js';
import { describeAnnualTax } from '@mohar/core/payroll/explanations/income-tax.js';
import { EMPLOYEE, getAccessibleEmployee } from '#areas/employees/directory.service.js';
import { saveRecords } from '#platform/database/bulk-records.js';
import { hasRows, buildJoin, selectFrom } from '#platform/database/queries.js';
import {
    assertVersion,
    insertRecord,
    lockRecord,
    updateRecord,
} from '#platform/database/records.js';
import { RuleError } from '#platform/errors.js';

const TAX_YEAR = { table: 'taxYears', name: 'taxYear', jsonFields: ['declarations'] };
// An employee's year reads as this until it is first saved.
const UNSAVED_ROW = { version: 1, regime: 'new', declarations: null };

/** Converts a row of tax_years to the shape that the rules and the API use. */
export function toTaxYear(row) {
    return {
        employeeId: row.employeeId,
        version: row.version,
        regime: row.regime,
        declarations: row.declarations,
        opening:
            row.openingSalaryPaise == null
                ? null
                : {
                      salaryPaise: row.openingSalaryPaise,
                      tdsPaise: row.openingTdsPaise,
                      isAssumed: row.isOpeningAssumed,
                  },
        previousEmployer:
            row.previousEmployerSalaryPaise == null
                ? null
                : {
                      salaryPaise: row.previousEmployerSalaryPaise,
                      tdsPaise: row.previousEmployerTdsPaise,
                  },
    };
}

function isYearClosed(context, financialYear) {
    const { lastMonth } = getFinancialYearRange(financialYear);
    return hasRows(
        selectFrom(context, 'payrollRuns').where({ month: lastMonth, status: 'locked' }),
    );
}

export async function assertYearOpen(context, financialYear) {
    if (await isYearClosed(context, financialYear)) {
        throw new RuleError(
            'year_closed',
            `The payroll for ${financialYear} is closed, so its tax details can’t be changed`,
        );
    }
}

async function getLatestComputation(context, employeeId, financialYear) {
    const { firstMonth, lastMonth } = getFinancialYearRange(financialYear);
    const line = await selectFrom(context, 'payslipLines')
        .join(...buildJoin('payrollRuns', 'payslipLines.runId'))
        .where({ employeeId })
        .whereBetween('payslipLines.month', [firstMonth, lastMonth])
        .whereNotNull('tax')
        .orderBy('payslipLines.month', 'desc')
        .first('runId', 'payslipLines.month', 'tax', 'tdsPaise', 'rates');
    if (!line) {
        return null;
    }
    const { runId, month, tax, tdsPaise, rates } = line;
    return {
        runId,
        month,
        taxPaise: tax.taxPaise,
        deductedPaise: tax.deductedPaise + tdsPaise,
        steps: describeAnnualTax(rates.tax, tax),
    };
}

export async function getTaxYear(context, { id: employeeId, financialYear }) {
    const employee = await getAccessibleEmployee(context, employeeId);
    const row = await selectFrom(context, 'taxYears').where({ employeeId, financialYear }).first();
    const firstRun = await selectFrom(context, 'payrollRuns').orderBy('month').first('month');
    return {
        ...toTaxYear({ employeeId, ...(row ?? UNSAVED_ROW) }),
        id: financialYear,
        financialYear,
        employeeName: employee.name,
        firstRunMonth: firstRun?.month ?? null,
        isClosed: await isYearClosed(context, financialYear),
        computation: await getLatestComputation(context, employeeId, financialYear),
    };
}

function toEarlierPayColumns(prefix, figures) {
    if (figures === undefined) {
        return {};
    }
    return {
        [`${prefix}SalaryPaise`]: figures && toPaise(figures.salary),
        [`${prefix}TdsPaise`]: figures && toPaise(figures.tds),
    };
}

async function writeTaxYear(
    context,
    { id: employeeId, financialYear, version, opening, previousEmployer, ...changes },
) {
    const employee = await lockRecord(context, EMPLOYEE, employeeId);
    await assertYearOpen(context, financialYear);
    const row = await selectFrom(context, 'taxYears').where({ employeeId, financialYear }).first();
    if (version !== undefined) {
        assertVersion(row ?? UNSAVED_ROW, version);
    }
    const values = {
        ...changes,
        ...toEarlierPayColumns('opening', opening),
        ...toEarlierPayColumns('previousEmployer', previousEmployer),
        ...(opening !== undefined && { isOpeningAssumed: false }),
    };
    const audit = { summary: `set ${employee.name}’s tax details for ${financialYear}` };
    return row
        ? updateRecord(context, TAX_YEAR, row, values, audit)
        : insertRecord(
              context,
              TAX_YEAR,
              { ...values, employeeId, financialYear, version: UNSAVED_ROW.version + 1 },
              audit,
          );
}

/** Bulk-saves and logs `[{ employee, financialYear, salaryPaise, tdsPaise, taxYear? }]`; `taxYear` is the stored row. */
export function saveConfirmedOpenings(context, openings) {
    const writes = openings.map(({ employee, financialYear, taxYear, salaryPaise, tdsPaise }) => ({
        before: taxYear,
        values: {
            ...(!taxYear && {
                employeeId: employee.id,
                financialYear,
                version: UNSAVED_ROW.version + 1,
            }),
            openingSalaryPaise: salaryPaise,
            openingTdsPaise: tdsPaise,
            isOpeningAssumed: false,
        },
        summary: `set ${employee.name}’s tax details for ${financialYear}`,
    }));
    return saveRecords(context, TAX_YEAR, writes);
}

export async function saveTaxYear(context, request) {
    await writeTaxYear(context, request);
    return getTaxYear(context, request);
}

export async function acceptTaxDeclaration(context, { employee, payload }) {
    const financialYear = payload.financialYear ?? getFinancialYear(context.today);
    await writeTaxYear(context, { ...payload, id: employee.id, financialYear });
}
