async function getRca(sample) {
    const { items } = await sample.hr.get('/rcas', { q: 'Dye spill' });
    return items[0];
}

const incidentView = {
    screen: 'Incident',
    getParams: async (sample) => ({ id: (await getRca(sample)).incidentId }),
};

export const views = [
    { name: 'open', screen: 'Incidents' },
    { name: 'resolved', screen: 'Incidents', prepare: (app) => app.tapTab('Resolved') },
    { name: 'root-causes', screen: 'Incidents', prepare: (app) => app.tapTab('Root causes') },
    { name: 'own-actions', screen: 'OwnActions' },
    { name: 'incident', ...incidentView },
    { name: 'form', screen: 'IncidentForm' },
    { name: 'edit', ...incidentView, screen: 'IncidentForm' },
    {
        name: 'analysis-form',
        screen: 'RcaForm',
        getParams: async (sample) => ({ id: (await getRca(sample)).id }),
    },
    { name: 'resolve', ...incidentView, prepare: (app) => app.tapButton('Resolve') },
    { name: 'add-photo', ...incidentView, prepare: (app) => app.tapRow('Add a photo') },
    { name: 'incident-leader', user: 'leader', ...incidentView },
    { name: 'empty', user: 'emptyHr', screen: 'Incidents' },
];
