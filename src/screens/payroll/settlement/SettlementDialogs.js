import { sumBy } from '@mohar/core/collections.js';
import { formatCount, formatMonthName, formatRupees } from '@mohar/core/format.js';
import { settlementPaymentSchema, settlementTermsSchema } from '@mohar/core/schemas/settlements.js';
import {
    DateField,
    DecisionDialog,
    FormDialog,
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

function describePayment({ net, employeeName }) {
    return `${formatRupees(net)} for ${employeeName}.`;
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
    return (
        <DecisionDialog
            title="Submit this settlement?"
            message={`${describePayment(settlement)} ${settlement.needsLeader ? 'A leader' : 'HR or a leader'} approves it next.`}
            submitLabel="Submit settlement"
            successMessage="Settlement submitted"
            onConfirm={() => postSettlementVerb(settlement, 'submit')}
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
            <TextField
                name="paymentReference"
                label="Bank reference"
                isOptional
                autoCapitalize="characters"
            />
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
