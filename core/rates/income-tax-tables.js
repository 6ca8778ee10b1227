// Amounts are rupees. A table holds for one financial year only.

export const RENT_CITY_LABELS = {
    delhi: 'Delhi',
    mumbai: 'Mumbai',
    kolkata: 'Kolkata',
    chennai: 'Chennai',
    bengaluru: 'Bengaluru',
    hyderabad: 'Hyderabad',
    pune: 'Pune',
    ahmedabad: 'Ahmedabad',
    other: 'Another place',
};

const SURCHARGES = [
    { above: 5_000_000, ratePct: 10 },
    { above: 10_000_000, ratePct: 15 },
    { above: 20_000_000, ratePct: 25 },
];

const PARAMETERS_2025 = {
    new: {
        slabs: [
            { upTo: 400_000, ratePct: 0 },
            { upTo: 800_000, ratePct: 5 },
            { upTo: 1_200_000, ratePct: 10 },
            { upTo: 1_600_000, ratePct: 15 },
            { upTo: 2_000_000, ratePct: 20 },
            { upTo: 2_400_000, ratePct: 25 },
            { upTo: null, ratePct: 30 },
        ],
        standardDeduction: 75_000,
        rebateIncomeLimit: 1_200_000,
        maxRebate: 60_000,
        surcharges: SURCHARGES,
    },
    old: {
        slabs: [
            { upTo: 250_000, ratePct: 0 },
            { upTo: 500_000, ratePct: 5 },
            { upTo: 1_000_000, ratePct: 20 },
            { upTo: null, ratePct: 30 },
        ],
        standardDeduction: 50_000,
        rebateIncomeLimit: 500_000,
        maxRebate: 12_500,
        surcharges: [...SURCHARGES, { above: 50_000_000, ratePct: 37 }],
    },
    cessPct: 4,
    noPanPct: 20,
    nilLimitFromAge60: 300_000,
    nilLimitFromAge80: 500_000,
    maxInvestments: 150_000,
    maxNps: 50_000,
    maxHealthInsurance: 25_000,
    maxSeniorHealthInsurance: 50_000,
    maxHomeLoanInterest: 200_000,
    metroCities: ['delhi', 'mumbai', 'kolkata', 'chennai'],
};

export const INCOME_TAX_TABLES = [
    {
        kind: 'tax',
        state: null,
        effectiveFrom: '2025-04-01',
        parameters: PARAMETERS_2025,
        source: 'Income-tax Act, 1961, with the Finance Act, 2025',
    },
    {
        kind: 'tax',
        state: null,
        effectiveFrom: '2026-04-01',
        parameters: {
            ...PARAMETERS_2025,
            metroCities: [
                ...PARAMETERS_2025.metroCities,
                'bengaluru',
                'hyderabad',
                'pune',
                'ahmedabad',
            ],
        },
        source: 'Income-tax Act, 2025, with the Finance Act, 2026',
    },
];
