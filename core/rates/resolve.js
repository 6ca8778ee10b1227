import { countDaysInMonth, getFinancialYear, getMonthEnd, getMonthStart } from '../dates.js';

const ALL_SCHEMES = ['PF', 'ESI', 'PT', 'TDS'];

function toRate(table) {
    return table
        ? { ...table.parameters, effectiveFrom: table.effectiveFrom, source: table.source }
        : null;
}

function getFirstDayInForce(table, month) {
    return table.effectiveFrom > getMonthStart(month) ? Number(table.effectiveFrom.slice(8)) : 1;
}

function splitIntoParts(tables, month) {
    return tables
        .map((table, index) => ({
            ...toRate(table),
            firstDay: getFirstDayInForce(table, month),
            lastDay: tables[index + 1]
                ? getFirstDayInForce(tables[index + 1], month) - 1
                : countDaysInMonth(month),
        }))
        .filter((part) => part.lastDay >= part.firstDay);
}

/**
 * Returns the rates in force in `month`, as plain JSON with amounts in rupees:
 *   schemes  the deductions that are switched on
 *   pf       one part for each table in force, with its `firstDay` and `lastDay` of the month
 *   wages    the Code on Wages definition and its `firstDay`, or null while it is not applied
 *   pt       by state; a state with no table is absent
 *   esi, exit, tax   the table in force at the month's end, or null
 */
export function resolveRates(tables, month, schemes = ALL_SCHEMES) {
    const monthEnd = getMonthEnd(month);
    const startedTables = tables
        .filter((table) => table.effectiveFrom <= monthEnd)
        .sort((first, second) => first.effectiveFrom.localeCompare(second.effectiveFrom));
    const listOfKind = (kind) => startedTables.filter((table) => table.kind === kind);
    const isOfThisYear = (table) =>
        getFinancialYear(table.effectiveFrom) === getFinancialYear(month);
    return {
        schemes,
        updateKeys: startedTables.map((table) => table.updateKey).filter(Boolean),
        pf: splitIntoParts(listOfKind('pf'), month),
        wages: splitIntoParts(listOfKind('wages'), month).pop() ?? null,
        esi: toRate(listOfKind('esi').pop()),
        exit: toRate(listOfKind('exit').pop()),
        tax: toRate(listOfKind('tax').filter(isOfThisYear).pop()),
        pt: Object.fromEntries(listOfKind('pt').map((table) => [table.state, toRate(table)])),
    };
}
