import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import type { TextInput } from "react-native";

/** Returns a ref for an input. A submit that leaves `error` set focuses it, scrolling it into view. */
export function useFocusOnError(
  error: string | undefined,
  submitCount: number,
): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const focusIfInvalid = useEffectEvent(() => {
    if (error) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0) focusIfInvalid();
  }, [submitCount]);
  return inputRef;
}
