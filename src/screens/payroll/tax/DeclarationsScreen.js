import { REGIME_LABELS } from '@mohar/core/payroll/labels.js';
import { RENT_CITY_LABELS } from '@mohar/core/rates/income-tax-tables.js';
import { taxYearSchema } from '@mohar/core/schemas/tax.js';
import { RecordLoader } from '../../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    MoneyField,
    RadioField,
    SelectField,
    SwitchField,
    toOptions,
    useSchemaForm,
} from '../../../components/form/index.js';
import { editTaxYear, queryTaxYear } from '../../../services/tax.service.js';
import { useIsOffline } from '../../../state/connection.js';

const regimeSchema = taxYearSchema.pick({ regime: true, declarations: true });
const REGIME_OPTIONS = [
    {
        value: 'new',
        label: REGIME_LABELS.new,
        description: 'The default. Lower rates, and only the standard deduction.',
    },
    {
        value: 'old',
        label: REGIME_LABELS.old,
        description: 'Higher rates, with relief for rent, investments and insurance.',
    },
];
const NO_DECLARATIONS = {
    rentAnnual: null,
    rentCity: null,
    investments: null,
    nps: null,
    healthInsurance: null,
    parentsHealthInsurance: null,
    areParentsSenior: false,
    homeLoanInterest: null,
};

function DeclarationFields() {
    return (
        <>
            <FormSection title="Rent">
                <MoneyField name="declarations.rentAnnual" label="Rent for the year" isOptional />
                <SelectField
                    name="declarations.rentCity"
                    label="City"
                    options={toOptions(RENT_CITY_LABELS)}
                    isOptional
                />
            </FormSection>
            <FormSection title="Deductions for the year" aside="Each up to its limit">
                <MoneyField
                    name="declarations.investments"
                    label="Investments"
                    hint="Leave out PF: Mohar adds it."
                    isOptional
                />
                <MoneyField name="declarations.nps" label="Own NPS" isOptional />
                <MoneyField
                    name="declarations.homeLoanInterest"
                    label="Home-loan interest"
                    isOptional
                />
                <MoneyField
                    name="declarations.healthInsurance"
                    label="Family’s health insurance"
                    isOptional
                />
                <MoneyField
                    name="declarations.parentsHealthInsurance"
                    label="Parents’ health insurance"
                    isOptional
                />
                <SwitchField name="declarations.areParentsSenior" label="A parent is 60 or older" />
            </FormSection>
        </>
    );
}

function DeclarationsForm({ taxYear }) {
    const isOffline = useIsOffline();
    const form = useSchemaForm({
        schema: regimeSchema,
        record: {
            regime: taxYear.regime,
            declarations: { ...NO_DECLARATIONS, ...taxYear.declarations },
        },
        onSubmit: (values) => editTaxYear(taxYear, values),
    });
    return (
        <FormScreen
            form={form}
            title="Tax regime"
            subtitle={`${taxYear.employeeName} · ${taxYear.financialYear}`}
            submitLabel="Save tax details"
            isSubmitDisabled={isOffline}
            successMessage="Tax details saved"
        >
            <FormSection>
                <RadioField name="regime" label="Regime" options={REGIME_OPTIONS} />
            </FormSection>
            {form.watch('regime') === 'old' ? <DeclarationFields /> : null}
        </FormScreen>
    );
}

export function DeclarationsScreen({ route }) {
    return (
        <RecordLoader query={queryTaxYear(route.params)} title="Tax regime">
            {(taxYear) => <DeclarationsForm taxYear={taxYear} />}
        </RecordLoader>
    );
}
