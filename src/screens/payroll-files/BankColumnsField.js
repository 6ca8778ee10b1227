import { BANK_COLUMN_LABELS } from '@mohar/core/filings/bank-file.js';
import { bankColumnSchema, MAX_BANK_COLUMN_COUNT } from '@mohar/core/schemas/payroll-files.js';
import { useState } from 'react';
import {
    FormDialog,
    SelectField,
    TextField,
    toOptions,
    useFormField,
    useSchemaForm,
} from '../../components/form/index.js';
import { Button, Inline, Notice, RoundButton, Row, RowCard } from '../../components/ui/index.js';

const NEW_COLUMN = { source: null, heading: '', text: '' };

function ColumnDialog({ column, onSave, onRemove, onClose }) {
    const form = useSchemaForm({
        schema: bankColumnSchema,
        defaultValues: { ...NEW_COLUMN, ...column },
        onSubmit: onSave,
    });
    return (
        <FormDialog
            form={form}
            title={column ? 'Column' : 'New column'}
            submitLabel="Keep column"
            onClose={onClose}
        >
            <SelectField name="source" label="Holds" options={toOptions(BANK_COLUMN_LABELS)} />
            {form.watch('source') === 'text' ? (
                <TextField
                    name="text"
                    label="Text"
                    isOptional
                    hint="The same on every row. Leave it empty for a blank column."
                />
            ) : null}
            <TextField name="heading" label="Heading" autoCorrect={false} />
            {column ? (
                <Button
                    label="Remove column"
                    icon="trash-alt"
                    variant="tinted"
                    tone="bad"
                    isCompact
                    onPress={onRemove}
                />
            ) : null}
        </FormDialog>
    );
}

function describeColumn({ source, text, heading }) {
    if (source === 'text') {
        return text ? `Always “${text}”` : 'Blank';
    }
    return BANK_COLUMN_LABELS[source] === heading ? undefined : BANK_COLUMN_LABELS[source];
}

export function BankColumnsField() {
    const { value: columns, onChange, error } = useFormField('columns');
    const [editedIndex, setEditedIndex] = useState(null);

    function replaceColumns(start, count, newColumns) {
        onChange([...columns.slice(0, start), ...newColumns, ...columns.slice(start + count)]);
    }

    const swapWithNext = (index) => replaceColumns(index, 2, [columns[index + 1], columns[index]]);

    function removeEditedColumn() {
        replaceColumns(editedIndex, 1, []);
        setEditedIndex(null);
    }

    return (
        <>
            <RowCard title="Columns, left to right" aside="Tap one to edit it">
                {columns.map((column, index) => (
                    <Row
                        key={index}
                        title={`${index + 1}. ${column.heading}`}
                        subtitle={describeColumn(column)}
                        onPress={() => setEditedIndex(index)}
                        action={
                            <Inline gap={4}>
                                <RoundButton
                                    icon="arrow-up"
                                    label={`Move ${column.heading} up`}
                                    disabled={index === 0}
                                    onPress={() => swapWithNext(index - 1)}
                                />
                                <RoundButton
                                    icon="arrow-down"
                                    label={`Move ${column.heading} down`}
                                    disabled={index === columns.length - 1}
                                    onPress={() => swapWithNext(index)}
                                />
                            </Inline>
                        }
                    />
                ))}
                <Button
                    label="Add a column"
                    icon="plus"
                    variant="text"
                    disabled={columns.length >= MAX_BANK_COLUMN_COUNT}
                    onPress={() => setEditedIndex(columns.length)}
                />
            </RowCard>
            {error ? <Notice tone="bad" message={error} /> : null}
            {editedIndex === null ? null : (
                <ColumnDialog
                    column={columns[editedIndex]}
                    onSave={(column) => replaceColumns(editedIndex, 1, [column])}
                    onRemove={removeEditedColumn}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </>
    );
}
