import { formatInstant } from '@mohar/core/format.js';
import { COMMITTEE_ROLE_LABELS } from '@mohar/core/harassment/committee.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedList } from '../../components/common/index.js';
import { DecisionDialog } from '../../components/form/index.js';
import { Button, Card, Identity, Notice, Row, RowCard } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryCaseOpenings, sendCaseVerb } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';
import { CaseLoader, ConfidentialScreen } from './Confidential.js';

const ADMIT = {
    verb: 'admit',
    title: 'Admit this member?',
    message: 'They will read everything in this case, so check that this e-mail address is theirs.',
    submitLabel: 'Admit',
    successMessage: 'Member admitted',
};

const REMOVE = {
    verb: 'recuse',
    title: 'Remove this member from the case?',
    message: 'Do this for a conflict of interest. They can’t be admitted again.',
    submitLabel: 'Remove',
    successMessage: 'Member removed from the case',
    tone: 'bad',
};

const STEP_DOWN = {
    verb: 'recuse',
    title: 'Step down from this case?',
    message: 'Do this for a conflict of interest. You can’t be admitted again.',
    submitLabel: 'Step down',
    successMessage: 'You have stepped down',
    tone: 'bad',
};

function MemberRow({ harassmentCase, member, decision }) {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const [isDeciding, setIsDeciding] = useState(false);
    const { userId, name, email, roleInCommittee, isWithheld } = member;
    const roleLabel = COMMITTEE_ROLE_LABELS[roleInCommittee];
    const { verb, ...dialog } = decision ?? {};
    const button = (
        <Button
            label={dialog.submitLabel}
            aria-label={`${dialog.submitLabel}: ${name}`}
            tone={dialog.tone}
            variant="text"
            isCompact
            disabled={isOffline}
            onPress={() => setIsDeciding(true)}
        />
    );
    return (
        <>
            <Row
                personName={name}
                title={name}
                subtitle={isWithheld ? `${roleLabel} · admit only if not a party` : roleLabel}
                action={decision ? button : null}
            />
            {isDeciding ? (
                <DecisionDialog
                    {...dialog}
                    onConfirm={() => sendCaseVerb(harassmentCase, verb, { userId })}
                    onSaved={decision === STEP_DOWN ? () => navigation.popToTop() : undefined}
                    onClose={() => setIsDeciding(false)}
                >
                    <Card isSunken>
                        <Identity personName={name} title={name} subtitle={email} />
                    </Card>
                </DecisionDialog>
            ) : null}
        </>
    );
}

function MemberCards({ harassmentCase }) {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { members, admissibleMembers } = harassmentCase;
    const presidingMember = members.find((member) => member.roleInCommittee === 'presiding');
    const decisionOnOthers = presidingMember?.userId === user.id ? REMOVE : null;
    const renderMember = (member, decision) => (
        <MemberRow
            key={member.userId}
            harassmentCase={harassmentCase}
            member={member}
            decision={decision}
        />
    );
    return (
        <>
            {presidingMember ? null : (
                <Notice
                    tone="waiting"
                    title="No one presides over this case"
                    message="Hearings need a presiding member. Have one appointed, then admit her here."
                    action={{ label: 'Roster', onPress: () => navigation.navigate('Committee') }}
                />
            )}
            <RowCard title="On this case">
                {members.map((member) =>
                    renderMember(member, member.userId === user.id ? STEP_DOWN : decisionOnOthers),
                )}
            </RowCard>
            {admissibleMembers.length > 0 ? (
                <RowCard title="Not admitted yet">
                    {admissibleMembers.map((member) => renderMember(member, ADMIT))}
                </RowCard>
            ) : null}
        </>
    );
}

export function CaseMembersScreen({ route }) {
    const { id } = route.params;
    const openings = usePagedList(queryCaseOpenings(id));
    return (
        <CaseLoader id={id}>
            {(harassmentCase) => (
                <ConfidentialScreen
                    title="Who can see this"
                    subtitle={`Case ${harassmentCase.number}`}
                >
                    <PagedList
                        list={openings}
                        header={<MemberCards harassmentCase={harassmentCase} />}
                        getKey={({ userId, at }) => `${userId} ${at}`}
                        getSection={() => ({ title: 'Who opened this case' })}
                        empty={{ icon: 'eye', title: 'No one has opened this case yet' }}
                        renderRow={({ name, at }) => (
                            <Row
                                icon="eye"
                                tone="neutral"
                                title={name}
                                subtitle={formatInstant(at)}
                            />
                        )}
                    />
                </ConfidentialScreen>
            )}
        </CaseLoader>
    );
}
