export const contactErrorMessages = {};
