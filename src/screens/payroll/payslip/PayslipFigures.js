import { formatRupees, formatSignedRupees } from '@mohar/core/format.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Inline, RowCard, Text, Touchable } from '../../../components/ui/index.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '../../../theme/index.js';
import { ExplanationSheet } from './ExplanationSheet.js';

function FigureRow({ label, value, isTotal, isSelected, onPress }) {
    const { tones } = useTheme();
    const isLargeText = useIsLargeText();
    const color = isSelected ? 'brand' : 'text';
    return (
        <Touchable
            accessibilityHint="Shows how this figure was worked out"
            onPress={onPress}
            style={[styles.row, isSelected && { backgroundColor: tones.brand.tint }]}
        >
            <Inline fill wrap justify="flex-end" rowGap={0}>
                <Text
                    variant={isTotal ? 'row' : 'body'}
                    color={color}
                    style={isLargeText ? styles.largeLabel : styles.label}
                >
                    {label}
                </Text>
                <Text variant={isTotal ? 'header' : 'label'} color={color} isTabular>
                    {value}
                </Text>
            </Inline>
            <Icon name="question-circle" size={14} color={isSelected ? 'brand' : 'outline'} />
        </Touchable>
    );
}

function listFigureGroups({ rows, gross, net, payable }) {
    const toRows = (group, formatAmount) =>
        group.map(({ key, label, amount }) => ({ key, label, value: formatAmount(amount) }));
    const toTotal = (key, label, amount) => ({
        key,
        label,
        value: formatRupees(amount),
        isTotal: true,
    });
    return [
        {
            title: 'Earnings',
            rows: [...toRows(rows.earnings, formatRupees), toTotal('gross', 'Gross pay', gross)],
        },
        {
            title: rows.additions.length > 0 ? 'Deductions and additions' : 'Deductions',
            rows: [
                ...toRows(rows.deductions, (amount) => formatSignedRupees(-amount)),
                ...toRows(rows.additions, formatSignedRupees),
                toTotal('net', 'Net pay', net),
            ],
        },
        rows.payment.length > 0 && {
            title: 'Payment',
            rows: [
                ...toRows(rows.payment, formatSignedRupees),
                toTotal('payable', 'To pay now', payable),
            ],
        },
        rows.employer.length > 0 && {
            title: 'Paid by the company',
            rows: toRows(rows.employer, formatRupees),
        },
    ].filter(Boolean);
}

/** A payslip's or a settlement's figures, each of which opens its explanation. */
export function PayslipFigures({ line }) {
    const [selectedKey, setSelectedKey] = useState(null);
    const explanation = line.explanations[selectedKey];
    return (
        <>
            {listFigureGroups(line).map(({ title, rows }) => (
                <RowCard key={title} title={title}>
                    {rows.map(({ key, ...row }) => (
                        <FigureRow
                            key={key}
                            {...row}
                            isSelected={key === selectedKey}
                            onPress={() => setSelectedKey(key)}
                        />
                    ))}
                </RowCard>
            ))}
            {explanation ? (
                <ExplanationSheet explanation={explanation} onClose={() => setSelectedKey(null)} />
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.gap,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACE.card,
        paddingVertical: 8,
    },
    label: { flexGrow: 1, flexBasis: 120 },
    largeLabel: { flexGrow: 1 },
});
