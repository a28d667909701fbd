import type * as native from './saveFile';

export const saveFile: typeof native.saveFile = async (href, { name }) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();
