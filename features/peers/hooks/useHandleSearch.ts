import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useOnline } from '@/shared/services/device/online';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { queryKeys } from '@/shared/utils/queryKeys';

/** People whose handle starts with `prefix`. Offline, it waits for the connection. */
export function useHandleSearch(prefix: string | undefined) {
  const online = useOnline();
  return useQuery({
    queryKey: queryKeys.handleSearch(prefix),
    queryFn: prefix && online ? () => sendCommand('searchPeople', { prefix }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
