export const driverErrorMessages = {};
