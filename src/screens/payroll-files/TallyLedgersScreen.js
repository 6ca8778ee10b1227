import { DEFAULT_CREDIT_LEDGERS, DEFAULT_DEBIT_LEDGERS } from '@mohar/core/filings/journal.js';
import { ledgerNamesSchema } from '@mohar/core/schemas/payroll-files.js';
import { RecordLoader } from '../../components/common/index.js';
import { FormScreen, FormSection, TextField, useSchemaForm } from '../../components/form/index.js';
import { Notice } from '../../components/ui/index.js';
import { editFileSettings, queryFileSettings } from '../../services/payroll-files.service.js';

const SECTIONS = {
    Expenses: DEFAULT_DEBIT_LEDGERS,
    'Payables and recoveries': DEFAULT_CREDIT_LEDGERS,
};

const LEDGER_LABELS = {
    salaries: 'Salaries',
    leaveEncashment: 'Leave encashment',
    gratuity: 'Gratuity',
    employerPf: 'Employer’s PF, with its charges',
    employerEsi: 'Employer’s ESI',
    reimbursements: 'Reimbursements',
    salaryPayable: 'Net pay owed to staff',
    pfPayable: 'PF to deposit',
    esiPayable: 'ESI to deposit',
    ptPayable: 'Professional tax to deposit',
    tdsPayable: 'TDS to deposit',
    loans: 'Loan principal repaid',
    loanInterest: 'Loan interest earned',
    recoveries: 'Other deductions and notice pay',
    owedByStaff: 'Recoveries carried forward',
};

function TallyLedgersForm({ settings }) {
    const form = useSchemaForm({
        schema: ledgerNamesSchema,
        record: settings.ledgerNames,
        onSubmit: (ledgerNames) => editFileSettings(settings, { ledgerNames }),
    });
    return (
        <FormScreen
            form={form}
            title="Tally ledgers"
            submitLabel="Save ledgers"
            successMessage="Ledgers saved"
        >
            <Notice message="Tally imports a journal only into ledgers that already exist, so spell each one as it is there." />
            {Object.entries(SECTIONS).map(([title, ledgers]) => (
                <FormSection key={title} title={title}>
                    {Object.keys(ledgers).map((ledger) => (
                        <TextField
                            key={ledger}
                            name={ledger}
                            label={LEDGER_LABELS[ledger]}
                            autoCorrect={false}
                        />
                    ))}
                </FormSection>
            ))}
        </FormScreen>
    );
}

export function TallyLedgersScreen() {
    return (
        <RecordLoader query={queryFileSettings()} title="Tally ledgers">
            {(settings) => <TallyLedgersForm settings={settings} />}
        </RecordLoader>
    );
}
