import { formatRupees } from '@mohar/core/format.js';
import { AmountRow } from '../../components/ui/index.js';

export function SalaryRows({ salary }) {
    return (
        <>
            <AmountRow label="Basic" value={formatRupees(salary.basicMonthly)} />
            <AmountRow label="House rent allowance" value={formatRupees(salary.hraMonthly)} />
            <AmountRow label="Special allowance" value={formatRupees(salary.allowanceMonthly)} />
            <AmountRow label="Gross" value={formatRupees(salary.grossMonthly)} isTotal />
        </>
    );
}
