import { asFailure } from "@homesum/api-client/failure.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import i18next, { t } from "i18next";

/** The domain's rules and the server refuse in English. Their sentence is its own translation key. */
export function translateRefusal(sentence: string): string {
  return (
    i18next.getResource(i18next.language, "refusals", sentence, { keySeparator: false }) ?? sentence
  );
}

export function describeFailure(error: unknown): string {
  const failure = asFailure(error);
  return failure?.kind === "refused"
    ? translateRefusal(failure.message)
    : t(`failure.${failure?.kind ?? "unknown"}`);
}

/** For a write that has no form to show its failure in. The Paywall tells of a plan limit itself. */
export function toastFailure(error: unknown): void {
  if (asFailure(error)?.status !== 402) showToast(describeFailure(error));
}
