import { plural } from './plural';

/** "Ann", "You and Ann" or "You, Ann and 3 others". */
export function listNames(names: string[], total: number): string {
  const parts = total > names.length ? [...names, plural(total - names.length, 'other')] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
