import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Icon, Inline, Stack, Text, Touchable } from '../../components/ui/index.js';
import { SPACE } from '../../theme/index.js';
import { describeDay, getDayBadges } from './day-labels.js';

export function DayBadges({ day }) {
    return (
        <Inline wrap gap={4} style={styles.badges}>
            {getDayBadges(day).map((badge) => (
                <Badge key={badge.label} {...badge} />
            ))}
        </Inline>
    );
}

/** Unlike in a Row, the badges share the title's line, which leaves the full width to the times. */
export function DayRow({ day, title = day.employeeName }) {
    const navigation = useNavigation();
    return (
        <Touchable
            onPress={() => navigation.push('PunchDetail', { id: day.id })}
            style={styles.row}
        >
            {day.employeeName ? <Avatar name={day.employeeName} /> : null}
            <Stack fill gap={2}>
                <Inline wrap gap={4} justify="space-between">
                    <Text variant="row">{title}</Text>
                    <DayBadges day={day} />
                </Inline>
                <Text variant="caption" color="muted">
                    {describeDay(day)}
                </Text>
            </Stack>
            <Icon name="chevron-right" size={12} color="outline" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: SPACE.card,
        paddingVertical: 10,
    },
    badges: { flexShrink: 1 },
});
