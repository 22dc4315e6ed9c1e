// What every signed-in screen shows: the SOS button and the status banners.

import { createContext, type ReactElement } from 'react';

export interface SafetyChrome {
  onSosTap: () => void;
  onSosHold: () => void;
  /** Most urgent first, each with a key. */
  banners: ReactElement[];
}

/** Null while signed out. */
export const SafetyChromeContext = createContext<SafetyChrome | null>(null);
