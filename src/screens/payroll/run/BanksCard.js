import { sumBy } from '@mohar/core/collections.js';
import { formatRupees } from '@mohar/core/format.js';
import { StyleSheet, View } from 'react-native';
import { Card, Inline, SegmentBar, Text, Touchable } from '../../../components/ui/index.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme/index.js';
import { formatPeople } from '../run-labels.js';
import { useOpenLines } from './useOpenLines.js';

const BANK_TONES = ['brand', 'info', 'teal', 'people', 'leave', 'cyan', 'neutral'];

function BankRow({ name, count, amount, tone, onPress }) {
    const { tones } = useTheme();
    const isLargeText = useIsLargeText();
    return (
        <Touchable onPress={onPress} style={[styles.row, isLargeText && styles.wrappedRow]}>
            <View style={[styles.dot, { backgroundColor: tones[tone].bar }]} />
            <Inline fill wrap gap={6} rowGap={0} justify="space-between">
                <Text>{name}</Text>
                <Text variant="caption" color="muted">
                    {formatPeople(count)}
                </Text>
            </Inline>
            <Text
                variant="label"
                align="right"
                isTabular
                style={isLargeText ? styles.wrappedAmount : styles.amount}
            >
                {formatRupees(amount)}
            </Text>
        </Touchable>
    );
}

/** Explains why the banks and the held pay do not add up to the month's net. */
function describeOtherMonths({ heldBefore, paidAhead }) {
    return [
        heldBefore > 0 && `Includes ${formatRupees(heldBefore)} held from earlier months.`,
        paidAhead > 0 && `Leaves out ${formatRupees(paidAhead)} already paid in final settlements.`,
    ]
        .filter(Boolean)
        .join(' ');
}

export function BanksCard({ run }) {
    const openLines = useOpenLines(run);
    const { totals, counts } = run;
    const groups = run.banks.map((bank, index) => ({
        ...bank,
        tone: bank.code === 'none' ? 'bad' : BANK_TONES[index % BANK_TONES.length],
        filters: { bank: bank.code },
    }));
    if (counts.held > 0) {
        groups.push({
            name: 'Held, not paid now',
            count: counts.held,
            amount: totals.heldBalance,
            tone: 'waiting',
            filters: { flag: 'held' },
        });
    }
    const footnote = describeOtherMonths(totals);
    return (
        <Card title="Totals by bank" aside={`${formatRupees(totals.payable)} to pay now`} gap={10}>
            <SegmentBar
                segments={groups.map(({ amount, tone }) => ({ value: amount, tone }))}
                total={sumBy(groups, ({ amount }) => amount)}
                height={8}
            />
            <View style={styles.rows}>
                {groups.map((group) => (
                    <BankRow
                        key={group.name}
                        {...group}
                        onPress={() => openLines(group.name, group.filters)}
                    />
                ))}
            </View>
            {footnote ? (
                <Text variant="caption" color="muted">
                    {footnote}
                </Text>
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    rows: { marginVertical: -8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
    dot: { width: 8, height: 8, borderRadius: 4 },
    amount: { minWidth: 86, flexShrink: 0 },
    wrappedRow: { flexWrap: 'wrap', rowGap: 0, paddingVertical: 8 },
    wrappedAmount: { width: '100%' },
});
