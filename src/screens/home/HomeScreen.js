import { sumBy } from '@mohar/core/collections.js';
import { LinkGroups, QueryStatus, Screen, ScrollBody } from '../../components/common/index.js';
import { Logo } from '../../components/ui/index.js';
import { useAreas } from '../../hooks/useAreas.js';
import { useCurrentUser } from '../../state/session.js';
import { PasskeyOffer } from '../account/PasskeyOffer.js';
import { CountersCard } from './CountersCard.js';
import { GreetingCard } from './GreetingCard.js';
import { SetupCard } from './SetupCard.js';
import { useHome } from './useHome.js';

// CountersCard shows two more sections: 'approvals' and 'today'.
const MENU_SECTIONS = {
    people: { title: 'People', icon: 'users', tone: 'people' },
    time: { title: 'Leave and attendance', icon: 'calendar-check', tone: 'leave' },
    pay: { title: 'Pay', icon: 'rupee-sign', tone: 'payroll' },
    compliance: { title: 'Compliance', icon: 'landmark', tone: 'teal' },
    governance: { title: 'Governance', icon: 'shield-alt', tone: 'info' },
};

/** Renders the component that each area declares under the key `name`. */
function AreaSlot({ name, home }) {
    const user = useCurrentUser();
    return useAreas().map(({ [name]: Component }, index) =>
        Component ? <Component key={index} home={home} user={user} /> : null,
    );
}

export function HomeScreen({ navigation }) {
    const user = useCurrentUser();
    const { query, links, waitingLinks } = useHome();
    const home = query.data;
    const isEmptyCompany = home?.setup?.hasEmployees === false;
    return (
        <Screen
            title="Mohar"
            titleIcon={<Logo size={30} />}
            leadingAction={{
                icon: 'search',
                label: 'Search',
                onPress: () => navigation.navigate('Search'),
            }}
            action={{
                icon: 'bell',
                label: 'Waiting for you',
                count: sumBy(waitingLinks, (link) => link.count),
                onPress: () => navigation.navigate('Waiting'),
            }}
        >
            <ScrollBody>
                <GreetingCard user={user} isEmptyCompany={isEmptyCompany} />
                <PasskeyOffer />
                {home ? (
                    <>
                        <SetupCard home={home} />
                        {isEmptyCompany ? null : <AreaSlot name="HomeCard" home={home} />}
                        <CountersCard links={links} isEmptyCompany={isEmptyCompany} />
                        <AreaSlot name="HomeAlert" home={home} />
                        <AreaSlot name="HomeChart" home={home} />
                        <LinkGroups sections={MENU_SECTIONS} links={links} />
                    </>
                ) : (
                    <QueryStatus query={query} />
                )}
            </ScrollBody>
        </Screen>
    );
}
