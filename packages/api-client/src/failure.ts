import { errorReplySchema } from "@homesum/domain/api/refusal.ts";
import { AxiosError } from "axios";

/** `refused` is the server's considered answer. The others may pass if tried again. */
type FailureKind = "offline" | "timeout" | "server" | "refused";

export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly fields: Record<string, string>;

  constructor(cause: AxiosError) {
    const reply = errorReplySchema.safeParse(cause.response?.data).data?.error;
    super(reply?.message ?? cause.message);
    this.kind = kindOf(cause, reply !== undefined);
    // A 401 from a proxy or a Wi-Fi portal must sign nobody out.
    this.status = reply && cause.response?.status;
    this.code = reply?.code;
    this.fields = reply?.fields ?? {};
  }
}

function kindOf({ response, code }: AxiosError, isFromApi: boolean): FailureKind {
  if (response) return isFromApi && response.status < 500 ? "refused" : "server";
  return code === AxiosError.ETIMEDOUT ? "timeout" : "offline";
}

export function asFailure(error: unknown): ApiFailure | undefined {
  return error instanceof ApiFailure ? error : undefined;
}
