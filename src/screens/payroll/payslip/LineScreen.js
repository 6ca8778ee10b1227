import { formatMonthName, formatNumber, formatRupees } from '@mohar/core/format.js';
import { useState } from 'react';
import { LinkRow, RecordLoader, Screen, ScrollBody } from '../../../components/common/index.js';
import { ExportSheet } from '../../../components/files/index.js';
import { Badge, Card, KeyFigure, Notice, RowCard, Text } from '../../../components/ui/index.js';
import { computeRun, getPayslipPath, queryLine } from '../../../services/payroll.service.js';
import { getRunBadge } from '../run-labels.js';
import { useRun } from '../run/useRun.js';
import { LineAdjustments, LineFooter, LineNotices } from './LineDecisions.js';
import { LineIssues } from './LineIssues.js';
import { PayslipFigures } from './PayslipFigures.js';

const FROZEN_MESSAGE = 'These figures are frozen. They change only if the run is sent back.';
const STATUS_MESSAGES = {
    computed: 'Tap any figure to see how it was worked out.',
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

function LineSummary({ line: { net, runStatus } }) {
    return (
        <Card gap={2}>
            <KeyFigure
                label="Net pay"
                value={formatRupees(net)}
                color={net > 0 ? 'text' : 'bad'}
                aside={<Badge {...getRunBadge(runStatus)} />}
            />
            <Text variant="caption" color="muted">
                {STATUS_MESSAGES[runStatus]}
            </Text>
        </Card>
    );
}

function EmployeeLink({ line }) {
    const link = {
        personName: line.employeeName,
        title: `${line.employeeCode} · ${line.departmentName}`,
        subtitle: [line.bankAccount, line.ifsc].filter(Boolean).join(' · '),
        screen: 'Employee',
        params: { id: line.employeeId },
    };
    return (
        <RowCard>
            <LinkRow link={link} />
        </RowCard>
    );
}

function PayslipDetails({ line }) {
    const [isSharing, setIsSharing] = useState(false);
    const { employeeName, canEdit } = line;
    const payslipName = `${formatMonthName(line.month)} payslip`;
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
                <LineSummary line={line} />
                {line.issues.length > 0 ? <RunLineIssues line={line} /> : null}
                <LineNotices line={line} />
                <PayslipFigures line={line} />
                {canEdit && line.adjustments.length > 0 ? <LineAdjustments line={line} /> : null}
                <EmployeeLink line={line} />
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
