import { pickFields } from '@mohar/core/collections.js';
import { NEW_EMPLOYEE_DEFAULTS } from '@mohar/core/employees.js';
import {
    employeeProfileSchema,
    newEmployeeSchema,
    SALARY_FIELDS,
    SECRET_IDENTIFIER_LABELS,
} from '@mohar/core/schemas/employees.js';
import { Fragment, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { RecordLoader } from '../../components/common/index.js';
import { FormScreen, FormSection, RadioField, useSchemaForm } from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import { queryCompany } from '../../services/company.service.js';
import { createEmployee, editEmployee, queryEmployee } from '../../services/employees.service.js';
import {
    EXEMPTION_FIELDS,
    IDENTIFIER_FIELDS,
    JOB_FIELDS,
    PERSONAL_FIELDS,
    PF_MEMBERSHIP_FIELD,
    PF_OPTION_FIELDS,
} from './employee-fields.js';
import { FocusedField } from './FocusedField.js';
import { MaskedIdentifier } from './IdentifiersCard.js';
import { SalaryFields, useSalaryForm } from './SalaryFields.js';
import { SalaryForm } from './SalaryFormScreen.js';

const STATUS_OPTIONS = [
    {
        value: 'active',
        label: 'Active',
        description: 'Paid from the join date. Can’t be deleted later.',
    },
    {
        value: 'draft',
        label: 'Draft',
        description: 'Left out of payroll until you make them active.',
    },
];

function renderPlainField({ Field, ...field }) {
    return <Field key={field.name} {...field} />;
}

/** `children` come after the job's section. */
function ProfileSections({ form, renderField = renderPlainField, children }) {
    const isPfMember = useWatch({ control: form.control, name: 'isPfMember' });
    const statutoryFields = [
        PF_MEMBERSHIP_FIELD,
        ...(isPfMember ? PF_OPTION_FIELDS : []),
        ...EXEMPTION_FIELDS,
    ];
    return (
        <>
            <FormSection title="Personal">{PERSONAL_FIELDS.map(renderField)}</FormSection>
            <FormSection title="Job">{JOB_FIELDS.map(renderField)}</FormSection>
            {children}
            <FormSection title="Bank and statutory IDs">
                {IDENTIFIER_FIELDS.map(renderField)}
            </FormSection>
            <FormSection title="PF, ESI and professional tax">
                {statutoryFields.map(renderField)}
            </FormSection>
        </>
    );
}

function NewEmployeeForm({ company }) {
    const today = useToday();
    const form = useSalaryForm({
        schema: newEmployeeSchema,
        defaultValues: { ...NEW_EMPLOYEE_DEFAULTS, state: company.state, joinDate: today },
        onSubmit: createEmployee,
    });
    return (
        <FormScreen
            form={form}
            title="New employee"
            submitLabel="Save employee"
            successMessage="Employee added"
        >
            <ProfileSections form={form}>
                <FormSection title="Salary">
                    <SalaryFields />
                </FormSection>
            </ProfileSections>
            <FormSection>
                <RadioField name="status" label="Save as" options={STATUS_OPTIONS} />
            </FormSection>
        </FormScreen>
    );
}

function EditEmployeeForm({ employee, focusField }) {
    const scrollRef = useRef(null);
    const [revealedValues, setRevealedValues] = useState({});
    const isMasked = (name) =>
        name in SECRET_IDENTIFIER_LABELS && Boolean(employee[name]) && !revealedValues[name];
    const editableNames = Object.keys(employeeProfileSchema.shape).filter(
        (name) => !isMasked(name),
    );
    const form = useSchemaForm({
        schema: employeeProfileSchema,
        record: { ...pickFields(employee, editableNames), ...revealedValues },
        // `state` is always sent: without it, the server would take a new office's state.
        onSubmit: ({ state }, changedValues) => editEmployee(employee, { ...changedValues, state }),
    });

    function renderField(field) {
        const { name } = field;
        const content = isMasked(name) ? (
            <MaskedIdentifier
                employee={employee}
                field={name}
                isForEditing
                onChange={(value) => setRevealedValues((values) => ({ ...values, [name]: value }))}
            />
        ) : (
            renderPlainField(revealedValues[name] ? { ...field, autoFocus: true } : field)
        );
        return name === focusField ? (
            <FocusedField key={name} name={name} scrollRef={scrollRef}>
                {content}
            </FocusedField>
        ) : (
            <Fragment key={name}>{content}</Fragment>
        );
    }

    return (
        <FormScreen
            form={form}
            scrollRef={scrollRef}
            title="Edit employee"
            subtitle={employee.name}
            submitLabel="Save employee"
            successMessage="Employee saved"
        >
            <ProfileSections form={form} renderField={renderField} />
        </FormScreen>
    );
}

export function EmployeeFormScreen({ route }) {
    const { id, focusField } = route.params ?? {};
    if (!id) {
        return (
            <RecordLoader query={queryCompany()} title="New employee">
                {(company) => <NewEmployeeForm company={company} />}
            </RecordLoader>
        );
    }
    return (
        <RecordLoader query={queryEmployee(id)} title="Edit employee">
            {(employee) =>
                SALARY_FIELDS.includes(focusField) ? (
                    <SalaryForm employee={employee} />
                ) : (
                    <EditEmployeeForm employee={employee} focusField={focusField} />
                )
            }
        </RecordLoader>
    );
}
