// Provident fund and employees' state insurance for one month.
import { sumBy } from '../collections.js';
import { getMonthStart } from '../dates.js';
import { toPaise } from '../money.js';
import { EPS_EXTENSION } from '../rates/updates.js';
import { getAgeOn } from './periods.js';
import { roundToRupee, takePercentToNearestRupee, takePercentToNextRupee } from './rounding.js';
import { listSalariesInForce, listSegments, sumComponents, toDayNumber } from './salary.js';

const NO_PF = {
    isMember: false,
    earnedWagesPaise: 0,
    pfWagesPaise: 0,
    epsWagesPaise: 0,
    edliWagesPaise: 0,
    voluntaryPaise: 0,
    pfEmpPaise: 0,
    pfErPaise: 0,
    epsPaise: 0,
};
const NO_ESI = { isCovered: false, esiWagesPaise: 0, esiEmpPaise: 0, esiErPaise: 0 };

/** Wages under the Code on Wages: the chosen components, and at least a share of all pay. */
function computeCodeWages(definition, salary, earningsPaise = 0) {
    return Math.max(
        sumBy(definition.components, (component) => salary[`${component}Paise`]),
        takePercentToNearestRupee(sumComponents(salary) + earningsPaise, definition.minSharePct),
    );
}

/** The wages for PF and gratuity in a whole month on `salary`. */
export function getMonthlyWagesPaise(rates, salary) {
    return rates.wages ? computeCodeWages(rates.wages, salary) : salary.basicPaise;
}

/** `defaultWagesPaise` holds for the days of the month on which the Code is not applied. */
function computeWages({ rates, dayCount }, salary, earningsPaise, defaultWagesPaise) {
    if (!rates.wages) {
        return defaultWagesPaise;
    }
    const defaultDayCount = rates.wages.firstDay - 1;
    const codeWagesPaise = computeCodeWages(rates.wages, salary, earningsPaise);
    return roundToRupee(
        defaultWagesPaise * defaultDayCount + codeWagesPaise * (dayCount - defaultDayCount),
        dayCount,
    );
}

/**
 * When the ceiling changes within a month, the wages earned in each part are capped separately.
 * Parts that end before `firstDay` are left out.
 */
function capPfWages(period, history, wagesPaise, firstDay = 1) {
    if (period.rates.pf.length === 1 || wagesPaise === 0) {
        return Math.min(wagesPaise, toPaise(period.rates.pf[0].ceiling));
    }
    const parts = period.rates.pf.filter((part) => part.lastDay >= firstDay);
    const getWeight = (dayRange) =>
        sumBy(
            listSegments(period, history, dayRange),
            ({ salary, paidDays }) => salary.basicPaise * paidDays,
        );
    const monthWeight = getWeight();
    const cappedPaise = sumBy(parts, (part) => {
        const dayShare = (part.lastDay - part.firstDay + 1) / period.dayCount;
        const wageShare = monthWeight > 0 ? getWeight(part) / monthWeight : dayShare;
        return Math.min(wagesPaise * wageShare, toPaise(part.ceiling) * dayShare);
    });
    return roundToRupee(Math.round(cappedPaise));
}

export function getPfRate(rates) {
    return rates.pf[rates.pf.length - 1];
}

/** Membership outlasts a later raise, so every salary since the extension counts. */
function isWithinEpsExtension({ rates, end }, { salaries }) {
    const { updateKey, effectiveFrom, wagesAbove, wagesUpTo } = EPS_EXTENSION;
    return (
        rates.updateKeys.includes(updateKey) &&
        listSalariesInForce(salaries, effectiveFrom, end).some((salary) => {
            const wagesPaise = getMonthlyWagesPaise(rates, salary);
            return wagesPaise > toPaise(wagesAbove) && wagesPaise <= toPaise(wagesUpTo);
        })
    );
}

