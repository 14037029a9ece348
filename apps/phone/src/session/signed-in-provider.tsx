import { ApiContext, connectApi } from "@homesum/api-client/client.ts";
import { retryAfterUpgrade } from "@homesum/api-client/plan.ts";
import { newQueryClient } from "@homesum/api-client/query-client.ts";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useState } from "react";
import { presentPaywall } from "../plan/paywall.tsx";
import { useServices } from "../platform/services.ts";
import { offlineCacheOf } from "./offline-cache.ts";
import { type DeviceSession, forgetSession, useSession } from "./session.ts";

/** Provides the API client and the query cache for the lifetime of `session`. */
export function SignedInProvider({
  session,
  children,
}: {
  session: DeviceSession;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const [{ call, client, cache }] = useState(() => {
    const isCurrent = (): boolean => useSession.getState().current === session;
    const onUnauthorized = (): void => {
      if (isCurrent()) void forgetSession(services);
    };
    return {
      call: retryAfterUpgrade(
        connectApi(services.api, { token: session.token, onUnauthorized }),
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
