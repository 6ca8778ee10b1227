import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { SPACE } from '../../theme/index.js';
import { Avatar } from './Avatar.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

const MAX_TITLE_NAME_LENGTH = 24;

/** The header content of a person's page. `badge` wraps below a long name. `children` go last. */
export function PersonHero({ employee: { name, designation, code }, badge, children }) {
    const isLargeText = useIsLargeText();
    return (
        <Stack style={styles.hero}>
            <Inline gap={SPACE.gap}>
                {isLargeText ? null : <Avatar name={name} tone="brand" size={60} />}
                <Inline fill wrap gap={6} justify="space-between">
                    <Stack gap={0} style={styles.titles}>
                        <Text
                            variant={name.length > MAX_TITLE_NAME_LENGTH ? 'header' : 'title'}
                            color="onDark"
                            numberOfLines={3}
                        >
                            {name}
                        </Text>
                        <Text variant="caption" color="onDarkMuted" numberOfLines={2}>
                            {[designation, code].filter(Boolean).join(' · ')}
                        </Text>
                    </Stack>
                    {badge}
                </Inline>
            </Inline>
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create({
    hero: { paddingHorizontal: SPACE.page, paddingTop: 4, paddingBottom: SPACE.card },
    titles: { flexShrink: 1 },
});
