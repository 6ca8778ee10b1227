import { createContext, useContext } from 'react';

export const AreasContext = createContext([]);

/** Returns the area declarations that navigation/areas.js lists. */
export function useAreas() {
    return useContext(AreasContext);
}
