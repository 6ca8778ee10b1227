import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the phone's capabilities, as the entry point handed them to <App>. */
export function useDevice() {
    return useContext(DeviceContext);
}
