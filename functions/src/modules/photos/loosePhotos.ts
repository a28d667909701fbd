import { paths } from '@/domain/store/paths';

import type { ServerContext, ServerServices } from '../../platform/context';
import { reader, writer } from '../../platform/store';

type PhotoStores = Pick<ServerContext, 'db'> & { services: Pick<ServerServices, 'media'> };

/** For a photo that nothing can attach any more. The bytes go first, so a crash leaves a trace to retry from. */
export async function removePhoto({ db, services }: PhotoStores, key: string) {
  await services.media.remove(key);
  const batch = db.batch();
  const { remove } = writer(db, batch);
  for (const { doc } of [paths.photos, paths.renditions, paths.loosePhotos]) remove(doc(key));
  await batch.commit();
}

/** Removes those of these photos that are on their way out, whichever call withdrew them. */
export async function finishRemovals(ctx: PhotoStores, keys: string[]) {
  await Promise.all(
    keys.map(async (key) => {
      const loose = await reader(ctx.db).get(paths.loosePhotos.doc(key));
      if (loose?.arriving === null) await removePhoto(ctx, key);
    }),
  );
}
