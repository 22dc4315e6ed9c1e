// Supplies the injected native views to shared components.

import { createContext } from 'react';
import type { Device } from '../services/device/device';
import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<Device | null>(null);
DeviceContext.displayName = 'DeviceContext';

export function useDevice(): Device {
  return useRequiredContext(DeviceContext);
}
