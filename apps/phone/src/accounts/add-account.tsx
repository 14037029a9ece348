import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { AccountEditor } from "./account-editor.tsx";

export function useAddAccount(): () => Promise<void> {
  return () => present(<AccountEditor />);
}
