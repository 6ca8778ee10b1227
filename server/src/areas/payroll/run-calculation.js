import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoChunks } from '@mohar/core/collections.js';
import { computeLine } from '@mohar/core/payroll/line.js';
import {
    addLeaverToSummary,
    addLineToSummary,
    createSummary,
} from '@mohar/core/payroll/summary.js';
import { createInputReader } from './calculation.service.js';
import { encodeLine } from './line-writer.js';

const LINES_BETWEEN_YIELDS = 25;
const MAX_SHARED_ACCOUNT_LINES = 500;
const CONTRIBUTION_FIELDS = ['pfEmpPaise', 'pfErPaise', 'epsPaise', 'esiEmpPaise', 'esiErPaise'];

/** Collects the summary, with the findings that need every line and so are not additive. */
function createSummaryCollector({ period, openUpdates }) {
    const summary = createSummary();
    const employeeIdsByAccount = new Map();
    const sharingEmployeeIds = new Set();
    const changingUpdateKeys = new Set();

    function checkAccount({ employeeId, ifsc, bankAccount }) {
        const account = `${ifsc?.slice(0, 4)}${bankAccount}`;
        if (bankAccount && employeeIdsByAccount.has(account)) {
            sharingEmployeeIds.add(employeeIdsByAccount.get(account)).add(employeeId);
        }
        employeeIdsByAccount.set(account, employeeId);
    }

    function checkOpenUpdates(line, input) {
        for (const update of openUpdates.filter(({ key }) => !changingUpdateKeys.has(key))) {
            const updatedLine = computeLine(update.period, input);
            if (CONTRIBUTION_FIELDS.some((field) => updatedLine[field] !== line[field])) {
                changingUpdateKeys.add(update.key);
            }
        }
    }

    return {
        addLine(line, input) {
            addLineToSummary(summary, line);
            checkAccount(line);
            checkOpenUpdates(line, input);
        },
        addEmployeeWithoutLine({ previous }) {
            if (previous?.month === period.lastLockedMonth) {
                addLeaverToSummary(summary, previous);
            }
        },
        getSummary: () => ({
            ...summary,
            previousMonth: period.lastLockedMonth,
            changingUpdateKeys: [...changingUpdateKeys],
            sharedAccount: {
                count: sharingEmployeeIds.size,
                employeeIds: [...sharingEmployeeIds].slice(0, MAX_SHARED_ACCOUNT_LINES),
            },
        }),
    };
}

async function computeBatch(period, inputs, collector) {
    const batch = { employeeCount: inputs.length, lines: [], rows: [] };
    for (const chunk of splitIntoChunks(inputs, LINES_BETWEEN_YIELDS)) {
        await yieldToEventLoop();
        for (const input of chunk) {
            const line = computeLine(period, input);
            if (line) {
                batch.lines.push(line);
                batch.rows.push(encodeLine(line));
                collector.addLine(line, input);
            } else {
                collector.addEmployeeWithoutLine(input);
            }
        }
    }
    return batch;
}

/**
 * Computes every line of a run, passes them to `saveBatch` a batch at a time, and returns their
 * summary. While one batch is computed, the database saves the one before and loads the one after.
 */
export async function calculateRun(context, calculation, saveBatch) {
    const collector = createSummaryCollector(calculation);
    const readNextInputs = await createInputReader(context, calculation);

    async function saveThenRead(batch) {
        await (batch && saveBatch?.(batch));
        return readNextInputs();
    }

    let inputs = await readNextInputs();
    let batch;
    while (inputs.length > 0) {
        [inputs, batch] = await Promise.all([
            saveThenRead(batch),
            computeBatch(calculation.period, inputs, collector),
        ]);
    }
    await (batch && saveBatch?.(batch));
    return collector.getSummary();
}
