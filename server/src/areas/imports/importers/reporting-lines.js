// Resolves an employee sheet's managers, who may be stored or on any row of the sheet.
import { quoteCell } from '@mohar/core/imports/cell-text.js';
import { joinNameParts } from '@mohar/core/imports/employee-rows.js';
import { createRowParser } from '@mohar/core/imports/rows.js';
import { forEachYielding } from '#platform/chunks.js';
import { fetchInBatches } from '#platform/database/batches.js';
import { selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';

const IDENTITY_FIELDS = ['code', 'name', 'firstName', 'middleName', 'lastName', 'email'];
const CODE_IN_BRACKETS = /\(([^()]+)\)$/;
const TITLES_AND_SEPARATORS = /(\b(mrs?|ms|dr)\.? |[ [\]:–-])+/g;
const STORED_BATCH_SIZE = 1_000;

/** Ignores a title and separators, so '007 - Ms. Meera Nair' is '007 meera nair'. */
function toPersonKey(text) {
    return text.toLowerCase().replace(TITLES_AND_SEPARATORS, ' ').trim();
}

/** Returns `text` as a code, the code in its brackets ('Meera Nair (007)'), and its person key. */
function listReferenceKeys(text) {
    const key = text.toLowerCase();
    return [key, CODE_IN_BRACKETS.exec(key)?.[1] ?? key, toPersonKey(text)];
}

/** Returns the sheet's `people`, and the keys by which its rows refer to managers. */
async function readSheetPeople({ layout, readRows }) {
    const people = [];
    const managerTexts = new Set();
    for await (const rows of readRows()) {
        const parseRow = createRowParser(layout, [...IDENTITY_FIELDS, 'manager']);
        for (const { cells } of rows) {
            const { values } = parseRow(cells);
            managerTexts.add(values.manager ?? '');
            if (values.code) {
                people.push({
                    code: values.code,
                    name: joinNameParts(values),
                    email: values.email,
                });
            }
        }
    }
    return { people, references: new Set([...managerTexts].flatMap(listReferenceKeys)) };
}

/** Indexes only the people whom some row names as a manager, which keeps a large import small. */
async function loadManagers(context, run, managerIds) {
    const { people, references } = await readSheetPeople(run);
    const byCode = new Map();
    const byOtherKey = new Map();
    const storedIdsByCode = new Map();

    function addCandidate({ code, name, email }) {
        const codeKey = code.toLowerCase();
        const otherKeys = [name, email, `${name} ${code}`, `${code} ${name}`]
            .filter(Boolean)
            .map(toPersonKey)
            .filter((key) => references.has(key));
        if (otherKeys.length > 0 || references.has(codeKey)) {
            const manager = byCode.get(codeKey) ?? {
                id: storedIdsByCode.get(codeKey) ?? createId(),
                code,
            };
            byCode.set(codeKey, manager);
            otherKeys.forEach((key) =>
                byOtherKey.set(key, (byOtherKey.get(key) ?? new Set()).add(manager)),
            );
        }
    }

    const query = selectFrom(context, 'employees').select(
        'id',
        'code',
        'name',
        'email',
        'managerId',
    );
    for await (const employees of fetchInBatches(query, ['id'], STORED_BATCH_SIZE)) {
        for (const employee of employees) {
            storedIdsByCode.set(employee.code.toLowerCase(), employee.id);
            managerIds.set(employee.id, employee.managerId);
            addCandidate(employee);
        }
    }
    await forEachYielding(people, addCandidate);
    return { byCode, byOtherKey };
}

/** Returns the ids on a loop that any of `startIds` leads to. It visits each id once. */
function findLoopIds(managerIds, startIds) {
    const visitedIds = new Set();
    return [...startIds].flatMap((startId) => {
        const path = [];
        let id = startId;
        for (; id && !visitedIds.has(id); id = managerIds.get(id)) {
            visitedIds.add(id);
            path.push(id);
        }
        return path.includes(id) ? path.slice(path.indexOf(id)) : [];
    });
}

export async function loadReportingLines(context, run) {
    const managerIds = new Map();
    const rowNumbersById = new Map();
    const hasManagerColumn = run.layout.columns.some(({ valueName }) => valueName === 'manager');
    const managers = hasManagerColumn ? await loadManagers(context, run, managerIds) : null;
    return {
        /** A new manager has an id before their own row is read. In a preview, the code serves as one. */
        getNewEmployeeId: (code) =>
            managers?.byCode.get(code.toLowerCase())?.id ?? (run.isCommit ? createId() : code),

        /** Returns the manager's `{ id, code }`. */
        assignManager(employeeId, text, rowNumber) {
            const [key, bracketedKey, personKey] = listReferenceKeys(text);
            const codeMatch = managers.byCode.get(key) ?? managers.byCode.get(bracketedKey);
            const [manager, namesake] = codeMatch
                ? [codeMatch]
                : (managers.byOtherKey.get(personKey) ?? []);
            if (!manager || namesake) {
                throw new FieldError({
                    manager: namesake
                        ? `${quoteCell(text)} fits more than one person. Give the manager’s code.`
                        : `Nobody in Mohar or in this sheet has the code, e-mail or name ${quoteCell(text)}`,
                });
            }
            managerIds.set(employeeId, manager.id);
            rowNumbersById.set(employeeId, rowNumber);
            return manager;
        },

        listLoopRowNumbers: () =>
            findLoopIds(managerIds, rowNumbersById.keys()).flatMap(
                (id) => rowNumbersById.get(id) ?? [],
            ),
    };
}
