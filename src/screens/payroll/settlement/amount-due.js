import { toPaise, toRupees } from '@mohar/core/money.js';

/** Returns what the leaver of a settlement has yet to repay, in rupees. */
export function getAmountDue({ owed, repaid }) {
    return toRupees(toPaise(owed) - toPaise(repaid));
}
