import { createStore } from 'zustand/vanilla';

import { photoOf } from '@/domain/actions';
import { backoff, failureMessage, isExpected, RequestError } from '@/shared/services/failures';

import { isHeld, isWaiting, type QueuedAction } from './queuedAction';

export type AttemptOptions = { uploadPhoto(key: string): Promise<unknown>; onError(error: unknown): void };

/** How a waiting action is getting on, since the app was opened. */
export type Progress = {
  stage: 'ready' | 'backingOff' | 'needsPhoto' | 'uploading' | 'uploaded';
  failures: number;
  /** Why its last attempt failed. */
  problem?: { step: 'send' | 'upload'; message: string };
};

const UNTRIED: Progress = { stage: 'ready', failures: 0 };

/** More than one, so that an upload that hangs holds up no other. */
const UPLOADS_AT_ONCE = 3;

/**
 * What a waiting action goes through between two attempts to send it: the pause after a failure, or its photo's
 * upload. `onChange` is told when there may be more to send.
 */
export function openAttempts(
  actions: () => QueuedAction[],
  { uploadPhoto, onError }: AttemptOptions,
  onChange: () => void,
) {
  const progress = createStore<Record<string, Progress>>(() => ({}));
  const backoffs = new Set<ReturnType<typeof setTimeout>>();
  const uploads = new Map<string, Promise<unknown>>();
  let closed = false;

  const progressOf = (id: string) => progress.getState()[id] ?? UNTRIED;
  const isAt =
    (...stages: Progress['stage'][]) =>
    (action: QueuedAction) =>
      isWaiting(action) && !isHeld(action) && stages.includes(progressOf(action.id).stage);

  function setProgress(some: QueuedAction[], change: Partial<Progress>) {
    if (some.length === 0) return;
    progress.setState(Object.fromEntries(some.map(({ id }) => [id, { ...progressOf(id), ...change }])));
  }

  function makeReady(some: QueuedAction[]) {
    some.forEach(({ id }) => uploads.delete(id));
    setProgress(some, { stage: 'ready' });
    onChange();
  }

  function backOff(failed: QueuedAction[], step: 'send' | 'upload', error: unknown) {
    if (closed || failed.length === 0) return;
    const failures = 1 + Math.max(...failed.map(({ id }) => progressOf(id).failures));
    if (!isExpected(error)) onError(error);
    setProgress(failed, { stage: 'backingOff', failures, problem: { step, message: failureMessage(error) } });
    const timer = setTimeout(() => {
      backoffs.delete(timer);
      makeReady(failed.filter(isAt('backingOff')));
    }, backoff(failures));
    backoffs.add(timer);
  }

  async function upload(action: QueuedAction) {
    setProgress([action], { stage: 'uploading' });
    const attempt = Promise.allSettled([uploadPhoto(photoOf(action)!.key)]);
    uploads.set(action.id, attempt);
    const [outcome] = await attempt;
    // The member may have begun again in the meantime.
    if (uploads.get(action.id) !== attempt) return;
    uploads.delete(action.id);
    if (outcome.status === 'rejected') backOff([action], 'upload', outcome.reason);
    else setProgress([action], { stage: 'uploaded' });
    onChange();
  }

  function startUploads() {
    const room = Math.max(0, UPLOADS_AT_ONCE - actions().filter(isAt('uploading')).length);
    for (const action of actions().filter(isAt('needsPhoto')).slice(0, room)) void upload(action);
  }

  function stopBackoffs() {
    backoffs.forEach(clearTimeout);
    backoffs.clear();
  }

  return {
    progress,
    isReady: isAt('ready', 'uploaded'),
    backOff,
    startUploads,
    /** The server has asked for these actions' photos. */
    needPhotos(lacking: QueuedAction[]) {
      backOff(lacking.filter(isAt('uploaded')), 'upload', new RequestError("It didn't reach the server."));
      setProgress(lacking.filter(isAt('ready')), { stage: 'needsPhoto' });
    },
    /** Without waiting to be asked, or for a turn. */
    uploadAll(withPhotos: QueuedAction[]) {
      for (const action of withPhotos.filter(isAt('ready', 'needsPhoto', 'backingOff'))) void upload(action);
    },
    abandonUploads: () => makeReady(actions().filter(isAt('uploading'))),
    /**
     * Ends every pause, or a create would arrive without the edit that made it private. The named action begins
     * again whatever its stage.
     */
    retry(id?: string) {
      stopBackoffs();
      makeReady(actions().filter((action) => action.id === id || isAt('backingOff')(action)));
    },
    forget(ids: string[]) {
      const kept = Object.entries(progress.getState()).filter(([id]) => !ids.includes(id));
      progress.setState(Object.fromEntries(kept), true);
    },
    close() {
      closed = true;
      stopBackoffs();
    },
  };
}
