import './document.css';

import { cssVariablesOf, PALETTES, type Scheme } from './tokens';

/** Colours the document itself, since modals and the browser's own controls are outside the app's root. */
export function paintPlatform(scheme: Scheme) {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  for (const [name, value] of Object.entries(cssVariablesOf(scheme))) style.setProperty(name, value);
  document
    .querySelectorAll('meta[name="theme-color"]')
    .forEach((meta) => meta.setAttribute('content', PALETTES[scheme].page));
}
