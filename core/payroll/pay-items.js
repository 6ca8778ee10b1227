import { sumBy } from '../collections.js';
import { listSegments } from './salary.js';

/** A one-off is due in its month even after an exit. A recurring item stops with the employment. */
export function isItemDue({ firstMonth, lastMonth }, period, history) {
    if (firstMonth > period.month || (lastMonth && lastMonth < period.month)) {
        return false;
    }
    return firstMonth === lastMonth || listSegments(period, history).length > 0;
}

/** Returns the month's pay items and the line's adjustments as `{ kind, amountPaise, reason }`. */
export function listDueItems(period, { items, history, decision }) {
    return items
        .filter((item) => isItemDue(item, period, history))
        .map(({ kind, amountPaise, reason, firstMonth, lastMonth }) => ({
            kind,
            amountPaise,
            reason,
            isRecurring: firstMonth !== lastMonth,
        }))
        .concat(decision?.adjustments ?? []);
}

export function sumItems(items, kind) {
    return sumBy(items, (item) => (item.kind === kind ? item.amountPaise : 0));
}
