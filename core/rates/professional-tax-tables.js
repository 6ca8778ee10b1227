// Amounts are rupees. A slab is [upTo, amount, specialAmount]: `upTo` is inclusive and null in the
// last slab; `specialAmount` replaces `amount` in the table's `specialMonth`.
import { STATE_NAMES } from '../states.js';

const FIRST_DATE = '2025-04-01';
const STATES_WITHOUT_TAX = 'AN AR CG CH DH DL GA HP HR JK LA LD RJ UK UP'.split(' ');
const NO_TAX = { basis: 'none', slabs: [] };

function toSlabs(...slabs) {
    return slabs.map(([upTo, amount, specialAmount = null]) => ({ upTo, amount, specialAmount }));
}

function defineTable(state, parameters, { effectiveFrom = FIRST_DATE, source } = {}) {
    return {
        kind: 'pt',
        state,
        effectiveFrom,
        parameters: { basis: 'month', ...parameters },
        source: source ?? `Professional tax schedule of ${STATE_NAMES[state]}`,
    };
}

// Manipur, Meghalaya and Puducherry levy the tax, but no table is confirmed: HR enters theirs.
// prettier-ignore
export const PROFESSIONAL_TAX_TABLES = [
    ...STATES_WITHOUT_TAX.map((state) =>
        defineTable(state, NO_TAX, { source: `Not levied in ${STATE_NAMES[state]}` })),
    ...['AP', 'TS'].map((state) =>
        defineTable(state, { slabs: toSlabs([15_000, 0], [20_000, 150], [null, 200]) })),
    defineTable('AS', { slabs: toSlabs([15_000, 0], [24_999, 180], [null, 208]) }),
    defineTable('GJ', { slabs: toSlabs([12_000, 0], [null, 200]) }),
    defineTable('KA', {
        slabs: toSlabs([24_999, 0], [null, 200, 300]),
        specialMonth: 2,
        exemptFromAge: 60,
    }),
    defineTable('MH', {
        slabs: toSlabs([7_500, 0], [10_000, 175], [null, 200, 300]),
        femaleSlabs: toSlabs([25_000, 0], [null, 200, 300]),
        specialMonth: 2,
        exemptFromAge: 65,
    }),
    defineTable('MZ', {
        slabs: toSlabs(
            [5_000, 0], [8_000, 75], [10_000, 120], [12_000, 150], [15_000, 180], [20_000, 195],
            [null, 208],
        ),
    }, { source: 'Professional tax schedule of Mizoram; sources differ on the ₹195 slab' }),
    defineTable('NL', {
        slabs: toSlabs(
            [3_999, 0], [4_999, 35], [6_999, 75], [8_999, 110], [11_999, 180], [null, 208],
        ),
    }),
    defineTable('SK', { slabs: toSlabs([20_000, 0], [30_000, 125], [40_000, 150], [null, 200]) }),
    defineTable('TR', { slabs: toSlabs([7_500, 0], [15_000, 150], [null, 208]) }),
    defineTable('WB', {
        slabs: toSlabs([10_000, 0], [15_000, 110], [25_000, 130], [40_000, 150], [null, 200]),
    }),
    defineTable('WB', {
        slabs: toSlabs([20_000, 0], [30_000, 100], [50_000, 140], [100_000, 170], [null, 208]),
    }, { effectiveFrom: '2026-10-01' }),
    defineTable('PB', {
        basis: 'taxableIncome',
        slabs: toSlabs([0, 0], [null, 200]),
        exemptFromAge: 60,
    }, { source: 'Punjab State Development Tax; sources differ on the income limit' }),
    defineTable('MP', {
        basis: 'year',
        slabs: toSlabs([225_000, 0], [300_000, 125], [400_000, 166, 174], [null, 208, 212]),
        specialMonth: 3,
    }),
    defineTable('JH', {
        basis: 'year',
        slabs: toSlabs(
            [300_000, 0], [500_000, 100], [800_000, 150], [1_000_000, 175], [null, 208, 212],
        ),
        specialMonth: 3,
    }),
    defineTable('OD', {
        basis: 'year',
        slabs: toSlabs([159_999, 0], [300_000, 125], [null, 200, 300]),
        specialMonth: 3,
    }),
    defineTable('OD', NO_TAX, {
        effectiveFrom: '2026-04-01',
        source: 'Repealed in Odisha by an ordinance whose enactment is unconfirmed',
    }),
    defineTable('BR', {
        basis: 'year',
        slabs: toSlabs([300_000, 0], [500_000, 1_000], [1_000_000, 2_000], [null, 2_500]),
        collectionMonths: [9],
    }),
    defineTable('KL', {
        basis: 'halfYear',
        slabs: toSlabs(
            [11_999, 0], [17_999, 320], [29_999, 450], [44_999, 600], [99_999, 750],
            [124_999, 1_000], [null, 1_250],
        ),
        collectionMonths: [8, 2],
    }),
    defineTable('TN', {
        basis: 'halfYear',
        slabs: toSlabs(
            [21_000, 0], [30_000, 180], [45_000, 425], [60_000, 930], [75_000, 1_025],
            [null, 1_250],
        ),
        collectionMonths: [9, 3],
    }, { source: 'Professional tax schedule of Chennai; other towns in Tamil Nadu differ' }),
];
