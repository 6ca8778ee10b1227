import { countDaysInMonth } from '@mohar/core/dates.js';
import { explainLine } from '@mohar/core/payroll/explanations/index.js';
import { describeIssues } from '@mohar/core/payroll/issues.js';
import { LINE_STATUSES } from '@mohar/core/payroll/labels.js';
import { getAccessibleEmployee } from '#areas/employees/directory.service.js';
import { fetchPage, buildJoin, selectFrom } from '#platform/database/queries.js';

export function presentLine(line) {
    const {
        companyId,
        details,
        tax,
        tags,
        sortRank,
        checksum,
        historyChecksum,
        halfYearPayPaise,
        halfYearPtPaise,
        bankAccount,
        ...fields
    } = line;
    return {
        ...fields,
        id: line.employeeId,
        status: LINE_STATUSES[sortRank],
        bankAccount: bankAccount && `••••${bankAccount.slice(-4)}`,
        changePaise:
            details.previousNetPaise === undefined
                ? null
                : line.netPaise - details.previousNetPaise,
        isNew: details.previousNetPaise === undefined && Boolean(tags?.includes('joiners')),
        holdReason: details.holdReason ?? null,
        zeroNetReason: details.zeroNetReason ?? null,
        adjustments: (details.items ?? []).filter((item) => item.isAdjustment),
        issues: describeIssues(line),
    };
}

/** Returns a line with its rows and their explanations. `rates` are those it was computed on. */
export function presentPayslip(line, rates) {
    return {
        ...presentLine(line),
        dayCount: countDaysInMonth(line.month),
        ...explainLine(line, rates),
    };
}

export async function listEmployeePayslips(context, employeeId, page) {
    await getAccessibleEmployee(context, employeeId);
    const query = selectFrom(context, 'payslipLines')
        .join(...buildJoin('payrollRuns', 'payslipLines.runId'))
        .where({ employeeId })
        .select(
            'runId as id',
            'runId',
            'employeeId as lineId',
            'payslipLines.month',
            'payrollRuns.status as runStatus',
            'paidDays',
            'unpaidDays',
            'held',
            'grossPaise',
            'tdsPaise',
            'netPaise',
        );
    return fetchPage(query, page, ['payslipLines.month'], 'desc');
}
