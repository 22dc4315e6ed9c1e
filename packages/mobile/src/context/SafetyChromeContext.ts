// What every signed-in screen shows: the SOS button and the status banners.

import { createContext, type ReactNode } from 'react';

export interface SafetyChrome {
  onSosTap: () => void;
  onSosHold: () => void;
  banners: ReactNode;
}

/** Null while signed out. */
export const SafetyChromeContext = createContext<SafetyChrome | null>(null);
