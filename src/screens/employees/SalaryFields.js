import { formatRupees } from '@mohar/core/format.js';
import { salaryPreviewSchema } from '@mohar/core/schemas/employees.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { useWatch } from 'react-hook-form';
import { FormContext, MoneyField, RadioField, useSchemaForm } from '../../components/form/index.js';
import { AmountRow, Card, Notice, Text } from '../../components/ui/index.js';
import { previewSalary } from '../../services/employees.service.js';
import { CtcQuestion, useIsCtcQuestionOpen } from './CtcQuestion.js';
import { SalaryRows } from './SalaryRows.js';

const DEDUCTION_LABELS = {
    pfEmp: 'Provident fund',
    esiEmp: 'ESI',
    pt: 'Professional tax',
    tds: 'Income tax, estimated',
};

/** useSchemaForm for a form with SalaryFields. It saves nothing until the CTC question is answered. */
export function useSalaryForm({ onSubmit, ...options }) {
    const isCtcQuestionOpen = useIsCtcQuestionOpen();
    return useSchemaForm({
        ...options,
        onSubmit(values) {
            if (isCtcQuestionOpen) {
                throw new Error('Under Salary, say whether CTC includes the employer’s PF and ESI');
            }
            return onSubmit(values);
        },
    });
}

function useSalaryPreview(employee) {
    const values = useWatch({ control: useContext(FormContext).control });
    const input = salaryPreviewSchema.safeParse({
        effectiveFrom: values.joinDate,
        ...employee,
        ...values,
    });
    const { data, error } = useQuery({
        queryKey: ['salaryPreview', input.data],
        queryFn: () => previewSalary(input.data),
        enabled: input.success,
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
    return input.success ? { preview: data, error } : {};
}

function TakeHomeCard({ preview }) {
    const employerShare = formatRupees(preview.pfEr + preview.esiEr);
    return (
        <Card isSunken title="A full month’s pay" gap={6}>
            <SalaryRows salary={preview} />
            {Object.entries(DEDUCTION_LABELS)
                .filter(([field]) => preview[field] > 0)
                .map(([field, label]) => (
                    <AmountRow key={field} label={label} value={formatRupees(-preview[field])} />
                ))}
            <AmountRow
                label="Take-home"
                value={formatRupees(preview.takeHome)}
                color="brand"
                isTotal
            />
            <Text variant="caption" color="muted">
                The company also pays {employerShare} in contributions. Tax assumes the new regime,
                a PAN and a whole year at this pay.
            </Text>
            {preview.warnings.map((warning) => (
                <Notice key={warning} tone="waiting" message={warning} />
            ))}
        </Card>
    );
}

function PensionQuestion({ pfWageCeiling }) {
    const options = [
        {
            value: true,
            label: 'In the pension scheme',
            description: 'They were already a member at an earlier job.',
        },
        {
            value: false,
            label: 'Outside it',
            description: `They first joined PF after August 2014, on more than ${formatRupees(pfWageCeiling)}.`,
        },
    ];
    return <RadioField name="isEpsMember" label="Pension scheme (EPS)" options={options} />;
}

/** The amounts of a salary, with its gross and take-home. Without `employee`, the form is for a new one. */
export function SalaryFields({ employee }) {
    const { preview, error } = useSalaryPreview(employee);
    const isAbovePfCeiling = preview?.pfEmp > 0 && preview.basicMonthly > preview.pfWageCeiling;
    return (
        <>
            <CtcQuestion />
            <MoneyField name="ctcAnnual" label="CTC a year" />
            <MoneyField name="basicMonthly" label="Basic a month" />
            <MoneyField name="hraMonthly" label="HRA a month" isOptional />
            <MoneyField
                name="allowanceMonthly"
                label="Special allowance a month"
                isOptional
                hint="Leave it blank to fill up to CTC."
            />
            {error ? <Notice tone="waiting" message={error.message} /> : null}
            {preview ? <TakeHomeCard preview={preview} /> : null}
            {isAbovePfCeiling && !employee ? (
                <PensionQuestion pfWageCeiling={preview.pfWageCeiling} />
            ) : null}
        </>
    );
}
