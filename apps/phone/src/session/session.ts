import type { Session } from "@homesum/domain/sign-in/schemas.ts";
import { create } from "zustand";
import type { PhoneServices, SecretStore } from "../platform/services.ts";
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

/** Deletes the session token, preferences, offline cache and exported files from the device. */
export async function forgetSession({ secrets, fileShare }: PhoneServices): Promise<void> {
  useSession.setState({ current: null });
  forgetPreferences();
  await Promise.all([secrets.erase(), eraseOfflineCache(), fileShare.deleteLocalCopies()]);
}
