import { getFinancialYear, getFinancialYearRange } from '@mohar/core/dates.js';
import { snakeCase } from 'change-case';
import { getRegistrations } from '#areas/filings/settings.service.js';
import { recordAudit } from '#platform/audit/record.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { assertFound } from '#platform/database/records.js';
import { ApiError, RuleError } from '#platform/errors.js';
import { FileResponse } from '#platform/http/responses.js';
import { renderPayslip } from './pdf/payslip.js';
import { renderTaxComputation } from './pdf/tax-computation.js';
import { getRun, getRunForFile, recordDownload } from './runs.queries.js';

const SUMMED_AMOUNTS = [
    'basic',
    'hra',
    'allowance',
    'arrears',
    'leaveEncashment',
    'gratuity',
    'pfEmp',
    'esiEmp',
    'pt',
    'tds',
    'noticeRecovery',
    'owedBefore',
    'loanEmi',
    'reimbursement',
    'owedBalance',
    'pfEr',
    'esiEr',
];
const AMOUNT_SUMS = SUMMED_AMOUNTS.map(
    (name) => `'${name}Paise', sum(earlier.${snakeCase(name)}_paise)`,
);

const YEAR_TO_DATE_JOIN = `cross join lateral (
    select json_build_object(${AMOUNT_SUMS.join()}) as year_totals,
        json_agg(earlier.details -> 'items')
            filter (where earlier.earnings_paise <> 0 or earlier.deductions_paise <> 0) as year_items
    from payslip_lines earlier
    where earlier.company_id = payslip_lines.company_id
        and earlier.employee_id = payslip_lines.employee_id and earlier.month between ? and ?
) year_to_date`;

function selectLinesWithPeople(context) {
    return selectFrom(context, 'payslipLines')
        .leftJoin(...buildJoin('employees', 'payslipLines.employeeId'))
        .leftJoin(...buildJoin('departments', 'payslipLines.departmentId'))
        .select('payslipLines.*', 'departments.name as departmentName')
        .select('designation', 'joinDate', 'lastDay', 'pan', 'uan', 'esicNo');
}

export function selectPayslipLines(context, run) {
    const { firstMonth } = getFinancialYearRange(getFinancialYear(run.month));
    return selectLinesWithPeople(context)
        .joinRaw(YEAR_TO_DATE_JOIN, [firstMonth, run.month])
        .select('yearTotals', 'yearItems')
        .where({ runId: run.id });
}

export async function loadLetterhead(context) {
    return { company: context.company, registrations: await getRegistrations(context) };
}

/** Keeps only the characters that are safe in a file name on every system. */
export function createPdfBaseName(prefix, line) {
    return `${prefix} ${line.employeeCode} ${line.employeeName}`
        .match(/[A-Za-z\d]+/g)
        .join('-')
        .slice(0, 100);
}

function createPdfResponse(baseName, content) {
    return new FileResponse({ fileName: `${baseName}.pdf`, mime: 'application/pdf', content });
}

export async function createPayslip(context, { id, lineId }) {
    const run = await getRunForFile(context, id, 'payslip');
    const line = await selectPayslipLines(context, run)
        .where({ employeeId: lineId, month: run.month })
        .first();
    if (!line) {
        throw new ApiError(404, 'not_found', 'This person has no payslip in this run');
    }
    recordDownload(context, run, `${line.employeeName}’s payslip`, line.employeeId);
    return createPdfResponse(
        createPdfBaseName(`payslip ${run.month}`, line),
        await renderPayslip({ ...(await loadLetterhead(context)), run }, line),
    );
}

/** A line computed on assumed earlier pay and tax is usable only once those same figures are confirmed. */
async function assertOpeningConfirmed(
    context,
    { employeeId, employeeName, month, tax: { opening } },
) {
    if (!opening?.isAssumed) {
        return;
    }
    const taxYear = await selectFrom(context, 'taxYears')
        .where({ employeeId, financialYear: getFinancialYear(month) })
        .first();
    if (taxYear.isOpeningAssumed) {
        throw new RuleError(
            'opening_assumed',
            `${employeeName}’s earlier pay and tax are still assumed. Confirm them first.`,
        );
    }
    if (
        taxYear.openingSalaryPaise !== opening.salaryPaise ||
        taxYear.openingTdsPaise !== opening.tdsPaise
    ) {
        throw new RuleError(
            'opening_changed',
            `${employeeName}’s earlier pay or tax was corrected. The computation is ready after the next lock.`,
        );
    }
}

export async function createTaxComputation(context, { id: employeeId, financialYear }) {
    const { name } = assertFound(
        await selectFrom(context, 'employees').where({ id: employeeId }).first('name'),
    );
    const { firstMonth, lastMonth } = getFinancialYearRange(financialYear);
    const lines = await selectLinesWithPeople(context)
        .where({ employeeId })
        .whereBetween('month', [firstMonth, lastMonth])
        .whereIn(
            'runId',
            selectFrom(context, 'payrollRuns').where({ status: 'locked' }).select('id'),
        )
        .orderBy('month');
    const lastLine = lines.at(-1);
    if (!lastLine?.tax) {
        throw new RuleError(
            'no_tax_computed',
            `No locked payroll of ${financialYear} has worked out ${name}’s tax yet`,
        );
    }
    await assertOpeningConfirmed(context, lastLine);
    const { rates } = await getRun(context, lastLine.runId);
    recordAudit(context, {
        action: 'download',
        entity: 'employee',
        entityId: employeeId,
        employeeId,
        summary: `downloaded ${name}’s tax computation for ${financialYear}`,
    });
    return createPdfResponse(
        createPdfBaseName(`tax computation ${financialYear}`, lastLine),
        await renderTaxComputation(
            { ...(await loadLetterhead(context)), taxTable: rates.tax },
            lines,
        ),
    );
}
