// Each line keeps a checksum of the dated inputs up to its month. A different checksum today means
// that something was backdated, whichever area did it.
import { crc32 } from 'node:zlib';
import { computeArrears } from '@mohar/core/payroll/arrears.js';
import { loadLockedLines } from './inputs.queries.js';

function computeHistoryChecksum({ employments, salaries, unpaidLeave }, endDate) {
    let text = '';
    for (const { joinDate, lastDay } of employments) {
        text +=
            joinDate <= endDate
                ? `${joinDate}/${lastDay && lastDay < endDate ? lastDay : ''};`
                : '';
    }
    for (const salary of salaries) {
        const isInForce = salary === salaries[0] || salary.effectiveFrom <= endDate;
        text += isInForce
            ? `${salary.effectiveFrom},${salary.basicPaise},${salary.hraPaise},${salary.allowancePaise};`
            : '';
    }
    for (const { date, days } of unpaidLeave) {
        text += date <= endDate ? `${date},${days};` : '';
    }
    return crc32(text);
}

function hasBackdatedChange({ history, previous }, lockedPeriods) {
    const lockedEnd = lockedPeriods.at(-1).end;
    return previous
        ? previous.historyChecksum !== computeHistoryChecksum(history, lockedEnd)
        : history.employments[0].joinDate <= lockedEnd;
}

/** Fills in each input's `historyChecksum` and `arrears`. */
export async function addArrears(context, { period, lockedPeriods, hasNewRateRevision }, inputs) {
    for (const input of inputs) {
        input.historyChecksum = computeHistoryChecksum(input.history, period.end);
    }
    const changedInputs = inputs.filter(
        (input) =>
            lockedPeriods.length > 0 &&
            (hasNewRateRevision || hasBackdatedChange(input, lockedPeriods)),
    );
    if (changedInputs.length === 0) {
        return;
    }
    const employeeIds = changedInputs.map(({ employee }) => employee.id);
    const lockedLines = await loadLockedLines(context, employeeIds, period.lastLockedMonth);
    for (const input of changedInputs) {
        input.arrears = computeArrears(
            lockedPeriods,
            input,
            lockedLines.get(input.employee.id) ?? [],
        );
    }
}
