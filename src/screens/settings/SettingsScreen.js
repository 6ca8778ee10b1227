import { ROLE_LABELS } from '@mohar/core/roles.js';
import { useState } from 'react';
import { LinkGroups, Screen, ScrollBody } from '../../components/common/index.js';
import { SignOutDialog } from '../../components/common/SignOutDialog.js';
import { Button, Card, Identity } from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';
import { CompanySwitcher } from './CompanySwitcher.js';
import { useSettingsLinks } from './useSettingsLinks.js';

const SETTINGS_SECTIONS = {
    company: { title: 'Company', icon: 'building', tone: 'brand' },
    leave: { title: 'Leave and holidays', icon: 'umbrella-beach', tone: 'leave' },
    payroll: { title: 'Payroll and filings', icon: 'rupee-sign', tone: 'payroll' },
    data: { title: 'Data', icon: 'database', tone: 'teal' },
    account: { title: 'Your account', icon: 'user', tone: 'info' },
};

export function SettingsScreen() {
    const user = useCurrentUser();
    const links = useSettingsLinks();
    const [isSigningOut, setIsSigningOut] = useState(false);
    return (
        <Screen title="Settings" subtitle={user.companyName}>
            <ScrollBody isRefreshable={false}>
                <Card>
                    <Identity
                        personName={user.name}
                        title={user.name}
                        subtitle={`${ROLE_LABELS[user.role]}\n${user.email}`}
                    />
                </Card>
                <CompanySwitcher />
                <LinkGroups sections={SETTINGS_SECTIONS} links={links} />
                <Button
                    label="Sign out"
                    icon="sign-out-alt"
                    variant="tinted"
                    tone="bad"
                    onPress={() => setIsSigningOut(true)}
                />
            </ScrollBody>
            {isSigningOut ? <SignOutDialog onClose={() => setIsSigningOut(false)} /> : null}
        </Screen>
    );
}
