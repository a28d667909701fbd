import type { Profile } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { peerProfiles } from '@/domain/store/queries';
import { inChunks } from '@/domain/store/query';
import { HOUR } from '@/domain/time';
import type { Remote, Target } from '@/shared/services/firebase/remote';
import { reportUnexpected, services } from '@/shared/services/registry';

import type { Cache } from './cache/openCache';

export const PEOPLE_KEY = 'people';

/** A null profile is a person who has left Upheld. */
export type KnownPerson = { id: string; profile: Profile | null };

/** Names and avatars rarely change, so they are read again only after this long, or after a restart. */
const FRESH_FOR = HOUR;
const MAX_KNOWN = 500;

type Options = { memberId: string; remote: Remote; cache: Cache; now(): number };

/** The picture goes among the device's photos, as it would crowd names out of the saved list. */
function keepPicture({ avatarKey, smallAvatar }: Profile) {
  if (!avatarKey || !smallAvatar) return;
  const bytes = Uint8Array.from(atob(smallAvatar), (character) => character.charCodeAt(0));
  // If this fails, the picture is downloaded where it shows.
  services()
    .media.keepRendition(avatarKey, bytes)
    .catch(() => undefined);
}

/** Gathers the people that a screen asks for in one go, and reads peers thirty to a request. */
export function peopleLoader({ memberId, remote, cache, now }: Options) {
  const known = () => cache.get<KnownPerson>(PEOPLE_KEY)?.docs ?? [];
  const loadedAt = new Map<string, number>();
  const underWay = new Set<string>();
  let gathered: string[] = [];

  async function load(ids: string[], target: Target<Profile>) {
    // After a failure, the next screen to show them asks again.
    const found = await remote.read(target).catch(reportUnexpected);
    ids.forEach((id) => underWay.delete(id));
    if (!found) return;
    ids.forEach((id) => loadedAt.set(id, now()));
    const profiles = found.map(({ smallAvatar: _kept, ...profile }) => profile);
    const loaded = ids.map((id) => ({ id, profile: profiles.find((one) => one.id === id) ?? null }));
    const docs = [...loaded, ...known().filter(({ id }) => !ids.includes(id))].slice(0, MAX_KNOWN);
    cache.put(PEOPLE_KEY, { docs, hasMore: false, keep: 'always' });
    // The cache takes nothing after a sign-out.
    if (known().length > 0) found.forEach(keepPicture);
  }

  function loadGathered() {
    const peerIds = cache.getDoc(paths.access.doc(memberId))?.peerIds ?? [];
    for (const ids of inChunks(gathered.filter((id) => peerIds.includes(id))))
      void load(ids, peerProfiles(ids));
    for (const id of gathered.filter((id) => !peerIds.includes(id))) void load([id], paths.profiles.doc(id));
    gathered = [];
  }

  return (ids: string[], freshFor = FRESH_FOR) => {
    const freshSince = now() - freshFor;
    const fresh = new Set(
      known().flatMap(({ id }) => ((loadedAt.get(id) ?? -Infinity) > freshSince ? [id] : [])),
    );
    for (const id of ids) {
      if (id === memberId || fresh.has(id) || underWay.has(id)) continue;
      underWay.add(id);
      if (gathered.push(id) === 1) setTimeout(loadGathered);
    }
  };
}
