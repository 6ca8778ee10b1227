import { resolveRates } from '@mohar/core/rates/resolve.js';
import { STARTING_RATE_TABLES } from '@mohar/core/rates/starting-tables.js';
import { RATE_UPDATES } from '@mohar/core/rates/updates.js';
import { insertRows, selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';

export function addStartingRateTables(context) {
    const rows = STARTING_RATE_TABLES.map((table) => ({
        ...table,
        id: createId(),
        createdAt: context.now,
        updatedAt: context.now,
    }));
    return insertRows(context, 'rateTables', rows);
}

export function loadRateTables(context) {
    return selectFrom(context, 'rateTables');
}

/** Returns the company's rates in force in `month`; see resolveRates. */
export async function loadRates(context, month) {
    return resolveRates(await loadRateTables(context), month, context.company.enabledSchemes);
}

/** Returns each of RATE_UPDATES with the company's `decision`, which is undefined while open. */
export async function loadRateUpdates(context) {
    const decisions = await selectFrom(context, 'rateUpdateDecisions');
    return RATE_UPDATES.map((update) => {
        const decision = decisions.find(({ key }) => key === update.key);
        const { status = 'open', version = 1, raisesArrears = false } = decision ?? {};
        return { ...update, decision, status, version, raisesArrears };
    });
}
