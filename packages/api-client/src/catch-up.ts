import { catchUpEndpoint } from "@homesum/domain/catch-up/schemas.ts";
import { profileEndpoints } from "@homesum/domain/profile/schemas.ts";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { type CallApi, useApi } from "./client.ts";
import { asFailure } from "./failure.ts";

/** Tells the server whose midnight counts, then has it post what is due. Resolves to the count. */
export async function catchUp(call: CallApi, timeZone: string | undefined): Promise<number> {
  await call(profileEndpoints.update, { body: { timeZone } }).catch((error: unknown) => {
    // A zone newer than the server's tables leaves the old one in force.
    if (asFailure(error)?.status !== 422) throw error;
  });
  let total = 0;
  for (let more = true; more;) {
    const round = await call(catchUpEndpoint, {});
    total += round.posted;
    more = round.more;
  }
  return total;
}

export function useCatchUp(): UseMutationResult<number, Error, string | undefined> {
  const call = useApi();
  return useMutation({ mutationFn: (timeZone) => catchUp(call, timeZone) });
}
