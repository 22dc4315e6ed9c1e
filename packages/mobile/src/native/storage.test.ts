import { createNativeStorage } from './storage';

const mockStoredValues = [];

// The library's first write is the slower one.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async setItem(_key, value) {
      await new Promise(resolve =>
        setTimeout(resolve, value === 'older' ? 50 : 1)
      );
      mockStoredValues.push(value);
    },
  }),
}));

test('concurrent writes reach the storage in order', async () => {
  const storage = createNativeStorage();

  void storage.setItem('offlineQueue', 'older');
  void storage.setItem('offlineQueue', 'newer');
  await jest.advanceTimersByTimeAsync(100);

  expect(mockStoredValues).toEqual(['older', 'newer']);
});
