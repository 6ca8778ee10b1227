import { sumBy } from '../collections.js';
import { sumComponents } from './salary.js';

// The part of a line's net that each cause accounts for.
const CAUSE_AMOUNTS = [
    ['raises', (line) => sumComponents(line) + line.unpaidLeavePaise],
    ['unpaidLeave', (line) => -line.unpaidLeavePaise],
    ['arrears', (line) => line.arrearsPaise],
    ['oneOffs', (line) => line.earningsPaise - line.deductionsPaise],
    ['tax', (line) => -line.tdsPaise - line.ptPaise],
    ['loansAndClaims', (line) => line.reimbursementPaise - line.loanEmiPaise],
];

function splitChange(period, line, { employee, previous }) {
    const wasInLastRun = previous?.month === period.lastLockedMonth;
    const changePaise = line.netPaise - (wasInLastRun ? previous.netPaise : 0);
    if (employee.lastDay && employee.lastDay <= period.end) {
        return [{ cause: 'leavers', amountPaise: changePaise }];
    }
    // A joiner's first whole month is still the effect of joining.
    if (
        !wasInLastRun ||
        (employee.joinDate.startsWith(previous.month) && !employee.joinDate.endsWith('-01'))
    ) {
        return [{ cause: 'joiners', amountPaise: changePaise }];
    }
    const causes = CAUSE_AMOUNTS.map(([cause, getAmount]) => ({
        cause,
        amountPaise: getAmount(line) - getAmount(previous),
    }));
    causes.push({
        cause: 'other',
        amountPaise: changePaise - sumBy(causes, ({ amountPaise }) => amountPaise),
    });
    return causes;
}

/** Splits the change in a line's net since the last locked run into `[{ cause, amountPaise }]`. */
export function listCauses(period, line, input) {
    return period.lastLockedMonth
        ? splitChange(period, line, input).filter(({ amountPaise }) => amountPaise !== 0)
        : [];
}
