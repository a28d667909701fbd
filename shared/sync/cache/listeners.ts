import type { Doc } from '@/domain/store/paths';
import type { Remote, Target } from '@/shared/services/firebase/remote';

/** The server's last word on a target. It has neither before the first answer. */
type Answer = { docs?: Doc[]; error?: Error };

type Listener = Answer & { isCurrent: boolean; stop?: () => void };

const idOf = (target: Target<Doc>) => JSON.stringify(target);

/** The Firestore listeners of one watch, one for each target. */
export function openListeners(remote: Pick<Remote, 'listen'>, onAnswer: () => void) {
  const listeners = new Map<string, Listener>();

  function start(target: Target<Doc>) {
    const listener: Listener = { isCurrent: false };
    listeners.set(idOf(target), listener);

    function hear(answer: Answer) {
      Object.assign(listener, answer, { isCurrent: true });
      const isRunning = listener.stop && listeners.get(idOf(target)) === listener;
      if (isRunning) onAnswer();
    }
    listener.stop = remote.listen(target, {
      onDocs: (docs) => hear({ docs }),
      onError: (error) => hear({ docs: undefined, error }),
      onBehind: () => (listener.isCurrent = false),
    });
  }

  return {
    /** Listens to just these. A listener that is already running costs no new reads, and one that failed starts again. */
    listenTo(targets: Target<Doc>[]) {
      const wanted = targets.map(idOf);
      for (const [id, listener] of listeners) {
        if (wanted.includes(id) && !listener.error) continue;
        listener.stop?.();
        listeners.delete(id);
      }
      targets.filter((target) => !listeners.has(idOf(target))).forEach(start);
    },
    answerTo: (target: Target<Doc>): Answer | undefined => listeners.get(idOf(target)),
    all: () => [...listeners.values()],
  };
}
