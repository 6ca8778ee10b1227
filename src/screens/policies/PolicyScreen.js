import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RecordLoader, Screen } from '../../components/common/index.js';
import { Button, ButtonRow, MenuSheet, Tabs } from '../../components/ui/index.js';
import { queryPolicy } from '../../services/policies.service.js';
import { useCurrentUser } from '../../state/session.js';
import { hasDraft } from './policy-drafts.js';
import { PolicyDecisionDialog } from './PolicyDecisionDialog.js';
import { DraftTab, EditionsTab, PublishedTab, UnacknowledgedTab } from './PolicyTabs.js';

function listTabs(policy) {
    const hasEditions = policy.edition > 0;
    return [
        hasEditions && { value: 'published', label: 'Text', Component: PublishedTab },
        hasDraft(policy) && { value: 'draft', label: 'Draft', Component: DraftTab },
        policy.status === 'published' && {
            value: 'unacknowledged',
            label: 'Pending',
            count: policy.staffCount - policy.ackCount,
            Component: UnacknowledgedTab,
        },
        hasEditions && { value: 'editions', label: 'Versions', Component: EditionsTab },
    ].filter(Boolean);
}

function listMenuItems({ status, draftTitle }, onChoose) {
    const createItem = (decision, icon, title) => ({
        icon,
        title,
        tone: 'neutral',
        onPress: () => onChoose(decision),
    });
    return [
        status === 'draft' && createItem('delete', 'trash-alt', 'Delete the draft'),
        draftTitle && createItem('discard-draft', 'undo', 'Discard the draft'),
        status === 'published' && createItem('archive', 'archive', 'Archive'),
        status === 'archived' && createItem('restore', 'box-open', 'Restore'),
    ];
}

function PolicyPage({ policy, tabValue }) {
    const navigation = useNavigation();
    const canEdit = useCurrentUser().role === 'hr';
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [decision, setDecision] = useState(null);
    const tabs = listTabs(policy);
    const tab = tabs.find(({ value }) => value === tabValue) ?? tabs[0];
    const isDraftShown = tab.value === 'draft';
    const buttons = (
        <ButtonRow>
            <Button
                label={hasDraft(policy) ? 'Edit draft' : `Draft version ${policy.edition + 1}`}
                icon="pen"
                variant={isDraftShown ? 'tinted' : 'filled'}
                onPress={() => navigation.navigate('PolicyForm', { id: policy.id })}
            />
            {isDraftShown ? (
                <Button label="Publish" icon="paper-plane" onPress={() => setDecision('publish')} />
            ) : null}
        </ButtonRow>
    );
    return (
        <Screen
            title={policy.title}
            subtitle={policy.edition > 0 ? `Version ${policy.edition} · ${policy.status}` : 'Draft'}
            action={
                canEdit
                    ? {
                          icon: 'ellipsis-h',
                          label: 'More actions',
                          onPress: () => setIsMenuOpen(true),
                      }
                    : undefined
            }
            toolbar={
                tabs.length > 1 ? (
                    <Tabs
                        tabs={tabs}
                        value={tab.value}
                        onChange={(value) => navigation.setParams({ tab: value })}
                    />
                ) : null
            }
            footer={canEdit ? buttons : null}
        >
            <tab.Component policy={policy} />
            {isMenuOpen ? (
                <MenuSheet
                    title={policy.title}
                    items={listMenuItems(policy, setDecision)}
                    onClose={() => setIsMenuOpen(false)}
                />
            ) : null}
            {decision ? (
                <PolicyDecisionDialog
                    policy={policy}
                    decision={decision}
                    onClose={() => setDecision(null)}
                />
            ) : null}
        </Screen>
    );
}

export function PolicyScreen({ route }) {
    return (
        <RecordLoader query={queryPolicy(route.params.id)} title="Policy">
            {(policy) => <PolicyPage policy={policy} tabValue={route.params.tab} />}
        </RecordLoader>
    );
}
