import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme/index.js';
import { Inline, RoundButton, Stack, Text } from '../ui/index.js';

// Each value is a palette key.
const HEADER_VARIANTS = {
    plain: { surface: 'card', edge: 'line', button: 'sunken', text: 'text', subtitle: 'muted' },
    hero: {
        surface: 'hero',
        edge: 'hero',
        button: 'heroRaised',
        text: 'onDark',
        subtitle: 'onDarkMuted',
    },
    confidential: {
        surface: 'charcoal',
        edge: 'charcoalRaised',
        button: 'charcoalRaised',
        text: 'onDark',
        subtitle: 'onDarkMuted',
    },
};

/**
 * `action` and `leadingAction` are RoundButton props; the leading one defaults to Back.
 * `children` continue the header's surface below the title, as a person's hero does.
 */
export function Header({
    title,
    titleIcon,
    subtitle,
    variant = 'plain',
    leadingAction,
    action,
    children,
}) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const { palette, dark } = useTheme();
    const colors = HEADER_VARIANTS[variant];
    const buttonColors = { surface: colors.button, color: colors.text };
    const backAction = { icon: 'arrow-left', label: 'Back', onPress: navigation.goBack };
    const surface = {
        paddingTop: insets.top,
        backgroundColor: palette[colors.surface],
        borderColor: palette[colors.edge],
    };
    return (
        <View style={[styles.header, surface]}>
            {isFocused ? (
                <StatusBar
                    barStyle={dark || variant !== 'plain' ? 'light-content' : 'dark-content'}
                />
            ) : null}
            <Inline style={styles.bar}>
                <RoundButton {...buttonColors} {...(leadingAction ?? backAction)} />
                <Stack fill gap={0}>
                    <Inline justify="center">
                        {titleIcon}
                        <Text
                            role="heading"
                            variant={titleIcon ? 'title' : 'header'}
                            color={colors.text}
                            align="center"
                            numberOfLines={4}
                        >
                            {title}
                        </Text>
                    </Inline>
                    {subtitle ? (
                        <Text
                            variant="caption"
                            color={colors.subtitle}
                            align="center"
                            numberOfLines={4}
                        >
                            {subtitle}
                        </Text>
                    ) : null}
                </Stack>
                {action ? (
                    <RoundButton {...buttonColors} {...action} />
                ) : (
                    <View style={styles.spacer} />
                )}
            </Inline>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { borderBottomWidth: 1 },
    bar: { minHeight: 68, paddingHorizontal: 15, paddingVertical: 6 },
    spacer: { width: MIN_TOUCH_SIZE },
});
