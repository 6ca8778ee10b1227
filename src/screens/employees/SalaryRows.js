import { formatRupees } from '@mohar/core/format.js';
import { COMPONENT_LABELS } from '@mohar/core/payroll/labels.js';
import { AmountRow } from '../../components/ui/index.js';

export function SalaryRows({ salary }) {
    return (
        <>
            <AmountRow label={COMPONENT_LABELS.basic} value={formatRupees(salary.basicMonthly)} />
            <AmountRow label={COMPONENT_LABELS.hra} value={formatRupees(salary.hraMonthly)} />
            <AmountRow
                label={COMPONENT_LABELS.allowance}
                value={formatRupees(salary.allowanceMonthly)}
            />
            <AmountRow label="Gross" value={formatRupees(salary.grossMonthly)} isTotal />
        </>
    );
}
