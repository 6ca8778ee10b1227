import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACE, useTheme } from '../../theme/index.js';
import { RoundButton } from './Button.js';
import { Inline, Stack } from './Layout.js';
import { useOverlayRegistration } from './OverlayHost.js';
import { Row } from './Row.js';
import { MaxFontScaleContext, Text } from './Text.js';

// An overlay is open while it is mounted, so its state starts afresh each time.
function Overlay({ title, onClose, layoutStyle, panelStyle, children }) {
    const { palette } = useTheme();
    const { isCovered } = useOverlayRegistration();
    const surface = { backgroundColor: palette.card, borderColor: palette.cardEdge };
    // KeyboardAvoidingView does not react to a keyboard that was open before it mounted.
    useEffect(() => {
        Keyboard.dismiss();
    }, []);
    return (
        <Portal>
            <KeyboardAvoidingView
                aria-hidden={isCovered}
                behavior="padding"
                style={StyleSheet.absoluteFill}
            >
                <Stack fill>
                    <Modal
                        visible
                        onDismiss={onClose}
                        overlayAccessibilityLabel="Dismiss"
                        style={layoutStyle}
                        contentContainerStyle={styles.bounds}
                    >
                        <View
                            role="dialog"
                            aria-label={title}
                            style={[styles.panel, surface, panelStyle]}
                        >
                            {children}
                        </View>
                    </Modal>
                </Stack>
            </KeyboardAvoidingView>
        </Portal>
    );
}

function OverlayFooter({ children }) {
    return (
        <Stack gap={8} style={styles.footer}>
            <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
        </Stack>
    );
}

/** A centred dialog. `footer` holds its buttons, and stays in view while the rest scrolls. */
export function Dialog({ title, message, onClose, footer, children }) {
    return (
        <Overlay title={title} onClose={onClose} panelStyle={styles.dialog}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={styles.dialogContent}
            >
                <Stack gap={4}>
                    <Text role="heading" variant="title">
                        {title}
                    </Text>
                    {message ? <Text color="muted">{message}</Text> : null}
                </Stack>
                {children}
            </ScrollView>
            <OverlayFooter>{footer}</OverlayFooter>
        </Overlay>
    );
}

/** A bottom sheet. With `hasOwnScroll`, the children bring their own list or scroll view. */
export function Sheet({ title, subtitle, onClose, footer, hasOwnScroll, children }) {
    const insets = useSafeAreaInsets();
    return (
        <Overlay
            title={title}
            onClose={onClose}
            layoutStyle={styles.sheetLayout}
            panelStyle={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
            <Inline style={styles.sheetHeader}>
                <Stack fill gap={2}>
                    <Text role="heading" variant="header">
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="caption" color="muted">
                            {subtitle}
                        </Text>
                    ) : null}
                </Stack>
                <RoundButton icon="times" label="Close" onPress={onClose} />
            </Inline>
            {hasOwnScroll ? (
                children
            ) : (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={styles.scroll}
                    contentContainerStyle={styles.sheetContent}
                >
                    {children}
                </ScrollView>
            )}
            {footer ? <OverlayFooter>{footer}</OverlayFooter> : null}
        </Overlay>
    );
}

/** A sheet of actions. `items` are Row props; falsy items are skipped. Choosing one closes the sheet. */
export function MenuSheet({ items, onClose, ...sheet }) {
    function chooseItem(item) {
        onClose();
        item.onPress();
    }
    return (
        <Sheet onClose={onClose} {...sheet}>
            <View style={styles.menu}>
                {items.filter(Boolean).map((item) => (
                    <Row key={item.title} {...item} onPress={() => chooseItem(item)} />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    bounds: { maxHeight: '94%', shadowOpacity: 0 },
    panel: { flexShrink: 1, borderWidth: 1, overflow: 'hidden' },
    scroll: { flexGrow: 0 },
    dialog: { marginHorizontal: SPACE.page, borderRadius: 20 },
    dialogContent: {
        gap: SPACE.card,
        paddingHorizontal: SPACE.page,
        paddingTop: 20,
        paddingBottom: 8,
    },
    footer: { padding: SPACE.page, paddingTop: 8 },
    sheetLayout: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: {
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        borderBottomWidth: 0,
    },
    sheetHeader: { padding: SPACE.page, paddingBottom: SPACE.gap },
    sheetContent: { gap: SPACE.gap, paddingHorizontal: SPACE.page, paddingBottom: SPACE.page },
    menu: { marginHorizontal: -SPACE.card },
});
