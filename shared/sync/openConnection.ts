import { createStore } from 'zustand/vanilla';

import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { SECOND } from '@/domain/time';
import { backoff } from '@/shared/services/failures';
import type { Remote } from '@/shared/services/firebase/remote';
import { reportUnexpected } from '@/shared/services/registry';

/** Time for the listeners to come back, before their silence means anything. */
const GRACE = 4 * SECOND;

/** By then even a slow line has let the listeners connect. */
const PROBES_BEFORE_RECONNECT = 3;

/**
 * Whether the server can be reached. A network on which no call is answered and no listener hears counts as
 * offline. All traffic goes through the `remote` that this returns, by which it knows.
 */
export function openConnection(memberId: string, server: Remote, now: () => number) {
  const store = createStore(() => ({ online: false, appOutdated: false }));
  let hasNetwork: boolean | undefined;
  let answered = true;
  let hearing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  // Should this fail, the SDK still reconnects in its own time.
  const reconnect = () => void server.reconnect().catch(reportUnexpected);

  function setOnline(online: boolean) {
    if (online !== store.getState().online) store.setState({ online });
  }

  /** For as long as the listeners are silent, asks the server whether it is there. */
  function watchSilence(wait = GRACE, probes = 1) {
    clearTimeout(probeTimer);
    if (hearing || !hasNetwork) return;
    const timer = (probeTimer = setTimeout(async () => {
      if (!answered) setOnline(false);
      await Promise.allSettled([command('sendActions', { actions: [], deviceTime: now() })]);
      if (timer !== probeTimer) return;
      // After a broken stream the SDK can wait 90 seconds, though the server answers.
      if (answered && !hearing && hasNetwork && probes >= PROBES_BEFORE_RECONNECT) reconnect();
      watchSilence(answered ? backoff(probes + 1) : GRACE, probes + 1);
    }, wait));
  }

  function noteAnswer(isAnswered: boolean) {
    if (answered === isAnswered || !hasNetwork) return;
    answered = isAnswered;
    // A listener can take a minute to notice a dead line, and longer to try a mended one.
    if (hearing !== answered) reconnect();
    if (answered) setOnline(true);
    else watchSilence();
  }

  function noteHearing(isHearing: boolean) {
    if (hearing === isHearing) return;
    hearing = isHearing;
    if (hearing && hasNetwork) setOnline(true);
    watchSilence();
  }

  const command: Remote['command'] = async (name, input) => {
    try {
      const result = await server.command(name, input);
      noteAnswer(true);
      if (store.getState().appOutdated) store.setState({ appOutdated: false });
      return result;
    } catch (error) {
      noteAnswer(error instanceof Refusal);
      if (error instanceof Refusal && error.code === 'app-outdated') store.setState({ appOutdated: true });
      throw error;
    }
  };

  // The access document is listened to throughout a session, so it speaks for all the listeners.
  const listen: Remote['listen'] = (target, observer) =>
    target !== paths.access.doc(memberId)
      ? server.listen(target, observer)
      : server.listen(target, {
          ...observer,
          onDocs(docs) {
            observer.onDocs(docs);
            noteHearing(true);
          },
          onBehind() {
            observer.onBehind();
            noteHearing(false);
          },
        });

  return {
    store,
    remote: { ...server, command, listen } satisfies Remote,
    /** What the system says of its network. */
    setNetwork(isUp: boolean) {
      if (isUp === hasNetwork) return;
      if (isUp && hasNetwork === false) reconnect();
      hasNetwork = isUp;
      answered = true;
      setOnline(isUp);
      watchSilence();
    },
    close() {
      hasNetwork = false;
      clearTimeout(probeTimer);
    },
  };
}
