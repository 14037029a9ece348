import { type RefObject, useRef } from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";

/** In points. Leaves room for the hint or error below an input. */
const BOTTOM_MARGIN = 32;

type FocusedInputScroll = {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
};

/** Keeps the focused input visible when the keyboard shrinks a scroll view. iOS needs this. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    // react-native-web lacks `currentlyFocusedInput`.
    const input = TextInput.State.currentlyFocusedInput?.();
    if (!input || !contentRef.current) return;
    // The callback does not run for an input outside `contentRef`.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeight);
      if (offsetRef.current < minOffset)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: scrollToFocusedInput,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
    },
  };
}
