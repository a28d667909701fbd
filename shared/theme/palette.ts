import { createContext, use } from 'react';

import { PALETTES, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

/** Colour values, for the props that can't take a class. */
export const usePalette = () => PALETTES[useScheme()];
