import { departmentSchema } from '@mohar/core/schemas/company.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormRecordLoader } from '../../components/common/index.js';
import {
    DecisionDialog,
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
    const navigation = useNavigation();
    const [isDeleting, setIsDeleting] = useState(false);
    const form = useSchemaForm({
        schema: departmentSchema,
        defaultValues: { name: '', headUserId: null },
        record: department,
        onSubmit: (values, changedValues) =>
            department ? editDepartment(department, changedValues) : createDepartment(values),
    });
    const deleteAction = { icon: 'trash-alt', label: 'Delete', onPress: () => setIsDeleting(true) };
    return (
        <FormScreen
            form={form}
            title={department ? 'Department' : 'New department'}
            action={department ? deleteAction : undefined}
            submitLabel="Save department"
            successMessage="Department saved"
        >
            <FormSection>
                <TextField name="name" label="Name" autoCapitalize="words" />
                <RecordField
                    name="headUserId"
                    kind="user"
                    label="Head"
                    isOptional
                    hint="A head from this department decides its leave and claims."
                />
            </FormSection>
            {isDeleting ? (
                <DecisionDialog
                    title={`Delete ${department.name}?`}
                    message="Only a department with no people can be deleted."
                    submitLabel="Delete department"
                    tone="bad"
                    successMessage="Department deleted"
                    onConfirm={() => deleteDepartment(department)}
                    onSaved={() => navigation.goBack()}
                    onClose={() => setIsDeleting(false)}
                />
            ) : null}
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
