import { createContext, type RefObject, useCallback, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';

/** No more than the padding that ends a page or a sheet. */
const ROOM_BENEATH = 16;

export type ScrollRef = RefObject<ScrollView | null>;

type Part = Pick<View, 'measureLayout'> | null;

/** Scrolls the enclosing form just far enough for a part of it to clear the footer or the keyboard. */
export const Reveal = createContext<(part: Part) => void>(() => undefined);

function useFieldInView(scroller: ScrollRef) {
  const content = useRef<View>(null) as RefObject<View>;
  const field = useRef<Part>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const letGo = () => void (field.current = null);

  const reveal = useCallback(
    (part: Part) =>
      part?.measureLayout(
        content.current ?? scroller.current?.getInnerViewNode(),
        (_left, top, _width, height) => {
          const y = top + height + ROOM_BENEATH - viewport.current.height;
          if (viewport.current.height > 0 && y > viewport.current.top) scroller.current?.scrollTo({ y });
        },
      ),
    [scroller],
  );

  const measuring: ScrollViewProps = {
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      reveal(field.current);
    },
  };

  // Android and browsers keep the focused field in view as the keyboard takes its room. iOS leaves it covered.
  const following: ScrollViewProps = {
    // While the keyboard is still rising, iOS would cut the scroll short at the old height.
    scrollToOverflowEnabled: true,
    onFocus(event) {
      // A sheet's field is no business of the page behind it.
      event.stopPropagation();
      field.current = event.target;
      reveal(field.current);
    },
    onContentSizeChange: () => reveal(field.current),
    onBlur: letGo,
    onScrollBeginDrag: letGo,
  };

  return { reveal, scrollProps: { ...measuring, ...(Platform.OS === 'ios' && following) } };
}

/** Scrolls content that may hold text fields. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: ScrollRef }) {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const { reveal, scrollProps } = useFieldInView(scroller);
  return (
    <Reveal value={reveal}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...scrollProps} {...props} />
    </Reveal>
  );
}
