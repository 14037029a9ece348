import { useQueryClient } from "@tanstack/react-query";

/** Reads again all that is on screen, rates included. */
export function useRefresh(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}
