import { REGIME_LABELS } from '@mohar/core/payroll/labels.js';
import { selectFrom, whereDefined } from '#platform/database/queries.js';
import { defineColumns, defineEmployeeList, formatEnum } from '../columns.js';

export const PAY_LISTS = {
    salaries: defineEmployeeList(
        'salaries',
        {
            'Effective from': 'effectiveFrom',
            'CTC a year': 'ctcAnnualPaise',
            'Basic a month': 'basicMonthlyPaise',
            'HRA a month': 'hraMonthlyPaise',
            'Special allowance a month': 'allowanceMonthlyPaise',
        },
        { keyColumns: ['employeeId', 'effectiveFrom'] },
    ),
    payrollRuns: {
        selectRows: (context) =>
            selectFrom(context, 'payrollRuns').select(
                'month',
                'status',
                'lineCount',
                'totalNetPaise',
            ),
        sortColumns: ['month'],
        columns: defineColumns({
            Month: 'month',
            Status: formatEnum('status'),
            People: 'lineCount',
            'Net pay': 'totalNetPaise',
        }),
    },
    payslips: defineEmployeeList(
        'payslipLines',
        {
            Month: 'month',
            'Paid days': 'paidDays',
            Gross: 'grossPaise',
            PF: 'pfEmpPaise',
            ESI: 'esiEmpPaise',
            'Professional tax': 'ptPaise',
            TDS: 'tdsPaise',
            'Other deductions': 'deductionsPaise',
            'Notice recovery': 'noticeRecoveryPaise',
            'Owed before': 'owedBeforePaise',
            'Still owed': 'owedBalancePaise',
            'Loan EMI': 'loanEmiPaise',
            Reimbursements: 'reimbursementPaise',
            'Net pay': 'netPaise',
            'On hold': 'held',
            'Employer’s PF': 'pfErPaise',
            'Employer’s ESI': 'esiErPaise',
        },
        {
            keyColumns: ['employeeId', 'month'],
            extendQuery: (query, { month }) => whereDefined(query, { month }),
        },
    ),
    payItems: defineEmployeeList(
        'payItems',
        {
            'Earning or deduction': formatEnum('kind'),
            Amount: 'amountPaise',
            Description: 'reason',
            'First month': 'firstMonth',
            'Last month': 'lastMonth',
        },
        { keyColumns: ['firstMonth', 'id'] },
    ),
    taxYears: defineEmployeeList(
        'taxYears',
        {
            'Financial year': 'financialYear',
            Regime: ({ regime }) => REGIME_LABELS[regime],
            'Opening salary': 'openingSalaryPaise',
            'Opening TDS': 'openingTdsPaise',
            'Opening is assumed': 'isOpeningAssumed',
            'Previous employer’s salary': 'previousEmployerSalaryPaise',
            'Previous employer’s TDS': 'previousEmployerTdsPaise',
        },
        { keyColumns: ['financialYear', 'employeeId'] },
    ),
    loans: defineEmployeeList('loans', {
        'Loan amount': 'principalPaise',
        'Interest rate %': 'ratePct',
        'Tenure in months': 'tenureMonths',
        EMI: 'emiPaise',
        Outstanding: 'outstandingPaise',
        'EMIs paid': 'paidEmiCount',
        Status: formatEnum('status'),
        Purpose: 'purpose',
    }),
    reimbursements: defineEmployeeList('reimbursements', {
        Category: 'category',
        Amount: 'amountPaise',
        'Spent on': 'spentOn',
        Status: formatEnum('status'),
        'Paid in': 'paidMonth',
        Note: 'note',
        Reason: 'reason',
    }),
    settlements: defineEmployeeList('settlements', {
        'Last working day': 'lastDay',
        'Days encashed': 'encashedDays',
        'Notice days short': 'noticeShortfallDays',
        Payable: 'netPaise',
        Status: formatEnum('status'),
        'Paid on': 'paidOn',
        Reference: 'paymentReference',
    }),
};
