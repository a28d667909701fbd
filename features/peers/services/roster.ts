import type { Access } from '@/domain/social/access';
import type { PeerLink, Profile } from '@/domain/social/people';
import { type Relationship, relationshipTo } from '@/domain/social/relationships';
import { answersTo } from '@/domain/social/search';

export type RosterPerson = { id: string; profile: Profile | undefined; relationship: Relationship };

export type RosterLine =
  | { kind: 'heading'; id: string; title: string; count: number }
  | (RosterPerson & { kind: 'person'; first: boolean; last: boolean });

const SECTIONS: [Relationship, string][] = [
  ['incoming', 'Incoming requests'],
  ['outgoing', 'Outgoing requests'],
  ['peer', 'Your peers'],
  ['none', 'On Upheld'],
];

/** Everyone on the Peers tab, the newest requests first. */
export const circleIds = (access: Access, pending: PeerLink[]) =>
  [...pending]
    .sort((a, b) => b.createdAt - a.createdAt)
    .flatMap(({ memberIds }) => memberIds.filter((id) => id !== access.id))
    .concat(access.peerIds);

type Sources = {
  access: Access;
  pending: PeerLink[];
  people: Map<string, Profile | null>;
  found: Profile[];
  typed: string;
};

const byName = (a: RosterPerson, b: RosterPerson) =>
  (a.profile?.displayName ?? '').localeCompare(b.profile?.displayName ?? '');

/** Each person appears once, under what they are to the member. A search narrows every section. */
export function rosterOf({ access, pending, people, found, typed }: Sources): RosterLine[] {
  const profiles = new Map([...people, ...found.map((profile) => [profile.id, profile] as const)]);
  const shown = [...new Set([...circleIds(access, pending), ...found.map(({ id }) => id)])].flatMap((id) => {
    const profile = profiles.get(id);
    const wanted = typed.trim() === '' || (profile && answersTo(profile, typed));
    return wanted && profile !== null
      ? [{ id, profile, relationship: relationshipTo(id, access, pending) }]
      : [];
  });

  return SECTIONS.flatMap(([relationship, title]): RosterLine[] => {
    const section = shown.filter((person) => person.relationship === relationship);
    if (section.length === 0) return [];
    if (relationship === 'peer') section.sort(byName);
    return [
      { kind: 'heading', id: relationship, title, count: section.length },
      ...section.map((person, index) => ({
        ...person,
        kind: 'person' as const,
        first: index === 0,
        last: index === section.length - 1,
      })),
    ];
  });
}
