import { caseSchema } from '@mohar/core/schemas/harassment.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { DateField, FormSection, RecordField, useSchemaForm } from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { createCase, editCase } from '../../services/harassment.service.js';
import { PARTY_LABELS } from './case-step-forms.js';
import { CaseLoader, ConfidentialFormScreen, ConfidentialTextField } from './Confidential.js';

/** `party` is a key of PARTY_LABELS. */
function PartySection({ form, party, harassmentCase }) {
    const label = PARTY_LABELS[party];
    const employeeId = useWatch({ control: form.control, name: `${party}EmployeeId` });
    return (
        <FormSection>
            <RecordField
                kind="party"
                isOptional
                name={`${party}EmployeeId`}
                label={label}
                knownRecord={harassmentCase?.[party]}
                hint="A committee member chosen here can never open this case."
            />
            {employeeId || harassmentCase?.isFromEmployeeApp ? null : (
                <ConfidentialTextField
                    name={`${party}Name`}
                    label={`${label}’s name`}
                    isOptional
                    hint="For someone who isn’t an employee."
                />
            )}
            <ConfidentialTextField
                name={`${party}Ref`}
                label={`${label}’s reference`}
                isOptional
                autoCapitalize="characters"
                hint="Shown in place of the name. Mohar makes one if you don’t."
            />
        </FormSection>
    );
}

function CaseForm({ harassmentCase }) {
    const navigation = useNavigation();
    const today = useToday();
    const isFromEmployeeApp = harassmentCase?.isFromEmployeeApp;
    const form = useSchemaForm({
        schema: caseSchema,
        defaultValues: { filedOn: today, summary: '' },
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
            {isFromEmployeeApp ? null : (
                <PartySection form={form} party="complainant" harassmentCase={harassmentCase} />
            )}
            <PartySection form={form} party="respondent" harassmentCase={harassmentCase} />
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
