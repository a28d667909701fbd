import { Refusal } from '@/domain/input/refusals';
import { localDate } from '@/domain/time';
import { clock } from '@/shared/services/clock/clock';
import { useOnline } from '@/shared/services/device/online';
import { failureMessage, OfflineError } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { services } from '@/shared/services/registry';

import { openArchiveFile } from './archiveFile';
import { loadWriter } from './loadWriter';
import type { ArchiveProgress } from './writeArchive';

/** A step has failed, and the export keeps its place until the member chooses. */
export type FailedStep = { message: string; retry(): void; skip?(): void };

type Options = {
  handle: string;
  zone: string;
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
  onFailedStep(failedStep: FailedStep | null): void;
};

const PHOTO_FAILURE = 'A photo couldn’t be downloaded. If you leave it out, the archive lists it as missing.';

/** Rejects as soon as it is cancelled, whatever it was waiting for. */
export async function runExport({ handle, zone, signal, onProgress, onFailedStep }: Options) {
  function unlessCancelled<Result>(work: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      if (signal.aborted) return reject();
      signal.onabort = reject;
      work().then(resolve, reject);
    });
  }

  async function persist<Result>(work: () => Promise<Result>, instead?: () => Result): Promise<Result> {
    try {
      return await unlessCancelled(work);
    } catch (error) {
      const online = useOnline.getState();
      // Past the day's limit every further photo would fail too, so leaving one out is no help.
      const overLimit = error instanceof Refusal && error.code === 'quota-reached';
      const next = await unlessCancelled(
        () =>
          new Promise<() => Result | Promise<Result>>((choose) => {
            const retry = () => choose(() => persist(work, instead));
            if (online && instead && !overLimit)
              onFailedStep({ message: PHOTO_FAILURE, retry, skip: () => choose(instead) });
            else onFailedStep({ message: failureMessage(online ? error : new OfflineError()), retry });
          }),
      );
      onFailedStep(null);
      return next();
    }
  }

  const { writeArchive } = await persist(loadWriter);
  const now = clock.now();
  const file = openArchiveFile(`upheld-${handle}-${localDate(now, zone)}.zip`);
  const contents = await writeArchive({
    zone,
    now,
    onProgress,
    write: file.write,
    readPage: (cursor) => persist(() => sendCommand('exportPage', { cursor })),
    readPhoto: (key) =>
      persist<Uint8Array | null>(
        () => services().media.download(key),
        () => null,
      ),
  }).finally(file.close);
  return { contents, handOver: file.handOver };
}

export type Archive = Awaited<ReturnType<typeof runExport>>;
