import { formatMonthName, formatNumber } from '@mohar/core/format.js';
import { useState } from 'react';
import { LinkRow, RecordLoader, Screen, ScrollBody } from '../../../components/common/index.js';
import { ExportSheet } from '../../../components/files/index.js';
import { Notice, RowCard } from '../../../components/ui/index.js';
import { computeRun, getPayslipPath, queryLine } from '../../../services/payroll.service.js';
import { useRun } from '../run/useRun.js';
import { LineAdjustments, LineFooter, LineNotices } from './LineDecisions.js';
import { LineIssues } from './LineIssues.js';
import { PayslipFigures } from './PayslipFigures.js';

const FROZEN_MESSAGE = 'These figures are frozen. They change only if the run is sent back.';
const READ_ONLY_MESSAGES = {
    submitted: FROZEN_MESSAGE,
    approved: FROZEN_MESSAGE,
    locked: 'This run is locked, so it can’t be changed.',
};

// A large run is computed in the background, and useRun reloads the line when that ends.
function RunLineIssues({ line }) {
    const run = useRun(line.runId).data;
    if (run?.progress) {
        return <Notice icon="sync-alt" message="Working out pay…" />;
    }
    return (
        <LineIssues line={line} canEdit={line.canEdit} recompute={() => computeRun(line.runId)} />
    );
}

function PayslipDetails({ line }) {
    const [isSharing, setIsSharing] = useState(false);
    const { employeeName, canEdit, runStatus } = line;
    const payslipName = `${formatMonthName(line.month)} payslip`;
    const employeeLink = {
        personName: employeeName,
        title: `${line.employeeCode} · ${line.departmentName}`,
        subtitle: [line.bankAccount, line.ifsc].filter(Boolean).join(' · '),
        screen: 'Employee',
        params: { id: line.employeeId },
    };
    return (
        <Screen
            title={employeeName}
            subtitle={`${payslipName} · ${formatNumber(line.paidDays)} of ${line.dayCount} days paid`}
            action={{
                icon: 'share-alt',
                label: 'Share payslip',
                onPress: () => setIsSharing(true),
            }}
            footer={canEdit ? <LineFooter line={line} /> : null}
        >
            <ScrollBody>
                {READ_ONLY_MESSAGES[runStatus] ? (
                    <Notice tone="neutral" icon="lock" message={READ_ONLY_MESSAGES[runStatus]} />
                ) : null}
                {line.issues.length > 0 ? <RunLineIssues line={line} /> : null}
                <LineNotices line={line} />
                <PayslipFigures line={line} />
                {canEdit && line.adjustments.length > 0 ? <LineAdjustments line={line} /> : null}
                <RowCard>
                    <LinkRow link={employeeLink} />
                </RowCard>
            </ScrollBody>
            {isSharing ? (
                <ExportSheet
                    title={`${employeeName}’s ${payslipName}`}
                    path={getPayslipPath(line)}
                    onClose={() => setIsSharing(false)}
                />
            ) : null}
        </Screen>
    );
}

export function LineScreen({ route }) {
    const { runId, lineId } = route.params;
    return (
        <RecordLoader query={queryLine(runId, lineId)} title="Payslip">
            {(line) => <PayslipDetails line={line} />}
        </RecordLoader>
    );
}
