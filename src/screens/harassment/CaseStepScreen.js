import { FormSection, useSchemaForm } from '../../components/form/index.js';
import { Notice } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { sendCaseVerb } from '../../services/harassment.service.js';
import { CASE_STEP_FORMS } from './case-step-forms.js';
import { CaseLoader, ConfidentialFormScreen } from './Confidential.js';

function CaseStepForm({ harassmentCase, step, hearingId }) {
    const {
        verb,
        title,
        submitLabel = title,
        successMessage,
        schema,
        todayField,
        note,
        Fields,
    } = CASE_STEP_FORMS[step];
    const today = useToday();
    const hearing = harassmentCase.hearings.find(({ id }) => id === hearingId);
    const form = useSchemaForm({
        schema,
        defaultValues: todayField ? { [todayField]: today } : hearing,
        onSubmit: (values) => sendCaseVerb(harassmentCase, verb, { ...values, hearingId }),
    });
    return (
        <ConfidentialFormScreen
            form={form}
            title={title}
            subtitle={`Case ${harassmentCase.number}`}
            submitLabel={submitLabel}
            successMessage={successMessage}
        >
            {note ? <Notice message={note} /> : null}
            <FormSection>
                <Fields harassmentCase={harassmentCase} />
            </FormSection>
        </ConfidentialFormScreen>
    );
}

export function CaseStepScreen({ route }) {
    const { id, step, hearingId } = route.params;
    return (
        <CaseLoader id={id}>
            {(harassmentCase) => (
                <CaseStepForm harassmentCase={harassmentCase} step={step} hearingId={hearingId} />
            )}
        </CaseLoader>
    );
}
