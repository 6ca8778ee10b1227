import { formatDayOrdinal, formatRupees } from '@mohar/core/format.js';
import { companyDetailsSchema } from '@mohar/core/schemas/company.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { LinkRow, RecordLoader, Screen, ScrollBody } from '../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    RadioField,
    SelectField,
    StateField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Card, Fact, RowCard } from '../../components/ui/index.js';
import { editCompany, queryCompany } from '../../services/company.service.js';
import { useCurrentUser } from '../../state/session.js';

const TITLE = 'Company details';
const LOCK_DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
    value: index + 1,
    label: formatDayOrdinal(index + 1),
}));
const CTC_LABEL = 'The employer’s PF and ESI';
const CTC_OPTIONS = [
    {
        value: true,
        label: 'Included in CTC',
        description: 'Gross is what is left after them.',
    },
    { value: false, label: 'On top of CTC', description: 'Gross is a twelfth of CTC.' },
];

function ThresholdLink({ company }) {
    const link = {
        icon: 'stamp',
        tone: 'payroll',
        title: 'Approval threshold',
        subtitle: `A leader approves above ${formatRupees(company.approvalThresholdInr)}`,
        screen: 'ApprovalThreshold',
    };
    return (
        <RowCard>
            <LinkRow link={link} />
        </RowCard>
    );
}

function CompanyForm({ company }) {
    const form = useSchemaForm({
        schema: companyDetailsSchema,
        record: {
            ...company,
            ctcIncludesEmployerContributions: company.ctcIncludesEmployerContributions ?? undefined,
        },
        onSubmit: (_values, changedValues) =>
            editCompany({ ...changedValues, version: company.version }),
    });
    return (
        <FormScreen
            form={form}
            title={TITLE}
            submitLabel="Save details"
            successMessage="Company details saved"
        >
            <FormSection>
                <TextField name="name" label="Name" autoCapitalize="words" />
                <TextField
                    name="address"
                    label="Address"
                    isOptional
                    multiline
                    hint="Printed on payslips."
                />
                <StateField
                    name="state"
                    label="State"
                    hint="New employees start with this work state."
                />
            </FormSection>
            <FormSection title="Payroll">
                <SelectField
                    name="payrollLockDay"
                    label="Lock day"
                    options={LOCK_DAY_OPTIONS}
                    hint="The day by which each month’s run should be locked."
                />
                <RadioField
                    name="ctcIncludesEmployerContributions"
                    label={CTC_LABEL}
                    options={CTC_OPTIONS}
                    hint="A change applies to salaries saved from now on."
                />
            </FormSection>
            <ThresholdLink company={company} />
        </FormScreen>
    );
}

function CompanyFacts({ company }) {
    const ctcOption = CTC_OPTIONS.find(
        ({ value }) => value === company.ctcIncludesEmployerContributions,
    );
    return (
        <Screen title={TITLE}>
            <ScrollBody>
                <Card>
                    <Fact label="Name" value={company.name} />
                    <Fact label="Address" value={company.address} />
                    <Fact label="State" value={STATE_NAMES[company.state]} />
                    <Fact
                        label="Payroll lock day"
                        value={formatDayOrdinal(company.payrollLockDay)}
                    />
                    <Fact label={CTC_LABEL} value={ctcOption?.label} />
                </Card>
                <ThresholdLink company={company} />
            </ScrollBody>
        </Screen>
    );
}

export function CompanyFormScreen() {
    const Content = useCurrentUser().role === 'hr' ? CompanyForm : CompanyFacts;
    return (
        <RecordLoader query={queryCompany()} title={TITLE}>
            {(company) => <Content company={company} />}
        </RecordLoader>
    );
}
