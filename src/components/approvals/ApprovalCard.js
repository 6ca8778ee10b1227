import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsReview } from '../../state/approval-queue.js';
import { findDecision, useDecisions } from '../../state/approvals.js';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme/index.js';
import { Badge, Card, Icon, Identity, Touchable } from '../ui/index.js';
import { DecisionButtons } from './DecisionButtons.js';
import { DecisionNotice, getDecisionBadge } from './DecisionNotice.js';
import { SwipeToDecide } from './SwipeToDecide.js';

const PENDING_BADGE = { label: 'Pending', tone: 'waiting' };

function CheckMark({ isSelected }) {
    const { palette, tones } = useTheme();
    const surface = isSelected
        ? { backgroundColor: tones.brand.ink, borderColor: tones.brand.ink }
        : { borderColor: palette.outline };
    return (
        <View style={[styles.checkMark, surface]}>
            {isSelected ? <Icon name="check" size={13} color="onInk" /> : null}
        </View>
    );
}

function CardHeader({ personName, subtitle, badge, onOpen, selection }) {
    const identity = { title: personName, subtitle, trailing: <Badge {...badge} /> };
    if (selection) {
        return <Identity {...identity} leading={<CheckMark isSelected={selection.isSelected} />} />;
    }
    const person = <Identity {...identity} personName={personName} />;
    return onOpen ? (
        <Touchable onPress={onOpen} style={styles.header}>
            {person}
        </Touchable>
    ) : (
        person
    );
}

/**
 * A request that is decided by swipe or by button, and that shows the state of its queued decision.
 * `children` are its facts. `notice` follows them until a decision is made. `changeText` says what
 * changed, for a conflict. `selection`, `{ isSelected, onToggle }`, turns the card into a checkbox.
 * Other props go to DecisionButtons.
 */
export function ApprovalCard({
    record,
    personName,
    subtitle,
    badge = PENDING_BADGE,
    canDecide,
    notice,
    changeText,
    onApprove,
    onReject,
    onOpen,
    selection,
    children,
    ...buttons
}) {
    const { tones } = useTheme();
    const decision = findDecision(useDecisions(), record);
    const shownBadge = decision ? getDecisionBadge(decision) : badge;
    const hasFailed = Boolean(decision) && needsReview(decision);
    const isDecidable = Boolean(canDecide) && !decision && !selection;
    const decisionNotice = decision ? (
        <DecisionNotice decision={decision} changeText={changeText} />
    ) : null;
    const isSwipingRef = useRef(false);

    // A swipe that starts on a control must not also press it.
    function ignoreWhileSwiping(onPress) {
        return () => {
            if (!isSwipingRef.current) {
                onPress();
            }
        };
    }

    return (
        <SwipeToDecide
            onSwipingChange={(isSwiping) => {
                isSwipingRef.current = isSwiping;
            }}
            isEnabled={isDecidable}
            onApprove={onApprove}
            onReject={onReject}
        >
            <Card
                role="group"
                aria-label={`${personName}’s request`}
                gap={8}
                style={[
                    styles.card,
                    hasFailed && { borderColor: tones[shownBadge.tone].bar },
                    selection?.isSelected && { borderColor: tones.brand.ink },
                ]}
            >
                <CardHeader
                    personName={personName}
                    subtitle={subtitle}
                    badge={shownBadge}
                    onOpen={onOpen ? ignoreWhileSwiping(onOpen) : undefined}
                    selection={selection}
                />
                {hasFailed ? decisionNotice : null}
                {children}
                {hasFailed ? null : (decisionNotice ?? notice)}
                {isDecidable || hasFailed ? (
                    <DecisionButtons
                        isCompact
                        decision={decision}
                        {...buttons}
                        onApprove={ignoreWhileSwiping(onApprove)}
                        onReject={ignoreWhileSwiping(onReject)}
                    />
                ) : null}
                {selection ? (
                    <Touchable
                        role="checkbox"
                        aria-label={`${personName}, ${subtitle}`}
                        aria-checked={selection.isSelected}
                        onPress={selection.onToggle}
                        style={StyleSheet.absoluteFill}
                    />
                ) : null}
            </Card>
        </SwipeToDecide>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 12 },
    checkMark: {
        width: 28,
        height: 28,
        margin: 7,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 14,
        borderWidth: 2,
    },
    header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
