import type { CoreServices } from './coreServices';

export function startWatchAlerts(_core: CoreServices): void {}
