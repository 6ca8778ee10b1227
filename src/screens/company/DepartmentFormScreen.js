import { STAFF_ROLES } from '@mohar/core/roles.js';
import { departmentSchema } from '@mohar/core/schemas/company.js';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    FormScreen,
    FormSection,
    RecordField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import {
    createDepartment,
    deleteDepartment,
    editDepartment,
    queryDepartment,
} from '../../services/company.service.js';

function DepartmentForm({ department }) {
    const form = useSchemaForm({
        schema: departmentSchema,
        defaultValues: { name: '', headUserId: null },
        record: department,
        onSubmit: (values, changedValues) =>
            department ? editDepartment(department, changedValues) : createDepartment(values),
    });
    const deletion = department && {
        title: `Delete ${department.name}?`,
        message: 'Only a department with no people can be deleted.',
        submitLabel: 'Delete department',
        successMessage: 'Department deleted',
        onConfirm: () => deleteDepartment(department),
    };
    return (
        <FormScreen
            form={form}
            title={department ? 'Department' : 'New department'}
            deletion={deletion}
            submitLabel="Save department"
            successMessage="Department saved"
        >
            <FormSection>
                <TextField name="name" label="Name" autoCapitalize="words" />
                <RecordField
                    name="headUserId"
                    kind="user"
                    filters={{ roles: STAFF_ROLES.join() }}
                    label="Head"
                    isOptional
                    hint="A head from this department decides its leave and claims."
                />
            </FormSection>
        </FormScreen>
    );
}

export function DepartmentFormScreen({ route }) {
    return (
        <FormRecordLoader id={route.params?.id} queryRecord={queryDepartment} title="Department">
            {(department) => <DepartmentForm department={department} />}
        </FormRecordLoader>
    );
}
