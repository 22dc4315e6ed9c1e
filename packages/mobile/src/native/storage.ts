// KeyValueStorage on AsyncStorage, which runs concurrent writes in any order.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/device/storage';
import { createSerialQueue } from './serialQueue';

export function createNativeStorage(): KeyValueStorage {
  const storage = createAsyncStorage('waykeep');
  const enqueueOperation = createSerialQueue();
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) =>
      enqueueOperation(() => storage.setItem(key, value)),
    removeItem: key => enqueueOperation(() => storage.removeItem(key)),
  };
}
