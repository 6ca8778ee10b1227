/** G.S.R. 847(E): with the higher ceiling, wages in this range no longer keep anyone out of EPS. */
export const EPS_EXTENSION = {
    updateKey: 'pf-ceiling-2026',
    effectiveFrom: '2026-09-17',
    wagesAbove: 15_000,
    wagesUpTo: 25_000,
};

/** Changes in the law since the starting tables. A `table` has only the parameters that change. */
export const RATE_UPDATES = [
    {
        key: 'wage-code-2025',
        title: 'Wages under the Code on Wages',
        description:
            'Wages for PF, ESI and gratuity are all pay except listed items such as HRA, and at least half of all pay. Until you apply this, PF and gratuity are on basic and ESI is on gross.',
        table: {
            kind: 'wages',
            state: null,
            effectiveFrom: '2025-11-21',
            parameters: { components: ['basic', 'allowance'], minSharePct: 50 },
            source: 'Code on Wages, section 2(y)',
        },
    },
    {
        key: 'pf-ceiling-2026',
        title: 'PF ceiling rises to ₹25,000',
        description:
            'The ceiling on PF wages rose from ₹15,000 to ₹25,000. In September 2026, the days before and after the change are capped separately. People whom the old ceiling kept out of the pension scheme join it, on wages up to ₹25,000.',
        table: {
            kind: 'pf',
            state: null,
            effectiveFrom: '2026-09-17',
            parameters: { ceiling: 25_000 },
            source: 'Notification S.O. 5109(E)',
        },
    },
];

/** Returns the row that `update` adds to a company's `tables`, keeping their other parameters. */
export function createUpdateTable({ key, table }, tables) {
    const [replacedTable] = tables
        .filter(
            ({ kind, effectiveFrom }) =>
                kind === table.kind && effectiveFrom <= table.effectiveFrom,
        )
        .sort((first, second) => second.effectiveFrom.localeCompare(first.effectiveFrom));
    return {
        ...table,
        parameters: { ...replacedTable?.parameters, ...table.parameters },
        updateKey: key,
    };
}
