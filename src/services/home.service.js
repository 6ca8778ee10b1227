import { defineQuery } from './query.js';

// An area's summary keeps its money under a field named `amounts`. Neither that nor the committee's
// summary is stored offline.
export const queryHome = () =>
    defineQuery('/home', {}, { offline: { omittedFields: ['amounts', 'committee'] } });
