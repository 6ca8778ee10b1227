import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, useTheme } from '../../theme/index.js';
import { CountBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useSelectionScroll } from './useSelectionScroll.js';

/** `tabs` is `[{ value, label, count?, isCountAlert?, icon? }]`. They scroll when they do not fit. */
export function Tabs({ tabs, value, onChange }) {
    const { palette, tones } = useTheme();
    const { scrollRef, revealItem } = useSelectionScroll();
    return (
        <View style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.line }]}>
            <ScrollView
                ref={scrollRef}
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.content}
            >
                {tabs.map((tab) => {
                    const isSelected = tab.value === value;
                    const tone = isSelected ? 'brand' : 'neutral';
                    return (
                        <Touchable
                            key={tab.value}
                            role="tab"
                            aria-selected={isSelected}
                            onLayout={(event) => isSelected && revealItem(event)}
                            onPress={() => onChange(tab.value)}
                            style={[
                                styles.tab,
                                { borderColor: isSelected ? tones.brand.bar : palette.card },
                            ]}
                        >
                            <Text
                                variant="label"
                                color={tone}
                                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                            >
                                {tab.label}
                            </Text>
                            {tab.count ? (
                                <CountBadge
                                    count={tab.count}
                                    tone={tab.isCountAlert ? undefined : tone}
                                />
                            ) : null}
                            {tab.icon ? <Icon name={tab.icon} size={10} color={tone} /> : null}
                        </Touchable>
                    );
                })}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderBottomWidth: 1 },
    content: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: 46,
        paddingHorizontal: 6,
        borderBottomWidth: 2,
    },
});
