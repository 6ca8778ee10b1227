// A run's sums and counts. They are additive, so one changed line updates them without a scan.
import { getCostPaise } from './checks.js';
import { LINE_STATUSES, REVIEW_LABELS } from './labels.js';

const TOTAL_FIELDS = [
    'grossPaise',
    'pfEmpPaise',
    'pfErPaise',
    'esiEmpPaise',
    'esiErPaise',
    'ptPaise',
    'tdsPaise',
    'loanEmiPaise',
    'reimbursementPaise',
    'owedBalancePaise',
    'netPaise',
    'heldBeforePaise',
    'heldBalancePaise',
    'paidAheadPaise',
    'payablePaise',
];
const EXAMPLE_COUNT = 2;
export const NO_BANK_CODE = 'none';

export function createSummary() {
    return {
        counts: { all: 0, blocked: 0, held: 0, ready: 0 },
        totals: Object.fromEntries(TOTAL_FIELDS.map((field) => [field, 0])),
        // Each of these maps a key to `{ count, amountPaise }`.
        causes: {},
        banks: {},
        departments: {},
        tags: {},
        issues: {},
        // By review code: a few of its lines, to name in the review item.
        examples: {},
        checksum: 0,
    };
}

function addToGroup(groups, key, amountPaise, sign) {
    const group = (groups[key] ??= { count: 0, amountPaise: 0 });
    group.count += sign;
    group.amountPaise += sign * amountPaise;
    if (group.count === 0) {
        delete groups[key];
    }
}

function updateExamples(examples, code, line, sign) {
    const { employeeId, employeeName, netPaise, details } = line;
    const current = examples[code] ?? [];
    if (sign < 0) {
        examples[code] = current.filter((example) => example.employeeId !== employeeId);
    } else if (current.length < EXAMPLE_COUNT) {
        examples[code] = [
            ...current,
            { employeeId, employeeName, netPaise, previousNetPaise: details.previousNetPaise },
        ];
    }
}

/** A `sign` of -1 takes the line out again. */
export function addLineToSummary(summary, line, sign = 1) {
    summary.checksum += sign * line.checksum;
    summary.counts.all += sign;
    summary.counts[LINE_STATUSES[line.sortRank]] += sign;
    for (const field of TOTAL_FIELDS) {
        summary.totals[field] += sign * line[field];
    }
    addToGroup(summary.departments, line.departmentId, getCostPaise(line), sign);
    if (line.payablePaise !== 0) {
        addToGroup(summary.banks, line.ifsc?.slice(0, 4) ?? NO_BANK_CODE, line.payablePaise, sign);
    }
    line.details.causes?.forEach(({ cause, amountPaise }) =>
        addToGroup(summary.causes, cause, amountPaise, sign),
    );
    line.details.issues?.forEach((code) => addToGroup(summary.issues, code, line.netPaise, sign));
    line.tags?.forEach((tag) => {
        addToGroup(summary.tags, tag, line.netPaise, sign);
        if (REVIEW_LABELS[tag]) {
            updateExamples(summary.examples, tag, line, sign);
        }
    });
}

/** Counts someone who had a line in the last locked run and has none now. */
export function addLeaverToSummary(summary, previousLine) {
    if (previousLine.netPaise !== 0) {
        addToGroup(summary.causes, 'leavers', -previousLine.netPaise, 1);
    }
}
