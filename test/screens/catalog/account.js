export const views = [
    { name: 'sign-in', user: null, screen: 'SignIn' },
    {
        name: 'sign-in-help',
        user: null,
        screen: 'SignIn',
        prepare: (app) => app.tapButton('Get help'),
    },
    { name: 'settings', screen: 'Settings' },
    { name: 'passkeys', screen: 'Passkeys' },
    { name: 'devices', screen: 'Devices' },
    { name: 'appearance', screen: 'Appearance' },
    { name: 'privacy', screen: 'Privacy' },
    { name: 'deletion-requests', screen: 'DeletionRequests' },
    { name: 'erase', screen: 'DeletionRequests', prepare: (app) => app.tapButton('Erase data') },
    { name: 'deletion-requests-empty', user: 'emptyHr', screen: 'DeletionRequests' },
    {
        name: 'former-employees-empty',
        user: 'emptyHr',
        screen: 'DeletionRequests',
        prepare: (app) => app.tapButton('Record a request'),
    },
    { name: 'settings-manager', user: 'manager', screen: 'Settings' },
];
