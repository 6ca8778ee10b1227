// The employee form's fields. Each is a field component's props, plus the component as `Field`.
import { GENDER_LABELS, SECRET_IDENTIFIER_LABELS } from '@mohar/core/schemas/employees.js';
import { useContext } from 'react';
import {
    ChipField,
    DateField,
    EmailField,
    FormContext,
    NumberField,
    RecordField,
    StateField,
    SwitchField,
    TextField,
    toOptions,
} from '../../components/form/index.js';

/** Choosing an office also sets the work state to that office's. */
function OfficeField(props) {
    const form = useContext(FormContext);

    function copyOfficeState(office) {
        if (office) {
            form.setValue('state', office.state, { shouldDirty: true });
        }
    }

    return <RecordField kind="office" onRecordChange={copyOfficeState} {...props} />;
}

const CODE_INPUT = { Field: TextField, autoCapitalize: 'characters', autoCorrect: false };

function defineIdentifierField(name, props) {
    return {
        ...CODE_INPUT,
        name,
        label: SECRET_IDENTIFIER_LABELS[name],
        isOptional: true,
        ...props,
    };
}

export const PERSONAL_FIELDS = [
    { Field: TextField, name: 'name', label: 'Name', autoCapitalize: 'words', autoCorrect: false },
    { Field: EmailField, name: 'email', label: 'Work e-mail', isOptional: true },
    {
        Field: TextField,
        name: 'phone',
        label: 'Phone',
        isOptional: true,
        keyboardType: 'phone-pad',
    },
    {
        Field: ChipField,
        name: 'gender',
        label: 'Gender',
        isOptional: true,
        options: toOptions(GENDER_LABELS),
    },
    {
        Field: DateField,
        name: 'birthDate',
        label: 'Date of birth',
        isOptional: true,
        initialValue: '1995-01-01',
        hint: 'Age and gender can change PF and tax.',
    },
];

export const PLACEMENT_FIELDS = [
    { Field: RecordField, name: 'departmentId', label: 'Department', kind: 'department' },
    { Field: TextField, name: 'designation', label: 'Job title', isOptional: true },
    {
        Field: RecordField,
        name: 'managerId',
        label: 'Reports to',
        kind: 'employee',
        isOptional: true,
    },
    { Field: OfficeField, name: 'officeId', label: 'Office', isOptional: true },
    {
        Field: StateField,
        name: 'state',
        label: 'Work state',
        hint: 'Professional tax follows this state.',
    },
];

export const JOB_FIELDS = [
    { ...CODE_INPUT, name: 'code', label: 'Employee code' },
    { Field: DateField, name: 'joinDate', label: 'Join date' },
    ...PLACEMENT_FIELDS,
];

export const IDENTIFIER_FIELDS = [
    defineIdentifierField('bankAccount'),
    defineIdentifierField('ifsc', {
        label: 'IFSC',
        hint: 'Payroll needs the account and its IFSC.',
    }),
    defineIdentifierField('pan'),
    defineIdentifierField('uan', { keyboardType: 'number-pad' }),
    defineIdentifierField('esicNo', { keyboardType: 'number-pad' }),
];

export const PF_MEMBERSHIP_FIELD = {
    Field: SwitchField,
    name: 'isPfMember',
    label: 'Member of the provident fund',
};

export const PF_OPTION_FIELDS = [
    { Field: SwitchField, name: 'isEpsMember', label: 'Member of the pension scheme (EPS)' },
    {
        Field: SwitchField,
        name: 'isPfOnFullBasic',
        label: 'PF on the whole basic',
        hint: 'Otherwise PF stops at the wage ceiling.',
    },
    { Field: NumberField, name: 'voluntaryPfPct', label: 'Voluntary PF, % of basic' },
];

export const EXEMPTION_FIELDS = [
    {
        Field: SwitchField,
        name: 'hasDisability',
        label: 'Has a disability',
        hint: 'ESI then covers a higher wage.',
    },
    { Field: SwitchField, name: 'isPtExempt', label: 'Exempt from professional tax' },
];
