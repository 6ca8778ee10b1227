import { STARTING_PF_TABLE } from './starting-tables.js';

/** Changes in the law since the starting tables. Applying one adds its `table` to the company's. */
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
            'The ceiling on PF wages rose from ₹15,000 to ₹25,000. In September 2026, the days before and after the change are capped separately.',
        table: {
            kind: 'pf',
            state: null,
            effectiveFrom: '2026-09-17',
            parameters: { ...STARTING_PF_TABLE.parameters, ceiling: 25_000 },
            source: 'Notification S.O. 5109(E)',
        },
    },
];
