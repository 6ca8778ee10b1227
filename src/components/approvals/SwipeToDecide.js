import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { RADIUS, useTheme } from '../../theme/index.js';
import { Icon, Text } from '../ui/index.js';

const PANEL_WIDTH = 96;
const SWIPE_THRESHOLD = 80;

function SwipePanel({ label, icon, tone, edgeStyle }) {
    const { tones } = useTheme();
    return (
        <View aria-hidden style={styles.panel}>
            <View style={[styles.fill, edgeStyle, { backgroundColor: tones[tone].ink }]} />
            <Icon name={icon} size={32} color="onInk" />
            <Text variant="tag" color="onInk" maxFontSizeMultiplier={1.3}>
                {label}
            </Text>
        </View>
    );
}

function renderApprovePanel() {
    return <SwipePanel label="Approve" icon="check-circle" tone="good" edgeStyle={styles.left} />;
}

function renderRejectPanel() {
    return <SwipePanel label="Reject" icon="times-circle" tone="bad" edgeStyle={styles.right} />;
}

/** Dragging `children` to the right approves, and to the left rejects. They then spring back. */
export function SwipeToDecide({ isEnabled, onApprove, onReject, onSwipingChange, children }) {
    // The library names the panel that opens, not the direction of the drag.
    function finishSwipe(panelSide) {
        if (panelSide === 'left') {
            onApprove();
        } else {
            onReject();
        }
    }

    return (
        <Swipeable
            enabled={isEnabled}
            leftThreshold={SWIPE_THRESHOLD}
            rightThreshold={SWIPE_THRESHOLD}
            overshootFriction={8}
            renderLeftActions={renderApprovePanel}
            renderRightActions={renderRejectPanel}
            onSwipeableOpenStartDrag={() => onSwipingChange(true)}
            onSwipeableClose={() => onSwipingChange(false)}
            onSwipeableWillOpen={finishSwipe}
            onSwipeableOpen={(_panelSide, swipeable) => swipeable.close()}
            containerStyle={styles.container}
        >
            {children}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    // The library clips its container, which would cut off the card's shadow.
    container: { paddingBottom: 6, marginBottom: -6 },
    panel: { width: PANEL_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 6 },
    fill: {
        position: 'absolute',
        // Inset by a point, so that its colour cannot fringe the corners of the card above it.
        top: 1,
        bottom: 7,
        width: PANEL_WIDTH * 2,
        borderRadius: RADIUS.card,
    },
    left: { left: 1 },
    right: { right: 1 },
});
