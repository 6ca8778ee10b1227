import { officeSchema } from '@mohar/core/schemas/company.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    NumberField,
    StateField,
    TextField,
    TimeField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Inline, Row, RowCard, Stack, Text } from '../../components/ui/index.js';
import {
    createOffice,
    deleteOffice,
    editOffice,
    queryOffice,
} from '../../services/company.service.js';
import { RADIUS, useTheme } from '../../theme/index.js';
import { GeofenceMap } from './GeofenceMap.js';

const DEFAULT_RULES = officeSchema.pick({ lateAfter: true, geofenceRadiusMetres: true }).parse({});

function GeofenceSection({ form }) {
    const { palette } = useTheme();
    const readValidValue = (name) => officeSchema.shape[name].safeParse(form.watch(name)).data;
    const office = {
        officeName: form.watch('name'),
        lat: readValidValue('lat'),
        lng: readValidValue('lng'),
        geofenceRadiusMetres:
            readValidValue('geofenceRadiusMetres') ?? DEFAULT_RULES.geofenceRadiusMetres,
    };

    function setPoint(point) {
        for (const name of ['lat', 'lng']) {
            form.setValue(name, point[name], { shouldDirty: true, shouldValidate: true });
        }
    }

    return (
        <FormSection title="Geofence">
            <Stack gap={6}>
                <GeofenceMap
                    label="Map of the office"
                    office={office}
                    onPickPoint={setPoint}
                    style={[styles.map, { borderColor: palette.line }]}
                />
                <Text variant="caption" color="muted">
                    Tap the map to place the office, or enter its coordinates. Without a point, no
                    punch is flagged as outside.
                </Text>
            </Stack>
            <Inline align="flex-start" gap={12}>
                <Stack fill>
                    <NumberField name="lat" label="Latitude" isSigned />
                </Stack>
                <Stack fill>
                    <NumberField name="lng" label="Longitude" isSigned />
                </Stack>
            </Inline>
            <NumberField name="geofenceRadiusMetres" label="Radius in metres" />
        </FormSection>
    );
}

function OfficeForm({ office }) {
    const navigation = useNavigation();
    const form = useSchemaForm({
        schema: officeSchema,
        defaultValues: { name: '', state: null, lat: null, lng: null, ...DEFAULT_RULES },
        record: office,
        onSubmit: (values, changedValues) =>
            office ? editOffice(office, changedValues) : createOffice(values),
    });
    const deletion = office && {
        title: `Delete ${office.name}?`,
        message:
            'Only an office with no people and no past attendance can be deleted. Its own holidays go with it.',
        submitLabel: 'Delete office',
        successMessage: 'Office deleted',
        onConfirm: () => deleteOffice(office),
    };
    return (
        <FormScreen
            form={form}
            title={office ? 'Office' : 'New office'}
            deletion={deletion}
            submitLabel="Save office"
            successMessage="Office saved"
        >
            <FormSection>
                <TextField name="name" label="Name" autoCapitalize="words" />
                <StateField name="state" label="State" />
                <TimeField
                    name="lateAfter"
                    label="Late after"
                    hint={office ? 'A new time or geofence applies from today.' : undefined}
                />
            </FormSection>
            <GeofenceSection form={form} />
            {office ? (
                <RowCard>
                    <Row
                        icon="calendar-week"
                        tone="cyan"
                        title="Work week"
                        subtitle={
                            office.workWeek ? 'This office has its own' : 'Same as the company’s'
                        }
                        onPress={() => navigation.navigate('WorkWeek', { officeId: office.id })}
                    />
                </RowCard>
            ) : null}
        </FormScreen>
    );
}

export function OfficeFormScreen({ route }) {
    return (
        <FormRecordLoader id={route.params?.id} queryRecord={queryOffice} title="Office">
            {(office) => <OfficeForm office={office} />}
        </FormRecordLoader>
    );
}

const styles = StyleSheet.create({
    map: { borderWidth: 1, borderRadius: RADIUS.control },
});
