import { formatNumber, formatRupees } from '@mohar/core/format.js';
import { get as getByPath } from 'react-hook-form';
import { AmountRow, Card, Text } from '../../components/ui/index.js';
import { MONTH_OPTIONS, RATE_SECTIONS } from './rate-fields.js';

function formatChoices(values, { options }) {
    const chosenOptions = options.filter((option) => values.includes(option.value));
    return chosenOptions.map((option) => option.label).join(', ');
}

const FORMATTERS = {
    money: formatRupees,
    number: formatNumber,
    percent: (value) => `${formatNumber(value)}%`,
    choice: (value, field) => formatChoices([value], field),
    choices: formatChoices,
};

function describeSlabRange({ upTo, above }, previousSlab) {
    if (upTo != null) {
        return `Up to ${formatRupees(upTo)}`;
    }
    const lowerBound = above ?? previousSlab?.upTo;
    return lowerBound == null ? 'Any amount' : `Above ${formatRupees(lowerBound)}`;
}

function describeSlabTax({ ratePct, amount, specialAmount }, specialMonth) {
    if (ratePct != null) {
        return FORMATTERS.percent(ratePct);
    }
    const monthLabel = formatChoices([specialMonth], { options: MONTH_OPTIONS });
    return monthLabel && specialAmount != null
        ? `${formatRupees(amount)} (${formatRupees(specialAmount)} in ${monthLabel})`
        : formatRupees(amount);
}

function Parameter({ field, parameters }) {
    const value = getByPath(parameters, field.name);
    if (value == null || value.length === 0) {
        return null;
    }
    if (field.type !== 'slabs') {
        return <AmountRow label={field.label} value={FORMATTERS[field.type](value, field)} />;
    }
    return (
        <Card isSunken gap={6}>
            <Text variant="tag" color="muted">
                {field.label}
            </Text>
            {value.map((slab, index) => (
                <AmountRow
                    key={index}
                    label={describeSlabRange(slab, value[index - 1])}
                    value={describeSlabTax(slab, parameters.specialMonth)}
                />
            ))}
        </Card>
    );
}

export function RateParameters({ table }) {
    return RATE_SECTIONS[table.kind].map(({ title, fields }, index) => (
        <Card key={index} title={title}>
            {fields.map((field) => (
                <Parameter key={field.name} field={field} parameters={table.parameters} />
            ))}
        </Card>
    ));
}
