import type { KeyValueStorage } from '../../src/services/device/storage';

/** Session storage is per tab, so two tabs are two phones. */
export const browserStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};
