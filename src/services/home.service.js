import { defineQuery } from './query.js';

// An area's summary keeps its money under a field named `amounts`, which is never stored offline.
export const queryHome = () =>
    defineQuery('/home', {}, { offline: { omittedFields: ['amounts'] } });
