// What a leaver gets and owes besides their last salary.
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { countFullYearsBetween, shiftDate } from '../dates.js';
import { toPaise } from '../money.js';
import { getMonthlyWagesPaise } from './contributions.js';
import { roundToRupee } from './rounding.js';
import { sumComponents } from './salary.js';

export const GRATUITY_DAYS_PER_MONTH = 26;
export const DAYS_PER_MONTH = 30;
const MAX_TAX_FREE_ENCASHMENT_MONTHS = 10;
const EXITS_WITHOUT_MINIMUM_SERVICE = ['died', 'disabled', 'termEnded'];

function countServiceYears({ joinDate, lastDay }) {
    const fullYears = countFullYearsBetween(joinDate, shiftDate(lastDay, 1));
    // Six full months before the last day means that the service is over six months.
    const extraMonths = differenceInMonths(parseISO(lastDay), parseISO(joinDate)) - 12 * fullYears;
    return { fullYears, countedYears: fullYears + (extraMonths >= 6 ? 1 : 0) };
}

/** `salary` is the monthly salary in force on the employee's last day. */
export function computeExitPay({
    rates,
    employee,
    salary,
    encashedDays,
    noticeShortfallDays,
    loanBalancePaise,
}) {
    const rate = rates.exit;
    const { fullYears, countedYears } = countServiceYears(employee);
    const wagesPaise = getMonthlyWagesPaise(rates, salary);
    const isGratuityDue =
        fullYears >= rate.gratuityMinYears ||
        EXITS_WITHOUT_MINIMUM_SERVICE.includes(employee.exitKind);
    const uncappedGratuityPaise = isGratuityDue
        ? roundToRupee(
              wagesPaise * rate.gratuityDaysPerYear * countedYears,
              GRATUITY_DAYS_PER_MONTH,
          )
        : 0;
    const leaveEncashmentPaise = roundToRupee(
        Math.round(salary.basicPaise * encashedDays),
        DAYS_PER_MONTH,
    );
    return {
        fullYears,
        countedYears,
        wagesPaise,
        uncappedGratuityPaise,
        gratuityPaise: Math.min(uncappedGratuityPaise, toPaise(rate.maxGratuity)),
        monthlyBasicPaise: salary.basicPaise,
        encashedDays,
        leaveEncashmentPaise,
        taxFreeEncashmentPaise: Math.min(
            leaveEncashmentPaise,
            toPaise(rate.maxTaxFreeEncashment),
            salary.basicPaise * Math.min(fullYears, MAX_TAX_FREE_ENCASHMENT_MONTHS),
        ),
        monthlyGrossPaise: sumComponents(salary),
        noticeShortfallDays,
        noticeRecoveryPaise: roundToRupee(
            sumComponents(salary) * noticeShortfallDays,
            DAYS_PER_MONTH,
        ),
        loanBalancePaise,
    };
}
