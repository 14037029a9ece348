import type { Endpoint, ReplyOf, RequestOf } from "@homesum/domain/api/endpoint.ts";
import {
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { useApi } from "./client.ts";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** In the offline cache: kept before all else, or not at all. The rest is kept as room allows. */
      offline?: "first" | "never";
      /** No write of the user's can change it. */
      outlivesWrites?: boolean;
    };
  }
}

export type Reading<Data> = UseQueryResult<Data>;

export function keyOf<E extends Endpoint>(endpoint: E, request: RequestOf<E>): QueryKey {
  return [endpoint.path, request];
}

export function useRead<E extends Endpoint, Data = ReplyOf<E>>(
  endpoint: E,
  request: RequestOf<E>,
  options?: Partial<UseQueryOptions<ReplyOf<E>, Error, Data>>,
): Reading<Data> {
  const call = useApi();
  return useQuery({
    queryKey: keyOf(endpoint, request),
    queryFn: () => call(endpoint, request),
    ...options,
  });
}

/** A `select` for list replies. */
export function itemsOf<Item>({ items }: { items: Item[] }): Item[] {
  return items;
}
