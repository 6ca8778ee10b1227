import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoilRoot, useRecoilValue } from 'recoil';
import { ToastHost } from './components/ui/index.js';
import { AreasContext } from './hooks/useAreas.js';
import { DeviceContext } from './hooks/useDevice.js';
import { areas } from './navigation/areas.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { appearanceState } from './state/appearance.js';
import { SessionProvider } from './state/SessionProvider.js';
import { darkTheme, lightTheme } from './theme/index.js';

function ThemeProvider({ children }) {
    const appearance = useRecoilValue(appearanceState);
    const systemScheme = useColorScheme();
    const scheme = appearance === 'system' ? systemScheme : appearance;
    return (
        <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>{children}</PaperProvider>
    );
}

/** `device` holds the phone's capabilities. `ref` receives the navigation container. */
export function App({ device, serverUrl, ref }) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <DeviceContext value={device}>
                    <AreasContext value={areas}>
                        <RecoilRoot>
                            <SessionProvider serverUrl={serverUrl}>
                                <ThemeProvider>
                                    <RootNavigator ref={ref} />
                                    <ToastHost />
                                </ThemeProvider>
                            </SessionProvider>
                        </RecoilRoot>
                    </AreasContext>
                </DeviceContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
