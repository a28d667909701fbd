import { handleField } from '@/domain/social/people';

import { useSettled } from './useSettled';

/** Reads a handle as it is typed. It is `settled`, and worth asking the server about, once the typing pauses. */
export function useTypedHandle(typed: string) {
  const { data: handle, error } = handleField.safeParse(typed);
  return { handle, settled: useSettled(handle), flaw: error?.issues[0] };
}
