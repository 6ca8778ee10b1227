import { atom, useRecoilState } from 'recoil';
import { Button, ButtonRow, Card, Identity } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryPasskeys } from '../../services/account.service.js';
import { usePasskeyCreation } from './usePasskeyCreation.js';

/** True from a sign-in by code, on a phone that has passkeys, until the offer is declined. */
export const isPasskeyOfferedState = atom({ key: 'isPasskeyOffered', default: false });

export function PasskeyOffer() {
    const [isOffered, setIsOffered] = useRecoilState(isPasskeyOfferedState);
    const passkeys = useServerData(queryPasskeys(), { enabled: isOffered }).data?.items;
    const addButton = usePasskeyCreation();
    if (!isOffered || passkeys?.length !== 0) {
        return null;
    }
    return (
        <Card>
            <Identity
                icon="fingerprint"
                title="Skip the code next time"
                subtitle="Sign in with your face, fingerprint or screen lock."
            />
            <ButtonRow>
                <Button
                    label="Not now"
                    variant="outlined"
                    tone="neutral"
                    isCompact
                    onPress={() => setIsOffered(false)}
                />
                <Button {...addButton} variant="tinted" isCompact />
            </ButtonRow>
        </Card>
    );
}
