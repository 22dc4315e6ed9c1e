export const routeErrorMessages = {};
