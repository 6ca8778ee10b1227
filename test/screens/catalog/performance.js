async function getCycleParams(sample) {
    const cycles = await sample.hr.listAll('/performance-cycles');
    return { id: cycles.find(({ status }) => status === 'review').id };
}

function findReviewParams(employeeName) {
    return async (sample) => {
        const { employee, cycle } = await sample.hr.get(
            `/employees/${sample.findEmployee(employeeName).id}/performance`,
        );
        return { employeeId: employee.id, cycleId: cycle.id };
    };
}

async function getGoalParams(sample) {
    const [{ id, cycleId, employeeId }] = await sample.hr.listAll('/goals', {
        q: 'Grow dealer sales',
    });
    return { goalId: id, cycleId, employeeId };
}

export const views = [
    { name: 'cycles', screen: 'PerformanceCycles' },
    { name: 'cycle', screen: 'PerformanceCycle', getParams: getCycleParams },
    {
        name: 'ratings',
        user: 'leader',
        screen: 'PerformanceCycle',
        getParams: getCycleParams,
        prepare: (app) => app.tapTab('Ratings'),
    },
    {
        name: 'review',
        user: 'manager',
        screen: 'PerformanceReview',
        getParams: findReviewParams('Pooja Kamath'),
    },
    {
        name: 'review-peers',
        user: 'manager',
        screen: 'PerformanceReview',
        getParams: findReviewParams('Pooja Kamath'),
        prepare: (app) => app.tapRow('Peers'),
    },
    {
        name: 'review-hidden-peers',
        user: 'manager',
        screen: 'PerformanceReview',
        getParams: findReviewParams('Meera Nair'),
    },
    {
        name: 'appraisal-form',
        user: 'manager',
        screen: 'AppraisalForm',
        getParams: findReviewParams('Pooja Kamath'),
    },
    {
        name: 'feedback-request',
        screen: 'FeedbackRequestForm',
        getParams: findReviewParams('Sneha Patil'),
    },
    { name: 'goal-form', screen: 'GoalForm', getParams: getGoalParams },
    {
        name: 'employee-tab',
        screen: 'Employee',
        getParams: (sample) => ({ id: sample.findEmployee('Sneha Patil').id, tab: 'performance' }),
    },
    {
        name: 'close-cycle',
        screen: 'PerformanceCycle',
        getParams: getCycleParams,
        prepare: (app) => app.tapButton('Close the cycle'),
    },
    {
        name: 'cycle-form',
        user: 'emptyHr',
        screen: 'PerformanceCycles',
        prepare: (app) => app.tapButton('Plan a cycle'),
    },
    { name: 'empty', user: 'emptyHr', screen: 'PerformanceCycles' },
];
