export const tourErrorMessages = {};
