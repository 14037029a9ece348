import "@homesum/phone/index.ts";
import { localBilling } from "@homesum/dev/phone/local-billing.ts";
import { localPush } from "@homesum/dev/phone/local-push.ts";
import { localReceipts } from "@homesum/dev/server/local-receipts.ts";
import { launchApp } from "@homesum/phone/src/launch.tsx";
import { ServicesContext } from "@homesum/phone/src/platform/services.ts";
import { renderAsync } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { createMemoryApi } from "../../memory-api/memory-api.ts";
import { requireConnection } from "./device.ts";
import { flushUpdates } from "./flush.ts";
import { routeContext } from "./route-context.ts";

// Captures the services of the production entry point. `launchApp` itself needs Metro.
jest.mock("@homesum/phone/src/launch.tsx", () => ({ launchApp: jest.fn() }));
const [productionServices] = launchApp.mock.lastCall;
const services = { ...productionServices, billing: localBilling, push: localPush };

/** Creates an in-memory API, and routes every request of the app to it. */
export function connectMemoryApi({ identityProviders } = {}) {
  const api = createMemoryApi({
    clock: services.clock,
    receiptVerifier: localReceipts,
    identityProviders,
  });
  services.api.adapter = requireConnection(api.adapter);
  return api;
}

export function storeSession(user) {
  return services.secrets.write(JSON.stringify({ token: user.token, userId: user.id }));
}

/** Renders the app at `path`. Without `user`, it uses the stored session, if any. */
export async function renderApp({ user, path = "/" } = {}) {
  if (user) await storeSession(user);
  await renderAsync(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={path} />
    </ServicesContext>,
  );
  await flushUpdates();
}
