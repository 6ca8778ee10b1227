import { useState } from 'react';
import { notifyFailure } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';

/** `locateDevice` sets `devicePoint`, or explains why it cannot. The point never leaves the phone. */
export function useDevicePosition() {
    const { position } = useDevice();
    const [devicePoint, setDevicePoint] = useState(null);
    const [isLocating, setIsLocating] = useState(false);

    async function locateDevice() {
        setIsLocating(true);
        try {
            const point = await position.readPosition();
            if (point) {
                setDevicePoint(point);
            } else {
                notifyFailure(
                    'Location is off for Mohar. Allow it in your phone’s settings to see your position.',
                );
            }
        } catch {
            notifyFailure('Your phone couldn’t find its position. Try again outdoors.');
        }
        setIsLocating(false);
    }

    return { devicePoint, locateDevice, isLocating };
}
