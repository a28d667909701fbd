import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useOnline } from '@/shared/services/device/online';
import { type PhotoDetail, services } from '@/shared/services/registry';
import { queryKeys } from '@/shared/utils/queryKeys';

/** Where a stored photo is on this device. It has no `uri` while it loads, or after it has `failed`. */
export function usePhotoSource(key: string, detail: PhotoDetail) {
  const known = () => services().media.knownUrlFor(key, detail);
  const { data, dataUpdatedAt, isError, isFetched, isFetching, refetch } = useQuery({
    queryKey: queryKeys.photo(key, detail),
    queryFn: () => services().media.urlFor(key, detail),
    retry: (failures) => failures < 2 && useOnline.getState(),
    // The copy can be cleared away at any time, so only the store remembers its address.
    gcTime: 0,
    initialData: known,
    staleTime: ({ state }) => (state.data === known() ? Infinity : 0),
  });
  const attempt = `${key} ${dataUpdatedAt}`;
  const [undrawable, setUndrawable] = useState<string>();
  const broken = isError || undrawable === attempt;

  useEffect(
    () => (broken ? useOnline.subscribe((online) => online && void refetch()) : undefined),
    [broken, refetch],
  );

  return {
    uri: broken ? undefined : data,
    failed: broken && !isFetching,
    onError() {
      setUndrawable(attempt);
      // The system may have cleared a known copy away.
      if (!isFetched) void refetch();
    },
    async retry() {
      await services().media.forget([key]).catch(services().crashes.report);
      await refetch();
    },
  };
}
