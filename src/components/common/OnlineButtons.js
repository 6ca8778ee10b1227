import { useState } from 'react';
import { useIsOffline } from '../../state/connection.js';
import { Button, ButtonRow } from '../ui/index.js';

/** A Button for an action that is never queued, so it is disabled while the phone is offline. */
export function OnlineButton({ disabled, ...button }) {
    const isOffline = useIsOffline();
    return <Button {...button} disabled={isOffline || disabled} />;
}

/**
 * A row of OnlineButtons. `actions` are Button props; falsy ones are skipped. An action with a
 * `Dialog` opens that component, which receives `onClose` and the other props given here.
 */
export function DialogButtons({ actions, ...dialogProps }) {
    const [openAction, setOpenAction] = useState(null);
    return (
        <>
            <ButtonRow>
                {actions.filter(Boolean).map(({ Dialog, ...button }) => (
                    <OnlineButton
                        key={button.label}
                        onPress={() => setOpenAction({ Dialog })}
                        {...button}
                    />
                ))}
            </ButtonRow>
            {openAction ? (
                <openAction.Dialog {...dialogProps} onClose={() => setOpenAction(null)} />
            ) : null}
        </>
    );
}
