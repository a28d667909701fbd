import { skipToken, useQuery } from '@tanstack/react-query';

import { refusalMessage } from '@/domain/refusals';
import { sendCommand } from '@/shared/firebase/callServer';

import { useTypedHandle } from './useTypedHandle';

/** Advice only, and silent when the check fails: onboarding itself decides who gets a handle. */
export function useHandleCheck(typed: string) {
  const { handle, settled, flaw } = useTypedHandle(typed);
  const { data, isPending } = useQuery({
    queryKey: ['handle', handle],
    queryFn: handle && settled ? () => sendCommand('checkHandle', { handle }) : skipToken,
    gcTime: 0,
  });
  const taken = data?.available === false ? refusalMessage('handle-taken') : undefined;

  return {
    checking: handle !== undefined && isPending,
    freeHandle: data?.available ? handle : undefined,
    // Every handle starts out too short.
    problem: flaw && flaw.code !== 'too_small' ? flaw.message : taken,
  };
}
