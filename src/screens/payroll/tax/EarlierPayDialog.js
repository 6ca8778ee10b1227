import { earlierPaySchema } from '@mohar/core/schemas/tax.js';
import { FormDialog, MoneyField, useSchemaForm } from '../../../components/form/index.js';
import { editTaxYear } from '../../../services/tax.service.js';

export const EARLIER_PAY_PARTS = {
    opening: {
        icon: 'history',
        tone: 'payroll',
        title: 'Pay before your first run',
        message: 'What this company paid and deducted from April until its first run in Mohar.',
    },
    previousEmployer: {
        icon: 'briefcase',
        tone: 'teal',
        title: 'Previous employer',
        message: 'What another employer paid and deducted in this financial year.',
    },
};

/** `part` is a key of EARLIER_PAY_PARTS. Saving assumed figures confirms them. */
export function EarlierPayDialog({ taxYear, part, onClose }) {
    const { title, message } = EARLIER_PAY_PARTS[part];
    const figures = taxYear[part];
    const form = useSchemaForm({
        schema: earlierPaySchema,
        defaultValues: figures ?? { salary: null, tds: null },
        onSubmit: (values) => editTaxYear(taxYear, { [part]: values }),
    });
    return (
        <FormDialog
            form={form}
            title={title}
            message={message}
            submitLabel={figures?.isAssumed ? 'Confirm figures' : 'Save figures'}
            successMessage="Figures saved"
            onClose={onClose}
        >
            <MoneyField name="salary" label="Salary paid" />
            <MoneyField name="tds" label="Tax deducted" />
        </FormDialog>
    );
}
