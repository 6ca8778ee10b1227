import { toPaise, toRupees } from '../money.js';
import { takePercentToNearestRupee } from '../payroll/rounding.js';
import { toPortalName } from './file-checks.js';

const ECR_SEPARATOR = '#~#';

/**
 * Returns the challan's parts; `isCharge` marks those that are on no line. `totals` sums the members'
 * lines, and `rate` is the run's PF table.
 */
export function splitPfChallan(totals, rate) {
    const adminPaise = Math.max(
        takePercentToNearestRupee(totals.pfWagesPaise, rate.adminPct),
        toPaise(rate.minAdminCharge),
    );
    return [
        { label: 'EPF, employees’ share', amountPaise: totals.pfEmpPaise },
        { label: 'EPF, employer’s share', amountPaise: totals.pfErPaise - totals.epsPaise },
        { label: 'Pension (EPS)', amountPaise: totals.epsPaise },
        {
            label: 'Insurance (EDLI)',
            isCharge: true,
            amountPaise: takePercentToNearestRupee(totals.edliWagesPaise, rate.edliPct),
        },
        { label: 'Admin charge', isCharge: true, amountPaise: adminPaise },
    ];
}

function toWholeRupees(paise) {
    return Math.round(toRupees(paise));
}

export function formatEcrLine(member) {
    return [
        member.uan,
        // The format has no quoting, so a separator or a line break cannot stay in a name.
        toPortalName(member.employeeName)
            .replace(/[#~\s]+/g, ' ')
            .trim(),
        ...[
            // A recovery can take the gross below the wages that are part of it.
            Math.max(member.grossPaise, member.pfWagesPaise),
            member.pfWagesPaise,
            member.epsWagesPaise,
            member.edliWagesPaise,
            member.pfEmpPaise,
            member.epsPaise,
            member.pfErPaise - member.epsPaise,
        ].map(toWholeRupees),
        // A half day earns wages, so it is a contributing day.
        Math.floor(member.unpaidDays),
        0,
    ].join(ECR_SEPARATOR);
}
