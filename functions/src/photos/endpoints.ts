import type { Response } from 'express';
import { onRequest, type Request } from 'firebase-functions/https';

import { paths } from '@/domain/paths';
import { Refusal, type RefusalCode } from '@/domain/refusals';

import type { Deployment, ServerContext } from '../context';
import { reader } from '../store/reader';
import { storeUpload } from './storeUpload';
import { visiblePhoto } from './visiblePhoto';

const METHODS = ['GET', 'PUT'];

const STATUSES: Partial<Record<RefusalCode, number>> = {
  'no-account': 403,
  'not-allowed': 403,
  'photo-missing': 404,
  'too-frequent': 429,
};

async function callerOf({ auth }: ServerContext, request: Request) {
  const [, token = ''] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  return (await auth.verifyIdToken(token).catch(() => null))?.uid;
}

async function answer(ctx: ServerContext, uid: string, request: Request, response: Response) {
  const access = await reader(ctx.db).get(paths.access.doc(uid));
  if (!access?.active) throw new Refusal('no-account');
  const member = { ...ctx, uid, access };
  const key = request.path.slice(request.path.lastIndexOf('/') + 1);

  if (request.method === 'PUT') {
    // A request with no body has no rawBody, whatever its type says.
    response.json(await storeUpload(member, key, request.rawBody ?? Buffer.alloc(0)));
    return;
  }
  const bytes = await visiblePhoto(member, key);
  if (!bytes) throw new Refusal('photo-missing', 'That photo is no longer available.');
  response.type('image/jpeg').send(bytes);
}

export const photoEndpoints = ({ context, options }: Deployment) => ({
  // An instance answers up to 80 requests at once, each with a whole photo in memory.
  media: onRequest({ ...options, cors: true, memory: '1GiB' }, async (request, response) => {
    // Who may see a photo can change at any moment, so nothing on the way may keep one.
    response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
    if (!METHODS.includes(request.method)) {
      response.set('Allow', METHODS.join(', '));
      response.status(405).json({ code: 'invalid-input', message: 'Use GET or PUT.' });
      return;
    }

    const ctx = context();
    const uid = await callerOf(ctx, request);
    if (!uid) {
      response.set('WWW-Authenticate', 'Bearer');
      response.status(401).json({ code: 'unauthenticated', message: 'Sign in first.' });
      return;
    }

    try {
      await answer(ctx, uid, request, response);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      response.status(STATUSES[error.code] ?? 400).json({ code: error.code, message: error.message });
    }
  }),
});
