import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList's `CellRendererComponent`. Layout events are asynchronous, and FlashList throws on one
 * whose row was removed meanwhile, so only the current `onLayout` of a mounted cell is called.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
