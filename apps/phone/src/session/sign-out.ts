import { type CallApi, useApi } from "@homesum/api-client/client.ts";
import { asFailure } from "@homesum/api-client/failure.ts";
import { signInEndpoints } from "@homesum/domain/sign-in/schemas.ts";
import { useServices } from "../platform/services.ts";
import { forgetSession } from "./session.ts";

const RETRY_INTERVAL_MS = 5000;

/** Returns `signOut`, which clears the device without waiting for the server, so it works offline. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const call = useApi();
  return async function signOut() {
    void revokeSession(call);
    await forgetSession(services);
  };
}

/** Deletes the session and its push token on the server. Retries for as long as the app runs. */
async function revokeSession(call: CallApi): Promise<void> {
  try {
    await call(signInEndpoints.signOut, {});
  } catch (error) {
    const isAlreadyRevoked = asFailure(error)?.status === 401;
    if (!isAlreadyRevoked) setTimeout(() => revokeSession(call), RETRY_INTERVAL_MS);
  }
}
