import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayStackContext = createContext(null);

/** Hosts the dialogs and sheets of `children`, and hides `children` from screen readers under them. */
export function OverlayHost({ children }) {
    const [overlayIds, setOverlayIds] = useState([]);
    const overlayStack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
    return (
        <OverlayStackContext value={overlayStack}>
            <Portal.Host>
                <View
                    aria-hidden={overlayIds.length > 0}
                    collapsable={false}
                    style={styles.content}
                >
                    {children}
                </View>
            </Portal.Host>
        </OverlayStackContext>
    );
}

/** Keeps the calling overlay on its host's stack while it is mounted. */
export function useOverlayRegistration() {
    const { overlayIds, setOverlayIds } = useContext(OverlayStackContext);
    const overlayId = useId();
    useEffect(() => {
        setOverlayIds((ids) => [...ids, overlayId]);
        return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, [overlayId, setOverlayIds]);
    return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
