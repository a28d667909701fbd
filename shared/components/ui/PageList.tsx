import { FlashList, type FlashListProps, type FlashListRef, useFlashListContext } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '@/shared/theme/shadows';

import { noteScroll } from './fling';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useGutter } from './useGutter';
import { rowNumber, useReadingOrder } from './useReadingOrder';

type Props<Item> = FlashListProps<Item> & {
  /** The first page has yet to arrive, though some items may be known already. */
  loading?: boolean;
  /** Shows a spinner after the last item. */
  loadingMore?: boolean;
  /** The words of a pill that tells a reader further down of new items at the top. */
  newItemsLabel?: string;
  /** Turn it off while the list is being taken to an item, or those that load above would pull it back. */
  revealsNewItems?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
};

const HEADER = { paddingBottom: 12 };
const NEAR_TOP = 80;
// FlashList ignores scrolling for 100 ms after it has made room for an item.
const REVEAL_DELAY_MS = 150;

/** FlashList's own defaults. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

/** One element for all, so that a recycled row leaves its gap alone. */
const GAP = <View className="h-3" />;
const Gap = () => GAP;

const LoadingMore = () => (
  <View className="py-6">
    <Spinner label="Loading more" />
  </View>
);

function NewItemsPill({ label, onPress }: { label: string; onPress(): void }) {
  useAnnouncement(label);
  return (
    <View role="status" className="absolute top-2 z-10 self-center">
      <SlideIn from={-8}>
        <View className="rounded-full bg-card" style={FLOATING_SHADOW}>
          <Tappable
            onPress={onPress}
            className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-flame px-4"
          >
            <Icon name="arrow-up" size={18} tone="on-flame" />
            <Text variant="label" tone="on-flame" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Tappable>
        </View>
      </SlideIn>
    </View>
  );
}

/** A row's size is reported a moment late. If the list has shrunk past the row by then, FlashList throws. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      {...rowNumber(index)}
      onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}

/** Calls back when a list gets another first item, with whether that item is new to the list. */
function useFirstItemChange<Item>(
  { data, keyExtractor }: FlashListProps<Item>,
  onChange: (isNew: boolean) => void,
) {
  const shown = useRef(data);
  const compare = useEffectEvent((before: typeof data) => {
    if (!keyExtractor || !data?.[0] || !before?.[0]) return;
    const firstKey = keyExtractor(data[0], 0);
    const formerIndex = before.findIndex((item, index) => keyExtractor(item, index) === firstKey);
    if (formerIndex !== 0) onChange(formerIndex === -1);
  });
  useLayoutEffect(() => {
    compare(shown.current);
    shown.current = data;
  }, [data]);
}

/** The rows beyond the screen's edge wait until the first ones have been painted. */
function useDrawDistance(loading: boolean) {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    if (loading) return;
    const frame = requestAnimationFrame(() => setDistance(DRAW_DISTANCE));
    return () => cancelAnimationFrame(frame);
  }, [loading]);
  return distance;
}

/** A long list, as the last child of `<Page scroll={false}>`. Its rows are recycled. */
export function PageList<Item>({
  loading = false,
  loadingMore = false,
  newItemsLabel,
  revealsNewItems = true,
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
  const drawDistance = useDrawDistance(loading);
  const atTop = useRef(true);
  const [hasNewItems, setHasNewItems] = useState(false);
  const toTop = (animated: boolean) => list.current?.scrollToOffset({ offset: 0, animated });

  // FlashList keeps the reader's place when items arrive above it. A reader at the top wants to see them.
  useFirstItemChange(props, (isNew) => {
    if (!revealsNewItems) return;
    if (atTop.current) setTimeout(() => toTop(true), REVEAL_DELAY_MS);
    else if (isNew) setHasNewItems(true);
  });

  return (
    <View ref={frame} className="flex-1" style={{ marginHorizontal: -gutter }}>
      {hasNewItems && newItemsLabel !== undefined && (
        <NewItemsPill label={newItemsLabel} onPress={() => toTop(false)} />
      )}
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
          const offset = event.nativeEvent.contentOffset.y;
          noteScroll(offset, event.timeStamp);
          atTop.current = offset < NEAR_TOP;
          if (atTop.current) setHasNewItems(false);
          onScroll?.(event);
        }}
        drawDistance={drawDistance}
        onEndReachedThreshold={0.6}
        CellRendererComponent={Cell}
        {...readingOrder}
        {...props}
      />
    </View>
  );
}
