import { getFinancialYear } from '@mohar/core/dates.js';
import { RATE_KIND_LABELS } from '@mohar/core/payroll/labels.js';
import { STATE_NAMES } from '@mohar/core/states.js';

/** `tables` are of one kind and state, newest first. Returns the one in force, or the first to come. */
export function findCurrentTable(tables, today) {
    return tables.find((table) => table.effectiveFrom <= today) ?? tables[tables.length - 1];
}

/** An income tax table holds for one financial year only. */
export function hasExpired({ kind, effectiveFrom }, today) {
    return kind === 'tax' && getFinancialYear(effectiveFrom) < getFinancialYear(today);
}

/** Returns the Screen's title and subtitle for the tables of one `kind` and `state`. */
export function getTableHeading({ kind, state }) {
    return { title: RATE_KIND_LABELS[kind], subtitle: STATE_NAMES[state] };
}
