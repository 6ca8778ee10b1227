import { StyleSheet } from 'react-native';
import { useRefreshData } from '../../hooks/useServerData.js';
import { useIsOffline } from '../../state/connection.js';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '../../theme/index.js';
import { Icon, Inline, Stack, Text, Touchable } from '../ui/index.js';

export function OfflineBanner() {
    const { palette } = useTheme();
    const refreshData = useRefreshData();
    if (!useIsOffline()) {
        return null;
    }
    return (
        <Inline
            role="status"
            gap={SPACE.gap}
            style={[styles.banner, { backgroundColor: palette.charcoal }]}
        >
            <Icon name="unlink" color="onDark" />
            <Stack fill gap={0}>
                <Text variant="label" color="onDark">
                    Offline
                </Text>
                <Text variant="caption" color="onDarkMuted">
                    Showing the last data that was loaded
                </Text>
            </Stack>
            <Touchable onPress={refreshData} style={styles.retry}>
                <Text variant="label" color="onDarkMuted">
                    Retry
                </Text>
            </Touchable>
        </Inline>
    );
}

const styles = StyleSheet.create({
    banner: { paddingLeft: SPACE.page, paddingVertical: 4 },
    retry: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.page },
});
