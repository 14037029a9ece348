import type { Endpoint, RequestOf } from "@homesum/domain/api/endpoint.ts";
import {
  type Profile,
  profileEndpoints,
  type profileSchema,
} from "@homesum/domain/profile/schemas.ts";
import { RATE_BASE } from "@homesum/domain/rates/schemas.ts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { keyOf, type Reading, useRead } from "./reading.ts";
import { useWrite, type Writing } from "./writing.ts";

const PROFILE_KEY = keyOf(profileEndpoints.read, {});

export function useProfile(options?: { refetchOnMount: "always" }): Reading<Profile> {
  return useRead(profileEndpoints.read, {}, { ...options, meta: { offline: "first" } });
}

/** A mutation whose reply replaces the cached profile. */
export function useProfileMutation<E extends Endpoint & { reply: typeof profileSchema }>(
  endpoint: E,
): Writing<E> {
  const call = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request: RequestOf<E>) => call(endpoint, request),
    onSuccess: (profile) => client.setQueryData(PROFILE_KEY, profile as Profile),
  });
}

export function useUpdateProfile(): Writing<typeof profileEndpoints.update> {
  return useProfileMutation(profileEndpoints.update);
}

export function useDeleteProfile(): Writing<typeof profileEndpoints.remove> {
  return useWrite(profileEndpoints.remove);
}

/** For figures that the app works out. A figure from the server shows under its own reply's currency. */
export function usePrimaryCurrency(): string {
  return useProfile().data?.primaryCurrency ?? RATE_BASE;
}
