// The words for a line's blockers, and what mends each.
import { getFinancialYear } from '../dates.js';
import { formatPaise } from '../format.js';
import { STATE_NAMES } from '../states.js';

function describeNet(line) {
    const hasEmi = line.loanEmiPaise > 0;
    const waysOut = [hasEmi && 'skipEmi', line.payablePaise < 0 ? 'carryForward' : 'noPay'].filter(
        Boolean,
    );
    const causeWithoutEmi =
        line.grossPaise === 0 && line.netPaise === 0
            ? 'No paid days this month'
            : 'Deductions take all of the pay';
    return {
        label: 'Net ≤ 0',
        message: `Net pay is ${formatPaise(line.netPaise)}${hasEmi ? ' after the loan EMI' : ''}`,
        hint: hasEmi
            ? `EMI of ${formatPaise(line.loanEmiPaise)} takes all the pay that is left`
            : causeWithoutEmi,
        fix: { kind: 'wayOut', waysOut },
    };
}

const ISSUE_DESCRIBERS = {
    missing_ifsc: () => ({
        label: 'Missing IFSC',
        message: 'IFSC is missing',
        hint: 'Add it in their bank details',
        fix: { kind: 'employeeField', field: 'ifsc' },
    }),
    missing_bank_account: () => ({
        label: 'Missing account',
        message: 'Bank account number is missing',
        hint: 'Add it in their bank details',
        fix: { kind: 'employeeField', field: 'bankAccount' },
    }),
    net_not_positive: describeNet,
    missing_gender: ({ state }) => ({
        label: 'Missing gender',
        message: `Professional tax in ${STATE_NAMES[state]} depends on gender`,
        hint: 'Add it to their record',
        fix: { kind: 'employeeField', field: 'gender' },
    }),
    missing_pt_table: ({ state }) => ({
        label: 'No PT table',
        message: `There is no professional tax table for ${STATE_NAMES[state]}`,
        hint: 'Add it in Rate tables',
        fix: { kind: 'rateTable', state },
    }),
    missing_tax_table: (_line, financialYear) => ({
        label: 'No tax table',
        message: `There is no income tax table for ${financialYear}`,
        hint: 'Add it in Rate tables',
        fix: { kind: 'rateTable', financialYear },
    }),
    missing_tax_opening: (_line, financialYear) => ({
        label: 'Earlier pay',
        message: 'This year’s earlier pay and tax are missing',
        hint: 'Enter what was paid before the first run',
        fix: { kind: 'taxYear', financialYear },
    }),
    assumed_tax_opening: (_line, financialYear) => ({
        label: 'Assumed tax',
        message: 'This year’s earlier pay and tax are still assumed',
        hint: 'Confirm them to close the tax year',
        fix: { kind: 'taxYear', financialYear },
    }),
};

export function describeIssues(line) {
    return (line.details.issues ?? []).map((code) => ({
        code,
        ...ISSUE_DESCRIBERS[code](line, getFinancialYear(line.month)),
    }));
}
