import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { createUpdateTable } from '@mohar/core/rates/updates.js';
import {
    findFirstOpenMonth,
    listRunMonths,
    lockPayroll,
} from '#areas/payroll/run-records.service.js';
import { selectFrom } from '#platform/database/queries.js';
import {
    assertFound,
    assertVersion,
    deleteRecord,
    insertRecord,
    updateRecord,
} from '#platform/database/records.js';
import { loadRateTables, loadRateUpdates } from './rates.service.js';
import { RATE_TABLE } from './tables.service.js';
import { measureUpdateEffects } from './update-effects.js';

const DECISION = { table: 'rateUpdateDecisions', name: 'rateUpdate' };

async function presentUpdates(context, updates) {
    const tables = await loadRateTables(context);
    const lockedMonths = (await listRunMonths(context))
        .filter(({ status }) => status === 'locked')
        .map(({ month }) => month);
    const firstOpenMonth = (await findFirstOpenMonth(context)) ?? toMonth(context.today);
    const firstWholeMonths = updates.map(({ table }) =>
        shiftMonth(toMonth(table.effectiveFrom), 1),
    );
    const effects = await measureUpdateEffects(
        context,
        updates,
        [firstOpenMonth, ...firstWholeMonths].sort().at(-1),
    );
    const deciders = await selectFrom(context, 'users')
        .whereIn(
            'id',
            updates.flatMap(({ decision }) => decision?.decidedBy ?? []),
        )
        .select('id', 'name');
    return updates.map(({ table, decision, ...update }, index) => ({
        ...update,
        ...table,
        id: update.key,
        parameters:
            tables.find(({ updateKey }) => updateKey === update.key)?.parameters ??
            table.parameters,
        reason: decision?.reason ?? null,
        decidedAt: decision?.updatedAt ?? null,
        decidedByName: deciders.find(({ id }) => id === decision?.decidedBy)?.name ?? null,
        firstOpenMonth,
        arrearsMonths: lockedMonths.filter((month) => month >= toMonth(table.effectiveFrom)),
        effect: effects[index],
    }));
}

async function findUpdate(context, key) {
    return assertFound((await loadRateUpdates(context)).find((update) => update.key === key));
}

export async function listRateUpdates(context, { status }) {
    const updates = (await loadRateUpdates(context)).filter(
        (update) => !status || update.status === status,
    );
    return { items: await presentUpdates(context, updates), nextCursor: null };
}

export async function getRateUpdate(context, key) {
    const [update] = await presentUpdates(context, [await findUpdate(context, key)]);
    return update;
}

/** Records a decision, and removes the table that an earlier one added. Returns the update. */
async function replaceDecision(context, { id: key, version }, values, action) {
    await lockPayroll(context);
    const update = await findUpdate(context, key);
    assertVersion(update, version);
    const decision = {
        reason: null,
        raisesArrears: false,
        ...values,
        key,
        decidedBy: context.actor.id,
    };
    const audit = {
        action,
        note: values.reason,
        summary: `${values.status} the rate update “${update.title}”${decision.raisesArrears ? ', with arrears' : ''}`,
    };
    await (update.decision
        ? updateRecord(context, DECISION, update.decision, decision, audit)
        : insertRecord(context, DECISION, { ...decision, version: version + 1 }, audit));
    const addedTable = await selectFrom(context, 'rateTables').where({ updateKey: key }).first();
    if (addedTable) {
        await deleteRecord(context, RATE_TABLE, addedTable);
    }
    return update;
}

/** The table keeps its legal date. Locked runs keep their own rates unless `raisesArrears`. */
export async function applyRateUpdate(context, { raisesArrears, components, ...request }) {
    const update = await replaceDecision(
        context,
        request,
        { status: 'applied', raisesArrears },
        'apply',
    );
    const table = createUpdateTable(update, await loadRateTables(context));
    if (components && table.kind === 'wages') {
        table.parameters.components = components;
    }
    await insertRecord(context, RATE_TABLE, table);
    return getRateUpdate(context, update.key);
}

export async function declineRateUpdate(context, { reason = null, ...request }) {
    await replaceDecision(context, request, { status: 'declined', reason }, 'decline');
    return getRateUpdate(context, request.id);
}
