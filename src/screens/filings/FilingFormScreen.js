import { describeFiling, isPaymentKind } from '@mohar/core/filings/kinds.js';
import { formatRupees } from '@mohar/core/format.js';
import { toPaise, toRupees } from '@mohar/core/money.js';
import { filedDetailsSchema, filingCorrectionSchema } from '@mohar/core/schemas/filings.js';
import { useState } from 'react';
import { RecordLoader } from '../../components/common/index.js';
import { FileField } from '../../components/files/index.js';
import {
    DateField,
    FormScreen,
    FormSection,
    MoneyField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Notice } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { correctFiling, markFiled, queryFiling } from '../../services/filings.service.js';
import { describeDifference } from './presentation.js';

const REFERENCE_HINTS = {
    PF: 'The TRRN on the challan.',
    ESI: 'The challan number.',
    TDS: 'The challan identification number (CIN).',
    TDS_RETURN: 'The token number on the acknowledgement.',
};

function AmountPaidField({ filing, amountPaid }) {
    const isComparable = filing.amount !== null && typeof amountPaid === 'number';
    const difference = isComparable ? toRupees(toPaise(amountPaid) - toPaise(filing.amount)) : 0;
    return (
        <>
            <MoneyField
                name="amountPaid"
                label="Amount paid"
                hint={filing.amount === null ? undefined : `${formatRupees(filing.amount)} is due.`}
            />
            {difference ? (
                <Notice
                    tone="waiting"
                    message={`${describeDifference({ difference })}. This stays on the filing.`}
                />
            ) : null}
        </>
    );
}

function FilingForm({ filing }) {
    const today = useToday();
    // The form keeps its purpose when the filing changes under it.
    const [isCorrection] = useState(filing.status === 'filed');
    const isNil = isPaymentKind(filing.kind) && filing.isPeriodLocked && filing.amount === 0;
    const form = useSchemaForm({
        schema: isCorrection ? filingCorrectionSchema : filedDetailsSchema,
        defaultValues: {
            reference: filing.reference ?? (isNil ? 'Nil' : ''),
            filedOn: filing.filedOn ?? today,
            amountPaid: filing.amountPaid ?? filing.amount,
            bsrCode: filing.bsrCode ?? '',
            challanSerial: filing.challanSerial ?? '',
            fileKey: filing.fileKey,
            reason: '',
        },
        onSubmit: (values) =>
            isCorrection ? correctFiling(filing, values) : markFiled(filing, values),
    });
    return (
        <FormScreen
            form={form}
            title={isCorrection ? 'Correct the filing' : 'Mark as filed'}
            subtitle={describeFiling(filing)}
            submitLabel={isCorrection ? 'Save correction' : 'Mark as filed'}
            successMessage={isCorrection ? 'Correction saved' : 'Marked as filed'}
        >
            <FormSection>
                <TextField
                    name="reference"
                    label="Reference"
                    hint={
                        isNil
                            ? 'Nothing is due, so there is no challan.'
                            : REFERENCE_HINTS[filing.kind]
                    }
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
                <DateField name="filedOn" label="Filed on" maxDate={today} />
                {isPaymentKind(filing.kind) ? (
                    <AmountPaidField filing={filing} amountPaid={form.watch('amountPaid')} />
                ) : null}
            </FormSection>
            {filing.kind === 'TDS' && !isNil ? (
                <FormSection title="For the quarterly return">
                    <TextField
                        name="bsrCode"
                        label="BSR code"
                        keyboardType="number-pad"
                        isOptional
                    />
                    <TextField
                        name="challanSerial"
                        label="Challan serial number"
                        keyboardType="number-pad"
                        isOptional
                    />
                </FormSection>
            ) : null}
            <FormSection>
                <FileField name="fileKey" label="Challan or receipt" isOptional />
                {isCorrection ? (
                    <TextField name="reason" label="Reason for the correction" multiline />
                ) : null}
            </FormSection>
        </FormScreen>
    );
}

export function FilingFormScreen({ route }) {
    return (
        <RecordLoader query={queryFiling(route.params.id)} title="Filing">
            {(filing) => <FilingForm filing={filing} />}
        </RecordLoader>
    );
}
