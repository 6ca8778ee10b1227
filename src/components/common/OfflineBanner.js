import { toCompanyDate, toCompanyTime } from '@mohar/core/dates.js';
import { formatCount, formatInstant } from '@mohar/core/format.js';
import { StyleSheet } from 'react-native';
import { useDataAge } from '../../hooks/useDataAge.js';
import { useRefreshData } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { isUnsent } from '../../state/approval-queue.js';
import { useDecisions } from '../../state/approvals.js';
import { useIsOffline } from '../../state/connection.js';
import { MIN_TOUCH_SIZE, SPACE, useTheme } from '../../theme/index.js';
import { Icon, Inline, Stack, Text, Touchable } from '../ui/index.js';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function formatAge(minutes) {
    if (minutes >= MINUTES_PER_DAY) {
        return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
    }
    if (minutes >= MINUTES_PER_HOUR) {
        return formatCount(Math.floor(minutes / MINUTES_PER_HOUR), 'hour');
    }
    return minutes >= 1 ? `${minutes} min` : 'under 1 min';
}

function describeLastSync({ syncedAt }, today) {
    return `Last synced ${toCompanyDate(syncedAt) === today ? toCompanyTime(syncedAt) : formatInstant(syncedAt)}`;
}

function Banner() {
    const { palette } = useTheme();
    const refreshData = useRefreshData();
    const today = useToday();
    const dataAge = useDataAge();
    const queuedCount = useDecisions().filter(isUnsent).length;
    const details = [
        dataAge ? describeLastSync(dataAge, today) : 'Mohar can’t be reached',
        queuedCount > 0 && `${formatCount(queuedCount, 'decision')} queued`,
    ];
    return (
        <Inline
            role="status"
            gap={SPACE.gap}
            style={[styles.banner, { backgroundColor: palette.charcoal }]}
        >
            <Icon name="unlink" color="onDark" />
            <Stack fill gap={0}>
                <Text variant="label" color="onDark">
                    {dataAge ? `Offline · data is ${formatAge(dataAge.ageMinutes)} old` : 'Offline'}
                </Text>
                <Text variant="caption" color="onDarkMuted">
                    {details.filter(Boolean).join(' · ')}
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

export function OfflineBanner() {
    return useIsOffline() ? <Banner /> : null;
}

const styles = StyleSheet.create({
    banner: { paddingLeft: SPACE.page, paddingVertical: 4 },
    retry: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.page },
});
