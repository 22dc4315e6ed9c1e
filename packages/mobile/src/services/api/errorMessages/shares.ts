export const shareErrorMessages = {};
