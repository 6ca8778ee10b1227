import { employeeProfileSchema, EXIT_KIND_LABELS, GENDER_LABELS } from '../schemas/employees.js';
import { departmentSchema, officeSchema } from '../schemas/company.js';
import { BOOLEAN, createChoiceType, DATE, IDENTIFIER, PERCENTAGE, TEXT } from './cell-types.js';
import { STATE } from './places.js';
import { SALARY_AMOUNT_FIELDS } from './salary-fields.js';

// A lookup formula shows an empty cell as 0 or, in a date column, as day 0 of January 1900.
const NO_NUMBER =
    /^(0|applied( for)?|pending|awaited|exempt(ed)?|(not|to be) [a-z]+|pannotavbl|cash|cheque)$/i;
const NO_DATE = /^(0|00?\W(0?1|jan)\W(19)?00|1900-01-00)$/i;
const NO_MANAGER = /^(0|self)$/i;

const STATUS = createChoiceType(
    { active: 'Active', draft: 'Draft', exited: 'Exited' },
    {
        synonyms: {
            active: [
                'Working',
                'Confirmed',
                'Probation',
                'On probation',
                'Permanent',
                'On notice',
                'Notice period',
                'Serving notice',
                'Live',
                'Existing',
            ],
            exited: [
                'Inactive',
                'Left',
                'Resigned',
                'Relieved',
                'Separated',
                'Terminated',
                'Retired',
            ],
        },
    },
);

export const CODE_FIELD = {
    label: 'Employee code',
    headings: [
        'Emp code',
        'Employee No',
        'Emp No',
        'Employee ID',
        'Emp ID',
        'E code',
        'Code',
        'Code No',
        'ID',
    ],
    type: IDENTIFIER,
    schema: employeeProfileSchema.shape.code,
    isRequired: true,
    isKey: true,
    isLiteral: true,
    example: '007',
};

export const OFFICE_FIELD = {
    label: 'Office',
    headings: [
        'Office name',
        'Work location',
        'Work location name',
        'Office location',
        'Location',
        'Branch office',
    ],
    type: TEXT,
    schema: officeSchema.shape.name,
    example: 'Bengaluru',
};

