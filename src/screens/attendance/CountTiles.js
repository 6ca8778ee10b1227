import { formatNumber } from '@mohar/core/format.js';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Text, Touchable } from '../../components/ui/index.js';
import { RADIUS, useTheme } from '../../theme/index.js';

/** Counts that filter a list. `tiles` is `[{ value, label, count, icon, tone }]`. */
export function CountTiles({ tiles, value, onChange }) {
    const { tones } = useTheme();
    return (
        <Inline role="radiogroup" aria-label="Show only" wrap>
            {tiles.map((tile) => {
                const isSelected = tile.value === value;
                const { ink, tint } = tones[tile.tone];
                const countText = tile.count === undefined ? '–' : formatNumber(tile.count);
                return (
                    <Touchable
                        key={tile.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={`${tile.label}: ${countText}`}
                        onPress={() => onChange(isSelected ? null : tile.value)}
                        style={[
                            styles.tile,
                            { backgroundColor: tint, borderColor: isSelected ? ink : tint },
                        ]}
                    >
                        <Inline gap={6}>
                            <Icon name={tile.icon} size={12} color={tile.tone} />
                            <Text variant="header" color={tile.tone}>
                                {countText}
                            </Text>
                        </Inline>
                        <Text variant="tag" color={tile.tone}>
                            {tile.label}
                        </Text>
                    </Touchable>
                );
            })}
        </Inline>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        minWidth: '22%',
        alignItems: 'center',
        padding: 6,
        borderWidth: 2,
        borderRadius: RADIUS.control,
    },
});
