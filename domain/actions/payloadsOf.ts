// Apart from the actions, so that a screen can look through the queue without building their schemas.
import type { ActionKind, Intent, PayloadOf } from '.';

export const payloadsOf = <Kind extends ActionKind>(actions: Intent[], kind: Kind) =>
  actions.filter((action) => action.kind === kind).map(({ payload }) => payload as PayloadOf<Kind>);
