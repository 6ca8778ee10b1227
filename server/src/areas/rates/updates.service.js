import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { createUpdateTable } from '@mohar/core/rates/updates.js';
import {
    findFirstEditableMonth,
    isRunOpen,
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

async function presentUpdate(context, { table, decision, ...update }) {
    const addedTable = await findAddedTable(context, update.key);
    const frozenRuns = (await listRunMonths(context)).filter((run) => !isRunOpen(run));
    const decider =
        decision &&
        (await selectFrom(context, 'users').where({ id: decision.decidedBy }).first('name'));
    return {
        ...update,
        ...table,
        id: update.key,
        parameters: (addedTable ?? table).parameters,
        reason: decision?.reason ?? null,
        decidedAt: decision?.updatedAt ?? null,
        decidedByName: decider?.name ?? null,
        firstOpenMonth: (await findFirstEditableMonth(context)) ?? toMonth(context.today),
        arrearsMonths: frozenRuns
            .map(({ month }) => month)
            .filter((month) => month >= toMonth(table.effectiveFrom)),
    };
}

/** Effects are measured on the first open month in which every update is in force throughout. */
async function presentWithEffects(context, updates) {
    const items = await Promise.all(updates.map((update) => presentUpdate(context, update)));
    const months = items.flatMap((item) => [
        item.firstOpenMonth,
        shiftMonth(toMonth(item.effectiveFrom), 1),
    ]);
    const effects =
        items.length > 0 ? await measureUpdateEffects(context, updates, months.sort().at(-1)) : [];
    return items.map((item, index) => ({ ...item, effect: effects[index] }));
}

function findAddedTable(context, updateKey) {
    return selectFrom(context, 'rateTables').where({ updateKey }).first();
}

async function findUpdate(context, key) {
    return assertFound((await loadRateUpdates(context)).find((update) => update.key === key));
}

export async function listRateUpdates(context, { status }) {
    const updates = (await loadRateUpdates(context)).filter(
        (update) => !status || update.status === status,
    );
    return { items: await presentWithEffects(context, updates), nextCursor: null };
}

export async function getRateUpdate(context, key) {
    const [update] = await presentWithEffects(context, [await findUpdate(context, key)]);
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
    const addedTable = await findAddedTable(context, key);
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
    return presentUpdate(context, await findUpdate(context, update.key));
}

export async function declineRateUpdate(context, { reason = null, ...request }) {
    await replaceDecision(context, request, { status: 'declined', reason }, 'decline');
    return presentUpdate(context, await findUpdate(context, request.id));
}
