// An explanation is `{ title, subtitle?, steps, result, source? }`. A step is `{ rows, total? }`,
// and a row is `{ label, amountPaise? }`. The rows of a step add up to its total, starting from the
// previous step's total when the step `isContinued`.
import { sumBy } from '../../collections.js';
import { formatFullDate } from '../../format.js';

export function createRow(label, amountPaise) {
    return { label, amountPaise };
}

/** Leaves out rows that are false or have an amount of 0. */
export function createStep(rows, total) {
    return { rows: rows.filter((row) => row && row.amountPaise !== 0), total };
}

/** An explanation whose result is the sum of its `rows`. */
export function explainSum(rows, resultLabel) {
    const step = createStep(rows);
    return {
        steps: step.rows.length > 0 ? [step] : [],
        result: createRow(
            resultLabel,
            sumBy(step.rows, (row) => row.amountPaise ?? 0),
        ),
    };
}

export function describeSource({ source, effectiveFrom }) {
    return `${source}. In force from ${formatFullDate(effectiveFrom)}.`;
}
