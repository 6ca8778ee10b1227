import { useState } from 'react';
import { PagedList, Screen } from '../../components/common/index.js';
import { Button, Notice, Tabs } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { assignRuleFindings, queryFindings } from '../../services/audits.service.js';
import { useCurrentUser } from '../../state/session.js';
import { AssignDialog } from './AssignDialog.js';
import { FindingCard } from './FindingCard.js';

const CLOSING_NOTE = 'Once fixed, a finding closes at the next audit.';

const TABS = [
    { value: 'open', label: 'Open' },
    { value: 'fixed', label: 'Fixed' },
];

function FindingList({ emptyTitle, ...props }) {
    return (
        <PagedList
            layout="cards"
            empty={{ icon: 'clipboard-check', tone: 'good', title: emptyTitle }}
            renderRow={(finding) => <FindingCard finding={finding} />}
            {...props}
        />
    );
}

export function RuleFindingsScreen({ route }) {
    const { ruleId, title } = route.params;
    const [tab, setTab] = useState(route.params.tab ?? 'open');
    const [isAssigning, setIsAssigning] = useState(false);
    const fixed = tab === 'fixed';
    const list = usePagedList(queryFindings({ ruleId, fixed }));
    const unassignedCount = list.items.filter((finding) => !finding.assigneeId).length;
    const canAssignAll = useCurrentUser().role === 'hr' && !fixed && unassignedCount > 1;
    return (
        <Screen
            title="Findings"
            subtitle={title}
            toolbar={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
            footer={
                canAssignAll ? (
                    <Button
                        label="Assign all"
                        icon="user-check"
                        onPress={() => setIsAssigning(true)}
                    />
                ) : null
            }
        >
            <FindingList
                list={list}
                header={<Notice message={CLOSING_NOTE} />}
                emptyTitle={fixed ? 'Nothing fixed yet' : 'No open findings'}
            />
            {isAssigning ? (
                <AssignDialog
                    title="Assign these fixes"
                    message="Findings that are already assigned stay as they are."
                    onAssign={(values) => assignRuleFindings(ruleId, values)}
                    onClose={() => setIsAssigning(false)}
                />
            ) : null}
        </Screen>
    );
}

export function OwnFindingsScreen({ navigation }) {
    const list = usePagedList(queryFindings({ assigneeId: useCurrentUser().id, fixed: false }));
    const auditsAction = { label: 'Audits', onPress: () => navigation.navigate('Audits') };
    return (
        <Screen title="Findings to fix" subtitle="Assigned to you">
            <FindingList
                list={list}
                header={<Notice message={CLOSING_NOTE} action={auditsAction} />}
                getSection={(finding) => ({ title: finding.ruleTitle })}
                emptyTitle="Nothing is assigned to you"
            />
        </Screen>
    );
}
