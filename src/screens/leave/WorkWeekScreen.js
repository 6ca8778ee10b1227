import { formatDayOrdinal } from '@mohar/core/format.js';
import { workWeekSchema } from '@mohar/core/schemas/company.js';
import { MAX_PAGE_SIZE } from '@mohar/core/schemas/fields.js';
import { SATURDAY } from '@mohar/core/work-calendar.js';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { RecordLoader } from '../../components/common/index.js';
import {
    ChipField,
    FormScreen,
    FormSection,
    SwitchField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Notice, Row, RowCard } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import {
    editCompany,
    editOffice,
    queryCompany,
    queryOffice,
    queryOffices,
} from '../../services/company.service.js';

const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
    value: index + 1,
    label,
}));
const SATURDAY_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({
    value,
    label: formatDayOrdinal(value),
}));
const SIX_DAY_WEEK = { offWeekdays: [7], offSaturdays: [] };

const formSchema = workWeekSchema.extend({ followsCompany: z.boolean() });

function listLabels(options, values) {
    return options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
}

function describeDaysOff({ offWeekdays, offSaturdays }) {
    const daysOff = listLabels(WEEKDAY_OPTIONS, offWeekdays);
    if (offSaturdays.length > 0 && !offWeekdays.includes(SATURDAY)) {
        daysOff.push(`${listLabels(SATURDAY_OPTIONS, offSaturdays).join(' and ')} Sat`);
    }
    return daysOff.length > 0 ? `Off: ${daysOff.join(', ')}` : 'No weekly day off';
}

function OfficeWorkWeeks() {
    const navigation = useNavigation();
    const offices = usePagedList(queryOffices({ limit: MAX_PAGE_SIZE })).items;
    if (offices.length === 0) {
        return null;
    }
    return (
        <RowCard title="Offices">
            {offices.map(({ id, name, workWeek }) => (
                <Row
                    key={id}
                    icon="building"
                    title={name}
                    subtitle={workWeek ? describeDaysOff(workWeek) : 'Follows the company'}
                    onPress={() => navigation.push('WorkWeek', { officeId: id })}
                />
            ))}
        </RowCard>
    );
}

/** `owner` is the company or an office. */
function WorkWeekForm({ owner, isOffice }) {
    const editOwner = isOffice
        ? editOffice
        : (company, changes) => editCompany({ ...changes, version: company.version });
    const form = useSchemaForm({
        schema: formSchema,
        record: { ...(owner.workWeek ?? SIX_DAY_WEEK), followsCompany: !owner.workWeek },
        onSubmit: ({ followsCompany, ...workWeek }) =>
            editOwner(owner, { workWeek: followsCompany ? null : workWeek }),
    });
    const { followsCompany, offWeekdays } = form.watch();
    return (
        <FormScreen
            form={form}
            title="Work week"
            subtitle={owner.name}
            submitLabel="Save work week"
            successMessage="Work week saved"
        >
            <FormSection>
                {isOffice ? (
                    <SwitchField name="followsCompany" label="Follow the company’s work week" />
                ) : null}
                {followsCompany ? null : (
                    <ChipField
                        name="offWeekdays"
                        label="Days off every week"
                        options={WEEKDAY_OPTIONS}
                        isMultiple
                    />
                )}
                {followsCompany || offWeekdays.includes(SATURDAY) ? null : (
                    <ChipField
                        name="offSaturdays"
                        label="Saturdays off each month"
                        options={SATURDAY_OPTIONS}
                        isMultiple
                    />
                )}
                <Notice message="Leave from today on is counted again. Leave already taken keeps its count." />
            </FormSection>
            {isOffice ? null : <OfficeWorkWeeks />}
        </FormScreen>
    );
}

export function WorkWeekScreen({ route }) {
    const officeId = route.params?.officeId;
    return (
        <RecordLoader query={officeId ? queryOffice(officeId) : queryCompany()} title="Work week">
            {(owner) => <WorkWeekForm owner={owner} isOffice={Boolean(officeId)} />}
        </RecordLoader>
    );
}
