import type { CoreServices } from './coreServices';
import type { Guidance } from './guidance';
import type { Trips } from './trips';
import type { Drive } from './drive';

export function startCarMirror(
  _core: CoreServices,
  _guidance: Guidance,
  _trips: Trips,
  _drive: Drive
): void {}
