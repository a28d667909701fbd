import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { reportUnexpected } from './registry';

export type DeviceStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'>;

/** The steps from format 1 to the present one, in order. A change of shape adds one. */
export type Migrations = ((older: never) => unknown)[];

/** A value that is damaged, or from a later release, stays where it is and hides no other. */
function unpack<T>(stored: string | null, migrations: Migrations): T | undefined {
  try {
    const { version, value } = JSON.parse(stored ?? '{}') as { version: number; value: unknown };
    if (!(version >= 1 && version <= migrations.length + 1)) return undefined;
    return migrations.slice(version - 1).reduce((older, migrate) => migrate(older as never), value) as T;
  } catch (error) {
    reportUnexpected(error);
    return undefined;
  }
}

/** Versioned values under one prefix. Each has its own key, so two browser tabs overwrite nothing of each other's. */
export function scopedStorage<T>(storage: DeviceStorage, name: string, migrations: Migrations = []) {
  const version = migrations.length + 1;
  const prefix = `upheld/${name}/`;

  const keys = async () =>
    (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  async function read(wanted: string[]) {
    const found = new Map<string, T>();
    for (const [key, stored] of await storage.multiGet(wanted.map((key) => prefix + key))) {
      const value = unpack<T>(stored, migrations);
      if (value !== undefined) found.set(key.slice(prefix.length), value);
    }
    return found;
  }

  return {
    keys,
    read,
    all: async () => read(await keys()),
    get: async (key: string) => (await read([key])).get(key),
    put: (key: string, value: T) => storage.setItem(prefix + key, JSON.stringify({ version, value })),
    remove: (...unwanted: string[]) => storage.multiRemove(unwanted.map((key) => prefix + key)),
  };
}

export type ScopedStorage<T> = ReturnType<typeof scopedStorage<T>>;

/** Sign-out clears all that is stored for an account but the queue. */
export const accountStorage = <T>(
  storage: DeviceStorage,
  memberId: string,
  name?: string,
  migrations?: Migrations,
) => scopedStorage<T>(storage, name ? `accounts/${memberId}/${name}` : `accounts/${memberId}`, migrations);

/** The accounts for which this device holds anything. */
export async function storedAccountIds(storage: DeviceStorage) {
  const keys = await scopedStorage(storage, 'accounts').keys();
  return [...new Set(keys.map((key) => key.slice(0, key.indexOf('/'))))];
}
