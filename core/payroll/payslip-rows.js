import { COMPONENT_LABELS } from './labels.js';

// A statutory row stays at 0, so that the reason for the 0 can be read.
const ALWAYS_SHOWN = ['basic', 'pfEmp', 'esiEmp', 'pt', 'tds'];

/**
 * Returns a line's figures in groups of `{ key, label, amountPaise }`:
 * earnings = gross; gross - deductions + additions = net; net + payment = payable.
 */
export function listPayslipRows(line) {
    const createRows = (labels, sign = 1) =>
        Object.entries(labels)
            .filter(([key]) => line[`${key}Paise`] !== 0 || ALWAYS_SHOWN.includes(key))
            .map(([key, label]) => ({ key, label, amountPaise: sign * line[`${key}Paise`] }));
    const createItemRows = (itemKind) =>
        (line.details.items ?? []).flatMap(({ kind, reason, amountPaise }, index) =>
            kind === itemKind ? { key: `item${index}`, label: reason, amountPaise } : [],
        );
    return {
        earnings: [
            ...createRows({
                ...COMPONENT_LABELS,
                arrears: line.arrearsPaise < 0 ? 'Recovery for earlier months' : 'Arrears',
            }),
            ...createItemRows('earning'),
            ...createRows({ leaveEncashment: 'Leave encashment', gratuity: 'Gratuity' }),
        ],
        deductions: [
            ...createRows({
                pfEmp: 'Provident fund',
                esiEmp: 'ESI',
                pt: 'Professional tax',
                tds: 'Income tax (TDS)',
            }),
            ...createItemRows('deduction'),
            ...createRows({
                noticeRecovery: 'Notice recovery',
                owedBefore: 'Owed from earlier months',
                loanEmi: line.details.exitPay ? 'Loan balance' : 'Loan EMI',
            }),
        ],
        additions: createRows({
            reimbursement: 'Reimbursements',
            owedBalance: 'Carried forward as owed',
        }),
        payment: [
            ...createRows({ heldBefore: 'Held from earlier months' }),
            ...createRows(
                { paidAhead: 'Paid in the final settlement', heldBalance: 'Held, not paid now' },
                -1,
            ),
        ],
        employer: createRows({ pfEr: 'Employer’s PF', esiEr: 'Employer’s ESI' }),
    };
}
