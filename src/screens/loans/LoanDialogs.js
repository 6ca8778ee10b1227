import { shiftMonth, toMonth } from '@mohar/core/dates.js';
import { formatMonth, formatRupees } from '@mohar/core/format.js';
import {
    disbursementSchema,
    emiMonthSchema,
    loanTermsSchema,
    prepaymentSchema,
} from '@mohar/core/schemas/loans.js';
import {
    DecisionDialog,
    FormDialog,
    MoneyField,
    MonthField,
    SelectField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { postLoanVerb } from '../../services/loans.service.js';
import { LoanTermsFields } from './LoanTermsFields.js';

const MAX_MONTHS_BEFORE_FIRST_EMI = 11;

function describeLoan(loan) {
    return `${formatRupees(loan.principal)} for ${loan.employeeName}`;
}

function useLoanForm(loan, verb, schema, defaultValues) {
    const onSubmit = (values) => postLoanVerb(loan, verb, values);
    return useSchemaForm({ schema, defaultValues, onSubmit });
}

export function ApproveLoanDialog({ loan, onClose }) {
    const { ratePct, tenureMonths } = loan;
    const form = useLoanForm(loan, 'approve', loanTermsSchema, { ratePct, tenureMonths });
    return (
        <FormDialog
            form={form}
            title="Approve this loan?"
            message={`${describeLoan(loan)}. Approval fixes the EMI.`}
            submitLabel="Approve loan"
            submitIcon="check"
            tone="good"
            successMessage="Loan approved"
            onClose={onClose}
        >
            <LoanTermsFields form={form} principal={loan.principal} />
        </FormDialog>
    );
}

export function RejectLoanDialog({ loan, onClose }) {
    return (
        <DecisionDialog
            title="Reject this loan?"
            message={`${describeLoan(loan)}. They will see your reason.`}
            reasonLabel="Reason"
            submitLabel="Reject loan"
            tone="bad"
            successMessage="Loan rejected"
            onConfirm={(values) => postLoanVerb(loan, 'reject', values)}
            onClose={onClose}
        />
    );
}

export function CancelLoanDialog({ loan, onClose }) {
    return (
        <DecisionDialog
            title="Cancel this loan?"
            message={`${describeLoan(loan)} won’t be paid out, and no EMI will be taken.`}
            reasonLabel="Reason"
            cancelLabel="Keep it"
            submitLabel="Cancel loan"
            tone="bad"
            successMessage="Loan cancelled"
            onConfirm={(values) => postLoanVerb(loan, 'cancel', values)}
            onClose={onClose}
        />
    );
}

export function DisburseLoanDialog({ loan, onClose }) {
    const currentMonth = toMonth(useToday());
    const firstMonth = loan.firstOpenMonth ?? currentMonth;
    const firstEmiMonth = firstMonth > currentMonth ? firstMonth : currentMonth;
    const form = useLoanForm(loan, 'disburse', disbursementSchema, { firstEmiMonth });
    return (
        <FormDialog
            form={form}
            title="Has the loan been paid out?"
            message={`${describeLoan(loan)}. Mohar doesn’t move the money: pay it from the bank first.`}
            submitLabel="Start EMIs"
            successMessage="Payout recorded"
            onClose={onClose}
        >
            <MonthField
                name="firstEmiMonth"
                label="First EMI"
                hint={`Each locked run from this month takes ${formatRupees(loan.emi)}.`}
                firstMonth={firstMonth}
                lastMonth={shiftMonth(firstEmiMonth, MAX_MONTHS_BEFORE_FIRST_EMI)}
            />
        </FormDialog>
    );
}

export function PrepayLoanDialog({ loan, onClose }) {
    const form = useLoanForm(loan, 'prepay', prepaymentSchema, { amount: null });
    return (
        <FormDialog
            form={form}
            title="Record a prepayment"
            message="Money repaid outside payroll. The EMI stays the same and the loan ends sooner."
            submitLabel="Record prepayment"
            successMessage="Prepayment recorded"
            onClose={onClose}
        >
            <MoneyField
                name="amount"
                label="Amount received"
                hint={`${formatRupees(loan.outstanding)} closes the loan.`}
            />
        </FormDialog>
    );
}

export function SkipEmiDialog({ loan, onClose }) {
    const options = loan.schedule
        .filter(({ kind }) => kind === 'due')
        .map(({ month }) => ({ value: month, label: formatMonth(month) }));
    const form = useLoanForm(loan, 'skip', emiMonthSchema, {
        month: options[0]?.value,
        reason: '',
    });
    return (
        <FormDialog
            form={form}
            title="Skip a month’s EMI?"
            message="The loan ends a month later. The skipped month adds no interest."
            submitLabel="Skip EMI"
            successMessage="EMI skipped"
            onClose={onClose}
        >
            <SelectField name="month" label="Month" options={options} />
            <TextField name="reason" label="Reason" isOptional multiline />
        </FormDialog>
    );
}
