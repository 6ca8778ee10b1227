import { useState } from 'react';
import { RecordLoader, Screen } from '../../components/common/index.js';
import { OptionSheet } from '../../components/form/index.js';
import { Tabs } from '../../components/ui/index.js';
import { useAreas } from '../../hooks/useAreas.js';
import { queryEmployee } from '../../services/employees.service.js';
import { useCurrentUser } from '../../state/session.js';
import { EmployeeHero, useActivityFigures } from './EmployeeHero.js';

const MAIN_TAB_VALUES = ['profile', 'leave', 'attendance', 'documents'];
const MORE_TAB = { value: 'more', label: 'More', icon: 'chevron-down' };

function EmployeeTabs({ tabs, selectedTab, onSelect }) {
    const [isChoosing, setIsChoosing] = useState(false);
    const mainTabs = tabs.filter(({ value }) => MAIN_TAB_VALUES.includes(value));
    // A tab chosen under More takes the last main tab's position, so that the bar still fits.
    const shownTabs = mainTabs.includes(selectedTab)
        ? mainTabs
        : [...mainTabs.slice(0, -1), selectedTab];
    return (
        <>
            <Tabs
                tabs={[...shownTabs, MORE_TAB]}
                value={selectedTab.value}
                onChange={(value) =>
                    value === MORE_TAB.value ? setIsChoosing(true) : onSelect(value)
                }
            />
            {isChoosing ? (
                <OptionSheet
                    title="More"
                    options={tabs.filter((tab) => !shownTabs.includes(tab))}
                    onSelect={({ value }) => onSelect(value)}
                    onClose={() => setIsChoosing(false)}
                />
            ) : null}
        </>
    );
}

export function EmployeeScreen({ navigation, route }) {
    const { id, tab: tabValue } = route.params;
    const { role } = useCurrentUser();
    const activityFigures = useActivityFigures(id);
    const tabs = useAreas()
        .flatMap((area) => area.employeeTabs ?? [])
        .filter((tab) => tab.roles.includes(role));
    const selectedTab = tabs.find(({ value }) => value === tabValue) ?? tabs[0];
    const editAction = {
        icon: 'pen',
        label: 'Edit',
        onPress: () => navigation.navigate('EmployeeForm', { id }),
    };
    return (
        <RecordLoader query={queryEmployee(id)} title="Employee" variant="hero" acceptsPartial>
            {(employee) => (
                <Screen
                    title="Employee"
                    variant="hero"
                    action={role === 'hr' ? editAction : undefined}
                    headerContent={
                        <EmployeeHero employee={employee} activityFigures={activityFigures} />
                    }
                    toolbar={
                        <EmployeeTabs
                            tabs={tabs}
                            selectedTab={selectedTab}
                            onSelect={(tab) => navigation.setParams({ tab })}
                        />
                    }
                >
                    <selectedTab.Component key={id} employee={employee} />
                </Screen>
            )}
        </RecordLoader>
    );
}
