import { zodResolver } from '@hookform/resolvers/zod';
import { pickFields } from '@mohar/core/collections.js';
import { createContext, useContext, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRefreshData } from '../../hooks/useServerData.js';

export const FormContext = createContext(null);

/** Flattens react-hook-form's nested errors to `[[fieldPath, message]]`. */
function listErrorMessages(errors, parentPath = []) {
    return Object.entries(errors).flatMap(([key, error]) => {
        const path = key === 'root' ? parentPath : [...parentPath, key];
        return typeof error?.message === 'string'
            ? [[path.join('.'), error.message]]
            : listErrorMessages(error ?? {}, path);
    });
}

/**
 * react-hook-form on one of core's schemas, for FormScreen and FormDialog.
 * `onSubmit(values, changedValues)` calls the server; a PATCH sends only `changedValues`.
 * An edit form gives `record`: when a newer one arrives, the untouched fields follow it.
 * The server's field errors appear beside their fields, and every typed value is kept.
 */
export function useSchemaForm({ schema, defaultValues, record, onSubmit }) {
    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: record ?? defaultValues,
        values: record,
        resetOptions: { keepDirtyValues: true, keepErrors: true },
    });
    const refreshData = useRefreshData();
    const [mountedFields] = useState(() => new Set());
    // A message by field name. A field that is busy, such as an upload, blocks submission.
    const [busyFields] = useState(() => new Map());
    const [failure, setFailure] = useState(null);
    const { dirtyFields, errors, isSubmitting } = form.formState;

    function getFormError() {
        const messages = listErrorMessages(errors);
        const withoutField = messages.find(([name]) => !mountedFields.has(name));
        if (withoutField) {
            return withoutField[1];
        }
        return messages.length > 0 ? 'Check the fields marked in red' : failure?.message;
    }

    function reportFailure(error) {
        const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) =>
            mountedFields.has(name),
        );
        fieldErrors.forEach(([name, message], index) =>
            form.setError(name, { message }, { shouldFocus: index === 0 }),
        );
        setFailure(fieldErrors.length > 0 ? null : error);
    }

    /** Validates, submits and then calls `onSaved(result)`. */
    function submitForm(onSaved) {
        setFailure(null);
        if (busyFields.size > 0) {
            return reportFailure({ fields: Object.fromEntries(busyFields) });
        }
        return form.handleSubmit(async (values) => {
            try {
                onSaved(await onSubmit(values, pickFields(values, Object.keys(dirtyFields))));
            } catch (error) {
                reportFailure(error);
            }
            refreshData();
        })();
    }

    return {
        ...form,
        mountedFields,
        busyFields,
        submitForm,
        isSubmitting,
        failure,
        formError: getFormError(),
        hasChanges: Object.keys(dirtyFields).length > 0,
    };
}

/** Connects a field component to the enclosing form. */
export function useFormField(name) {
    const { control, mountedFields } = useContext(FormContext);
    const { field, fieldState } = useController({ name, control });
    useEffect(() => {
        mountedFields.add(name);
        return () => {
            mountedFields.delete(name);
        };
    }, [mountedFields, name]);
    const [firstError] = listErrorMessages({ [name]: fieldState.error });
    return {
        value: field.value,
        onChange: field.onChange,
        inputRef: field.ref,
        error: firstError?.[1],
    };
}