/** Returns the employee's options as they apply in `period`. A line keeps them for its arrears. */
export function getContributionOptions(period, employee, history) {
    const isOfEpsAge =
        getAgeOn(employee.birthDate, period.start) < getPfRate(period.rates).epsEndAge;
    const isEpsExtended =
        isOfEpsAge &&
        employee.isPfMember &&
        !employee.isEpsMember &&
        isWithinEpsExtension(period, history);
    return {
        isPfMember: employee.isPfMember,
        isEpsMember: isEpsExtended || (isOfEpsAge && employee.isEpsMember),
        epsStartDate: isEpsExtended ? EPS_EXTENSION.effectiveFrom : null,
        isPfOnFullBasic: employee.isPfOnFullBasic,
        voluntaryPfPct: employee.voluntaryPfPct,
        hasDisability: employee.hasDisability,
    };
}

export const DEFAULT_CONTRIBUTION_OPTIONS = {
    isPfMember: true,
    isEpsMember: true,
    epsStartDate: null,
    isPfOnFullBasic: false,
    voluntaryPfPct: 0,
    hasDisability: false,
};

/** `salary` is the result of computeSalary, and `earningsPaise` is the month's other earnings. */
export function computePf(period, { history, options, salary, earningsPaise }) {
    if (!options.isPfMember || !period.rates.schemes.includes('PF')) {
        return NO_PF;
    }
    const rate = getPfRate(period.rates);
    const earnedWagesPaise = computeWages(period, salary, earningsPaise, salary.basicPaise);
    const cappedWagesPaise = capPfWages(period, history, earnedWagesPaise);
    const pfWagesPaise = options.isPfOnFullBasic ? earnedWagesPaise : cappedWagesPaise;
    const pensionableWagesPaise = options.epsStartDate
        ? capPfWages(period, history, earnedWagesPaise, toDayNumber(period, options.epsStartDate))
        : cappedWagesPaise;
    const epsWagesPaise = options.isEpsMember ? pensionableWagesPaise : 0;
    const voluntaryPaise = takePercentToNearestRupee(earnedWagesPaise, options.voluntaryPfPct);
    return {
        isMember: true,
        earnedWagesPaise,
        pfWagesPaise,
        epsWagesPaise,
        edliWagesPaise: cappedWagesPaise,
        voluntaryPaise,
        pfEmpPaise: takePercentToNearestRupee(pfWagesPaise, rate.employeePct) + voluntaryPaise,
        pfErPaise: takePercentToNearestRupee(pfWagesPaise, rate.employerPct),
        epsPaise: takePercentToNearestRupee(epsWagesPaise, rate.epsPct),
    };
}

function computeEsiWages(period, salary, earningsPaise) {
    return computeWages(period, salary, earningsPaise, sumComponents(salary) + earningsPaise);
}

export function getEsiWageLimitPaise(rate, { hasDisability }) {
    return toPaise(hasDisability ? rate.disabilityWageLimit : rate.wageLimit);
}

/** True when the full monthly rate was within the limit on any day of the half-year so far. */
function hasRateWithinEsiLimit(period, { employments, salaries }, options) {
    const limitPaise = getEsiWageLimitPaise(period.rates.esi, options);
    const halfYearStart = getMonthStart(period.halfYearFirstMonth);
    return employments.some(({ joinDate, lastDay }) => {
        const from = joinDate > halfYearStart ? joinDate : halfYearStart;
        const to = lastDay && lastDay < period.end ? lastDay : period.end;
        return (
            from <= to &&
            listSalariesInForce(salaries, from, to).some(
                (salary) => computeEsiWages(period, salary, 0) <= limitPaise,
            )
        );
    });
}

/** `wasEsiCovered` says that a locked run covered the employee in this half-year. */
export function computeEsi(period, { history, options, salary, earningsPaise, wasEsiCovered }) {
    const { schemes, esi: rate } = period.rates;
    if (
        !schemes.includes('ESI') ||
        !(wasEsiCovered || hasRateWithinEsiLimit(period, history, options))
    ) {
        return NO_ESI;
    }
    const esiWagesPaise = computeEsiWages(period, salary, earningsPaise);
    const isExempt = esiWagesPaise <= toPaise(rate.exemptDailyWage) * salary.paidDays;
    return {
        isCovered: true,
        esiWagesPaise,
        esiEmpPaise: isExempt ? 0 : takePercentToNextRupee(esiWagesPaise, rate.employeePct),
        esiErPaise: takePercentToNextRupee(esiWagesPaise, rate.employerPct),
    };
}
