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

async function computeBatch(period, inputs, collector, onLine) {
    for (const chunk of splitIntoChunks(inputs, LINES_BETWEEN_YIELDS)) {
        await yieldToEventLoop();
        for (const input of chunk) {
            const line = computeLine(period, input);
            if (line) {
                const bytes = encodeLine(line);
                collector.addLine(line, input);
                onLine?.(line, bytes);
            } else {
                collector.addEmployeeWithoutLine(input);
            }
        }
    }
}

/**
 * Computes every line of a run and returns their summary. While a batch is computed, the next one
 * loads and `onBatchStart(doneCount)` runs, so that must not use the connection of `context`.
 */
export async function calculateRun(context, calculation, { onLine, onBatchStart } = {}) {
    const collector = createSummaryCollector(calculation);
    const readNextInputs = await createInputReader(context, calculation);
    let doneCount = 0;
    let inputs = await readNextInputs();
    while (inputs.length > 0) {
        const [nextInputs] = await Promise.all([
            readNextInputs(),
            onBatchStart?.(doneCount),
            computeBatch(calculation.period, inputs, collector, onLine),
        ]);
        doneCount += inputs.length;
        inputs = nextInputs;
    }
    return collector.getSummary();
}
