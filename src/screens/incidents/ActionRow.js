import { formatShortDate } from '@mohar/core/format.js';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Row, Touchable } from '../../components/ui/index.js';
import { useServerAction } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { markAction } from '../../services/incidents.service.js';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../theme/index.js';

function DoneCheckbox({ action, disabled }) {
    const { palette, tones } = useTheme();
    const toggle = useServerAction(() => markAction(action, !action.done), {
        successMessage: action.done ? 'Action reopened' : 'Action done',
    });
    const surface = action.done
        ? { backgroundColor: tones.good.ink, borderColor: tones.good.ink }
        : { borderColor: palette.outline };
    return (
        <Touchable
            role="checkbox"
            aria-label={`Done: ${action.text}`}
            aria-checked={action.done}
            disabled={disabled || toggle.isBusy}
            onPress={toggle.run}
            style={styles.target}
        >
            <View style={[styles.box, surface]}>
                {action.done ? <Icon name="check" size={12} color="onInk" /> : null}
            </View>
        </Touchable>
    );
}

/** `detail` precedes the due date: the owner's name, or the incident's title. */
export function ActionRow({ action, detail, canEdit, onPress }) {
    const isOverdue = action.due < useToday() && !action.done;
    return (
        <Row
            title={action.text}
            subtitle={[detail, `Due ${formatShortDate(action.due)}`].filter(Boolean).join(' · ')}
            action={<DoneCheckbox action={action} disabled={!canEdit} />}
            onPress={onPress}
        >
            {isOverdue ? <Badge label="Overdue" tone="bad" icon="exclamation-circle" /> : null}
        </Row>
    );
}

const centered = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({
    target: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    box: { ...centered, width: 26, height: 26, borderWidth: 2, borderRadius: RADIUS.badge },
});
