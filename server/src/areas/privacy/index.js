export const privacyArea = {};
