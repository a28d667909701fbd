import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { Spinner } from './Spinner';

type Props<Item> = FlashListProps<Item> & {
  /** Shows a spinner after the last item. */
  loadingMore?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

const CONTENT = { paddingHorizontal: 16, paddingBottom: 24 };
const HEADER = { paddingBottom: 12 };
// A reader at the top sees new items arrive; one further down keeps their place.
const KEEP_PLACE = { autoscrollToTopThreshold: 80 };

const Gap = () => <View className="h-3" />;

const LoadingMore = () => (
  <View className="py-6">
    <Spinner label="Loading more" />
  </View>
);

/** A long list, as the last child of `<Page scroll={false}>`. Its rows are recycled. */
export function PageList<Item>({ loadingMore = false, ListFooterComponent, ...props }: Props<Item>) {
  return (
    // It reaches over the page's padding, which would clip the cards' shadows.
    <View className="-mx-4 flex-1">
      <FlashList
        contentContainerStyle={CONTENT}
        ListHeaderComponentStyle={HEADER}
        ItemSeparatorComponent={Gap}
        ListFooterComponent={loadingMore ? LoadingMore : ListFooterComponent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_PLACE}
        onEndReachedThreshold={0.6}
        {...props}
      />
    </View>
  );
}
