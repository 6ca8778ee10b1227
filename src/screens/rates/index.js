import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { RateTableFormScreen } from './RateTableFormScreen.js';
import { RateTableScreen } from './RateTableScreen.js';
import { RATE_UPDATES_LINK, RateTablesScreen } from './RateTablesScreen.js';
import { RateUpdatesScreen } from './RateUpdatesScreen.js';

const SETTINGS_LINKS = [
    {
        section: 'payroll',
        icon: 'percent',
        tone: 'payroll',
        title: 'Rate tables',
        subtitle: 'PF, ESI, professional tax and TDS',
        screen: 'RateTables',
    },
    { ...RATE_UPDATES_LINK, section: 'payroll' },
];

export const ratesArea = {
    screens: {
        RateTables: RateTablesScreen,
        RateTable: RateTableScreen,
        RateTableForm: RateTableFormScreen,
        RateUpdates: RateUpdatesScreen,
    },
    getSettingsLinks: ({ user }) => (HR_AND_LEADERS.includes(user.role) ? SETTINGS_LINKS : []),
};
