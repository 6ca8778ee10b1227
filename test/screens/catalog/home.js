export const views = [
    { name: 'hr', screen: 'Home' },
    { name: 'waiting', screen: 'Waiting' },
    { name: 'search', screen: 'Search' },
    {
        name: 'search-results',
        screen: 'Search',
        async prepare(app) {
            await app.page.getByRole('searchbox').fill('pa');
            await app.getRow('Sneha Patil').waitFor();
        },
    },
    { name: 'first-run', user: 'emptyHr', screen: 'Home' },
    { name: 'manager', user: 'manager', screen: 'Home' },
    { name: 'leader', user: 'leader', screen: 'Home' },
];
