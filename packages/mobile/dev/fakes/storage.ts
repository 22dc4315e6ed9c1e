import type {
  Keychain,
  KeyValueStorage,
} from '../../src/services/device/storage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export class FakeKeychain implements Keychain {
  isLocked = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async readToken(): Promise<string | null> {
    if (this.isLocked) throw new Error('the keychain is locked');
    return this.storage.getItem('keychainToken');
  }

  writeToken(token: string): Promise<void> {
    return this.storage.setItem('keychainToken', token);
  }

  deleteToken(): Promise<void> {
    return this.storage.removeItem('keychainToken');
  }
}
