import { atom, useRecoilValue } from 'recoil';

export const isOfflineState = atom({ key: 'isOffline', default: false });

export function useIsOffline() {
    return useRecoilValue(isOfflineState);
}
