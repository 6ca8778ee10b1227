// Joins the pure rules to the database. Nothing here writes.
import { createPeriod, createRunPeriod } from '@mohar/core/payroll/periods.js';
import { resolveRates } from '@mohar/core/rates/resolve.js';
import { createUpdateTable } from '@mohar/core/rates/updates.js';
import { loadRateTables, loadRateUpdates } from '#areas/rates/rates.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { addArrears } from './backdated-changes.js';
import {
    loadEmployeeInputs,
    loadInputs,
    loadSparseInputs,
    selectPayableEmployees,
} from './inputs.queries.js';

const BATCH_SIZE = 1_000;

/** Returns the rates that a locked month owes once the updates that raise arrears are counted. */
function reviseRates(paidRates, currentRates, updates) {
    const newUpdates = updates.filter(
        ({ key, raisesArrears }) =>
            raisesArrears &&
            currentRates.updateKeys.includes(key) &&
            !paidRates.updateKeys.includes(key),
    );
    if (newUpdates.length === 0) {
        return null;
    }
    return {
        ...paidRates,
        ...Object.fromEntries(
            newUpdates.map(({ table }) => [table.kind, currentRates[table.kind]]),
        ),
        updateKeys: [...paidRates.updateKeys, ...newUpdates.map(({ key }) => key)],
    };
}

/** Loads what every line of `month` shares. */
export async function prepareCalculation(context, month) {
    const tables = await loadRateTables(context);
    const updates = await loadRateUpdates(context);
    const runs = await selectFrom(context, 'payrollRuns')
        .where('month', '<=', month)
        .select('id', 'month', 'status', 'rates', 'revisedRates')
        .orderBy('month');
    const lockedRuns = runs.filter((run) => run.status === 'locked');
    const getRates = (rateMonth, extraTables = []) =>
        resolveRates([...tables, ...extraTables], rateMonth, context.company.enabledSchemes);
    const period = createRunPeriod(
        month,
        getRates,
        lockedRuns.map((run) => run.month),
    );

    const earlierRevisions = Object.assign({}, ...lockedRuns.map((run) => run.revisedRates));
    const revisedRates = {};
    const lockedPeriods = lockedRuns.map((run) => {
        const paidRates = earlierRevisions[run.month] ?? run.rates;
        const dueRates = reviseRates(paidRates, getRates(run.month), updates);
        if (dueRates) {
            revisedRates[run.month] = dueRates;
        }
        const rates = dueRates ?? paidRates;
        return {
            ...createPeriod(run.month, rates),
            originalRates: rates === run.rates ? null : run.rates,
        };
    });
    return {
        month,
        runId: runs.find((run) => run.month === month)?.id,
        period,
        lockedPeriods,
        revisedRates,
        hasNewRateRevision: Object.keys(revisedRates).length > 0,
        openUpdates: updates
            .filter(({ status, table }) => status === 'open' && table.effectiveFrom <= period.end)
            .map((update) => ({
                key: update.key,
                period: { ...period, rates: getRates(month, [createUpdateTable(update, tables)]) },
            })),
    };
}

async function loadCompleteInputs(context, calculation, employees, sparseInputs) {
    if (employees.length === 0) {
        return [];
    }
    const inputs = await loadInputs(context, calculation, employees, sparseInputs);
    await addArrears(context, calculation, inputs);
    return inputs;
}

/** Returns a function that loads the next batch of inputs, and an empty array after the last. */
export async function createInputReader(context, calculation) {
    const sparseInputs = await loadSparseInputs(context, calculation);
    let lastId;
    return async function readNextInputs() {
        const nextEmployees = selectPayableEmployees(context)
            .modify((query) => lastId && query.where('id', '>', lastId))
            .limit(BATCH_SIZE);
        const employees = await loadEmployeeInputs(context, nextEmployees);
        lastId = employees.at(-1)?.id ?? lastId;
        return loadCompleteInputs(context, calculation, employees, sparseInputs);
    };
}

/** Returns the result of prepareCalculation, with one employee's `input` for computeLine. */
export async function prepareEmployeeCalculation(context, { month, employeeId }) {
    const calculation = await prepareCalculation(context, month);
    const employees = await loadEmployeeInputs(
        context,
        selectPayableEmployees(context).where({ id: employeeId }),
    );
    const sparseInputs = await loadSparseInputs(context, calculation, [employeeId]);
    const [input] = await loadCompleteInputs(context, calculation, employees, sparseInputs);
    return { ...calculation, input };
}
