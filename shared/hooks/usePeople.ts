import { useEffect, useMemo } from 'react';

import { isolate } from '@/domain/input/text';
import type { Profile } from '@/domain/social/people';
import { SECOND } from '@/domain/time';
import { useOnline } from '@/shared/services/device/online';
import { type KnownPerson, PEOPLE_KEY } from '@/shared/sync/peopleLoader';

import { useEntry, useIsLive } from './useList';
import { useMember, useSync } from './useMember';

const ASK_AGAIN_EVERY = 10 * SECOND;

/** Profiles by id: missing while loading, and null for someone who has left. A list asks for all of its people at once. */
export function usePeople(ids: string[]): Map<string, Profile | null> {
  const { loadPeople } = useSync();
  const { profile: own } = useMember();
  const known = useEntry<KnownPerson>(PEOPLE_KEY)?.docs;
  const online = useOnline();
  const live = useIsLive();
  const signature = [...new Set(ids)].join(' ');
  const wanted = useMemo(() => new Set(signature.split(' ').filter(Boolean)), [signature]);

  const people = useMemo(() => {
    const candidates = [...(known ?? []), { id: own.id, profile: own }];
    return new Map(candidates.filter(({ id }) => wanted.has(id)).map(({ id, profile }) => [id, profile]));
  }, [known, own, wanted]);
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
