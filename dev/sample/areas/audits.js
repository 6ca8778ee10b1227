import { shiftDate } from '@mohar/core/dates.js';
import { AUDIT_KIND_LABELS } from '@mohar/core/schemas/audits.js';

const RUN_DAYS_AGO = [88, 60, 32, 1];
// People who lose their manager before the first run: [name, days ago that it was mended].
const UNMANAGED = [
    ['Sneha Patil', 70],
    ['Revathi Prabhu', 40],
    ['Farhan Shaikh', 10],
    ['Imran Shaikh', null],
];

async function setManager(sample, { id }, managerId) {
    const { version } = await sample.hr.get(`/employees/${id}`);
    await sample.hr.patch(`/employees/${id}`, { version, managerId });
}

async function runAudits(sample) {
    for (const kind of Object.keys(AUDIT_KIND_LABELS)) {
        await sample.hr.post('/audits', { kind });
    }
}

export function planEvents(sample) {
    const planEvent = (daysAgo, run) => ({
        date: shiftDate(sample.today, -daysAgo),
        time: '16:00',
        run,
    });
    const managerEvents = UNMANAGED.flatMap(([name, mendedDaysAgo]) => {
        const employee = sample.findEmployee(name);
        return [
            planEvent(RUN_DAYS_AGO[0] + 1, () => setManager(sample, employee, null)),
            mendedDaysAgo &&
                planEvent(mendedDaysAgo, () => setManager(sample, employee, employee.managerId)),
        ].filter(Boolean);
    });
    const assignment = {
        ruleId: 'noManager',
        assigneeId: sample.hr.user.id,
        due: shiftDate(sample.today, 4),
    };
    return [
        ...managerEvents,
        ...RUN_DAYS_AGO.map((daysAgo) => planEvent(daysAgo, () => runAudits(sample))),
        planEvent(RUN_DAYS_AGO.at(-1), () => sample.hr.post('/audit-findings/assign', assignment)),
    ];
}
