import { leaveRequestSchema } from '@mohar/core/schemas/leave.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RecordLoader } from '../../components/common/index.js';
import {
    DateField,
    FormScreen,
    FormSection,
    RecordField,
    SelectField,
    SwitchField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Card, Notice } from '../../components/ui/index.js';
import { usePagedList, useServerData } from '../../hooks/useServerData.js';
import {
    createLeaveRequest,
    editLeaveRequest,
    queryLeavePreview,
    queryLeaveRequest,
    queryLeaveTypes,
} from '../../services/leave.service.js';
import { AlsoAwayNotice, HolidaysNotice, RequestFacts } from './RequestFacts.js';

function RequestPreview({ values }) {
    const { data: request, error } = useServerData(queryLeavePreview(values));
    if (error?.status === 422) {
        return <Notice tone="waiting" message={error.message} />;
    }
    return request ? (
        <Card isSunken>
            <RequestFacts request={request} />
            <HolidaysNotice holidays={request.holidays} />
            {request.alsoAway.length > 0 ? <AlsoAwayNotice request={request} /> : null}
        </Card>
    ) : null;
}

function LeaveTypeField() {
    const navigation = useNavigation();
    const leaveTypes = usePagedList(queryLeaveTypes());
    const options = leaveTypes.items.map(({ id, name, paid }) => ({
        value: id,
        label: name,
        description: paid ? undefined : 'Unpaid',
    }));
    return (
        <>
            <SelectField name="leaveTypeId" label="Leave type" options={options} />
            {leaveTypes.data && options.length === 0 ? (
                <Notice
                    message="There are no leave types yet."
                    action={{
                        label: 'Add one',
                        onPress: () => navigation.navigate('LeaveTypeForm'),
                    }}
                />
            ) : null}
        </>
    );
}

function LeaveRequestForm({ request, initialValues }) {
    const navigation = useNavigation();
    const form = useSchemaForm({
        schema: leaveRequestSchema,
        defaultValues: { halfDay: false, note: '', ...initialValues },
        record: request,
        onSubmit: (values, changedValues) =>
            request ? editLeaveRequest(request, changedValues) : createLeaveRequest(values),
    });
    const { setValue } = form;
    const { employeeId, leaveTypeId, from, to, halfDay } = form.watch();

    useEffect(() => {
        if (from && to !== from && (!to || to < from || halfDay)) {
            setValue('to', from, { shouldDirty: true, shouldValidate: true });
        }
    }, [from, halfDay, setValue, to]);

    return (
        <FormScreen
            form={form}
            title={request ? 'Change request' : 'Enter leave'}
            subtitle={request ? request.employeeName : 'On an employee’s behalf'}
            submitLabel="Save request"
            successMessage="Request saved"
            onSaved={request ? undefined : ({ id }) => navigation.replace('LeaveRequest', { id })}
        >
            <FormSection>
                {request ? null : (
                    <RecordField name="employeeId" kind="employee" label="Employee" />
                )}
                <LeaveTypeField />
                <DateField name="from" label={halfDay ? 'Date' : 'First day'} />
                {halfDay ? null : <DateField name="to" label="Last day" minDate={from} />}
                <SwitchField name="halfDay" label="Half day" />
                {employeeId && leaveTypeId && from && to >= from ? (
                    <RequestPreview
                        values={{ id: request?.id, employeeId, leaveTypeId, from, to, halfDay }}
                    />
                ) : null}
                <TextField name="note" label="Note" isOptional multiline />
            </FormSection>
        </FormScreen>
    );
}

export function LeaveRequestFormScreen({ route }) {
    const { id, ...initialValues } = route.params ?? {};
    if (!id) {
        return <LeaveRequestForm initialValues={initialValues} />;
    }
    return (
        <RecordLoader query={queryLeaveRequest(id)} title="Change request">
            {(request) => <LeaveRequestForm request={request} />}
        </RecordLoader>
    );
}
