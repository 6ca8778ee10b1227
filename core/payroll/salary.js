// Salary by calendar days. A `history` holds an employee's dated inputs, each list ascending:
//   employments  [{ joinDate, lastDay }]; lastDay is null while employed
//   salaries     [{ effectiveFrom, basicPaise, hraPaise, allowancePaise }], monthly amounts
//   unpaidLeave  [{ date, days }]
import { sumBy } from '../collections.js';
import { roundToRupee } from './rounding.js';

export function sumComponents({ basicPaise, hraPaise, allowancePaise }) {
    return basicPaise + hraPaise + allowancePaise;
}

/** Returns the day of the month, 0 for a date before `period` and dayCount + 1 for one after it. */
export function toDayNumber(period, date) {
    if (date < period.start) {
        return 0;
    }
    return date > period.end ? period.dayCount + 1 : Number(date.slice(8));
}

function countUnpaidDays(period, unpaidLeave, firstDay, lastDay) {
    let total = 0;
    for (const { date, days } of unpaidLeave) {
        const day = toDayNumber(period, date);
        total += day >= firstDay && day <= lastDay ? days : 0;
    }
    return total;
}

/**
 * Splits the days employed in `period`, or in its `dayRange`, into segments of one salary each.
 * The earliest salary also covers the days before it, as when a join date is corrected.
 */
export function listSegments(period, { employments, salaries, unpaidLeave }, dayRange) {
    const segments = [];
    for (const employment of employments) {
        const firstEmployedDay = Math.max(
            dayRange?.firstDay ?? 1,
            toDayNumber(period, employment.joinDate),
        );
        const lastEmployedDay = Math.min(
            dayRange?.lastDay ?? period.dayCount,
            employment.lastDay ? toDayNumber(period, employment.lastDay) : period.dayCount,
        );
        for (let index = 0; index < salaries.length; index += 1) {
            const salary = salaries[index];
            const nextSalary = salaries[index + 1];
            const firstDay = Math.max(
                firstEmployedDay,
                index === 0 ? 1 : toDayNumber(period, salary.effectiveFrom),
            );
            const lastDay = Math.min(
                lastEmployedDay,
                nextSalary ? toDayNumber(period, nextSalary.effectiveFrom) - 1 : period.dayCount,
            );
            if (firstDay <= lastDay) {
                const unpaidDays = countUnpaidDays(period, unpaidLeave, firstDay, lastDay);
                const paidDays = lastDay - firstDay + 1 - unpaidDays;
                segments.push({ firstDay, lastDay, paidDays, unpaidDays, salary });
            }
        }
    }
    return segments;
}

function prorateComponents(period, segments, getDays) {
    let basic = 0;
    let hra = 0;
    let allowance = 0;
    for (const segment of segments) {
        const days = getDays(segment);
        basic += segment.salary.basicPaise * days;
        hra += segment.salary.hraPaise * days;
        allowance += segment.salary.allowancePaise * days;
    }
    return {
        basicPaise: roundToRupee(basic, period.dayCount),
        hraPaise: roundToRupee(hra, period.dayCount),
        allowancePaise: roundToRupee(allowance, period.dayCount),
    };
}

const getPaidDays = (segment) => segment.paidDays;
const getUnpaidDays = (segment) => segment.unpaidDays;

/** Each component is its monthly amount × paid days ÷ days in the month, to the nearest rupee. */
export function computeSalary(period, history) {
    const segments = listSegments(period, history);
    const { basicPaise, hraPaise, allowancePaise } = prorateComponents(
        period,
        segments,
        getPaidDays,
    );
    return {
        segments,
        paidDays: sumBy(segments, getPaidDays),
        unpaidDays: sumBy(segments, getUnpaidDays),
        basicPaise,
        hraPaise,
        allowancePaise,
    };
}

/** Returns how much more `salary`, a result of computeSalary, would be with no unpaid leave. */
export function computeUnpaidLeaveLoss(period, salary) {
    const getEmployedDays = (segment) => segment.paidDays + segment.unpaidDays;
    return (
        sumComponents(prorateComponents(period, salary.segments, getEmployedDays)) -
        sumComponents(salary)
    );
}

/** Sums the salary of `periods`. `monthCount` counts those with a day of employment. */
export function projectSalary(periods, history) {
    const total = { monthCount: 0, basicPaise: 0, hraPaise: 0, grossPaise: 0 };
    for (const period of periods) {
        const salary = computeSalary(period, history);
        total.monthCount += salary.segments.length > 0 ? 1 : 0;
        total.basicPaise += salary.basicPaise;
        total.hraPaise += salary.hraPaise;
        total.grossPaise += sumComponents(salary);
    }
    return total;
}

/** Returns the salaries in force on any day from `from` to `to`. */
export function listSalariesInForce(salaries, from, to) {
    return salaries.filter((salary, index) => {
        const nextSalary = salaries[index + 1];
        return (
            (index === 0 || salary.effectiveFrom <= to) &&
            (!nextSalary || nextSalary.effectiveFrom > from)
        );
    });
}
