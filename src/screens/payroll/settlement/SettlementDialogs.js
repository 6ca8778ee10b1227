import { sumBy } from '@mohar/core/collections.js';
import { formatCount, formatMonthName, formatRupees } from '@mohar/core/format.js';
import {
    settlementPaymentSchema,
    settlementRepaymentSchema,
    settlementTermsSchema,
} from '@mohar/core/schemas/settlements.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
    DateField,
    DecisionDialog,
    FormDialog,
    MoneyField,
    NumberField,
    TextField,
    useSchemaForm,
} from '../../../components/form/index.js';
import { useToday } from '../../../hooks/useToday.js';
import {
    createSettlement,
    deleteSettlement,
    postSettlementVerb,
} from '../../../services/settlements.service.js';
import { getAmountDue } from './amount-due.js';

function describePayment({ net, owed, employeeName }) {
    return owed > 0
        ? `${employeeName} owes ${formatRupees(owed)}.`
        : `${formatRupees(net)} for ${employeeName}.`;
}

/** Prepares the settlement of `leaver`, or computes their draft `settlement` again. */
export function SettlementTermsDialog({ leaver, settlement, onClose }) {
    const availableDays = sumBy(leaver.encashableLeave, ({ days }) => days);
    const form = useSchemaForm({
        schema: settlementTermsSchema,
        defaultValues: {
            encashedDays: settlement?.encashedDays ?? null,
            noticeShortfallDays: settlement?.noticeShortfallDays ?? 0,
        },
        onSubmit: (terms) =>
            settlement
                ? postSettlementVerb(settlement, 'compute', terms)
                : createSettlement({ ...terms, employeeId: leaver.employeeId }),
    });
    return (
        <FormDialog
            form={form}
            title="Settlement terms"
            submitLabel="Compute statement"
            onClose={onClose}
        >
            <NumberField
                name="encashedDays"
                label="Days of leave to pay out"
                placeholder={`All that is left: ${formatCount(availableDays, 'day')}`}
            />
            <NumberField
                name="noticeShortfallDays"
                label="Days of notice not served"
                hint="Recovered at their daily gross."
                keyboardType="number-pad"
            />
        </FormDialog>
    );
}

export function SubmitSettlementDialog({ settlement, onClose }) {
    const navigation = useNavigation();
    const [hasOpenUpdate, setHasOpenUpdate] = useState(false);

    async function submitSettlement() {
        try {
            await postSettlementVerb(settlement, 'submit');
        } catch (error) {
            setHasOpenUpdate(error.code === 'rate_update_open');
            throw error;
        }
    }

    return (
        <DecisionDialog
            title="Submit this settlement?"
            message={`${describePayment(settlement)} ${settlement.needsLeader ? 'A leader' : 'HR or a leader'} approves it next.`}
            submitLabel={hasOpenUpdate ? 'Decide rate updates' : 'Submit settlement'}
            successMessage={hasOpenUpdate ? undefined : 'Settlement submitted'}
            onConfirm={hasOpenUpdate ? () => navigation.navigate('RateUpdates') : submitSettlement}
            onClose={onClose}
        />
    );
}

export function ApproveSettlementDialog({ settlement, onClose }) {
    return (
        <DecisionDialog
            title="Approve this settlement?"
            message={`${describePayment(settlement)} Approval is final: it pays out their leave and closes their loans.`}
            submitLabel="Approve settlement"
            tone="good"
            successMessage="Settlement approved"
            onConfirm={() => postSettlementVerb(settlement, 'approve')}
            onClose={onClose}
        />
    );
}

export function SendSettlementBackDialog({ settlement, onClose }) {
    return (
        <DecisionDialog
            title="Send this settlement back?"
            reasonLabel="What needs changing"
            submitLabel="Send it back"
            tone="bad"
            successMessage="Settlement sent back"
            onConfirm={(values) => postSettlementVerb(settlement, 'send-back', values)}
            onClose={onClose}
        />
    );
}

function PaymentReferenceField() {
    return (
        <TextField
            name="paymentReference"
            label="Bank reference"
            isOptional
            autoCapitalize="characters"
        />
    );
}

export function SettlementPaymentDialog({ settlement, onClose }) {
    const today = useToday();
    const form = useSchemaForm({
        schema: settlementPaymentSchema,
        defaultValues: { paidOn: today, paymentReference: '' },
        onSubmit: (values) => postSettlementVerb(settlement, 'mark-paid', values),
    });
    return (
        <FormDialog
            form={form}
            title="Paid ahead of the run?"
            message={`${describePayment(settlement)} It still counts in ${formatMonthName(settlement.month)}’s run, but leaves its bank file.`}
            submitLabel="Mark as paid"
            successMessage="Payment recorded"
            onClose={onClose}
        >
            <DateField name="paidOn" label="Paid on" maxDate={today} />
            <PaymentReferenceField />
        </FormDialog>
    );
}

export function SettlementRepaymentDialog({ settlement, onClose }) {
    const form = useSchemaForm({
        schema: settlementRepaymentSchema,
        defaultValues: { amount: getAmountDue(settlement), paymentReference: '' },
        onSubmit: (values) => postSettlementVerb(settlement, 'record-repayment', values),
    });
    return (
        <FormDialog
            form={form}
            title="Record a repayment"
            message={`Money that ${settlement.employeeName} has paid back.`}
            submitLabel="Record repayment"
            successMessage="Repayment recorded"
            onClose={onClose}
        >
            <MoneyField name="amount" label="Amount received" />
            <PaymentReferenceField />
        </FormDialog>
    );
}

export function DeleteSettlementDialog({ settlement, onClose }) {
    return (
        <DecisionDialog
            title="Delete this draft?"
            message="You can prepare the settlement again."
            submitLabel="Delete draft"
            tone="bad"
            successMessage="Draft deleted"
            onConfirm={() => deleteSettlement(settlement)}
            onClose={onClose}
        />
    );
}
