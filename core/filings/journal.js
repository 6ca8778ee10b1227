export const DEFAULT_DEBIT_LEDGERS = {
    salaries: 'Salaries and Wages',
    leaveEncashment: 'Leave Encashment',
    gratuity: 'Gratuity',
    employerPf: 'Employer PF Contribution',
    employerEsi: 'Employer ESI Contribution',
    reimbursements: 'Staff Reimbursements',
};

export const DEFAULT_CREDIT_LEDGERS = {
    salaryPayable: 'Salary Payable',
    pfPayable: 'PF Payable',
    esiPayable: 'ESI Payable',
    ptPayable: 'Professional Tax Payable',
    tdsPayable: 'TDS on Salary Payable',
    loans: 'Staff Loans',
    loanInterest: 'Interest on Staff Loans',
    recoveries: 'Staff Recoveries',
    owedByStaff: 'Salary Recoverable',
};

export const DEFAULT_LEDGER_NAMES = { ...DEFAULT_DEBIT_LEDGERS, ...DEFAULT_CREDIT_LEDGERS };

/**
 * Returns `[{ ledger, debitPaise }]`, debits first; a credit is a negative debit. `totals` sums a
 * run's lines, and adds `loanInterestPaise` and the challans' `pfChargesPaise` and `esiChargesPaise`.
 * Held pay stays in salaryPayable until it is paid.
 */
export function listJournalEntries(totals) {
    const employerPfPaise = totals.pfErPaise + totals.pfChargesPaise;
    const employerEsiPaise = totals.esiErPaise + totals.esiChargesPaise;
    const debits = {
        salaries: totals.grossPaise - totals.leaveEncashmentPaise - totals.gratuityPaise,
        leaveEncashment: totals.leaveEncashmentPaise,
        gratuity: totals.gratuityPaise,
        employerPf: employerPfPaise,
        employerEsi: employerEsiPaise,
        reimbursements: totals.reimbursementPaise,
        salaryPayable: -totals.netPaise,
        pfPayable: -(totals.pfEmpPaise + employerPfPaise),
        esiPayable: -(totals.esiEmpPaise + employerEsiPaise),
        ptPayable: -totals.ptPaise,
        tdsPayable: -totals.tdsPaise,
        loans: -(totals.loanEmiPaise - totals.loanInterestPaise),
        loanInterest: -totals.loanInterestPaise,
        recoveries: -(totals.deductionsPaise + totals.noticeRecoveryPaise),
        owedByStaff: totals.owedBalancePaise - totals.owedBeforePaise,
    };
    const entries = Object.entries(debits).map(([ledger, debitPaise]) => ({ ledger, debitPaise }));
    return [
        ...entries.filter(({ debitPaise }) => debitPaise > 0),
        ...entries.filter(({ debitPaise }) => debitPaise < 0),
    ];
}
