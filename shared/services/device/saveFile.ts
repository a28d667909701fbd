import { shareAsync } from 'expo-sharing';

import { withOwnDialog } from './ownDialogs';

const TYPES = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
};

/** Hands a local file to the member: through the share sheet on a phone, and as a download in a browser. */
export const saveFile = (uri: string, file: { name: string; type: keyof typeof TYPES }) =>
  withOwnDialog(() => shareAsync(uri, TYPES[file.type]));
