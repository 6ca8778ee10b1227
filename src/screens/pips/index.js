import { STAFF_ROLES } from '@mohar/core/roles.js';
import { PipFormScreen } from './PipFormScreen.js';
import { PipScreen } from './PipScreen.js';
import { PipsScreen } from './PipsScreen.js';

export const pipsArea = {
    screens: { Pips: PipsScreen, Pip: PipScreen, PipForm: PipFormScreen },
    getHomeLinks: ({ user }) => [
        STAFF_ROLES.includes(user.role) && {
            section: 'governance',
            icon: 'user-clock',
            tone: 'people',
            title: 'Improvement plans',
            isCompact: true,
            subtitle: 'PIPs, their check-ins and outcomes',
            screen: 'Pips',
        },
    ],
};
