import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

/** For a horizontal ScrollView whose selected item may be laid out beyond the window's edge. */
export function useSelectionScroll() {
    const scrollRef = useRef(null);
    const windowWidth = useWindowDimensions().width;

    function revealItem({ nativeEvent: { layout } }) {
        if (layout.x + layout.width > windowWidth) {
            const centeredOffset = layout.x - (windowWidth - layout.width) / 2;
            scrollRef.current?.scrollTo({ x: centeredOffset, animated: false });
        }
    }

    return { scrollRef, revealItem };
}
