import { useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormContext } from '../../components/form/index.js';
import { RADIUS, useTheme } from '../../theme/index.js';

// Leaves the previous field in view above the focused one.
const SCROLL_MARGIN = 96;

/** Tints the field `name`, and scrolls to and focuses it when it is first laid out. */
export function FocusedField({ name, scrollRef, children }) {
    const form = useContext(FormContext);
    const { tones } = useTheme();
    const viewRef = useRef(null);
    const hasScrolledRef = useRef(false);

    function scrollToField() {
        if (hasScrolledRef.current) {
            return;
        }
        hasScrolledRef.current = true;
        viewRef.current.measureLayout(scrollRef.current.getInnerViewRef(), (_left, top) => {
            scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated: false });
            form.setFocus(name);
        });
    }

    return (
        <View
            ref={viewRef}
            onLayout={scrollToField}
            style={[styles.highlight, { backgroundColor: tones.brand.tint }]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    highlight: { margin: -8, padding: 8, borderRadius: RADIUS.card },
});
