import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { RowCard } from './Card.js';
import { Inline, Stack } from './Layout.js';

export function Skeleton({ rowCount = 5 }) {
    const fill = { backgroundColor: useTheme().palette.sunken };
    return (
        <View accessible role="progressbar" aria-label="Loading">
            <RowCard>
                {Array.from({ length: rowCount }, (_, index) => (
                    <Inline key={index} gap={SPACE.gap} style={styles.row}>
                        <View style={[styles.tile, fill]} />
                        <Stack fill gap={8}>
                            <View style={[styles.title, fill]} />
                            <View style={[styles.subtitle, fill]} />
                        </Stack>
                    </Inline>
                ))}
            </RowCard>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACE.card, paddingVertical: 12 },
    tile: { width: 42, height: 42, borderRadius: RADIUS.control },
    title: { width: '60%', height: 13, borderRadius: 6 },
    subtitle: { width: '40%', height: 10, borderRadius: 5 },
});
