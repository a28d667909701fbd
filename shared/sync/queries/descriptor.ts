import type { Account, Preferences } from '@/domain/accounts/account';
import type { Access } from '@/domain/social/access';
import type { Doc } from '@/domain/store/paths';
import type { FieldName, QuerySpec } from '@/domain/store/query';
import type { LocalDate } from '@/domain/time';

import type { Retention } from '../cache/entry';

/** Who is looking, and on what day. A list's queries may follow this; any other argument belongs in its key. */
export type Viewer = {
  id: string;
  access: Access;
  account: Omit<Account, 'streak'>;
  preferences: Pick<Preferences, 'activitySeenAt'>;
  zone: string;
  today: LocalDate;
};

/** All there is to say about a list. The hooks, the index planner and the soak all read these. */
export type ListDescriptor<T extends Doc> = Retention & {
  /** Its name in the cache and on disk, so a released one must not change. */
  key: string;
  /** Several share one order, and are merged. */
  queries: QuerySpec<T>[];
  /** An ascending list pages on by itself until its order has passed this value. */
  loadThrough?: number;
  /** The field that names a document's author, for a list that leaves out blocked people. */
  hideBlocked?: FieldName<T>;
};
