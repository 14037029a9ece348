import type { Dispatch, SetStateAction } from "react";
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  PointerType,
} from "react-native-gesture-handler";
import { findNearestIndex } from "./scales.ts";

/** In points. Below the touch slop of a scroll view, which is 8 on Android and 10 on iOS. */
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 8;
const DESELECT_DISTANCE = 12;
const LONG_PRESS_MS = 200;

/**
 * Selects the index of the nearest of `xPositions`. A horizontal drag or a long press selects while
 * it lasts. A tap selects until the next tap on the same point. A vertical drag fails all three
 * gestures, which leaves it to the enclosing scroll view.
 */
export function createScrubGesture(
  xPositions: readonly number[],
  setSelectedIndex: Dispatch<SetStateAction<number | null>>,
): ComposedGesture {
  function selectNearest({ x }: { x: number }): void {
    setSelectedIndex(findNearestIndex(xPositions, x));
  }

  function clearSelection(): void {
    setSelectedIndex(null);
  }

  function toggleNearest({ x }: { x: number }): void {
    const firstIndex = findNearestIndex(xPositions, x - DESELECT_DISTANCE);
    const lastIndex = findNearestIndex(xPositions, x + DESELECT_DISTANCE);
    setSelectedIndex((index) => {
      const isOnSelection = index !== null && firstIndex <= index && index <= lastIndex;
      return isOnSelection ? null : findNearestIndex(xPositions, x);
    });
  }

  function createPan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(selectNearest)
      .onUpdate(selectNearest)
      .onEnd(clearSelection);
  }

  const drag = createPan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD]);
  const longPress = createPan().activateAfterLongPress(LONG_PRESS_MS);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      // Hovering has already selected the point under a mouse, so a click must not toggle it.
      if (event.pointerType === PointerType.MOUSE) selectNearest(event);
      else toggleNearest(event);
    });
  return Gesture.Race(drag, longPress, tap);
}
