import { useApi } from "@homesum/api-client/client.ts";
import { alertEndpoints } from "@homesum/domain/alerts/schemas.ts";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../platform/services.ts";

export const PUSH_REGISTRATION_KEY = ["push-registration"];

/**
 * Registers the push token for this session. As a query it runs on launch, on foreground and on
 * reconnect, which covers a rotated token and a permission granted in the system settings.
 */
export function usePushRegistration(): void {
  const { push } = useServices();
  const call = useApi();
  useQuery({
    queryKey: PUSH_REGISTRATION_KEY,
    async queryFn() {
      const token = (await push?.getToken()) ?? null;
      if (token) await call(alertEndpoints.register, { body: { token } });
      return token;
    },
    meta: { offline: "never", outlivesWrites: true },
  });
}
