import { type Profile, profileEndpoints } from "@homesum/domain/profile/schemas.ts";
import { RATE_BASE } from "@homesum/domain/rates/schemas.ts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { keyOf, type Reading, useRead } from "./reading.ts";
import type { Writing } from "./writing.ts";

export const PROFILE_KEY = keyOf(profileEndpoints.read, {});

export function useProfile(): Reading<Profile> {
  return useRead(profileEndpoints.read, {}, { meta: { offline: "first" } });
}

export function useUpdateProfile(): Writing<typeof profileEndpoints.update> {
  const call = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request) => call(profileEndpoints.update, request),
    onSuccess: (profile) => client.setQueryData(PROFILE_KEY, profile),
  });
}

/** For figures that the app works out. A figure from the server shows under its own reply's currency. */
export function usePrimaryCurrency(): string {
  return useProfile().data?.primaryCurrency ?? RATE_BASE;
}
