import Config from 'react-native-config';
import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

test('removes a trailing slash from the API address', () => {
  Config.API_URL = 'https://waykeep.example/';

  expect(readBuildConfig().apiUrl).toBe('https://waykeep.example');
});

test('an empty Mapbox token is no token', () => {
  Object.assign(Config, {
    API_URL: 'http://localhost:8000',
    MAPBOX_ACCESS_TOKEN: '',
  });

  expect(readBuildConfig().mapboxAccessToken).toBeNull();
});

test.each([undefined, '', 'waykeep.example'])(
  'API_URL=%s is an error that names the fix',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readBuildConfig).toThrow(/API_URL.*\.env\.example/);
  }
);
