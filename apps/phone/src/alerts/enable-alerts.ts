import { useQueryClient } from "@tanstack/react-query";
import { useServices } from "../platform/services.ts";
import { PUSH_REGISTRATION_KEY } from "./push-registration.ts";

/**
 * Returns `enableAlerts`, to call after each schedule is saved. It requests notification permission,
 * which prompts only the first time, and registers the push token. It never rejects.
 */
export function useEnableAlerts(): () => Promise<void> {
  const { push } = useServices();
  const client = useQueryClient();
  return async function enableAlerts() {
    const isPermitted = await push?.requestPermission().catch(() => false);
    if (isPermitted) void client.invalidateQueries({ queryKey: PUSH_REGISTRATION_KEY });
  };
}
