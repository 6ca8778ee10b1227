import { HR_AND_LEADERS } from '@mohar/core/roles.js';
import { AppearanceScreen } from './AppearanceScreen.js';
import { DeletionRequestsScreen } from './DeletionRequestsScreen.js';
import { DevicesScreen } from './DevicesScreen.js';
import { PasskeysScreen } from './PasskeysScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';

const ACCOUNT_LINKS = [
    {
        section: 'account',
        icon: 'fingerprint',
        tone: 'brand',
        title: 'Passkeys',
        subtitle: 'Sign in with your face or fingerprint',
        screen: 'Passkeys',
    },
    {
        section: 'account',
        icon: 'mobile-alt',
        tone: 'info',
        title: 'Signed-in devices',
        subtitle: 'Sign out a lost or old phone',
        screen: 'Devices',
    },
    {
        section: 'account',
        icon: 'adjust',
        tone: 'leave',
        title: 'Appearance',
        subtitle: 'Light, dark, or the same as the phone',
        screen: 'Appearance',
    },
    {
        section: 'account',
        icon: 'user-lock',
        tone: 'teal',
        title: 'Privacy and your data',
        subtitle: 'What is kept, and how to delete it',
        screen: 'Privacy',
    },
];

const DELETION_REQUESTS_LINK = {
    icon: 'eraser',
    tone: 'people',
    title: 'Deletion requests',
    subtitle: 'From users and former employees',
    screen: 'DeletionRequests',
};

export const accountArea = {
    screens: {
        Appearance: AppearanceScreen,
        DeletionRequests: DeletionRequestsScreen,
        Devices: DevicesScreen,
        Passkeys: PasskeysScreen,
        Privacy: PrivacyScreen,
    },
    getSettingsLinks: ({ user }) => [
        HR_AND_LEADERS.includes(user.role) && { ...DELETION_REQUESTS_LINK, section: 'data' },
        ...ACCOUNT_LINKS,
    ],
    getWaitingLinks: ({ home: { deletionRequests } }) => [
        deletionRequests?.receivedCount > 0 && {
            ...DELETION_REQUESTS_LINK,
            count: deletionRequests.receivedCount,
        },
    ],
};
