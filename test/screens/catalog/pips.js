function definePipView(name, isRunning, prepare) {
    async function getParams(sample) {
        const { items } = await sample.hr.get('/pips', { isRunning });
        return { id: items[0].id };
    }
    return { name, screen: 'Pip', getParams, prepare };
}

async function openExtension(app) {
    await app.tapButton('More actions');
    await app.tapRow('Extend the plan');
}

export const views = [
    { name: 'running', screen: 'Pips' },
    { name: 'form', screen: 'PipForm' },
    definePipView('plan', true),
    definePipView('plan-passed', false),
    definePipView('check-in', true, (app) => app.tapButton('Add check-in')),
    definePipView('extend', true, openExtension),
    definePipView('outcome', true, (app) => app.tapButton('End plan')),
    { name: 'empty', user: 'emptyHr', screen: 'Pips' },
];
