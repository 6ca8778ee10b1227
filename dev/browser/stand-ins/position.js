import { phone } from './phone.js';

export const position = {
    readPosition: async () => (phone.permissions.location ? phone.position : null),
};
