import { isPaymentKind } from '@mohar/core/filings/kinds.js';
import { formatRupees, formatWeekdayDate } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
    Card,
    Fact,
    FactGrid,
    Icon,
    IconTile,
    Inline,
    Notice,
    Text,
    Touchable,
} from '../../components/ui/index.js';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../theme/index.js';
import { describeDifference, KIND_APPEARANCES } from './presentation.js';
import { FilingBadge } from './StatusMark.js';
import { useFilingActions } from './useFilingActions.js';

function listFacts({ kind, amount, dueDate, status, ownerName, isPeriodLocked }) {
    const amountLabel = isPeriodLocked || amount == null ? 'Amount' : 'So far';
    return [
        kind !== 'CUSTOM' && {
            label: isPaymentKind(kind) ? amountLabel : 'Tax to report',
            value: amount == null ? null : formatRupees(amount),
            emptyText: amount === null ? 'After lock' : 'Online only',
        },
        {
            label: 'Due date',
            value: dueDate ? formatWeekdayDate(dueDate) : null,
            emptyText: 'To confirm',
            color: status === 'overdue' ? 'bad' : undefined,
        },
        { label: 'Owner', value: ownerName },
    ].filter(Boolean);
}

function ReferenceStrip({ filing }) {
    const { palette } = useTheme();
    return (
        <Inline justify="space-between" style={[styles.strip, { backgroundColor: palette.page }]}>
            <Inline fill>
                <Icon name={filing.fileKey ? 'paperclip' : 'hashtag'} size={13} color="muted" />
                <Text color="muted">
                    <Text variant="label">{filing.reference}</Text>
                    {filing.fileKey ? ' · receipt attached' : ' · no receipt'}
                </Text>
            </Inline>
            <Icon name="chevron-right" size={12} color="outline" />
        </Inline>
    );
}

export function FilingCard({ filing }) {
    const navigation = useNavigation();
    const actions = useFilingActions(filing, { isCompact: true });
    const { icon, tone } = KIND_APPEARANCES[filing.kind];
    const isFiled = filing.status === 'filed';
    return (
        <Card role="group" aria-label={filing.title} gap={8} style={styles.card}>
            <Touchable
                onPress={() => navigation.navigate('Filing', { id: filing.id })}
                style={styles.summary}
            >
                <Inline wrap justify="space-between">
                    <Inline gap={10} style={styles.title}>
                        <IconTile icon={icon} tone={tone} size={32} />
                        <Text variant="row">{filing.title}</Text>
                    </Inline>
                    <FilingBadge filing={filing} />
                </Inline>
                <FactGrid columnCount={3}>
                    {listFacts(filing).map((fact) => (
                        <Fact key={fact.label} {...fact} />
                    ))}
                </FactGrid>
                {filing.difference ? (
                    <Notice tone="waiting" message={describeDifference(filing)} />
                ) : null}
                {isFiled ? <ReferenceStrip filing={filing} /> : null}
            </Touchable>
            {isFiled ? null : actions}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 12 },
    summary: { gap: 8 },
    title: { flexShrink: 1 },
    strip: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: RADIUS.control,
    },
});
