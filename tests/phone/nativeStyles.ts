import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Compiles the app's classes as Metro does for a phone. Without it, NativeWind does nothing under Jest. */
export function loadNativeStyles() {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input=global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
