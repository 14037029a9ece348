import { ApiContext, connectApi } from "@homesum/api-client/client.ts";
import { retryAfterUpgrade } from "@homesum/api-client/plan.ts";
import { newQueryClient } from "@homesum/api-client/query-client.ts";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useState } from "react";
import { presentPaywall } from "../plan/paywall.tsx";
import { useServices } from "../platform/services.ts";
import { offlineCacheOf } from "./offline-cache.ts";
import { type DeviceSession, forgetSession, useSession } from "./session.ts";

/** One user's connection and cache. Both end with the session. */
export function SignedInProvider({
  session,
  children,
}: {
  session: DeviceSession;
  children: ReactNode;
}): ReactNode {
  const { api, secrets } = useServices();
  const [{ call, client, cache }] = useState(() => {
    const isCurrent = (): boolean => useSession.getState().current === session;
    const onUnauthorized = (): void => {
      if (isCurrent()) void forgetSession(secrets);
    };
    return {
      call: retryAfterUpgrade(
        connectApi(api, { token: session.token, onUnauthorized }),
        presentPaywall,
      ),
      client: newQueryClient(),
      cache: offlineCacheOf(session.userId, isCurrent),
    };
  });
  return (
    <ApiContext value={call}>
      <PersistQueryClientProvider client={client} persistOptions={cache}>
        {children}
      </PersistQueryClientProvider>
    </ApiContext>
  );
}
