import { useNavigation } from '@react-navigation/native';
import { OnlineButton } from '../../components/common/OnlineButtons.js';
import { ButtonRow } from '../../components/ui/index.js';
import { useCurrentUser } from '../../state/session.js';
import { KIND_APPEARANCES } from './presentation.js';

/** Returns the buttons for what the user can do next with `filing`, or null when there are none. */
export function useFilingActions(filing, { isCompact }) {
    const navigation = useNavigation();
    const canFile = useCurrentUser().role === 'hr' && filing.status !== 'filed';
    const { fileLabel } = KIND_APPEARANCES[filing.kind];
    const hasFile = Boolean(fileLabel) && filing.amount !== null;
    if (!canFile && !hasFile) {
        return null;
    }
    return (
        <ButtonRow>
            {hasFile ? (
                <OnlineButton
                    label={fileLabel}
                    icon="download"
                    variant="outlined"
                    isCompact={isCompact}
                    onPress={() => navigation.navigate('FilingFile', { id: filing.id })}
                />
            ) : null}
            {canFile ? (
                <OnlineButton
                    label="Mark as filed"
                    icon="check"
                    variant={isCompact && filing.status !== 'overdue' ? 'tinted' : 'filled'}
                    isCompact={isCompact}
                    onPress={() => navigation.navigate('FilingForm', { id: filing.id })}
                />
            ) : null}
        </ButtonRow>
    );
}
