import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function TimelineEvent({ event, isLast }) {
    const { palette, tones } = useTheme();
    const { title, subtitle, note, icon = 'check', tone = 'good', isCurrent, onPress } = event;
    const markerColor = isCurrent ? tones[tone].ink : tones[tone].tint;
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={styles.event}>
            <Stack gap={2} align="center">
                <View style={[styles.marker, { backgroundColor: markerColor }]}>
                    <Icon name={icon} size={11} color={isCurrent ? 'onInk' : tone} />
                </View>
                {isLast ? null : (
                    <View style={[styles.connector, { backgroundColor: palette.line }]} />
                )}
            </Stack>
            <Stack fill gap={2} style={[styles.text, !isLast && styles.spaced]}>
                <Inline wrap gap={4} justify="space-between">
                    <Text variant="label">{title}</Text>
                    {event.trailing}
                </Inline>
                {subtitle ? (
                    <Text variant="caption" color="muted">
                        {subtitle}
                    </Text>
                ) : null}
                {note ? <Text>{note}</Text> : null}
            </Stack>
            {onPress ? (
                <View style={styles.chevron}>
                    <Icon name="chevron-right" size={12} color="outline" />
                </View>
            ) : null}
        </Container>
    );
}

/** `events` is `[{ title, subtitle?, note?, icon?, tone?, isCurrent?, trailing?, onPress? }]`. */
export function Timeline({ events }) {
    return (
        <Stack gap={2}>
            {events.map((event, index) => (
                <TimelineEvent key={index} event={event} isLast={index === events.length - 1} />
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    event: { flexDirection: 'row', gap: SPACE.gap, minHeight: MIN_TOUCH_SIZE },
    marker: {
        width: 26,
        height: 26,
        borderRadius: 13,
        alignItems: 'center',
        justifyContent: 'center',
    },
    connector: { flex: 1, width: 2 },
    text: { paddingTop: 3 },
    spaced: { paddingBottom: SPACE.gap },
    chevron: { paddingTop: 16 },
});
