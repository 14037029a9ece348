import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { AccountEditor } from "./account-editor.tsx";
import { useAccountLimitGate } from "./account-limit.ts";

export function useAddAccount(): () => Promise<void> {
  const ensureAccountAllowed = useAccountLimitGate();
  return async function addAccount() {
    if (await ensureAccountAllowed()) await present(<AccountEditor />);
  };
}
