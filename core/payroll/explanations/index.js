// Words a line's stored figures. Nothing here reads today's inputs, so a locked line keeps the
// explanation that it was paid on. See steps.js for the shape.
import { formatPaise } from '../../format.js';
import { listPayslipRows } from '../payslip-rows.js';
import {
    explainEmployeeEsi,
    explainEmployeePf,
    explainEmployerEsi,
    explainEmployerPf,
} from './contributions.js';
import {
    explainArrears,
    explainComponent,
    explainGratuity,
    explainItem,
    explainLeaveEncashment,
    explainNoticeRecovery,
} from './earnings.js';
import { explainTds } from './income-tax.js';
import { explainPt } from './professional-tax.js';
import { createRow, createStep, explainSum } from './steps.js';

function explainLoanEmi({ details, loanEmiPaise }) {
    const steps = (details.loans ?? []).map((emi) =>
        createStep(
            [
                createRow('Principal', emi.principalPaise),
                createRow(
                    `Interest, ${emi.ratePct}% a year on ${formatPaise(emi.outstandingPaise)}`,
                    emi.interestPaise,
                ),
            ],
            createRow(
                `EMI ${emi.number}, leaving ${formatPaise(emi.outstandingAfterPaise)}`,
                emi.amountPaise,
            ),
        ),
    );
    if (details.exitPay?.loanBalancePaise) {
        steps.push(
            createStep([
                createRow('Outstanding at the final settlement', details.exitPay.loanBalancePaise),
            ]),
        );
    }
    return { steps, result: createRow('Taken for loans', loanEmiPaise) };
}

function explainWithReason(label, amountPaise, reason, resultLabel) {
    return explainSum(
        [createRow(label, amountPaise), reason && createRow(`Reason: ${reason}`)],
        resultLabel,
    );
}

const ROW_EXPLAINERS = {
    basic: (line) => explainComponent(line, 'basicPaise'),
    hra: (line) => explainComponent(line, 'hraPaise'),
    allowance: (line) => explainComponent(line, 'allowancePaise'),
    arrears: explainArrears,
    leaveEncashment: explainLeaveEncashment,
    gratuity: explainGratuity,
    pfEmp: explainEmployeePf,
    pfEr: explainEmployerPf,
    esiEmp: explainEmployeeEsi,
    esiEr: explainEmployerEsi,
    pt: explainPt,
    tds: explainTds,
    noticeRecovery: explainNoticeRecovery,
    loanEmi: explainLoanEmi,
    reimbursement: ({ details }) =>
        explainSum(
            details.claims.map((claim) => createRow(claim.category, claim.amountPaise)),
            'Approved claims, untaxed',
        ),
    owedBefore: (line) =>
        explainSum(
            [createRow('Carried forward by the last payslip', line.owedBeforePaise)],
            'Recovered now',
        ),
    owedBalance: (line) =>
        explainWithReason(
            'What this month’s pay could not cover',
            line.owedBalancePaise,
            line.details.zeroNetReason,
            'Recovered from later pay',
        ),
    heldBefore: (line) =>
        explainSum(
            [createRow('On hold after the last payslip', line.heldBeforePaise)],
            'Due with this run',
        ),
    heldBalance: (line) =>
        explainWithReason(
            'Left out of the bank file',
            -line.heldBalancePaise,
            line.details.holdReason,
            'Due with the next run',
        ),
    paidAhead: (line) =>
        explainSum([createRow('Paid ahead of this run', -line.paidAheadPaise)], 'Not paid again'),
};

function explainTotals(line, rows) {
    const deductionRows = rows.deductions.map(({ label, amountPaise }) =>
        createRow(label, -amountPaise),
    );
    return {
        gross: { title: 'Gross pay', ...explainSum(rows.earnings, 'Gross pay') },
        net: {
            title: 'Net pay',
            ...explainSum(
                [createRow('Gross pay', line.grossPaise), ...deductionRows, ...rows.additions],
                'Net pay',
            ),
        },
        payable: {
            title: 'To pay now',
            ...explainSum([createRow('Net pay', line.netPaise), ...rows.payment], 'To pay now'),
        },
    };
}

/** Returns the line's `rows`, and `explanations` by row key and for gross, net and payable. */
export function explainLine(line, rates) {
    const rows = listPayslipRows(line);
    const explanations = explainTotals(line, rows);
    for (const { key, label } of Object.values(rows).flat()) {
        if (ROW_EXPLAINERS[key]) {
            explanations[key] = { title: label, ...ROW_EXPLAINERS[key](line, rates) };
        }
    }
    line.details.items?.forEach((item, index) => {
        explanations[`item${index}`] = { title: item.reason, ...explainItem(item) };
    });
    return { rows, explanations };
}
