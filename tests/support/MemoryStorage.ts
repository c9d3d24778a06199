import type { StringStorage } from '../../app/services/storage/KeyValueStorage.ts';

/** Stands in for AsyncStorage and for the secure store. */
export class MemoryStorage implements StringStorage {
  readonly values = new Map<string, string>();

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  removeItem(key: string) {
    return this.multiRemove([key]);
  }
}
