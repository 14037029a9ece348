import type { ApiAddress } from "@homesum/api-client/client.ts";
import { createContext, useContext } from "react";
import type { BillingService } from "./billing-service.ts";
import type { FileShareService } from "./file-share-service.ts";
import type { IdentityService } from "./identity-service.ts";
import type { PushService } from "./push-service.ts";

/** Holds the session out of other apps' reach. */
export type SecretStore = {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  erase: () => Promise<void>;
};

/** All that reaches outside the app. An entry point hands in real ones, or stand-ins. */
export type PhoneServices = {
  api: ApiAddress;
  clock: () => Date;
  secrets: SecretStore;
  fileShare: FileShareService;
  /** The configured sign-in providers, in display order. */
  identities?: IdentityService[];
  /** If undefined, the Paywall reports that purchases are unavailable. */
  billing?: BillingService;
  /** If undefined, alerts are disabled. */
  push?: PushService;
};

export const ServicesContext = createContext<PhoneServices | null>(null);

export function useServices(): PhoneServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("The app is started with launchApp().");
  return services;
}
