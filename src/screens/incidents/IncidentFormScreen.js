import { toCompanyDate, toCompanyTime, toInstant } from '@mohar/core/dates.js';
import { SEVERITY_LABELS } from '@mohar/core/incidents.js';
import { newIncidentSchema } from '@mohar/core/schemas/incidents.js';
import { useNavigation } from '@react-navigation/native';
import { FormRecordLoader } from '../../components/common/index.js';
import { FileField } from '../../components/files/index.js';
import {
    ChipField,
    DateSelect,
    FormScreen,
    FormSection,
    RecordField,
    TextField,
    toOptions,
    useFormField,
    useSchemaForm,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { createIncident, editIncident, queryIncident } from '../../services/incidents.service.js';
import { useCurrentUser } from '../../state/session.js';
import { OwnerField, PeopleField } from './IncidentFields.js';

function OccurrenceFields() {
    const { value, onChange, error } = useFormField('occurredAt');
    const date = toCompanyDate(value);
    const time = toCompanyTime(value);
    const changeInstant = (newDate, newTime) => onChange(toInstant(newDate, newTime).toISOString());
    return (
        <>
            <DateSelect
                label="Date"
                value={date}
                maxDate={useToday()}
                onChange={(newDate) => changeInstant(newDate, time)}
            />
            <DateSelect
                mode="time"
                label="Time"
                value={time}
                error={error}
                onChange={(newTime) => changeInstant(date, newTime)}
            />
        </>
    );
}

function IncidentForm({ incident }) {
    const navigation = useNavigation();
    const isHr = useCurrentUser().role === 'hr';
    const form = useSchemaForm({
        schema: newIncidentSchema,
        defaultValues: { title: '', occurredAt: new Date().toISOString(), employeeIds: [] },
        record: incident,
        onSubmit: (values, changedValues) =>
            incident ? editIncident(incident, changedValues) : createIncident(values),
    });
    return (
        <FormScreen
            form={form}
            title={incident ? 'Edit incident' : 'Report an incident'}
            submitLabel="Save incident"
            successMessage="Incident saved"
            onSaved={incident ? undefined : ({ id }) => navigation.replace('Incident', { id })}
        >
            <FormSection>
                <TextField
                    name="title"
                    label="What happened"
                    hint="Harassment goes to the internal committee, never here."
                />
                <ChipField name="severity" label="Severity" options={toOptions(SEVERITY_LABELS)} />
                <TextField name="description" label="Details" isOptional multiline />
                {incident ? null : <FileField name="photoKey" label="Photo" isOptional />}
            </FormSection>
            <FormSection title="When and where">
                <OccurrenceFields />
                <TextField name="location" label="Place" isOptional />
                {isHr ? (
                    <RecordField
                        name="departmentId"
                        kind="department"
                        label="Department"
                        isOptional
                        hint="Its managers will see the incident."
                    />
                ) : null}
            </FormSection>
            <FormSection title="Who">
                <PeopleField
                    name="employeeIds"
                    label="People involved"
                    isOptional
                    initialPeople={incident?.people}
                />
                <OwnerField name="ownerId" label="Owner" isOptional />
            </FormSection>
        </FormScreen>
    );
}

export function IncidentFormScreen({ route }) {
    return (
        <FormRecordLoader id={route.params?.id} queryRecord={queryIncident} title="Edit incident">
            {(incident) => <IncidentForm incident={incident} />}
        </FormRecordLoader>
    );
}
