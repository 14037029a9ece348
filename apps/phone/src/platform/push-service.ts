import type { Alert } from "@homesum/domain/alerts/charges.ts";

export type PushMessage = Pick<Alert, "title" | "body">;

export type PushService = {
  /** Resolves to whether notifications are permitted. Prompts only while that is undetermined. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to this device's token, or to null without permission. Never prompts. */
  getToken: () => Promise<string | null>;
  /** Subscribes `handler` to messages received in the foreground. Returns the unsubscribe function. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
};
