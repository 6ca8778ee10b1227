export const views = [
    { name: 'sign-in', user: null, screen: 'SignIn' },
    { name: 'settings', screen: 'Settings' },
];
