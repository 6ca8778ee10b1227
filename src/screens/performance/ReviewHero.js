import { StyleSheet } from 'react-native';
import { Avatar, Badge, Inline, Stack, Text } from '../../components/ui/index.js';
import { SPACE } from '../../theme/index.js';
import { CYCLE_BADGES } from './labels.js';

// The hero does not scroll, so its text is bounded.
const TEXT_BOUNDS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

export function ReviewHero({ review: { employee, cycle } }) {
    return (
        <Inline gap={SPACE.gap} style={styles.hero}>
            <Avatar name={employee.name} tone="brand" size={56} />
            <Stack fill gap={0}>
                <Text variant="title" color="onDark" {...TEXT_BOUNDS}>
                    {employee.name}
                </Text>
                <Text variant="caption" color="onDarkMuted" {...TEXT_BOUNDS}>
                    {[employee.designation, employee.code].filter(Boolean).join(' · ')}
                </Text>
            </Stack>
            <Stack gap={4} align="flex-end" style={styles.cycle}>
                <Badge {...CYCLE_BADGES[cycle.status]} />
                <Text variant="caption" color="onDarkMuted" align="right" {...TEXT_BOUNDS}>
                    {cycle.name}
                </Text>
            </Stack>
        </Inline>
    );
}

const styles = StyleSheet.create({
    hero: { paddingHorizontal: SPACE.page, paddingTop: 4, paddingBottom: SPACE.page },
    cycle: { maxWidth: '35%' },
});
