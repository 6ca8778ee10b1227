import { formatCount, formatMonth, formatRupees } from '@mohar/core/format.js';
import { useState } from 'react';
import { OnlineButton } from '../../components/common/index.js';
import { Button, Row, RowCard, RowValue } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { postLoanVerb } from '../../services/loans.service.js';

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 24;
const OUTSIDE_RUN_LABELS = { prepayment: 'Prepayment', settlement: 'Final settlement' };

function describeInstallment({ kind, principal, interest }) {
    if (interest > 0) {
        return `${formatRupees(principal)} + ${formatRupees(interest)} interest`;
    }
    return OUTSIDE_RUN_LABELS[kind];
}

function InstallmentRow({ installment, title, tile }) {
    return (
        <Row
            {...tile}
            tileSize={32}
            title={title}
            subtitle={describeInstallment(installment)}
            trailing={
                <RowValue
                    value={formatRupees(installment.amount)}
                    note={`${formatRupees(installment.outstandingAfter)} left`}
                />
            }
        />
    );
}

function SkippedRow({ loan, month }) {
    const restoration = useServerAction(() => postLoanVerb(loan, 'restore', { month }), {
        successMessage: 'EMI restored',
    });
    const restoreButton = (
        <OnlineButton
            label="Restore"
            variant="text"
            isCompact
            isBusy={restoration.isBusy}
            onPress={restoration.run}
        />
    );
    return (
        <Row
            icon="forward"
            tone="waiting"
            tileSize={32}
            title={formatMonth(month)}
            subtitle="Skipped"
            action={loan.canManage ? restoreButton : null}
        />
    );
}

export function LoanSchedule({ loan }) {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const { schedule, status } = loan;
    const dueCount = schedule.filter(({ kind }) => kind === 'due').length;
    return (
        <RowCard title="EMI schedule" aside={`${formatCount(dueCount, 'EMI')} to go`}>
            {schedule
                .slice(0, rowCount)
                .map((entry) =>
                    entry.kind === 'skipped' ? (
                        <SkippedRow key={entry.month} loan={loan} month={entry.month} />
                    ) : (
                        <InstallmentRow
                            key={entry.month}
                            installment={entry}
                            title={
                                status === 'active'
                                    ? formatMonth(entry.month)
                                    : `EMI ${entry.number}`
                            }
                            tile={{ icon: 'calendar-alt', tone: 'neutral' }}
                        />
                    ),
                )}
            {schedule.length > rowCount ? (
                <Button
                    label="Show more"
                    variant="text"
                    onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
                />
            ) : null}
        </RowCard>
    );
}

export function LoanRepayments({ repayments }) {
    return (
        <RowCard title="Repaid so far">
            {repayments.map((repayment) => (
                <InstallmentRow
                    key={repayment.id}
                    installment={repayment}
                    title={formatMonth(repayment.month)}
                    tile={{ icon: 'check', tone: 'good' }}
                />
            ))}
        </RowCard>
    );
}
