import { useCatchUp } from "@homesum/api-client/catch-up.ts";
import { useQuery } from "@tanstack/react-query";
import { useTimeZone, useToday } from "../platform/today.ts";

/**
 * Catches up on open, on a new day and in a new time zone. It is a query so that one that
 * failed is tried again on return to the front, or when the network is back.
 */
export function useDailyCatchUp(): void {
  const { mutateAsync } = useCatchUp();
  const timeZone = useTimeZone();
  useQuery({
    queryKey: ["catch-up", useToday(), timeZone],
    queryFn: () => mutateAsync(timeZone),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    meta: { offline: "never", outlivesWrites: true },
  });
}
