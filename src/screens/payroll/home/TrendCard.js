import {
    formatMonth,
    formatMonthName,
    formatRupees,
    formatShortMonth,
} from '@mohar/core/format.js';
import { useState } from 'react';
import {
    AmountRow,
    Card,
    Chip,
    ColumnChart,
    Divider,
    Heading,
    Inline,
    KeyFigure,
    ProgressBar,
    Stack,
} from '../../../components/ui/index.js';
import { formatPeople } from '../run-labels.js';

const CHART_MONTH_COUNT = 6;
const COMPACT_UNITS = [
    [10_000_000, 'Cr'],
    [100_000, 'L'],
    [1_000, 'K'],
];

/** 3_460_000 → '34.6L' */
function formatCompactNumber(value) {
    const [unitSize, unit] = COMPACT_UNITS.find(([size]) => value >= size) ?? [1, ''];
    return `${Number((value / unitSize).toPrecision(3))}${unit}`;
}

const MEASURES = [
    { field: 'cost', label: 'Cost', tone: 'brand', formatValue: formatRupees },
    { field: 'headcount', label: 'Headcount', tone: 'teal', formatValue: formatPeople },
];

function MonthChart({ months, measure: { field, label, tone, formatValue } }) {
    const [selectedMonth, setSelectedMonth] = useState(null);
    const selected =
        months.find(({ month }) => month === selectedMonth) ?? months[months.length - 1];
    const columns = months.map((entry) => ({
        key: entry.month,
        label: formatShortMonth(entry.month),
        value: entry[field],
        topLabel: formatCompactNumber(entry[field]),
        description: `${formatMonth(entry.month)}: ${formatValue(entry[field])}`,
    }));
    return (
        <>
            <KeyFigure
                label={`${label} in ${formatMonth(selected.month)}`}
                value={formatValue(selected[field])}
            />
            <ColumnChart
                label={`${label} by month`}
                columns={columns}
                selectedKey={selected.month}
                onSelect={setSelectedMonth}
                tone={tone}
            />
        </>
    );
}

function DepartmentBars({ departments, measure: { field, tone, formatValue } }) {
    const rankedDepartments = [...departments].sort(
        (first, second) => second[field] - first[field],
    );
    return rankedDepartments.map((department) => (
        <Stack key={department.id} gap={3}>
            <AmountRow label={department.name} value={formatValue(department[field])} />
            <ProgressBar
                value={department[field]}
                total={rankedDepartments[0][field]}
                tone={tone}
            />
        </Stack>
    ));
}

export function TrendCard({ home }) {
    const [measure, setMeasure] = useState(MEASURES[0]);
    const trend = home.payroll?.amounts?.trend;
    if (!trend?.months.length) {
        return null;
    }
    const months = trend.months.slice(-CHART_MONTH_COUNT);
    const measureChips = (
        <Inline role="radiogroup" aria-label="Measure" gap={6}>
            {MEASURES.map((option) => (
                <Chip
                    key={option.field}
                    label={option.label}
                    isSelected={option === measure}
                    onPress={() => setMeasure(option)}
                />
            ))}
        </Inline>
    );
    return (
        <Card title="Payroll trend" aside={measureChips} gap={10}>
            <MonthChart months={months} measure={measure} />
            <Divider />
            <Heading
                title="By department"
                aside={formatMonthName(months[months.length - 1].month)}
            />
            <DepartmentBars departments={trend.departments} measure={measure} />
        </Card>
    );
}
