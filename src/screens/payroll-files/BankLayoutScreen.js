import { toMonth } from '@mohar/core/dates.js';
import {
    BANK_PRESET_LABELS,
    formatBankCell,
    listBankCells,
    resolveBankLayout,
} from '@mohar/core/filings/bank-file.js';
import { FILE_DATE_PATTERNS, formatFileDate } from '@mohar/core/filings/file-dates.js';
import { bankLayoutSchema } from '@mohar/core/schemas/payroll-files.js';
import { RecordLoader } from '../../components/common/index.js';
import {
    ChipField,
    FormScreen,
    FormSection,
    RadioField,
    SelectField,
    SwitchField,
    TextField,
    toOptions,
    useSchemaForm,
} from '../../components/form/index.js';
import { Card, Fact, Notice } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { editFileSettings, queryFileSettings } from '../../services/payroll-files.service.js';
import { BankColumnsField } from './BankColumnsField.js';

const PRESET_DESCRIPTIONS = {
    custom: 'Arrange them once to match any bank',
    hdfcEnet: '28 fields, from its RBI adapter specification',
    iciciCib: '19 columns in common use, not confirmed by the bank',
};
const PRESET_OPTIONS = toOptions(BANK_PRESET_LABELS).map((option) => ({
    ...option,
    description: PRESET_DESCRIPTIONS[option.value],
}));
const FORMAT_OPTIONS = toOptions({ csv: 'CSV', xlsx: 'Excel' });
const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };
const EXAMPLE_LINE = {
    employeeName: 'Asha Rao',
    employeeCode: '007',
    bankAccount: '000123456789',
    ifsc: 'SBIN0001234',
    payablePaise: 4_250_000,
};

function BankLayoutForm({ settings }) {
    const today = useToday();
    const form = useSchemaForm({
        schema: bankLayoutSchema,
        defaultValues: settings.bankLayout,
        onSubmit: (bankLayout) => editFileSettings(settings, { bankLayout }),
    });
    const layout = resolveBankLayout(form.watch());
    const isCustom = layout.preset === 'custom';
    const hasColumn = (name) => layout.columns.some(({ source }) => source === name);
    const exampleCells = listBankCells(layout, EXAMPLE_LINE, {
        month: toMonth(today),
        date: today,
        serial: 1,
    });
    const dateOptions = FILE_DATE_PATTERNS.map((pattern) => ({
        value: pattern,
        label: formatFileDate(today, pattern),
        description: pattern,
    }));
    return (
        <FormScreen
            form={form}
            title="Bank file layout"
            submitLabel="Save layout"
            successMessage="Layout saved"
        >
            <FormSection>
                <RadioField name="preset" label="Layout" options={PRESET_OPTIONS} />
                {isCustom ? (
                    <>
                        <ChipField name="format" label="File type" options={FORMAT_OPTIONS} />
                        <SwitchField name="hasHeadingRow" label="Start with a row of headings" />
                    </>
                ) : (
                    <Notice message="Banks vary this layout by customer. Compare the first file with your bank’s own template." />
                )}
                {isCustom && hasColumn('date') ? (
                    <SelectField
                        name="datePattern"
                        label="Dates are written"
                        options={dateOptions}
                    />
                ) : null}
                {hasColumn('debitAccount') ? (
                    <TextField
                        name="debitAccount"
                        label="Company’s account number"
                        {...CODE_INPUT}
                    />
                ) : null}
                {layout.preset === 'hdfcEnet' ? (
                    <>
                        <TextField
                            name="clientCode"
                            label="Client code"
                            hint="It starts the file’s name."
                            {...CODE_INPUT}
                        />
                        <TextField
                            name="transactionType"
                            label="Transaction type"
                            hint="The one-letter code that your bank gave you for salaries."
                            {...CODE_INPUT}
                        />
                    </>
                ) : null}
            </FormSection>
            {isCustom ? <BankColumnsField /> : null}
            <Card>
                <Fact
                    label="A row will look like this"
                    value={exampleCells.map(formatBankCell).join(',')}
                    emptyText="No columns"
                />
            </Card>
        </FormScreen>
    );
}

export function BankLayoutScreen() {
    return (
        <RecordLoader query={queryFileSettings()} title="Bank file layout">
            {(settings) => <BankLayoutForm settings={settings} />}
        </RecordLoader>
    );
}
