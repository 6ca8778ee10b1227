import { SCHEME_LABELS, SCHEMES } from '@mohar/core/filings/kinds.js';
import { filingSettingsSchema } from '@mohar/core/schemas/filings.js';
import { STATE_NAMES } from '@mohar/core/states.js';
import { RecordLoader } from '../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    RecordField,
    SwitchRow,
    TextField,
    useFormField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Notice } from '../../components/ui/index.js';
import { editFilingSettings, queryFilingSettings } from '../../services/filings.service.js';

function listRegistrationFields(scheme, settings) {
    const fieldsByScheme = {
        PF: [{ name: 'pfEstablishmentCode', label: 'Establishment code' }],
        ESI: [{ name: 'esiEmployerCode', label: 'Employer code', keyboardType: 'number-pad' }],
        PT: Object.keys(settings.ptRegistrations).map((state) => ({
            name: `ptRegistrations.${state}`,
            label: `Registration in ${STATE_NAMES[state]}`,
        })),
        TDS: [{ name: 'tan', label: 'TAN' }],
    };
    return fieldsByScheme[scheme];
}

function SchemeSection({ scheme, settings }) {
    const { value: enabledSchemes, onChange } = useFormField('enabledSchemes');
    const isEnabled = enabledSchemes.includes(scheme);
    const toggleScheme = (isOn) =>
        onChange(
            SCHEMES.filter((other) => (other === scheme ? isOn : enabledSchemes.includes(other))),
        );
    return (
        <FormSection>
            <SwitchRow
                label={SCHEME_LABELS[scheme]}
                hint={isEnabled ? 'Deducted from pay, with its deadlines' : 'Turned off'}
                value={isEnabled}
                onChange={toggleScheme}
            />
            {isEnabled ? (
                <>
                    {listRegistrationFields(scheme, settings).map((field) => (
                        <TextField
                            key={field.name}
                            isOptional
                            autoCapitalize="characters"
                            autoCorrect={false}
                            {...field}
                        />
                    ))}
                    <RecordField
                        name={`defaultOwnerIds.${scheme}`}
                        kind="user"
                        filters={{ role: 'hr' }}
                        label={`Who files ${scheme}`}
                    />
                </>
            ) : (
                <Notice
                    tone="waiting"
                    message="Runs computed from now on deduct nothing for this, and its deadlines stop. Submitted runs keep theirs."
                />
            )}
        </FormSection>
    );
}

function FilingSettingsForm({ settings }) {
    const form = useSchemaForm({
        schema: filingSettingsSchema,
        record: settings,
        onSubmit: (_values, changedValues) => editFilingSettings(settings, changedValues),
    });
    return (
        <FormScreen
            form={form}
            title="Statutory schemes"
            submitLabel="Save schemes"
            successMessage="Schemes saved"
        >
            {SCHEMES.map((scheme) => (
                <SchemeSection key={scheme} scheme={scheme} settings={settings} />
            ))}
        </FormScreen>
    );
}

export function FilingSettingsScreen() {
    return (
        <RecordLoader query={queryFilingSettings()} title="Statutory schemes">
            {(settings) => <FilingSettingsForm settings={settings} />}
        </RecordLoader>
    );
}
