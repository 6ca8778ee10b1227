import { useNavigation } from '@react-navigation/native';
import { DialogButtons } from '../../components/common/index.js';
import { useCurrentUser } from '../../state/session.js';
import { DueDateDialog } from './DueDateDialog.js';
import { KIND_APPEARANCES } from './presentation.js';

/** Returns the buttons for what the user can do next with `filing`, or null when there are none. */
export function useFilingActions(filing, { isCompact }) {
    const navigation = useNavigation();
    const canFile = useCurrentUser().role === 'hr' && filing.status !== 'filed';
    const { fileLabel } = KIND_APPEARANCES[filing.kind];
    const fileAction = {
        label: fileLabel,
        icon: 'download',
        variant: 'outlined',
        onPress: () => navigation.navigate('FilingFile', { id: filing.id }),
    };
    const markAction = {
        label: 'Mark as filed',
        icon: 'check',
        variant: isCompact && filing.status !== 'overdue' ? 'tinted' : 'filled',
        onPress: () => navigation.navigate('FilingForm', { id: filing.id }),
    };
    const dateAction = { label: 'Set due date', icon: 'calendar-day', Dialog: DueDateDialog };
    const actions = [
        fileLabel && filing.amount !== null && fileAction,
        canFile && (isCompact && filing.needsDueDate ? dateAction : markAction),
    ].filter(Boolean);
    return actions.length > 0 ? (
        <DialogButtons
            filing={filing}
            actions={actions.map((action) => ({ ...action, isCompact }))}
        />
    ) : null;
}
