import { paths } from '@/domain/paths';

import type { ServerContext } from '../context';
import { writer } from '../store/transact';
import { loosePhotos } from './loosePhotos';

/** For a photo that nothing can attach any more. The bytes go first, so a crash leaves a trace to retry from. */
export async function removePhoto({ db, services }: ServerContext, key: string) {
  await services.media.remove(key);
  const batch = db.batch();
  const { remove } = writer(db, batch);
  remove(paths.photos.doc(key));
  remove(loosePhotos.doc(key));
  await batch.commit();
}
