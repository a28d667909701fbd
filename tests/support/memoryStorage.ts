import type { DeviceStorage } from '@/shared/services/storage';

/** A device's storage that outlasts the app on it, and can be made to refuse writes. */
export function memoryStorage() {
  const items = new Map<string, string>();
  const storage = {
    items,
    full: false,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, items.get(key) ?? null] as [string, string | null]),
    async setItem(key: string, value: string) {
      if (storage.full) throw new Error('The disk is full.');
      items.set(key, value);
    },
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
  return storage satisfies DeviceStorage;
}
