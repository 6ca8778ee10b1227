import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TEXT_VARIANTS } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Layout.js';
import { Text } from './Text.js';

/** `items` is `[{ text, icon?, tone? }]`. The default mark is a green tick. */
export function Checklist({ items }) {
    const { fontScale } = useWindowDimensions();
    const firstLine = { height: TEXT_VARIANTS.body.lineHeight * fontScale };
    return (
        <Stack gap={8}>
            {items.map(({ text, icon = 'check-circle', tone = 'good' }) => (
                <Inline key={text} align="flex-start">
                    <View style={[styles.mark, firstLine]}>
                        <Icon name={icon} size={14} color={tone} />
                    </View>
                    <Text>{text}</Text>
                </Inline>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    mark: { justifyContent: 'center' },
});
