import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

import { Spinner } from './Spinner';
import { useGutter } from './useGutter';
import { useReadingOrder } from './useReadingOrder';

type Props<Item> = FlashListProps<Item> & {
  /** Shows a spinner after the last item. */
  loadingMore?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
};

const HEADER = { paddingBottom: 12 };
const NEAR_TOP = 80;
// FlashList ignores scrolling for 100 ms after it has made room for an item.
const REVEAL_DELAY_MS = 150;

const Gap = () => <View className="h-3" />;

const LoadingMore = () => (
  <View className="py-6">
    <Spinner label="Loading more" />
  </View>
);

/** A long list, as the last child of `<Page scroll={false}>`. Its rows are recycled. */
export function PageList<Item>({
  loadingMore = false,
  ListFooterComponent,
  onScroll,
  ref,
  ...props
}: Props<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  const gutter = useGutter();
  const frame = useRef<View>(null);
  const readingOrder = useReadingOrder(frame);
  const atTop = useRef(true);
  const first = props.data?.[0];
  const firstKey = first === undefined ? undefined : props.keyExtractor?.(first, 0);
  const shownFirstKey = useRef(firstKey);

  // FlashList keeps the reader's place when items arrive above it. A reader at the top wants to see them.
  useLayoutEffect(() => {
    if (atTop.current && shownFirstKey.current !== undefined && shownFirstKey.current !== firstKey) {
      setTimeout(() => list.current?.scrollToOffset({ offset: 0, animated: true }), REVEAL_DELAY_MS);
    }
    shownFirstKey.current = firstKey;
  }, [firstKey, list]);

  return (
    <View ref={frame} className="flex-1" style={{ marginHorizontal: -gutter }}>
      <FlashList
        ref={list}
        // A list without controls must also scroll from the keyboard.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom: 24 }}
        ListHeaderComponentStyle={HEADER}
        ItemSeparatorComponent={Gap}
        ListFooterComponent={loadingMore ? LoadingMore : ListFooterComponent}
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => {
          atTop.current = event.nativeEvent.contentOffset.y < NEAR_TOP;
          onScroll?.(event);
        }}
        onEndReachedThreshold={0.6}
        {...readingOrder}
        {...props}
      />
    </View>
  );
}
