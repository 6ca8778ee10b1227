import { caseSchema } from '@mohar/core/schemas/harassment.js';
import { useNavigation } from '@react-navigation/native';
import { DateField, FormSection, RecordField, useSchemaForm } from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { createCase, editCase } from '../../services/harassment.service.js';
import { CaseLoader, ConfidentialFormScreen, ConfidentialTextField } from './Confidential.js';

function CaseForm({ harassmentCase }) {
    const navigation = useNavigation();
    const today = useToday();
    const isFromEmployeeApp = harassmentCase?.isFromEmployeeApp;
    const form = useSchemaForm({
        schema: caseSchema,
        defaultValues: { filedOn: today, complainantRef: '', respondentRef: '', summary: '' },
        record: harassmentCase,
        onSubmit: (values, changedValues) =>
            harassmentCase ? editCase(harassmentCase, changedValues) : createCase(values),
    });
    return (
        <ConfidentialFormScreen
            form={form}
            title={harassmentCase ? 'Edit complaint' : 'New complaint'}
            submitLabel="Save complaint"
            successMessage="Complaint saved"
            onSaved={
                harassmentCase
                    ? undefined
                    : ({ id }) => navigation.replace('HarassmentCase', { id })
            }
        >
            {isFromEmployeeApp ? null : (
                <FormSection>
                    <ConfidentialTextField
                        name="summary"
                        label="What is alleged"
                        multiline
                        minHeight={120}
                    />
                    <DateField
                        name="filedOn"
                        label="Filed on"
                        maxDate={today}
                        hint="The 90 days run from this date."
                    />
                    <DateField name="occurredOn" label="Last incident" maxDate={today} isOptional />
                </FormSection>
            )}
            <FormSection title="Parties" aside="References stand in for names">
                <ConfidentialTextField
                    name="complainantRef"
                    label="Complainant’s reference"
                    placeholder="C-7Q4"
                    autoCapitalize="characters"
                />
                <RecordField
                    kind="party"
                    isOptional
                    name="complainantEmployeeId"
                    label="Complainant"
                    knownRecord={harassmentCase?.complainant}
                    disabled={isFromEmployeeApp}
                />
                <ConfidentialTextField
                    name="respondentRef"
                    label="Respondent’s reference"
                    placeholder="R-2M9"
                    autoCapitalize="characters"
                />
                <RecordField
                    kind="party"
                    isOptional
                    name="respondentEmployeeId"
                    label="Respondent"
                    knownRecord={harassmentCase?.respondent}
                    hint="A committee member chosen as a party can never open this case."
                />
            </FormSection>
        </ConfidentialFormScreen>
    );
}

export function CaseFormScreen({ route }) {
    const id = route.params?.id;
    if (!id) {
        return <CaseForm />;
    }
    return (
        <CaseLoader id={id}>
            {(harassmentCase) => <CaseForm harassmentCase={harassmentCase} />}
        </CaseLoader>
    );
}
