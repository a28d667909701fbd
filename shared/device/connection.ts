import { create } from 'zustand';

export const useOnline = create(() => true);

export class OfflineError extends Error {
  constructor() {
    super("You're offline. This needs a connection.");
  }
}
