import { PoliciesScreen } from './PoliciesScreen.js';
import { PolicyEditionScreen } from './PolicyEditionScreen.js';
import { PolicyFormScreen } from './PolicyFormScreen.js';
import { PolicyScreen } from './PolicyScreen.js';

export const policiesArea = {
    screens: {
        Policies: PoliciesScreen,
        Policy: PolicyScreen,
        PolicyForm: PolicyFormScreen,
        PolicyEdition: PolicyEditionScreen,
    },
    getHomeLinks: ({ home: { policies } }) => [
        policies && {
            section: 'people',
            icon: 'book',
            tone: 'cyan',
            title: 'Policies',
            subtitle:
                policies.ackPct === null
                    ? 'Company rules and who has read them'
                    : `${policies.ackPct}% acknowledged`,
            screen: 'Policies',
        },
    ],
};
