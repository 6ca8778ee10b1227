import { createHash } from 'node:crypto';
import { toColumnLetter } from '@mohar/core/imports/headings.js';
import { describeMissingColumn } from '@mohar/core/imports/mapping-problems.js';
import { EMPLOYEE } from '#areas/employees/directory.service.js';

const MAX_LISTED_ERROR_COUNT = 1_000;
const MAX_LISTED_ROW_COUNT = 500;

export function maskSecret(fieldName, text) {
    return text && EMPLOYEE.maskedFields.includes(fieldName) ? `••••${text.slice(-4)}` : text;
}

/** Collects what an import would do. `layout` is `{ sheet, fields, columns }`. */
export function createReport({ sheet, fields, columns }) {
    const counts = {
        addedCount: 0,
        changedCount: 0,
        unchangedCount: 0,
        skippedCount: 0,
        errorCount: 0,
    };
    const lists = { errors: [], added: [], changed: [] };
    const missingValueNames = new Set();
    const hash = createHash('sha256');

    /** `index` is the column's, and is undefined for a problem of the whole row. */
    function addError(rowNumber, { index, message }) {
        counts.errorCount += 1;
        if (counts.errorCount <= MAX_LISTED_ERROR_COUNT) {
            lists.errors.push({
                row: rowNumber,
                column: sheet.headings[index] ?? null,
                columnLetter: index === undefined ? null : toColumnLetter(index),
                field: sheet.mapping[index] ?? null,
                message,
            });
        }
    }

    function findColumnIndex(valueName) {
        return columns.find((column) => column.valueName === valueName)?.index;
    }

    function addFieldErrors(rowNumber, messagesByValueName) {
        for (const [valueName, message] of Object.entries(messagesByValueName)) {
            addError(rowNumber, { index: findColumnIndex(valueName), message });
        }
    }

    /** A value that no column gives is reported once, on the first row that needs it. */
    function addMissingValue(rowNumber, valueName, message) {
        const index = findColumnIndex(valueName);
        if (index !== undefined) {
            addError(rowNumber, { index, message });
        } else if (!missingValueNames.has(valueName)) {
            missingValueNames.add(valueName);
            addError(rowNumber, { message: describeMissingColumn(fields[valueName].label) });
        }
    }

    function formatValue(valueName, value) {
        return value == null ? null : maskSecret(valueName, fields[valueName].type.format(value));
    }

    /** Returns whether `plan` adds or changes anything. */
    function addPlan(rowNumber, { title, getDescription, before, after }) {
        const valueNames = Object.keys(after).filter((name) => after[name] !== before?.[name]);
        if (valueNames.length === 0) {
            counts.unchangedCount += 1;
            return false;
        }
        hash.update(
            JSON.stringify([rowNumber, valueNames.map((name) => [before?.[name], after[name]])]),
        );
        const outcome = before ? 'changed' : 'added';
        counts[`${outcome}Count`] += 1;
        if (lists[outcome].length < MAX_LISTED_ROW_COUNT) {
            const changes = (before ? valueNames : [])
                .filter((name) => fields[name])
                .map((name) => ({
                    label: fields[name].label,
                    before: formatValue(name, before[name]),
                    after: formatValue(name, after[name]),
                }));
            lists[outcome].push({ row: rowNumber, title, description: getDescription(), changes });
        }
        return true;
    }

    /** `digest` is equal for two runs that make the same changes. */
    function getResult() {
        lists.errors.sort((first, second) => first.row - second.row);
        return { counts, ...lists, digest: hash.digest('hex') };
    }

    return {
        addError,
        addFieldErrors,
        addMissingValue,
        addPlan,
        countSkippedRow: () => (counts.skippedCount += 1),
        hasErrors: () => counts.errorCount > 0,
        getResult,
    };
}
