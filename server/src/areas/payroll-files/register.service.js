import { sumBy } from '@mohar/core/collections.js';
import { hasDraftFiles } from '@mohar/core/filings/run-files.js';
import { formatMonth } from '@mohar/core/format.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { buildJoin } from '#platform/database/queries.js';
import { createMoneyColumn, EMPLOYEE_COLUMNS } from '#platform/spreadsheets/columns.js';
import { createXlsxResponse } from '#platform/spreadsheets/xlsx.js';
import { LINE_SORT_COLUMNS, selectRunLines } from './run-lines.service.js';
import { getRunForFile, recordDownload } from './runs.queries.js';

const AMOUNT_HEADINGS = {
    basicPaise: 'Basic',
    hraPaise: 'HRA',
    allowancePaise: 'Allowance',
    arrearsPaise: 'Arrears',
    earningsPaise: 'Other earnings',
    leaveEncashmentPaise: 'Leave encashment',
    gratuityPaise: 'Gratuity',
    grossPaise: 'Gross',
    pfEmpPaise: 'PF',
    esiEmpPaise: 'ESI',
    ptPaise: 'Professional tax',
    tdsPaise: 'TDS',
    deductionsPaise: 'Other deductions',
    noticeRecoveryPaise: 'Notice recovery',
    owedBeforePaise: 'Owed from earlier',
    loanEmiPaise: 'Loan EMI',
    reimbursementPaise: 'Reimbursements',
    owedBalancePaise: 'Carried forward as owed',
    netPaise: 'Net pay',
    heldBeforePaise: 'Held from earlier',
    paidAheadPaise: 'Paid in settlement',
    heldBalancePaise: 'On hold',
    payablePaise: 'Payable now',
    pfErPaise: 'Employer’s PF',
    esiErPaise: 'Employer’s ESI',
};
const AMOUNT_FIELDS = Object.keys(AMOUNT_HEADINGS);

const REGISTER_COLUMNS = [
    ...EMPLOYEE_COLUMNS,
    { heading: 'Department', width: 18, getValue: (line) => line.departmentName },
    { heading: 'State', width: 16, getValue: (line) => STATE_NAMES[line.state] },
    { heading: 'Paid days', getValue: (line) => line.paidDays },
    { heading: 'Unpaid days', getValue: (line) => line.unpaidDays },
    ...AMOUNT_FIELDS.map((field) => createMoneyColumn(AMOUNT_HEADINGS[field], field)),
];

async function* appendTotalRow(lineBatches) {
    const totals = Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, 0]));
    for await (const lines of lineBatches) {
        for (const field of AMOUNT_FIELDS) {
            totals[field] += sumBy(lines, (line) => line[field]);
        }
        yield lines;
    }
    yield [{ employeeName: 'Total', ...totals }];
}

export async function createRegister(context, runId) {
    const run = await getRunForFile(context, runId, 'register');
    const query = selectRunLines(context, run)
        .leftJoin(...buildJoin('departments', 'payslipLines.departmentId'))
        .select('employeeCode', 'employeeName', 'departments.name as departmentName')
        .select('state', 'paidDays', 'unpaidDays', ...AMOUNT_FIELDS);
    recordDownload(context, run, 'the salary register');
    return createXlsxResponse(
        `salary-register-${run.month}${hasDraftFiles(run) ? '-draft' : ''}.xlsx`,
        [
            {
                name: `${formatMonth(run.month)}${hasDraftFiles(run) ? ' (draft)' : ''}`,
                columns: REGISTER_COLUMNS,
                rowBatches: appendTotalRow(fetchInBatches(query, LINE_SORT_COLUMNS)),
            },
        ],
    );
}