const PROFILE_FIELDS = {
    code: CODE_FIELD,
    name: {
        label: 'Name',
        headings: ['Employee name', 'Emp name', 'Full name', 'Employee full name', 'Display name'],
        type: TEXT,
        isLiteral: true,
        example: 'Meera Nair',
    },
    firstName: { label: 'First name', headings: ['Given name'], type: TEXT, isLiteral: true },
    middleName: { label: 'Middle name', type: TEXT },
    lastName: { label: 'Last name', headings: ['Surname', 'Family name'], type: TEXT },
    email: {
        label: 'Work e-mail',
        headings: [
            'Work email address',
            'Work email ID',
            'Official email',
            'Official email ID',
            'Company email',
            'Office email',
            'Employee email',
            'Email',
            'Email address',
            'Email ID',
            'Mail ID',
            'Personal email',
            'Personal email ID',
            'Personal email address',
        ],
        type: TEXT,
        example: 'meera@company.in',
    },
    phone: {
        label: 'Phone',
        headings: ['Mobile', 'Mobile number', 'Mobile phone', 'Phone number', 'Contact number'],
        type: IDENTIFIER,
        blankPattern: NO_NUMBER,
        example: '98450 12345',
    },
    gender: {
        label: 'Gender',
        headings: ['Sex'],
        type: createChoiceType(GENDER_LABELS, {
            synonyms: {
                female: ['F', 'Woman'],
                male: ['M', 'Man'],
                other: ['O', 'Others', 'Transgender', 'Non-binary'],
            },
        }),
        example: 'Female, Male or Other',
    },
    birthDate: {
        label: 'Date of birth',
        headings: ['DOB', 'Birthday'],
        type: DATE,
        blankPattern: NO_DATE,
        example: '15/06/1990',
    },
    designation: { label: 'Job title', headings: ['Position'], type: TEXT, example: 'Sales lead' },
    department: {
        label: 'Department',
        headings: ['Department name'],
        type: TEXT,
        schema: departmentSchema.shape.name,
        example: 'Sales',
    },
    office: OFFICE_FIELD,
    state: {
        label: 'Work state',
        headings: ['PT state', 'Office state', 'State', 'State name', 'State code'],
        type: STATE,
        example: 'Karnataka or KA',
    },
    manager: {
        label: 'Manager code',
        headings: [
            'Manager ID',
            'Manager employee code',
            'Manager employee ID',
            'Reporting manager code',
            'Reporting manager ID',
            'Reporting manager employee number',
            'Manager email',
            'Reporting manager email',
            'Manager',
            'Reporting manager',
            'Reporting to',
            'Reports to',
            'Manager name',
            'Reporting manager name',
            'Supervisor',
        ],
        type: IDENTIFIER,
        blankPattern: NO_MANAGER,
        example: 'Their code, e-mail or full name',
    },
    joinDate: {
        label: 'Date of joining',
        headings: [
            'DOJ',
            'Joining date',
            'Date joined',
            'Joined on',
            'Joined',
            'Hire date',
            'Start date',
        ],
        type: DATE,
        example: '05/04/2021',
    },
    status: {
        label: 'Status',
        headings: ['Employee status', 'Employment status'],
        type: STATUS,
        example: 'Active, Draft or Exited',
    },
    lastDay: {
        label: 'Last working day',
        headings: [
            'LWD',
            'Last working date',
            'Date of leaving',
            'DOL',
            'Exit date',
            'Relieving date',
        ],
        type: DATE,
        blankPattern: NO_DATE,
        example: '31/12/2026, for someone who has left',
    },
    exitKind: {
        label: 'Why they left',
        type: createChoiceType(EXIT_KIND_LABELS),
        example: 'Resigned',
    },
    ...SALARY_AMOUNT_FIELDS,
    bankAccount: {
        label: 'Bank account',
        headings: [
            'Bank account number',
            'Account number',
            'A/c No',
            'Salary account',
            'Salary account number',
            'Account',
        ],
        type: IDENTIFIER,
        blankPattern: NO_NUMBER,
        example: '000123456789',
    },
    ifsc: {
        label: 'IFSC',
        headings: ['IFSC code', 'Bank IFSC', 'Bank IFSC code', 'IFS code', 'IFSC No'],
        type: IDENTIFIER,
        blankPattern: NO_NUMBER,
        example: 'HDFC0001234',
    },
    pan: {
        label: 'PAN',
        headings: [
            'PAN No',
            'PAN number',
            'PAN card',
            'PAN card number',
            'Permanent account number',
        ],
        type: IDENTIFIER,
        blankPattern: NO_NUMBER,
        example: 'ABCPN1234K',
    },
    uan: {
        label: 'UAN',
        headings: ['UAN No', 'UAN number', 'PF UAN', 'Universal account number'],
        type: IDENTIFIER,
        blankPattern: NO_NUMBER,
        example: '100900001234',
    },
    esicNo: {
        label: 'ESI number',
        headings: [
            'ESI No',
            'IP number',
            'ESI IP number',
            'ESIC IP number',
            'ESI insurance number',
        ],
        type: IDENTIFIER,
        blankPattern: NO_NUMBER,
        example: '3100001234',
    },
    isPfMember: {
        label: 'PF member',
        headings: ['PF applicable', 'PF eligible', 'EPF applicable'],
        type: BOOLEAN,
        example: 'Yes (the default) or No',
    },
    isEpsMember: {
        label: 'EPS member',
        headings: ['EPS applicable', 'EPS eligible'],
        type: BOOLEAN,
        example: 'Yes (the default) or No',
    },
    isPfOnFullBasic: {
        label: 'PF on full basic',
        type: BOOLEAN,
        example: 'Yes or No (the default)',
    },
    voluntaryPfPct: {
        label: 'Voluntary PF %',
        headings: ['VPF %'],
        type: PERCENTAGE,
        example: '5',
    },
    hasDisability: {
        label: 'Disability',
        headings: ['Differently abled', 'Physically handicapped'],
        type: BOOLEAN,
        example: 'Yes or No (the default)',
    },
    isPtExempt: { label: 'PT exempt', type: BOOLEAN, example: 'Yes or No (the default)' },
};

/** What a row must give to add someone. A row for someone already there needs only their code. */
export const NEW_EMPLOYEE_FIELDS = ['name', 'department', 'joinDate', 'ctcAnnual', 'basicMonthly'];

export const EMPLOYEE_FIELDS = Object.fromEntries(
    Object.entries(PROFILE_FIELDS).map(([name, field]) => [
        name,
        { schema: employeeProfileSchema.shape[name], ...field },
    ]),
);
