import { formatCount } from '@mohar/core/format.js';
import { CASE_STEP_CONDITIONS, EARLY_OUTCOME_LABELS } from '@mohar/core/harassment/cases.js';
import { countByRole } from '@mohar/core/harassment/committee.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LinkRow, ScrollBody } from '../../components/common/index.js';
import { Button, ButtonRow, MenuSheet, Notice, RowCard } from '../../components/ui/index.js';
import { useIsOffline } from '../../state/connection.js';
import { useCurrentUser } from '../../state/session.js';
import { CASE_STEP_FORMS } from './case-step-forms.js';
import { ComplaintCard, EvidenceCard, OutcomeCard, ReliefCard } from './CaseRecordCards.js';
import { CaseTimerCard } from './CaseTimerCard.js';
import { CaseLoader, ConfidentialScreen, PrivacyNote } from './Confidential.js';
import { DeadlinesCard } from './DeadlinesCard.js';
import { HearingsCard } from './HearingsCard.js';

// Of the footer steps that a case allows, the last one is the main action.
const FOOTER_STEPS = ['startInquiry', 'issueReport', 'holdHearing', 'close'];
const MENU_STEPS = ['recordReply', 'addEvidence', 'addRelief', 'endInquiry', 'closeEarly'];

function describePresiding(members, user) {
    const presidingMember = members.find((member) => member.roleInCommittee === 'presiding');
    if (!presidingMember) {
        return 'No one presides';
    }
    return presidingMember.userId === user.id ? 'You preside' : `${presidingMember.name} presides`;
}

function MembersLink({ harassmentCase: { id, members } }) {
    const employeeCount = countByRole(members, 'member');
    const externalCount = countByRole(members, 'external');
    const parts = [
        describePresiding(members, useCurrentUser()),
        employeeCount > 0 && formatCount(employeeCount, 'member'),
        externalCount > 0 && `${externalCount} external`,
    ];
    const link = {
        icon: 'user-shield',
        tone: 'neutral',
        title: `Committee of ${members.length}`,
        subtitle: parts.filter(Boolean).join(' · '),
        screen: 'HarassmentCaseMembers',
        params: { id },
    };
    return (
        <RowCard>
            <LinkRow link={link} />
        </RowCard>
    );
}

function WithheldNotice({ harassmentCase: { id, admissibleMembers } }) {
    const navigation = useNavigation();
    const withheldCount = admissibleMembers.filter((member) => member.isWithheld).length;
    if (withheldCount === 0) {
        return null;
    }
    return (
        <Notice
            tone="waiting"
            icon="user-lock"
            title={`${formatCount(withheldCount, 'member')} can’t see this yet`}
            message="They could be a party. Edit the complaint to choose the parties, or admit each member who isn’t one."
            action={{
                label: 'Members',
                onPress: () => navigation.navigate('HarassmentCaseMembers', { id }),
            }}
        />
    );
}

function CaseDetail({ harassmentCase }) {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const { id, number, status, outcome, hearings, evidence, reliefs, deadlines } = harassmentCase;

    function listActions(steps) {
        return steps
            .filter((step) => CASE_STEP_CONDITIONS[step](harassmentCase))
            .map((step) => ({
                label: CASE_STEP_FORMS[step].title,
                icon: CASE_STEP_FORMS[step].icon,
                disabled: isOffline,
                onPress: () => navigation.navigate('HarassmentCaseStep', { id, step }),
            }));
    }

    const [addEvidenceAction] = listActions(['addEvidence']);
    const footerButtons = listActions(FOOTER_STEPS).map((action, index, { length }) => (
        <Button
            key={action.label}
            {...action}
            variant={index === length - 1 ? 'filled' : 'tinted'}
        />
    ));
    const menuItems = [
        ...listActions(MENU_STEPS).map(({ label, ...action }) => ({ ...action, title: label })),
        CASE_STEP_CONDITIONS.edit(harassmentCase) && {
            icon: 'pen',
            title: 'Edit complaint',
            disabled: isOffline,
            onPress: () => navigation.navigate('HarassmentCaseForm', { id }),
        },
    ];
    const menuAction = {
        icon: 'ellipsis-h',
        label: 'More actions',
        onPress: () => setIsMenuOpen(true),
    };
    return (
        <ConfidentialScreen
            title={`Case ${number}`}
            subtitle="Harassment inquiry"
            action={status === 'closed' ? undefined : menuAction}
            footer={footerButtons.length > 0 ? <ButtonRow>{footerButtons}</ButtonRow> : null}
        >
            <ScrollBody>
                <CaseTimerCard harassmentCase={harassmentCase} />
                {status === 'closed' ? null : <WithheldNotice harassmentCase={harassmentCase} />}
                {outcome ? <OutcomeCard harassmentCase={harassmentCase} /> : null}
                {status === 'inquiry' || hearings.length > 0 ? (
                    <HearingsCard harassmentCase={harassmentCase} />
                ) : null}
                <MembersLink harassmentCase={harassmentCase} />
                <ComplaintCard harassmentCase={harassmentCase} />
                {addEvidenceAction || evidence.length > 0 ? (
                    <EvidenceCard evidence={evidence} addAction={addEvidenceAction} />
                ) : null}
                {reliefs.length > 0 ? <ReliefCard reliefs={reliefs} /> : null}
                {EARLY_OUTCOME_LABELS[outcome] ? null : <DeadlinesCard deadlines={deadlines} />}
                <PrivacyNote>Others see only “restricted” in the audit log.</PrivacyNote>
            </ScrollBody>
            {isMenuOpen ? (
                <MenuSheet
                    title={`Case ${number}`}
                    items={menuItems}
                    onClose={() => setIsMenuOpen(false)}
                />
            ) : null}
        </ConfidentialScreen>
    );
}

export function CaseScreen({ route }) {
    return (
        <CaseLoader id={route.params.id}>
            {(harassmentCase) => <CaseDetail harassmentCase={harassmentCase} />}
        </CaseLoader>
    );
}
