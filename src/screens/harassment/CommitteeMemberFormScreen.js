import { COMMITTEE_ROLE_LABELS, getLatestTermEnd } from '@mohar/core/harassment/committee.js';
import { committeeMemberSchema } from '@mohar/core/schemas/harassment.js';
import { useWatch } from 'react-hook-form';
import {
    DateField,
    FormScreen,
    FormSection,
    RadioField,
    RecordField,
    SwitchField,
    toOptions,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button, Notice } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { proposeMember } from '../../services/harassment.service.js';
import { useIsOffline } from '../../state/connection.js';

const ROLE_DESCRIPTIONS = {
    presiding: 'A senior woman. She replaces whoever presides now.',
    member: 'An employee. At least two are needed.',
    external: 'From outside the company, such as an NGO or a law practice.',
};

const ROLE_OPTIONS = toOptions(COMMITTEE_ROLE_LABELS).map((option) => ({
    ...option,
    description: ROLE_DESCRIPTIONS[option.value],
}));

export function CommitteeMemberFormScreen({ navigation, route }) {
    const today = useToday();
    const latestTermEnd = getLatestTermEnd(today);
    const form = useSchemaForm({
        schema: committeeMemberSchema,
        defaultValues: {
            roleInCommittee: 'member',
            isWoman: false,
            termEnd: latestTermEnd,
            ...route.params,
        },
        onSubmit: (values) =>
            proposeMember({
                ...values,
                isWoman: values.isWoman || values.roleInCommittee === 'presiding',
            }),
    });
    const isPresiding =
        useWatch({ control: form.control, name: 'roleInCommittee' }) === 'presiding';

    function suggestSeat(user) {
        if (user.role === 'external') {
            form.setValue('roleInCommittee', 'external');
        }
    }

    return (
        <FormScreen
            form={form}
            title="Appoint a member"
            submitLabel="Appoint member"
            isSubmitDisabled={useIsOffline()}
        >
            <FormSection>
                <RecordField
                    name="userId"
                    kind="user"
                    label="Person"
                    onRecordChange={suggestSeat}
                />
                <Button
                    label="Invite someone new"
                    icon="user-plus"
                    variant="tinted"
                    isCompact
                    onPress={() => navigation.navigate('UserForm')}
                />
                <RadioField name="roleInCommittee" label="Seat" options={ROLE_OPTIONS} />
                {isPresiding ? null : (
                    <SwitchField
                        name="isWoman"
                        label="This member is a woman"
                        hint="Used only when no employee record gives their gender."
                    />
                )}
                <DateField
                    name="termEnd"
                    label="Term ends"
                    minDate={today}
                    maxDate={latestTermEnd}
                    hint="A term is up to three years."
                />
            </FormSection>
            <Notice message="Once there is a presiding member, an appointment takes effect when she confirms it." />
        </FormScreen>
    );
}
