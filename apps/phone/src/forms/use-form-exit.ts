import { confirmDiscard } from "@homesum/components/overlays/confirm.tsx";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { goBack } from "../shell/go-back.ts";

/**
 * For a form that is a route. While `isDirty`, leaving by any means needs confirmation.
 * Navigates back once when `isFinished` becomes true.
 */
export function useFormExit({
  isDirty,
  isFinished,
}: {
  isDirty: boolean;
  isFinished: boolean;
}): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);
}
