export const hazardErrorMessages = {};
