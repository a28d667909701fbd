import { SECOND } from '@/domain/time';

import type { OpenIdClient } from '../services';

export const askProvider = (client: OpenIdClient, url: string, form: Record<string, string>) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ ...form, client_id: client.clientId, client_secret: client.clientSecret() }),
    signal: AbortSignal.timeout(5 * SECOND),
  });
