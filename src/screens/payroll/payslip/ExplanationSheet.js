import { formatRupees } from '@mohar/core/format.js';
import { StyleSheet, View } from 'react-native';
import { AmountRow, Inline, Sheet, Stack, Text } from '../../../components/ui/index.js';
import { RADIUS, SPACE, useTheme } from '../../../theme/index.js';

function ExplanationStep({ step: { rows, total }, number }) {
    const { tones } = useTheme();
    return (
        <Inline align="flex-start" gap={10}>
            {number ? (
                <View style={[styles.number, { backgroundColor: tones.brand.tint }]}>
                    <Text variant="tag" color="brand" allowFontScaling={false}>
                        {number}
                    </Text>
                </View>
            ) : null}
            <Stack fill gap={5}>
                {rows.map(({ label, amount }, index) => (
                    <AmountRow
                        key={index}
                        label={<Text color="muted">{label}</Text>}
                        value={amount == null ? null : formatRupees(amount)}
                    />
                ))}
                {total ? (
                    <AmountRow label={total.label} value={formatRupees(total.amount)} isTotal />
                ) : null}
            </Stack>
        </Inline>
    );
}

export function ExplanationSteps({ steps }) {
    return steps.map((step, index) => (
        <ExplanationStep key={index} step={step} number={steps.length > 1 ? index + 1 : null} />
    ));
}

export function ExplanationSheet({ explanation, onClose }) {
    const { tones } = useTheme();
    const { title, subtitle, steps, result, source } = explanation;
    return (
        <Sheet
            title="Why this figure"
            subtitle={subtitle ? `${title} · ${subtitle}` : title}
            onClose={onClose}
            footer={
                <Inline
                    wrap
                    justify="space-between"
                    style={[styles.result, { backgroundColor: tones.brand.tint }]}
                >
                    <Text variant="row" color="brand" style={styles.resultLabel}>
                        {result.label}
                    </Text>
                    <Text variant="title" color="brand">
                        = {formatRupees(result.amount)}
                    </Text>
                </Inline>
            }
        >
            <ExplanationSteps steps={steps} />
            {source ? (
                <Text variant="caption" color="muted">
                    {source}
                </Text>
            ) : null}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    number: {
        width: 20,
        height: 20,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
    },
    result: { padding: SPACE.gap, borderRadius: RADIUS.control },
    resultLabel: { flexGrow: 1, flexBasis: 120 },
});
