import { BankFileScreen } from './BankFileScreen.js';
import { BankLayoutScreen } from './BankLayoutScreen.js';
import { RunFilesScreen } from './RunFilesScreen.js';
import { TallyLedgersScreen } from './TallyLedgersScreen.js';

const SETTINGS_LINKS = [
    {
        section: 'payroll',
        icon: 'university',
        tone: 'brand',
        title: 'Bank file layout',
        subtitle: 'The columns that your bank takes',
        screen: 'BankLayout',
    },
    {
        section: 'payroll',
        icon: 'balance-scale',
        tone: 'info',
        title: 'Tally ledgers',
        subtitle: 'The names in the payroll journal',
        screen: 'TallyLedgers',
    },
];

export const payrollFilesArea = {
    screens: {
        RunFiles: RunFilesScreen,
        BankFile: BankFileScreen,
        BankLayout: BankLayoutScreen,
        TallyLedgers: TallyLedgersScreen,
    },
    getSettingsLinks: ({ user }) => (user.role === 'hr' ? SETTINGS_LINKS : []),
};
