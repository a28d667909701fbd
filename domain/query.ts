import type { Collection, Doc } from './paths';

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

type Field<T> = T extends unknown ? Extract<keyof T, string> : never;

export type Filter<T> = [field: Field<T> | `${Field<T>}.${string}`, operator: Operator, value: unknown];

export type Order<T> = [field: Field<T>, direction: 'asc' | 'desc'];

/**
 * A Firestore query as data. Every query is built in a file named queries.ts, from which the indexes in
 * firestore.indexes.json are worked out: the emulator would not notice a missing one.
 */
export type QuerySpec<T extends Doc> = {
  from: Collection<T>;
  /** Searches every collection of that name, at any depth. */
  everywhere?: true;
  where?: Filter<T>[];
  orderBy?: Order<T>;
  limit: number;
};

/** A place in a query's order: the ordered field's value and the document's id. */
export type Cursor = [value: string | number, id: string];

/** A stretch of a query: what follows `after`, up to and including `through`. */
export type QueryPage<T extends Doc> = QuerySpec<T> & { after?: Cursor; through?: Cursor };

export const collectionName = ({ path }: { path: string }) => path.slice(path.lastIndexOf('/') + 1);

export function chunksOf<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** An `in` filter takes at most 30 values. */
export const inChunks = (ids: string[]) => chunksOf(ids, 30);
