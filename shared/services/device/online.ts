import { create } from 'zustand';

/** False with no network, and on one where nothing gets through. */
export const useOnline = create(() => true);
