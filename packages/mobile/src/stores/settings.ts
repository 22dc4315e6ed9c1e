// Preferences that stay on this phone.

import { z } from 'zod';
import type { KeyValueStorage } from '../services/device/storage';
import { loadPersistedStore } from '../services/persistedStore';

export const MIN_ALERT_DISTANCE_METERS = 100;
export const MAX_ALERT_DISTANCE_METERS = 1000;

// Each field falls back alone, so one invalid value does not reset the others.
const settingsSchema = z.object({
  alertDistanceMeters: z
    .number()
    .min(MIN_ALERT_DISTANCE_METERS)
    .max(MAX_ALERT_DISTANCE_METERS)
    .catch(300),
  isVibrationOn: z.boolean().catch(true),
  isVoiceOn: z.boolean().catch(true),
  isTrafficOn: z.boolean().catch(false),
  units: z.enum(['metric', 'imperial']).catch('metric'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function loadSettingsStore(storage: KeyValueStorage) {
  const defaultSettings = settingsSchema.parse({});
  return loadPersistedStore(
    storage,
    'settings',
    settingsSchema,
    defaultSettings
  );
}
