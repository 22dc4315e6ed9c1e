// Supplies the app's stores and services to hooks and screens.

import { createContext } from 'react';
import type { AppServices } from '../stores/createAppServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
