import { formatCount, formatMonth, formatMonthName, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DecisionDialog } from '../../../components/form/index.js';
import { AmountRow, Card, Notice } from '../../../components/ui/index.js';
import { deleteRun, postRunVerb } from '../../../services/payroll.service.js';
import { formatPeople } from '../run-labels.js';

const STALE_RUN_CODES = ['compute_again', 'rates_changed'];

function formatRunName({ month }) {
    return `${formatMonthName(month)} payroll`;
}

function RunRecap({ run }) {
    const { heldBalance, heldBefore, paidAhead, payable } = run.totals;
    return (
        <Card isSunken gap={6}>
            <AmountRow
                label={`Net pay · ${formatPeople(run.lineCount)}`}
                value={formatRupees(run.totalNet)}
            />
            {heldBefore > 0 ? (
                <AmountRow label="Held earlier" value={formatRupees(heldBefore)} />
            ) : null}
            {paidAhead > 0 ? (
                <AmountRow label="Already paid" value={formatRupees(-paidAhead)} />
            ) : null}
            {heldBalance > 0 ? (
                <AmountRow
                    label={`Held · ${formatCount(run.counts.held, 'line')}`}
                    value={formatRupees(-heldBalance)}
                />
            ) : null}
            <AmountRow label="To pay now" value={formatRupees(payable)} isTotal />
        </Card>
    );
}

export function SubmitRunDialog({ run, onClose }) {
    const [isStale, setIsStale] = useState(false);
    const approver = run.needsLeader
        ? `A leader approves it, as it is above ${formatRupees(run.approvalThreshold)}.`
        : 'HR or a leader can approve it.';

    async function submitRun() {
        try {
            await postRunVerb(run, 'submit');
        } catch (error) {
            setIsStale(STALE_RUN_CODES.includes(error.code));
            throw error;
        }
    }

    return (
        <DecisionDialog
            title={`Submit ${formatRunName(run)}?`}
            message={`The figures are frozen from here. ${approver}`}
            submitLabel={isStale ? 'Compute again' : 'Submit run'}
            successMessage={isStale ? 'Computed again. Review it, then submit.' : 'Run submitted'}
            onConfirm={isStale ? () => postRunVerb(run, 'compute') : submitRun}
            onClose={onClose}
        >
            <RunRecap run={run} />
        </DecisionDialog>
    );
}

export function ApproveRunDialog({ run, onClose }) {
    return (
        <DecisionDialog
            title={`Approve ${formatRunName(run)}?`}
            message="These amounts and bank accounts are exactly what will be paid."
            submitLabel="Approve run"
            submitIcon="check"
            tone="good"
            successMessage="Run approved"
            onConfirm={() => postRunVerb(run, 'approve')}
            onClose={onClose}
        >
            <RunRecap run={run} />
        </DecisionDialog>
    );
}

export function SendRunBackDialog({ run, onClose }) {
    return (
        <DecisionDialog
            title={`Send ${formatRunName(run)} back?`}
            message="HR can change it again, and it then needs a new approval."
            reasonLabel="What needs changing"
            submitLabel="Send run back"
            tone="bad"
            successMessage="Run sent back"
            onConfirm={(values) => postRunVerb(run, 'send-back', values)}
            onClose={onClose}
        />
    );
}

export function LockRunDialog({ run, onClose }) {
    return (
        <DecisionDialog
            title={`Lock ${formatRunName(run)}?`}
            message="This can’t be undone. Employees get their payslips, EMIs and claims are settled, and the filings are filled in."
            submitLabel="Lock for good"
            submitIcon="lock"
            successMessage="Run locked"
            onConfirm={() => postRunVerb(run, 'lock')}
            onClose={onClose}
        >
            {run.previous ? null : (
                <Notice
                    tone="waiting"
                    message={`This is your first run. No month before ${formatMonth(run.month)} can be run afterwards.`}
                />
            )}
            <RunRecap run={run} />
        </DecisionDialog>
    );
}

export function DeleteRunDialog({ run, onClose }) {
    const navigation = useNavigation();
    return (
        <DecisionDialog
            title={`Delete ${formatRunName(run)}?`}
            message="Its holds and adjustments go with it. You can start the month again."
            submitLabel="Delete run"
            tone="bad"
            successMessage="Run deleted"
            onConfirm={() => deleteRun(run)}
            onSaved={() => navigation.goBack()}
            onClose={onClose}
        />
    );
}

export function AssumeOpeningsDialog({ run, onClose }) {
    return (
        <DecisionDialog
            title="Was the same salary paid?"
            message="For everyone whose figures are missing, Mohar assumes the same salary since April or their join date, with tax deducted evenly. The figures show as assumed until you confirm them, by March."
            submitLabel="Assume for all"
            successMessage="Earlier pay and tax assumed"
            onConfirm={() => postRunVerb(run, 'assume-tax-openings')}
            onClose={onClose}
        />
    );
}

export function ConfirmOpeningsDialog({ run, onClose }) {
    return (
        <DecisionDialog
            title="Confirm the assumed figures?"
            message="You confirm that they match what was really paid and deducted before your first run. They go into the yearly tax papers, so first correct anyone whose figures differ."
            submitLabel="Confirm for all"
            successMessage="Earlier pay and tax confirmed"
            onConfirm={() => postRunVerb(run, 'confirm-tax-openings')}
            onClose={onClose}
        />
    );
}
