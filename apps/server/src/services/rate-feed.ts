const TIMEOUT_MS = 15_000;
const LARGEST_REPLY_MB = 5;

/** Its message is safe to log. It holds nothing of the address or the reply, where a key may be. */
export class FeedFailure extends Error {
  readonly status: number | undefined;
  readonly retryAfter: string | undefined;

  constructor(message: string, response?: Response) {
    super(message);
    this.status = response?.status;
    this.retryAfter = response?.headers.get("Retry-After") ?? undefined;
  }
}

/** All that logs and users may see of a feed's address. */
export function feedName(address: string): string {
  return new URL(address).host;
}

/** The body of a feed's reply. Throws `FeedFailure`. */
export async function downloadFeed(address: string, timeoutMs = TIMEOUT_MS): Promise<Uint8Array> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(requestFor(address), { signal });
    if (response.ok) return await readBody(response);
    await response.body?.cancel();
    throw new FeedFailure(`The feed answered with status ${response.status}.`, response);
  } catch (error) {
    if (error instanceof FeedFailure) throw error;
    if (signal.aborted) throw new FeedFailure(`The feed took more than ${timeoutMs / 1000} s.`);
    const code = ((error as Error).cause as { code?: string } | undefined)?.code;
    throw new FeedFailure(`The feed could not be reached${code ? ` (${code})` : ""}.`);
  }
}

/** `fetch` refuses an address that holds a user and password, so they go in a header. */
function requestFor(address: string): Request {
  const { origin, pathname, search, username, password } = new URL(address);
  const request = new Request(origin + pathname + search);
  if (username || password) {
    const login = Buffer.from(decodeURIComponent(`${username}:${password}`));
    request.headers.set("Authorization", `Basic ${login.toString("base64")}`);
  }
  return request;
}

async function readBody({ body }: Response): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > LARGEST_REPLY_MB * 1_000_000) {
      throw new FeedFailure(`The reply is larger than ${LARGEST_REPLY_MB} MB.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
