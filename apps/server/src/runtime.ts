import type { Database } from "@homesum/database/connection.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { Logger } from "pino";
import toFastProperties from "to-fast-properties";
import { newRateCache, type RateCache } from "./features/rates/rate-cache.ts";
import type { IdentityProviders } from "./services/identity-providers.ts";
import type { Mailer } from "./services/mail.ts";
import type { PushSender } from "./services/push.ts";
import type { ReceiptVerifier } from "./services/receipts.ts";
import type { Settings } from "./settings.ts";

// decimal.js reads its settings from the constructor in every operation, and V8 would otherwise
// store that object's many properties in a hash table.
toFastProperties(Exact);

/** All that reaches outside the process. An entry point hands in real ones, or stand-ins. */
export type Services = {
  db: Database;
  clock: () => Date;
  log: Logger;
  mailer: Mailer;
  /** Without one, no alerts go out. */
  pushSender?: PushSender;
  identityProviders?: IdentityProviders;
  /** Without one, every receipt is refused. */
  receiptVerifier?: ReceiptVerifier;
};

/** What routes and jobs work with. */
export type Runtime = Services & { settings: Settings; rateCache: RateCache };

export function newRuntime(settings: Settings, services: Services): Runtime {
  return { ...services, settings, rateCache: newRateCache() };
}
