// Every colour of the app. Tailwind reads this file, so each token is also a class: bg-card, text-flame.
const light = {
  page: '#FFF7F1',
  card: '#FFFFFF',
  line: '#F2DCCD',
  edge: '#A68977',
  ink: '#2A1810',
  quiet: '#755A4D',
  'quiet-tint': '#F6E9DF',
  flame: '#BF3A0B',
  'flame-tint': '#FFEADD',
  'on-flame': '#FFFFFF',
  calm: '#4148C4',
  'calm-tint': '#E9EBFF',
  done: '#166E45',
  'done-tint': '#DFF4E7',
  failed: '#B3204A',
  'failed-tint': '#FDE5EB',
};

export type ColorToken = keyof typeof light;
export type Scheme = 'light' | 'dark';

const dark: Record<ColorToken, string> = {
  page: '#17110E',
  card: '#241B16',
  line: '#3D2F27',
  edge: '#7F695C',
  ink: '#FBF1EA',
  quiet: '#BFA89B',
  'quiet-tint': '#342822',
  flame: '#FF8A4F',
  'flame-tint': '#41220F',
  'on-flame': '#1F0E05',
  calm: '#A7ADFF',
  'calm-tint': '#25274D',
  done: '#63D49B',
  'done-tint': '#14352A',
  failed: '#FF8FA8',
  'failed-tint': '#451A27',
};

export const PALETTES = { light, dark };

export const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function cssVariablesOf(scheme: Scheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([token, hex]) => [`--${token}`, channelsOf(hex).join(' ')]),
  );
}
