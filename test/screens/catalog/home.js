export const views = [
    { name: 'hr', screen: 'Home' },
    { name: 'waiting', screen: 'Waiting' },
];
