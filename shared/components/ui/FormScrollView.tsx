import { type RefObject, useRef } from 'react';
import { type FocusEvent, Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';

/** No more than the padding that ends a page or a sheet. */
const ROOM_BENEATH = 16;

export type ScrollRef = RefObject<ScrollView | null>;

/** Android and browsers keep the focused field in view as the keyboard takes its room. iOS leaves it covered. */
function useFieldInView(scroller: ScrollRef): ScrollViewProps {
  const content = useRef<View>(null) as RefObject<View>;
  const field = useRef<FocusEvent['target']>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const letGo = () => void (field.current = null);

  function reveal() {
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + ROOM_BENEATH - viewport.current.height;
      if (viewport.current.height > 0 && y > viewport.current.top) scroller.current?.scrollTo({ y });
    });
  }

  return {
    innerViewRef: content,
    // While the keyboard is still rising, iOS would cut the scroll short at the old height.
    scrollToOverflowEnabled: true,
    onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      reveal();
    },
    onFocus(event) {
      // A sheet's field is no business of the page behind it.
      event.stopPropagation();
      field.current = event.target;
      reveal();
    },
    onContentSizeChange: reveal,
    onBlur: letGo,
    onScrollBeginDrag: letGo,
  };
}

/** Scrolls content that may hold text fields. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: ScrollRef }) {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const fieldInView = useFieldInView(scroller);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && fieldInView)}
      {...props}
    />
  );
}
