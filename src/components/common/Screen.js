import { createContext, useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshData } from '../../hooks/useServerData.js';
import { MAX_COMPACT_FONT_SCALE, SPACE, useTheme } from '../../theme/index.js';
import { AddButton, MaxFontScaleContext, Stack } from '../ui/index.js';
import { FooterBar } from './FooterBar.js';
import { Header } from './Header.js';
import { OfflineBanner } from './OfflineBanner.js';

const ADD_BUTTON_CLEARANCE = 68;

// The space that scrolling content leaves at its end for the home bar and the add button.
const BottomClearanceContext = createContext(0);

/**
 * The frame of every screen. Its children are a ScrollBody, a PagedList or a QueryView.
 * `toolbar` is pinned under the header, such as Tabs. `footer` pins the main action.
 * `addAction` is `{ label, onPress }` for the round add button. Other props go to Header.
 */
export function Screen({ headerContent, toolbar, footer, addAction, children, ...header }) {
    const { palette } = useTheme();
    const insets = useSafeAreaInsets();
    const bodyInset = footer ? 0 : insets.bottom;
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, { backgroundColor: palette.page }]}
        >
            <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
                <Header {...header}>{headerContent}</Header>
                {toolbar}
                <OfflineBanner />
            </MaxFontScaleContext>
            <Stack fill gap={0}>
                <BottomClearanceContext value={bodyInset + (addAction ? ADD_BUTTON_CLEARANCE : 0)}>
                    {children}
                </BottomClearanceContext>
                {addAction ? (
                    <AddButton
                        {...addAction}
                        style={[styles.add, { bottom: SPACE.page + bodyInset }]}
                    />
                ) : null}
            </Stack>
            {footer ? <FooterBar>{footer}</FooterBar> : null}
        </KeyboardAvoidingView>
    );
}

/** The props that give a ScrollView or a FlatList the page's margins and pull-to-refresh. */
export function usePageScrollProps({ gap, isRefreshable }) {
    const bottomClearance = useContext(BottomClearanceContext);
    const refreshData = useRefreshData();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refreshPage() {
        setIsRefreshing(true);
        await refreshData();
        setIsRefreshing(false);
    }

    return {
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: {
            gap,
            padding: SPACE.page,
            paddingTop: SPACE.gap,
            paddingBottom: SPACE.page + bottomClearance,
        },
        refreshControl: isRefreshable ? (
            <RefreshControl refreshing={isRefreshing} onRefresh={refreshPage} />
        ) : undefined,
    };
}

export function ScrollBody({ gap = SPACE.gap, isRefreshable = true, ...props }) {
    return <ScrollView {...usePageScrollProps({ gap, isRefreshable })} {...props} />;
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    add: { position: 'absolute', right: SPACE.page },
});
