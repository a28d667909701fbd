import type { Doc } from '@/domain/paths';
import { MINUTE } from '@/domain/time';
import type { Remote, Target } from '@/shared/sync/remote';

/** Going back to a screen within this time costs no reads. */
const LINGER = 2 * MINUTE;
const MAX_LINGERING = 20;

type Heard = { docs?: Doc[]; error?: Error };

type Listener = Heard & { current: boolean; mayLinger: boolean; followers: Set<() => void>; stop(): void };

/** One Firestore listener for each target, however many screens follow it. */
export function listenerPool(remote: Pick<Remote, 'listen'>) {
  const listeners = new Map<string, Listener>();
  const lingering = new Map<string, ReturnType<typeof setTimeout>>();

  function stopLingering(id: string) {
    clearTimeout(lingering.get(id));
    lingering.delete(id);
  }

  function end(id: string) {
    stopLingering(id);
    listeners.get(id)?.stop();
    listeners.delete(id);
  }

  function start(id: string, target: Target<Doc>) {
    const tell = (heard: Heard) => {
      if (listeners.get(id) !== listener) return;
      Object.assign(listener, heard, { current: true });
      if (heard.error) end(id);
      [...listener.followers].forEach((follower) => follower());
    };
    const listener: Listener = {
      current: false,
      mayLinger: true,
      followers: new Set(),
      stop: remote.listen(target, {
        onDocs: (docs) => tell({ docs }),
        onError: (error) => tell({ docs: undefined, error }),
        onBehind: () => (listener.current = false),
      }),
    };
    listeners.set(id, listener);
    return listener;
  }

  return {
    /** `heard` always holds the latest word. */
    follow(target: Target<Doc>, onHeard: () => void) {
      const id = JSON.stringify(target);
      const listener = listeners.get(id) ?? start(id, target);
      const follower = () => onHeard();
      stopLingering(id);
      listener.followers.add(follower);
      return {
        heard: listener as Heard,
        leave() {
          listener.followers.delete(follower);
          if (listener.followers.size > 0 || listeners.get(id) !== listener) return;
          if (!listener.mayLinger) return end(id);
          lingering.set(
            id,
            setTimeout(() => end(id), LINGER),
          );
          [...lingering.keys()].slice(0, -MAX_LINGERING).forEach(end);
        },
      };
    },
    /** What the listeners have heard so far goes as soon as no screen follows it. */
    expire() {
      listeners.forEach((listener) => (listener.mayLinger = false));
      [...lingering.keys()].forEach(end);
    },
    caughtUp: () => [...listeners.values()].every(({ current }) => current),
    close: () => [...listeners.keys()].forEach(end),
  };
}

export type ListenerPool = ReturnType<typeof listenerPool>;
