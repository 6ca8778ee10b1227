import { formatInstant } from '@mohar/core/format.js';
import { ROLE_LABELS } from '@mohar/core/roles.js';
import { userSchema } from '@mohar/core/schemas/users.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { RecordLoader } from '../../components/common/index.js';
import {
    DecisionDialog,
    EmailField,
    FormScreen,
    FormSection,
    RadioField,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button, Fact, Notice } from '../../components/ui/index.js';
import {
    editUser,
    inviteUser,
    queryUser,
    reactivateUser,
    suspendUser,
} from '../../services/users.service.js';
import { useCurrentUser } from '../../state/session.js';

const ROLE_OPTIONS = Object.entries({
    manager: 'Their own department’s leave, claims and reviews. Never sees pay.',
    leader: 'Approves payroll and loans of any size, and reads the rest.',
    hr: 'Keeps records, runs payroll and files returns.',
    external: 'The harassment committee’s outside member. Sees nothing else.',
}).map(([value, description]) => ({ value, description, label: ROLE_LABELS[value] }));

const ACCESS_CHANGES = {
    active: {
        label: 'Suspend account',
        icon: 'ban',
        tone: 'bad',
        message: 'They are signed out everywhere at once, and told by e-mail.',
        successMessage: 'Account suspended',
        applyChange: suspendUser,
    },
    suspended: {
        label: 'Restore account',
        icon: 'undo',
        tone: 'good',
        message: 'They can sign in again, with the role they had.',
        successMessage: 'Account restored',
        applyChange: reactivateUser,
    },
};

function AccessButton({ user }) {
    const [isConfirming, setIsConfirming] = useState(false);
    const { label, icon, applyChange, ...dialog } = ACCESS_CHANGES[user.status];
    return (
        <>
            <Button
                label={label}
                icon={icon}
                variant="tinted"
                tone={dialog.tone}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming ? (
                <DecisionDialog
                    {...dialog}
                    title={`${label}?`}
                    submitLabel={label}
                    onConfirm={() => applyChange(user)}
                    onClose={() => setIsConfirming(false)}
                >
                    <Fact label={user.name} value={user.email} />
                </DecisionDialog>
            ) : null}
        </>
    );
}

function RoleSection({ form }) {
    const role = useWatch({ control: form.control, name: 'role' });
    return (
        <FormSection>
            <RadioField name="role" label="Role" options={ROLE_OPTIONS} />
            {role === 'manager' ? (
                <RecordField name="departmentId" kind="department" label="Department" />
            ) : null}
        </FormSection>
    );
}

function EmployeeLinkField(props) {
    return (
        <RecordField
            name="employeeId"
            kind="employee"
            filters={{ status: 'current' }}
            label="Their employee record"
            isOptional
            hint="It keeps them from deciding their own requests."
            {...props}
        />
    );
}

function InvitationForm() {
    const form = useSchemaForm({
        schema: userSchema,
        defaultValues: {
            name: '',
            email: '',
            role: 'manager',
            departmentId: null,
            employeeId: null,
        },
        onSubmit: (values) => inviteUser(values),
    });

    function copyEmployeeDetails(employee) {
        for (const field of ['name', 'email', 'departmentId']) {
            if (employee?.[field] && !form.getValues(field)) {
                form.setValue(field, employee[field], { shouldValidate: true });
            }
        }
    }

    return (
        <FormScreen
            form={form}
            title="Invite someone"
            submitLabel="Send invitation"
            successMessage="Invitation sent"
        >
            <FormSection>
                <EmployeeLinkField onRecordChange={copyEmployeeDetails} />
                <TextField name="name" label="Name" autoCapitalize="words" />
                <EmailField
                    name="email"
                    label="Work e-mail"
                    hint="They sign in with it. It can’t be changed later."
                />
            </FormSection>
            <RoleSection form={form} />
        </FormScreen>
    );
}

function EditUserForm({ user }) {
    const isOwnAccount = useCurrentUser().id === user.id;
    const form = useSchemaForm({
        schema: userSchema,
        record: user,
        onSubmit: (_values, changedValues) => editUser(user, changedValues),
    });
    return (
        <FormScreen form={form} title="User" submitLabel="Save user" successMessage="User saved">
            {user.status === 'suspended' ? (
                <Notice
                    tone="waiting"
                    icon="ban"
                    message="This account is suspended and can’t sign in."
                />
            ) : null}
            <FormSection>
                <TextField name="name" label="Name" autoCapitalize="words" />
                <Fact label="Work e-mail" value={user.email} />
                <Fact
                    label="Last signed in"
                    value={user.lastSignedInAt ? formatInstant(user.lastSignedInAt) : null}
                    emptyText="Not yet"
                />
                {isOwnAccount ? (
                    <Fact label="Role" value={ROLE_LABELS[user.role]} />
                ) : (
                    <EmployeeLinkField />
                )}
            </FormSection>
            {isOwnAccount ? (
                <Notice message="Only another HR admin can change your role or suspend your account." />
            ) : (
                <>
                    <RoleSection form={form} />
                    <AccessButton user={user} />
                </>
            )}
        </FormScreen>
    );
}

export function UserFormScreen({ route }) {
    const id = route.params?.id;
    if (!id) {
        return <InvitationForm />;
    }
    return (
        <RecordLoader query={queryUser(id)} title="User">
            {(user) => <EditUserForm user={user} />}
        </RecordLoader>
    );
}
