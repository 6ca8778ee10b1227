import { ROLE_LABELS } from '@mohar/core/roles.js';
import { useState } from 'react';
import { DecisionDialog } from '../../components/form/index.js';
import { Notice, Row, RowGroup } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryMemberships, switchCompany } from '../../services/account.service.js';
import { useDecisions } from '../../state/approvals.js';
import { useCurrentUser, useSessionActions } from '../../state/session.js';

/** Lists the other companies in which the user's e-mail has an account, if there are any. */
export function CompanySwitcher() {
    const user = useCurrentUser();
    const { clearSession, startSession } = useSessionActions();
    const [chosenCompany, setChosenCompany] = useState(null);
    const hasOpenDecisions = useDecisions().some(({ status }) => status !== 'applied');
    const companies = useServerData(queryMemberships()).data?.items ?? [];
    const otherCompanies = companies.filter(({ id }) => id !== user.companyId);
    if (otherCompanies.length === 0) {
        return null;
    }

    async function enterChosenCompany() {
        const session = await switchCompany(chosenCompany.id);
        await clearSession({ isExpired: false });
        await startSession(session);
    }

    return (
        <>
            <RowGroup title="Your other companies" icon="exchange-alt" tone="cyan">
                {otherCompanies.map((company) => (
                    <Row
                        key={company.id}
                        icon="building"
                        tone="cyan"
                        title={company.name}
                        subtitle={ROLE_LABELS[company.role]}
                        onPress={() => setChosenCompany(company)}
                    />
                ))}
            </RowGroup>
            {chosenCompany ? (
                <DecisionDialog
                    title={`Switch to ${chosenCompany.name}?`}
                    message={`This signs you out of ${user.companyName} and removes its data from this phone.`}
                    submitLabel="Switch company"
                    onConfirm={enterChosenCompany}
                    isSubmitDisabled={hasOpenDecisions}
                    onClose={() => setChosenCompany(null)}
                >
                    {hasOpenDecisions ? (
                        <Notice
                            tone="waiting"
                            message="Some of your decisions have not gone through. Send or review them first."
                        />
                    ) : null}
                </DecisionDialog>
            ) : null}
        </>
    );
}
