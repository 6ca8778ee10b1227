function findPolicyParams(title, params) {
    return async (sample) => {
        const [{ id }] = await sample.hr.listAll('/policies', { q: title });
        return { id, ...params };
    };
}

export const views = [
    { name: 'list', screen: 'Policies' },
    { name: 'published', screen: 'Policy', getParams: findPolicyParams('Travel') },
    {
        name: 'next-draft',
        screen: 'Policy',
        getParams: findPolicyParams('Travel', { tab: 'draft' }),
    },
    {
        name: 'unacknowledged',
        user: 'manager',
        screen: 'Policy',
        getParams: findPolicyParams('Travel', { tab: 'unacknowledged' }),
    },
    {
        name: 'editions',
        user: 'leader',
        screen: 'Policy',
        getParams: findPolicyParams('Travel', { tab: 'editions' }),
    },
    {
        name: 'edition',
        screen: 'PolicyEdition',
        getParams: findPolicyParams('Travel', { edition: 2 }),
    },
    {
        name: 'publish',
        screen: 'Policy',
        getParams: findPolicyParams('Working'),
        prepare: (app) => app.tapButton('Publish'),
    },
    { name: 'form', screen: 'PolicyForm', getParams: findPolicyParams('Travel') },
    {
        name: 'archived-menu',
        screen: 'Policy',
        getParams: findPolicyParams('Monsoon'),
        prepare: (app) => app.tapButton('More actions'),
    },
    { name: 'empty', user: 'emptyHr', screen: 'Policies' },
];
