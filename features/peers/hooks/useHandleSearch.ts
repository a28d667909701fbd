import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useOnline } from '@/shared/device/connection';
import { sendCommand } from '@/shared/firebase/callServer';

/** People whose handle starts with `prefix`. Offline, it waits for the connection. */
export function useHandleSearch(prefix: string | undefined) {
  const online = useOnline();
  return useQuery({
    queryKey: ['handles', prefix],
    queryFn: prefix && online ? () => sendCommand('searchPeople', { prefix }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
