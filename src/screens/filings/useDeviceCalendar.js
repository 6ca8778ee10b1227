import { useRef, useState } from 'react';
import {
    Button,
    ButtonRow,
    Dialog,
    notifyFailure,
    notifySuccess,
} from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useCurrentUser } from '../../state/session.js';
import { addCalendarEvent } from './calendar-events.js';

/** `addEvent({ key, title, date })` adds an all-day event. Render `deniedDialog`, which explains a refusal. */
export function useDeviceCalendar() {
    const device = useDevice();
    const { companyName } = useCurrentUser();
    const [isDenied, setIsDenied] = useState(false);
    // A second tap before the first event is saved would not find it, and would add another.
    const isAddingRef = useRef(false);
    const outcomeHandlers = {
        added: () => notifySuccess('Added to your calendar'),
        exists: () => notifySuccess('Already in your calendar'),
        denied: () => setIsDenied(true),
        noCalendar: () =>
            notifyFailure('This phone has no calendar to add to. Set one up in its calendar app.'),
    };

    async function addEvent(event) {
        if (isAddingRef.current) {
            return;
        }
        isAddingRef.current = true;
        try {
            outcomeHandlers[
                await addCalendarEvent(device, { ...event, notes: `${companyName}, from Mohar` })
            ]();
        } catch {
            notifyFailure('Your calendar didn’t take the event. Try again.');
        } finally {
            isAddingRef.current = false;
        }
    }

    function openSettings() {
        setIsDenied(false);
        device.openAppSettings();
    }

    const deniedDialog = isDenied ? (
        <Dialog
            title="Calendar access is off"
            message="Mohar needs it only to add the deadlines that you choose. Without it they still show here, and their owners still get reminders."
            onClose={() => setIsDenied(false)}
            footer={
                <ButtonRow>
                    <Button
                        label="Not now"
                        variant="outlined"
                        tone="neutral"
                        onPress={() => setIsDenied(false)}
                    />
                    <Button label="Open settings" onPress={openSettings} />
                </ButtonRow>
            }
        />
    ) : null;
    return { addEvent, deniedDialog };
}
