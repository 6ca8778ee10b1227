import { sumBy } from '@mohar/core/collections.js';
import { toMonth } from '@mohar/core/dates.js';
import { formatPaise } from '@mohar/core/format.js';
import { computeEmi, planSchedule } from '@mohar/core/loans.js';
import { toPaise } from '@mohar/core/money.js';
import { loanSchema } from '@mohar/core/schemas/loans.js';
import { NumberField } from '../../components/form/index.js';
import { AmountRow, Card, Inline, Stack } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';

const previewSchema = loanSchema.pick({ principal: true, ratePct: true, tenureMonths: true });

function EmiPreview({ principal, ratePct, tenureMonths }) {
    const terms = { principalPaise: toPaise(principal), ratePct, tenureMonths };
    const schedule = planSchedule(terms, toMonth(useToday()));
    const interestPaise = sumBy(schedule, (installment) => installment.interestPaise);
    return (
        <Card isSunken gap={6}>
            <AmountRow label="Loan" value={formatPaise(terms.principalPaise)} />
            <AmountRow label="Total interest" value={formatPaise(interestPaise)} />
            <AmountRow label="Monthly EMI" value={formatPaise(computeEmi(terms))} isTotal />
        </Card>
    );
}

/** The tenure and the rate, with the EMI that they give for `principal`. */
export function LoanTermsFields({ form, principal }) {
    const terms = previewSchema.safeParse({ ...form.watch(), principal });
    return (
        <>
            <Inline align="flex-start" gap={12}>
                <Stack fill>
                    <NumberField name="tenureMonths" label="Months" keyboardType="number-pad" />
                </Stack>
                <Stack fill>
                    <NumberField name="ratePct" label="Yearly rate" icon="percent" />
                </Stack>
            </Inline>
            {terms.success ? <EmiPreview {...terms.data} /> : null}
        </>
    );
}
