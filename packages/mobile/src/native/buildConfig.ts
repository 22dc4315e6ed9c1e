// The values that react-native-config compiles in from packages/mobile/.env.

import Config from 'react-native-config';

export interface BuildConfig {
  apiUrl: string;
  mapboxAccessToken: string | null;
}

export function readBuildConfig(): BuildConfig {
  const { API_URL: apiUrl = '', MAPBOX_ACCESS_TOKEN: token } = Config;
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http or https URL, got "${apiUrl}". ` +
        'Copy packages/mobile/.env.example to .env and rebuild the app.'
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    mapboxAccessToken: token || null,
  };
}
