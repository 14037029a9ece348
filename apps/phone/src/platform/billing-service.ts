export type BillingPlan = {
  id: string;
  period: "monthly" | "yearly";
  /** Formatted by the store in the storefront's currency, such as "$3.99". */
  localizedPrice: string;
};

/** `receipt` is opaque to the app. The server's `ReceiptVerifier` validates it. */
export type Entitlement = { receipt: string };

/** The app store's billing. Every method rejects if the store fails or is unreachable. */
export type BillingService = {
  getPlans: () => Promise<BillingPlan[]>;
  /** Resolves to null if the user cancels. */
  purchase: (planId: string) => Promise<Entitlement | null>;
  /** Resolves to null if the store account has no purchase. May prompt for the store's password. */
  restore: () => Promise<Entitlement | null>;
  /** Resolves to the active purchase known to this device, or null. Never prompts. */
  getEntitlement: () => Promise<Entitlement | null>;
};
