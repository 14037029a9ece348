import type { Session } from "@homesum/domain/sign-in/schemas.ts";
import { create } from "zustand";
import type { SecretStore } from "../platform/services.ts";
import { forgetPreferences } from "../preferences/preferences.ts";
import { eraseOfflineCache } from "./offline-cache.ts";

export type DeviceSession = { token: string; userId: string };

export const useSession = create<{ current: DeviceSession | null }>(() => ({ current: null }));

export async function readSession(secrets: SecretStore): Promise<DeviceSession | null> {
  return JSON.parse((await secrets.read()) ?? "null");
}

export async function beginSession(
  secrets: SecretStore,
  { token, profile }: Session,
): Promise<void> {
  const current = { token, userId: profile.id };
  await secrets.write(JSON.stringify(current));
  useSession.setState({ current });
}

/** Leaves nothing of the user's on the device. */
export async function forgetSession(secrets: SecretStore): Promise<void> {
  useSession.setState({ current: null });
  forgetPreferences();
  await Promise.all([secrets.erase(), eraseOfflineCache()]);
}
