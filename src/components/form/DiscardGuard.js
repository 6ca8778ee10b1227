import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog.js';

/**
 * While `hasUnsavedWork`, it asks before the screen closes, unless `isSavedRef.current` is true.
 * Other props go to DiscardDialog.
 */
export function DiscardGuard({ hasUnsavedWork, isSavedRef, ...dialog }) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasUnsavedWork, ({ data }) => {
        if (isSavedRef?.current) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
        }
    });

    return blockedAction ? (
        <DiscardDialog
            {...dialog}
            onKeep={() => setBlockedAction(null)}
            onDiscard={() => navigation.dispatch(blockedAction)}
        />
    ) : null;
}
