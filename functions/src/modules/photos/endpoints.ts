import type { Response } from 'express';
import type { FirebaseAuthError } from 'firebase-admin/auth';
import { onRequest, type Request } from 'firebase-functions/https';

import { pack, PACKED_TYPE, unpack } from '@/domain/api/packedFiles';
import { photoKeyField, type PhotoRecord } from '@/domain/commitments/photo';
import { Refusal, type RefusalCode } from '@/domain/input/refusals';
import { canSee } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';

import type { Deployment, ServerContext } from '../../platform/context';
import type { MemberContext } from '../../platform/module';
import { reader } from '../../platform/store';
import { checkByteQuota } from './byteQuota';
import { storeUpload } from './storeUpload';
import { visibleRenditions } from './visibleRenditions';

async function maySee({ db, uid, access }: MemberContext, { ownerId, use }: PhotoRecord) {
  if (ownerId === uid || use?.kind === 'avatar') return true;
  if (use?.kind !== 'proof') return false;
  const commitment = await reader(db).get(paths.commitments.doc(use.commitmentId));
  // While an account is purged, someone else could make a commitment under an id that it has freed.
  return commitment?.ownerId === ownerId && canSee(access, commitment);
}

/** Null alike for a photo that is missing and for one that the member may not see. */
export async function visiblePhoto(ctx: MemberContext, key: string): Promise<Buffer | null> {
  if (!photoKeyField.safeParse(key).success) return null;
  const [record, countBytes] = await Promise.all([
    reader(ctx.db).get(paths.photos.doc(key)),
    checkByteQuota(ctx, 'downloads'),
  ]);
  const bytes = record && (await maySee(ctx, record)) ? await ctx.services.media.get(key) : null;
  if (bytes) await countBytes(bytes.length);
  return bytes;
}

const BAD_TOKEN = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-not-found',
  'auth/user-disabled',
];

const METHODS = ['GET', 'PUT'];

const STATUSES: Partial<Record<RefusalCode, number>> = {
  'no-account': 403,
  'not-allowed': 403,
  suspended: 403,
  'photo-missing': 404,
  'too-frequent': 429,
  'quota-reached': 429,
};

async function callerOf({ auth }: ServerContext, request: Request) {
  const [, token = ''] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  try {
    return (await auth.verifyIdToken(token)).uid;
  } catch (error) {
    if (!BAD_TOKEN.includes((error as FirebaseAuthError).code)) throw error;
  }
}

async function answer(ctx: ServerContext, uid: string, request: Request, response: Response) {
  const access = await reader(ctx.db).get(paths.access.doc(uid));
  if (!access?.active) throw new Refusal('no-account');
  const member = { ...ctx, uid, access };
  const key = request.path.slice(request.path.lastIndexOf('/') + 1);

  if (request.method === 'PUT') {
    if (access.suspension) throw new Refusal('suspended');
    // A request with no body has no rawBody, whatever its type says.
    const body = request.rawBody ?? Buffer.alloc(0);
    const [photo, rendition] = request.get('Content-Type') === PACKED_TYPE ? unpack(body, 2) : [body];
    response.json(await storeUpload(member, key, photo!, rendition));
    return;
  }
  if (key === 'renditions') {
    const files = await visibleRenditions(member, String(request.query.keys).split(','));
    response.type(PACKED_TYPE).send(Buffer.from(pack(files)));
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
