import type { MediaStore } from '@/functions/src/platform/context';

export function createMemoryMediaStore(files = new Map<string, Buffer>()): MediaStore {
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
  };
}
