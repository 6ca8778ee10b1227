import { AUDIT_KIND_LABELS } from '@mohar/core/schemas/audits.js';
import { useState } from 'react';
import { QueryView, Screen, ScrollBody } from '../../components/common/index.js';
import { toOptions } from '../../components/form/index.js';
import { Button, StatusMessage, Tabs } from '../../components/ui/index.js';
import { useServerAction, useServerData } from '../../hooks/useServerData.js';
import { queryAudits, runAudit } from '../../services/audits.service.js';
import { useCurrentUser } from '../../state/session.js';
import { AuditResults } from './AuditResults.js';

const TREND_RUN_COUNT = 6;

const KIND_DESCRIPTIONS = {
    dataQuality:
        'HR runs it to check IDs, bank details, managers, salaries, leave balances and documents.',
    compliance: 'HR runs it to check filings, payroll, wages, leavers, the committee and policies.',
};

export function AuditsScreen() {
    const [kind, setKind] = useState('dataQuality');
    const query = useServerData(queryAudits({ kind, limit: TREND_RUN_COUNT }));
    const audit = useServerAction(runAudit, { successMessage: 'Audit finished' });
    const canRun = useCurrentUser().role === 'hr';
    return (
        <Screen
            title="Audits"
            toolbar={<Tabs tabs={toOptions(AUDIT_KIND_LABELS)} value={kind} onChange={setKind} />}
            footer={
                canRun ? (
                    <Button
                        label="Run audit"
                        icon="play"
                        isBusy={audit.isBusy}
                        onPress={() => audit.run(kind)}
                    />
                ) : null
            }
        >
            <QueryView query={query}>
                {({ items }) => (
                    <ScrollBody key={kind}>
                        {items.length > 0 ? (
                            <AuditResults audits={items} />
                        ) : (
                            <StatusMessage
                                icon="clipboard-check"
                                tone="cyan"
                                title="This audit hasn’t been run"
                                message={KIND_DESCRIPTIONS[kind]}
                            />
                        )}
                    </ScrollBody>
                )}
            </QueryView>
        </Screen>
    );
}
