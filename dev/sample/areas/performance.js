import {
    getMonthEnd,
    getMonthNumber,
    getMonthStart,
    shiftDate,
    shiftMonth,
    toMonth,
    toYear,
} from '@mohar/core/dates.js';
import { formatShortMonth } from '@mohar/core/format.js';
import { COMPETENCY_LABELS } from '@mohar/core/performance.js';
import { createRandom } from '../../random.js';

// A goal is [objective, weight, ...key results]. A key result is its text, or [text, progress].
const FEATURED_GOALS = [
    ['Grow dealer sales', 50, ['Book ₹1,20,00,000 in orders', 85], ['Sign 12 new dealers', 75]],
    ['Collect dues faster', 30, ['Bring dues down to 45 days', 70]],
    ['Launch the online range', 20, ['List 80 sarees', 60], ['Ship 500 orders', 30]],
];
const GOALS_BY_DEPARTMENT = {
    Sales: [['Grow the territory', 100, 'Meet the order target', 'Visit each dealer twice']],
    Weaving: [['Weave it right the first time', 100, 'Keep defects under 2%']],
    Quality: [['Catch faults before dispatch', 100, 'Halve customer returns']],
    Design: [['Finish the festive range', 100, 'Sign off 24 patterns']],
};
const APPRAISAL_COMMENTS = {
    2: 'An uneven quarter. We have agreed on weekly check-ins.',
    3: 'Dependable all quarter, and easy to work with.',
    4: 'Kept going through a hard season, and helped others do the same.',
    5: 'Set the standard for the team. Ready for more responsibility.',
};
const FEEDBACK_COMMENTS = [
    'I started the online range too late, and spread myself thin.',
    'Dealers trust her. She should hand over more of the small accounts.',
    'Always shares what she learns at trade fairs.',
    'Her order notes could be clearer.',
    'Calm when a shipment goes wrong.',
];

function describeQuarter(firstMonth) {
    const lastMonth = shiftMonth(firstMonth, 2);
    return {
        name: `${formatShortMonth(firstMonth)} to ${formatShortMonth(lastMonth)} ${toYear(lastMonth)}`,
        start: getMonthStart(firstMonth),
        end: getMonthEnd(lastMonth),
    };
}

export function planEvents(sample) {
    const { hr, users } = sample;
    const random = createRandom('performance');
    const quarterStart = shiftMonth(
        toMonth(sample.today),
        -((getMonthNumber(sample.today) - 1) % 3),
    );
    const [lastQuarter, thisQuarter, nextQuarter] = [-3, 0, 3].map((offset) =>
        describeQuarter(shiftMonth(quarterStart, offset)),
    );
    const pooja = sample.findEmployee('Pooja Kamath');
    const staff = sample.employees.filter(
        ({ departmentName }) => GOALS_BY_DEPARTMENT[departmentName],
    );
    let cycle;

    async function addGoals(employee) {
        const goals =
            employee === pooja ? FEATURED_GOALS : GOALS_BY_DEPARTMENT[employee.departmentName];
        for (const [objective, weight, ...results] of goals) {
            const keyResults = results
                .map((result) => [result].flat())
                .map(([text, progressPct = 5 * random.nextInteger(10, 20)]) => ({
                    text,
                    progressPct,
                }));
            await hr.post('/goals', {
                cycleId: cycle.id,
                employeeId: employee.id,
                objective,
                weight,
                keyResults,
            });
        }
    }

    async function listActiveStaff() {
        const participants = await hr.listAll(`/performance-cycles/${cycle.id}/participants`);
        return staff.filter(({ id }) => participants.some(({ employeeId }) => employeeId === id));
    }

    async function openCycle() {
        cycle = await hr.post('/performance-cycles', { ...lastQuarter, status: 'goalSetting' });
        await Promise.all((await listActiveStaff()).map(addGoals));
    }

    async function collectFeedback(subject, answerCount) {
        const { suggested } = await hr.get('/feedback-requests/reviewers', {
            cycleId: cycle.id,
            employeeId: subject.id,
        });
        const reviewerIds = suggested.slice(0, 6).map(({ id }) => id);
        const { items } = await users.manager.post('/feedback-requests/bulk', {
            cycleId: cycle.id,
            subjectId: subject.id,
            reviewerIds,
        });
        const answers = items.slice(0, answerCount).map((request, index) => ({
            employeeId: reviewerIds[index],
            kind: 'feedback',
            payload: {
                requestId: request.id,
                ratings: Object.fromEntries(
                    Object.keys(COMPETENCY_LABELS).map((name) => [name, random.nextInteger(3, 5)]),
                ),
                comment: subject === pooja ? FEEDBACK_COMMENTS[index] : null,
            },
        }));
        await sample.sendEmployeeRequests(answers);
    }

    function appraiseEmployee(employee) {
        const manager = { Sales: users.manager, Weaving: users.weavingManager }[
            employee.departmentName
        ];
        const appraiser = manager && manager.user.employeeId !== employee.id ? manager : hr;
        const rating = random.pickItem([2, 3, 3, 3, 3, 4, 4, 4, 5]);
        return appraiser.post('/appraisals', {
            cycleId: cycle.id,
            employeeId: employee.id,
            rating,
            comment: APPRAISAL_COMMENTS[rating],
            status: random.nextBoolean(0.9) ? 'final' : 'draft',
        });
    }

    async function startReview() {
        await hr.postVerb('/performance-cycles', cycle, 'advance');
        await Promise.all([
            collectFeedback(pooja, 5),
            collectFeedback(sample.findEmployee('Meera Nair'), 4),
        ]);
        await users.manager.post('/feedback-requests/reveal', {
            cycleId: cycle.id,
            employeeId: pooja.id,
            relation: 'peer',
        });
        const appraisedStaff = (await listActiveStaff()).filter(
            (employee) => employee !== pooja && random.nextBoolean(0.85),
        );
        await Promise.all(appraisedStaff.map(appraiseEmployee));
    }

    async function openNextCycles() {
        const { id: cycleId } = await hr.post('/performance-cycles', {
            ...thisQuarter,
            status: 'goalSetting',
        });
        const participants = await users.manager.listAll(
            `/performance-cycles/${cycleId}/participants`,
        );
        const goal = {
            cycleId,
            objective: 'Win back lapsed dealers',
            weight: 100,
            keyResults: [{ text: 'Reorders from 5 dealers' }],
        };
        await Promise.all(
            participants
                .slice(0, 9)
                .map(({ employeeId }) => hr.post('/goals', { ...goal, employeeId })),
        );
        await hr.post('/performance-cycles', nextQuarter);
    }

    return [
        { date: shiftDate(lastQuarter.start, 3), run: openCycle },
        { date: lastQuarter.end, run: startReview },
        { date: thisQuarter.start, run: openNextCycles },
    ];
}
