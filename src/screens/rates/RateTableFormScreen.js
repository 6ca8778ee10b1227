import {
    getFinancialYear,
    getFinancialYearRange,
    getMonthStart,
    shiftMonth,
    toMonth,
} from '@mohar/core/dates.js';
import { formatFullDate } from '@mohar/core/format.js';
import { createRateTableSchema } from '@mohar/core/schemas/rates.js';
import { RecordLoader } from '../../components/common/index.js';
import {
    ChipField,
    DateField,
    FormScreen,
    FormSection,
    MoneyField,
    NumberField,
    SelectField,
    TextField,
    useSchemaForm,
} from '../../components/form/index.js';
import { useToday } from '../../hooks/useToday.js';
import {
    createRateTable,
    deleteRateTable,
    editRateTable,
    queryRateTables,
} from '../../services/rates.service.js';
import { useIsOffline } from '../../state/connection.js';
import { RATE_SECTIONS } from './rate-fields.js';
import { findCurrentTable, getTableHeading } from './rate-tables.js';
import { SlabsField } from './SlabsField.js';

const FIELD_COMPONENTS = {
    money: MoneyField,
    number: NumberField,
    percent: (props) => <NumberField icon="percent" {...props} />,
    choice: SelectField,
    choices: (props) => <ChipField isMultiple {...props} />,
    slabs: SlabsField,
};

const BLANK_PARAMETERS = {
    pt: {
        basis: 'month',
        slabs: [
            { upTo: null, amount: 0, specialAmount: null },
            { upTo: null, amount: null, specialAmount: null },
        ],
    },
};

function ParameterField({ type, name, ...field }) {
    const Field = FIELD_COMPONENTS[type];
    return <Field name={`parameters.${name}`} {...field} />;
}

// The rules read an empty list of slabs for women, or of months, as "no tax", and null as "not used".
function clearEmptyLists({ femaleSlabs, collectionMonths, ...parameters }) {
    return {
        ...parameters,
        femaleSlabs: femaleSlabs?.length ? femaleSlabs : null,
        collectionMonths: collectionMonths?.length ? collectionMonths : null,
    };
}

/** A new table starts as a copy of the nearest of `tables`. A tax table is for the year after it. */
function createDraftTable({ kind, state, effectiveFrom, tables }, today) {
    const baseTable = effectiveFrom ? findCurrentTable(tables, effectiveFrom) : tables[0];
    const baseYear = kind === 'tax' && baseTable && getFinancialYear(baseTable.effectiveFrom);
    const firstMonth = baseYear
        ? shiftMonth(getFinancialYearRange(baseYear).lastMonth, 1)
        : toMonth(today);
    return {
        kind,
        state,
        effectiveFrom: effectiveFrom ?? getMonthStart(firstMonth),
        source: baseYear ? `Based on the table for ${baseYear}` : '',
        parameters: baseTable?.parameters ?? BLANK_PARAMETERS[kind],
    };
}

/** Corrects `table`, or adds one to `tables`. */
function RateTableForm({ kind, state = null, effectiveFrom, table, tables }) {
    const isOffline = useIsOffline();
    const today = useToday();
    const form = useSchemaForm({
        schema: createRateTableSchema(kind),
        record: table,
        defaultValues: createDraftTable({ kind, state, effectiveFrom, tables }, today),
        onSubmit({ parameters, ...details }) {
            const values = {
                ...details,
                parameters: kind === 'pt' ? clearEmptyLists(parameters) : parameters,
            };
            return table ? editRateTable(table, values) : createRateTable(values);
        },
    });
    const deletion = table && {
        title: 'Delete these rates?',
        message: `The table from ${formatFullDate(table.effectiveFrom)} goes, and any earlier one applies again.`,
        submitLabel: 'Delete rates',
        successMessage: 'Rates deleted',
        onConfirm: () => deleteRateTable(table),
    };
    return (
        <FormScreen
            form={form}
            {...getTableHeading({ kind, state })}
            deletion={deletion}
            isDeleteDisabled={isOffline}
            submitLabel="Save rates"
            isSubmitDisabled={isOffline}
            successMessage="Rates saved"
        >
            <FormSection>
                <DateField
                    name="effectiveFrom"
                    label="In force from"
                    hint="Locked runs keep the rates they were paid on."
                />
                <TextField name="source" label="Source" placeholder="The notification or act" />
            </FormSection>
            {RATE_SECTIONS[kind].map(({ title, fields }, index) => (
                <FormSection key={index} title={title}>
                    {fields.map((field) => (
                        <ParameterField key={field.name} {...field} />
                    ))}
                </FormSection>
            ))}
        </FormScreen>
    );
}

export function RateTableFormScreen({ route }) {
    const { id, ...params } = route.params;
    return (
        <RecordLoader
            query={queryRateTables({ kind: params.kind, state: params.state })}
            title="Rates"
        >
            {({ items }) => (
                <RateTableForm
                    {...params}
                    table={items.find((table) => table.id === id)}
                    tables={items}
                />
            )}
        </RecordLoader>
    );
}
