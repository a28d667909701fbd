import { create } from 'zustand';

/** Holds the way to switch to a newer release of the web app, once one has been downloaded. */
export const useUpdate = create<{ apply?: () => void }>(() => ({}));
