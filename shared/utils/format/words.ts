/** "1 day", "3 days". */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** "Ann", "You and Ann" or "You, Ann and 3 others". */
export function listNames(names: string[], total: number): string {
  const parts = total > names.length ? [...names, plural(total - names.length, 'other')] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
