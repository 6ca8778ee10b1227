import { sumBy } from '@mohar/core/collections.js';
import { formatRupees, formatSignedRupees } from '@mohar/core/format.js';
import { toPaise } from '@mohar/core/money.js';
import { AmountRow, Card } from '../../../components/ui/index.js';

export function TotalsCard({ totals }) {
    const rows = [
        ['Provident fund', -totals.pfEmp],
        ['ESI', -totals.esiEmp],
        ['Professional tax', -totals.pt],
        ['Income tax (TDS)', -totals.tds],
        ['Loan EMIs', -totals.loanEmi],
        ['Reimbursements', totals.reimbursement],
        ['Carried forward as owed', totals.owedBalance],
    ];
    rows.push([
        'Other deductions',
        totals.net - totals.gross - sumBy(rows, ([, amount]) => amount),
    ]);
    return (
        <Card title="From gross to net" gap={8}>
            <AmountRow label="Gross pay" value={formatRupees(totals.gross)} />
            {rows
                .filter(([, amount]) => toPaise(amount) !== 0)
                .map(([label, amount]) => (
                    <AmountRow key={label} label={label} value={formatSignedRupees(amount)} />
                ))}
            <AmountRow label="Net pay" value={formatRupees(totals.net)} isTotal />
        </Card>
    );
}
