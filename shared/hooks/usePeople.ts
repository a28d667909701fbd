import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isolate } from '@/domain/input/text';
import type { Profile } from '@/domain/social/people';
import { SECOND } from '@/domain/time';
import { useOnline } from '@/shared/services/device/online';
import { type KnownPerson, PEOPLE_KEY } from '@/shared/sync/peopleLoader';

import { useIsLive } from './useList';
import { useMember, useSync } from './useMember';

const ASK_AGAIN_EVERY = 10 * SECOND;

/** Profiles by id: missing while loading, and null for someone who has left. A list asks for all of its people at once. */
export function usePeople(ids: string[]): Map<string, Profile | null> {
  const { cache, loadPeople } = useSync();
  const { profile: own } = useMember();
  const online = useOnline();
  const live = useIsLive();
  const signature = [...new Set(ids)].join(' ');
  const wanted = useMemo(() => new Set(signature.split(' ').filter(Boolean)), [signature]);

  // Every name on screen asks, so each follows its own people and not the whole entry.
  const subscribe = useCallback(
    (notify: () => void) => cache.onChange((key) => key === PEOPLE_KEY && notify()),
    [cache],
  );
  const pick = useShallow((known: KnownPerson[] = []) => {
    const candidates = [...known, { id: own.id, profile: own }];
    return new Map(candidates.filter(({ id }) => wanted.has(id)).map(({ id, profile }) => [id, profile]));
  });
  const people = useSyncExternalStore(subscribe, () => pick(cache.get<KnownPerson>(PEOPLE_KEY)?.docs));
  const complete = people.size === wanted.size;

  useEffect(() => {
    if (!online || !live) return;
    loadPeople([...wanted]);
    if (complete) return;
    const timer = setInterval(() => loadPeople([...wanted]), ASK_AGAIN_EVERY);
    return () => clearInterval(timer);
  }, [loadPeople, wanted, online, live, complete]);

  return people;
}

export const usePerson = (id: string) => usePeople([id]).get(id);

/** Fit to stand alone or in a sentence. */
export const nameOf = (person: Profile | null | undefined) =>
  person === null ? 'Former member' : isolate(person?.displayName ?? '…');
