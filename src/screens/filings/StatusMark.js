import { StyleSheet, View } from 'react-native';
import { Badge, Icon, useColor } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { describeStatus, STATUS_APPEARANCES } from './presentation.js';

const STATUS_ICONS = { overdue: 'exclamation-triangle', filed: 'check' };

/** Each status has its own shape, so that it does not depend on colour. */
export function StatusMark({ status, color = STATUS_APPEARANCES[status].tone }) {
    const ink = useColor(color);
    if (status === 'due') {
        return <View style={[styles.diamond, { backgroundColor: ink }]} />;
    }
    if (status === 'upcoming') {
        return <View style={[styles.ring, { borderColor: ink }]} />;
    }
    return <Icon name={STATUS_ICONS[status]} size={11} color={color} />;
}

export function FilingBadge({ filing, label }) {
    const today = useToday();
    if (filing.needsDueDate) {
        return <Badge tone="waiting" icon="question" label="Needs a due date" />;
    }
    return (
        <Badge
            tone={STATUS_APPEARANCES[filing.status].tone}
            leading={<StatusMark status={filing.status} />}
            label={label ?? describeStatus(filing, today)}
        />
    );
}

const styles = StyleSheet.create({
    diamond: {
        width: 8,
        height: 8,
        margin: 1.5,
        borderRadius: 1,
        transform: [{ rotate: '45deg' }],
    },
    ring: { width: 11, height: 11, borderRadius: 6, borderWidth: 2 },
});
