import { createStore } from 'zustand/vanilla';
import type { WarningTarget } from '../domain/hazardWarningsIndex';
import type { CoreServices } from './coreServices';
import type { Tracking } from './tracking';
import type { Guidance } from './guidance';
import type { Trips } from './trips';

export type Drive = Awaited<ReturnType<typeof loadDrive>>;

export interface DriveWarning extends WarningTarget {
  title: string;
  distanceMeters: number;
}

export async function loadDrive(
  _core: CoreServices,
  _tracking: Tracking,
  _guidance: Guidance,
  _trips: Trips
) {
  const store = createStore<{ warning: DriveWarning | null }>(() => ({
    warning: null,
  }));
  return { store };
}
