import path from 'node:path';

export const fromRoot = (...parts: string[]) => path.join(__dirname, '../..', ...parts);
