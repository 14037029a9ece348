import type { Endpoint, ReplyOf, RequestOf } from "@homesum/domain/api/endpoint.ts";
import { ID_TAKEN } from "@homesum/domain/api/repeated-create.ts";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { asFailure } from "./failure.ts";

export type Writing<E extends Endpoint> = UseMutationResult<ReplyOf<E>, Error, RequestOf<E>>;

export function useWrite<E extends Endpoint>(endpoint: E): Writing<E> {
  const call = useApi();
  return useMutation({ mutationFn: (request: RequestOf<E>) => call(endpoint, request) });
}

type Collection = { create: Endpoint; update: Endpoint };
type BodyOf<E extends Endpoint> = RequestOf<E> extends { body: infer Body } ? Body : never;
type Row<C extends Collection> = { isNew: boolean; draft: BodyOf<C["create"]> & { id: string } };

export type Saving<C extends Collection> = UseMutationResult<ReplyOf<C["create"]>, Error, Row<C>>;

/** Creates or changes a row. A form keeps one id through its retries, so it never makes two. */
export function useSave<C extends Collection>({ create, update }: C): Saving<C> {
  const call = useApi();
  async function save({ isNew, draft }: Row<C>): Promise<unknown> {
    const change = (): Promise<unknown> => call<Endpoint>(update, { id: draft.id, body: draft });
    if (!isNew) return change();
    // A create that timed out may have arrived after all, and the form has been corrected since.
    return call<Endpoint>(create, { body: draft }).catch((error: unknown) => {
      if (asFailure(error)?.code === ID_TAKEN) return change();
      throw error;
    });
  }
  return useMutation({ mutationFn: save as (row: Row<C>) => Promise<ReplyOf<C["create"]>> });
}
