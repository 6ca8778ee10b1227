import { shiftDate } from '@mohar/core/dates.js';

// A check-in is [days after the start, progress, note].
const PLANS = [
    {
        employeeName: 'Imran Shaikh',
        manager: 'hr',
        daysAgo: 130,
        dayCount: 45,
        goals: 'No consignment leaves without an e-way bill\nClose the dispatch register every evening',
        checkIns: [[20, 'onTrack', 'No missed bills in three weeks.']],
        conclusion: { outcome: 'passed', reason: 'Both goals were met for six weeks running.' },
    },
    {
        employeeName: 'Nikhil Patil',
        manager: 'manager',
        daysAgo: 35,
        dayCount: 60,
        goals: 'Visit eight dealers every week\nSend each visit report within a day\nBring dues older than 60 days down by half',
        checkIns: [
            [14, 'offTrack', 'Five visits a week. We agreed on a fixed route.'],
            [28, 'atRisk', 'Visits are on target now. Reports are still late.'],
        ],
    },
];

function planPip(
    sample,
    { employeeName, manager, daysAgo, dayCount, goals, checkIns, conclusion },
) {
    const client = sample.users[manager];
    const start = shiftDate(sample.today, -daysAgo);
    const end = shiftDate(start, dayCount);
    let pip;

    async function startPlan() {
        pip = await client.post('/pips', {
            employeeId: sample.findEmployee(employeeName).id,
            start,
            end,
            goals,
        });
    }

    function planVerb(date, verb, body) {
        async function run() {
            pip = await client.postVerb('/pips', pip, verb, { date, ...body });
        }
        return { date, run };
    }

    return [
        { date: start, run: startPlan },
        ...checkIns.map(([offset, progress, note]) =>
            planVerb(shiftDate(start, offset), 'check-in', { progress, note }),
        ),
        ...(conclusion ? [planVerb(end, 'conclude', conclusion)] : []),
    ];
}

export function planEvents(sample) {
    return PLANS.flatMap((plan) => planPip(sample, plan));
}
