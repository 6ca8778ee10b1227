import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.35;

/** Whether the phone's text is so large that columns must stack and decoration must give way. */
export function useIsLargeText() {
    return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
