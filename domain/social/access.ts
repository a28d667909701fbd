/** Whose items a member may see. The server changes it together with the link or membership behind it. */
export type Access = {
  id: string;
  active: boolean;
  peerIds: string[];
  groupIds: string[];
  /** When the member joined each of those groups. */
  joinedAt: Record<string, number>;
  blockedIds: string[];
  /** The operator's doing. The account stays active, but can only be read by its member, exported or deleted. */
  suspension?: { reason: string };
  /** When a post or photo that the member could see was last taken down. Their devices then clear their copies. */
  takenDownAt?: number;
};

export const newAccess = (id: string): Access => ({
  id,
  active: true,
  peerIds: [],
  groupIds: [],
  joinedAt: {},
  blockedIds: [],
});

export type Visibility = 'peers' | 'group' | 'private';

export type Audience = { ownerId: string | null; visibility: Visibility; groupId: string | null };

export const peersOf = (ownerId: string): Audience => ({ ownerId, visibility: 'peers', groupId: null });

export const membersOf = (groupId: string): Audience => ({ ownerId: null, visibility: 'group', groupId });

/** firestore.rules holds the same test for reads that don't pass through a function. */
export function canSee(access: Access, { ownerId, visibility, groupId }: Audience): boolean {
  if (!access.active) return false;
  if (ownerId === access.id) return true;
  if (access.suspension) return false;
  if (visibility === 'peers') return ownerId !== null && access.peerIds.includes(ownerId);
  return visibility === 'group' && groupId !== null && access.groupIds.includes(groupId);
}

export const hasBlocked = ({ blockedIds }: Pick<Access, 'blockedIds'>, personId: unknown) =>
  blockedIds.some((id) => id === personId);

/** The items that are not by someone whom the member has blocked. A block does not end a shared group. */
export const withoutBlocked = <Item>(
  access: Pick<Access, 'blockedIds'>,
  items: Item[],
  personOf: (item: Item) => unknown,
) => (access.blockedIds.length > 0 ? items.filter((item) => !hasBlocked(access, personOf(item))) : items);
