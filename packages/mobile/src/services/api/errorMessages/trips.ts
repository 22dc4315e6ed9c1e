export const tripErrorMessages = {};
