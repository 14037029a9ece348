import type { Alert } from "@homesum/domain/alerts/charges.ts";

export type PushSender = {
  /**
   * Answers `unregistered` where the push service no longer knows the token. It throws on a failure
   * that is worth another try, and once `signal` aborts.
   */
  send: (token: string, alert: Alert, signal: AbortSignal) => Promise<"sent" | "unregistered">;
};
