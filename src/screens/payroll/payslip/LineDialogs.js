import { formatMonthName, formatRupees } from '@mohar/core/format.js';
import { PAY_ITEM_KIND_LABELS, WAY_OUT_LABELS } from '@mohar/core/payroll/labels.js';
import { adjustmentSchema, lineChangesSchema } from '@mohar/core/schemas/payroll.js';
import {
    ChipField,
    DecisionDialog,
    FormDialog,
    MoneyField,
    RadioField,
    TextField,
    toOptions,
    useSchemaForm,
} from '../../../components/form/index.js';
import { editLine } from '../../../services/payroll.service.js';

const WAY_OUT_DESCRIPTIONS = {
    skipEmi: 'The loan ends a month later.',
    carryForward: 'Nothing is paid now, and later pay covers the rest.',
    noPay: 'They stay in the run and its filings, at ₹0.',
};

export function HoldLineDialog({ line, onClose }) {
    return (
        <DecisionDialog
            title="Hold this pay?"
            message={`${line.employeeName}’s ${formatRupees(line.payable)} stays in the run and its filings, leaves the bank file, and is paid in a later run.`}
            reasonLabel="Reason"
            submitLabel="Hold until later"
            successMessage="Pay held"
            onConfirm={({ reason }) => editLine(line, { held: true, holdReason: reason })}
            onClose={onClose}
        />
    );
}

export function PayItemFields() {
    return (
        <>
            <ChipField name="kind" label="Kind" options={toOptions(PAY_ITEM_KIND_LABELS)} />
            <MoneyField name="amount" label="Amount" />
            <TextField name="reason" label="What it is for" hint="This appears on their payslip." />
        </>
    );
}

export function AdjustLineDialog({ line, onClose }) {
    const form = useSchemaForm({
        schema: adjustmentSchema,
        defaultValues: { kind: 'earning', amount: null, reason: '' },
        onSubmit: (adjustment) =>
            editLine(line, { adjustments: [...line.adjustments, adjustment] }),
    });
    return (
        <FormDialog
            form={form}
            title={`Adjust ${formatMonthName(line.month)}’s pay`}
            message={`For ${line.employeeName}, in this run only.`}
            submitLabel="Add to payslip"
            successMessage="Payslip adjusted"
            onClose={onClose}
        >
            <PayItemFields />
        </FormDialog>
    );
}

export function WayOutDialog({ line, issue, onClose }) {
    const { waysOut } = issue.fix;
    const form = useSchemaForm({
        schema: lineChangesSchema,
        defaultValues: { version: line.version, wayOut: waysOut[0], reason: '' },
        onSubmit: (values) => editLine(line, values),
    });
    const options = waysOut.map((value) => ({
        value,
        label: WAY_OUT_LABELS[value],
        description: WAY_OUT_DESCRIPTIONS[value],
    }));
    return (
        <FormDialog
            form={form}
            title="Nothing is left to pay"
            message={`${issue.message}.`}
            submitLabel="Save decision"
            successMessage="Decision saved"
            onClose={onClose}
        >
            <RadioField name="wayOut" label="What to do" options={options} />
            <TextField name="reason" label="Reason" multiline />
        </FormDialog>
    );
}
