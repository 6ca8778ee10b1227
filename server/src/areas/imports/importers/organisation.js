// The departments and offices that an employee sheet names. Those that are new are created.
import { indexBy } from '@mohar/core/collections.js';
import { formatCount } from '@mohar/core/format.js';
import { cleanCellText } from '@mohar/core/imports/cell-text.js';
import { findStateOfOffice } from '@mohar/core/imports/places.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { createDepartment } from '#areas/company/departments.service.js';
import { createOffice } from '#areas/company/offices.service.js';
import { selectFrom } from '#platform/database/queries.js';
import { createId } from '#platform/database/records.js';
import { FieldError } from '#platform/errors.js';
import { formatNames } from '../sheet-notes.js';

const MAX_NEW_RECORD_COUNT = 2_000;

/** 'Admin.' and 'ADMIN' name the same record, and so do 'R&D' and 'R and D'. */
export function toNameKey(name) {
    return cleanCellText(name).toLowerCase().replace(/\.$/, '').replace(/ ?& ?/g, ' and ');
}

export async function loadNamedRecords(context, table) {
    const records = await selectFrom(context, table);
    return indexBy(records, ({ name }) => toNameKey(name));
}

async function loadRegistry(context, { table, noun, createRecord, describeRecord }) {
    const recordsByName = await loadNamedRecords(context, table);
    const recordsById = indexBy([...recordsByName.values()], ({ id }) => id);
    const newRecords = [];
    let savedCount = 0;
    return {
        getName: (id) => recordsById.get(id)?.name ?? null,
        /** `getValues()` gives the other fields of a new record. */
        findOrAdd(name, getValues) {
            const key = toNameKey(name);
            if (!recordsByName.has(key)) {
                if (newRecords.length === MAX_NEW_RECORD_COUNT) {
                    throw new FieldError({
                        [noun]: `One file can add at most ${formatCount(MAX_NEW_RECORD_COUNT, noun)}`,
                    });
                }
                const record = { id: createId(), name, ...getValues?.() };
                newRecords.push(record);
                recordsByName.set(key, record);
                recordsById.set(record.id, record);
            }
            return recordsByName.get(key);
        },
        async saveNewRecords() {
            for (; savedCount < newRecords.length; savedCount += 1) {
                await createRecord(context, newRecords[savedCount]);
            }
        },
        addNote(notes) {
            if (newRecords.length > 0) {
                notes.add(
                    `Adds ${formatCount(newRecords.length, noun)}: ${formatNames(newRecords.map(describeRecord))}.`,
                );
            }
        },
    };
}

export async function loadOrganisation(context, { notes }) {
    const departments = await loadRegistry(context, {
        table: 'departments',
        noun: 'department',
        createRecord: createDepartment,
        describeRecord: ({ name }) => name,
    });
    const offices = await loadRegistry(context, {
        table: 'offices',
        noun: 'office',
        createRecord: createOffice,
        describeRecord: ({ name, state }) => `${name} (${STATE_NAMES[state]})`,
    });

    /** Returns the `departmentId`, `officeId` and `state` that a row's `values` give the stored record `before`. */
    function resolvePlacement({ department, office: officeName, state }, before) {
        const office =
            officeName &&
            offices.findOrAdd(officeName, () => ({
                state: findStateOfOffice(officeName) ?? state ?? context.company.state,
            }));
        if (office && state && state !== office.state) {
            notes.add(
                'Some people’s state isn’t their office’s. It decides their professional tax, so leave that column out if it is their home state.',
            );
        }
        const movesOffice = office && office.id !== before?.officeId;
        return {
            departmentId: department && departments.findOrAdd(department).id,
            officeId: office?.id,
            state: state ?? (movesOffice ? office.state : (before?.state ?? context.company.state)),
        };
    }

    return { departments, offices, resolvePlacement };
}
