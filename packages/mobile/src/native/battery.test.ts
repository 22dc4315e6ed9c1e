import { getBatteryLevel } from 'react-native-device-info';
import { nativeBattery } from './battery';

jest.mock('react-native-device-info', () => ({ getBatteryLevel: jest.fn() }));

test.each([
  [0.7599999904632568, 76],
  [1, 100],
  [-1, null],
  [0, null],
])('level %d is %s', async (level, expectedPercent) => {
  jest.mocked(getBatteryLevel).mockResolvedValue(level);

  expect(await nativeBattery.getBatteryPercent()).toBe(expectedPercent);
});
