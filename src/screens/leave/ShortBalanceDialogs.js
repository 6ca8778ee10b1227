import { sumBy } from '@mohar/core/collections.js';
import { formatMonthName, formatRupees } from '@mohar/core/format.js';
import { roundDays } from '@mohar/core/leave/entitlement.js';
import { leaveOverrideSchema } from '@mohar/core/schemas/leave.js';
import { FormDialog, RadioField, TextField, useSchemaForm } from '../../components/form/index.js';
import {
    AmountRow,
    Button,
    ButtonRow,
    Card,
    Dialog,
    Identity,
    Stack,
} from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryUnpaidCost } from '../../services/leave.service.js';
import { useCurrentUser } from '../../state/session.js';
import { queueLeaveDecision } from './queue-leave-decision.js';
import { formatBalanceChange, formatDays, formatLeavePeriod } from './wording.js';

function listShortYears({ impact }) {
    return impact.filter(({ days, coveredDays }) => coveredDays < days);
}

function Shortfall({ request }) {
    const { employeeName, leaveTypeName, impact } = request;
    return (
        <Card isSunken>
            <Identity
                personName={employeeName}
                title={employeeName}
                subtitle={formatLeavePeriod(request)}
            />
            {listShortYears(request).map(({ year, days, balanceBefore, balanceAfter }) => (
                <Stack key={year} gap={6}>
                    <AmountRow
                        label={`${leaveTypeName} balance${impact.length > 1 ? ` for ${year}` : ''}`}
                        value={formatDays(balanceBefore)}
                    />
                    <AmountRow label="Working days requested" value={formatDays(days)} />
                    <AmountRow
                        isTotal
                        label="Short by"
                        color="bad"
                        value={formatDays(-balanceAfter)}
                    />
                </Stack>
            ))}
        </Card>
    );
}

export function BlockedApprovalDialog({ request, onReject, onClose }) {
    return (
        <Dialog
            title="Not enough balance"
            message="Only HR can approve leave beyond the balance."
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button label="Leave it for HR" variant="tinted" onPress={onClose} />
                    <Button label="Reject" tone="bad" variant="tinted" onPress={onReject} />
                </ButtonRow>
            }
        >
            <Shortfall request={request} />
        </Dialog>
    );
}

function describeUnpaidCost(cost) {
    const losses = cost?.months.map(
        ({ month, amount }) =>
            `${formatRupees(amount)} less in ${formatMonthName(month)}’s gross pay.`,
    );
    return losses?.join(' ') || 'Comes off that month’s pay.';
}

export function OverrideDialog({ request, onClose }) {
    const user = useCurrentUser();
    const cost = useServerData(queryUnpaidCost(request.id));
    const form = useSchemaForm({
        schema: leaveOverrideSchema,
        defaultValues: { overrideMode: 'negative', overrideReason: '' },
        onSubmit: (values) =>
            queueLeaveDecision([request], 'approve', {
                ...values,
                seenShortDays: request.shortDays,
            }),
    });
    const sumShortYears = (getDays) => roundDays(sumBy(listShortYears(request), getDays));
    const balance = sumShortYears((part) => part.balanceBefore);
    const dayWord = request.shortDays > 1 ? 'days' : 'day';
    const options = [
        {
            value: 'negative',
            label: 'Negative balance',
            aside: formatBalanceChange(
                balance,
                sumShortYears((part) => part.balanceAfter),
            ),
            description: 'Full pay. Comes off their next leave credit.',
        },
        {
            value: 'unpaid',
            label: `Unpaid ${dayWord}`,
            aside: formatBalanceChange(
                balance,
                sumShortYears((part) => part.balanceBefore - part.coveredDays),
            ),
            description: describeUnpaidCost(cost.data),
        },
    ];
    return (
        <FormDialog
            form={form}
            title="Approve over balance?"
            message="Only HR can approve this request."
            submitLabel="Override and approve"
            tone="good"
            onClose={onClose}
        >
            <Shortfall request={request} />
            <RadioField
                name="overrideMode"
                label={`Count the extra ${dayWord} as`}
                options={options}
            />
            <TextField
                name="overrideReason"
                label="Reason for override"
                hint={`Saved to the audit log as ${user.name}.`}
                multiline
            />
        </FormDialog>
    );
}
