import { z } from "zod";

const REQUIRED = "is required";

function addressWith(protocol: RegExp, example: string): z.ZodURL {
  const error = (issue: { input: unknown }): string =>
    issue.input === undefined ? REQUIRED : `must be an address such as ${example}`;
  return z.url({ protocol, error });
}

/** Items apart by spaces, or by a comma before the next address. A feed's query may hold commas. */
function listOf(item: z.ZodType<string, string>) {
  return z
    .string()
    .default("")
    .transform((list) => list.split(/[\s,]*\s[\s,]*|,(?=https?:|$)/).filter(Boolean))
    .pipe(z.array(item));
}

const webAddress = addressWith(/^https?$/, "https://example.com");

/** What admin commands need: no mail and no secret. */
export const adminSettingsSchema = z.object({
  DATABASE_URL: addressWith(/^postgres(ql)?$/, "postgres://user:password@host/homesum"),
  RATES_HISTORY_URL: webAddress.includes("{date}", "must hold {date}").optional(),
});

export const settingsSchema = adminSettingsSchema.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
  AUTH_SECRET: z.string(REQUIRED).min(32, "must have at least 32 characters"),
  RATES_FEED_URLS: listOf(webAddress),
  CRYPTO_FEED_URLS: listOf(webAddress),
  ALLOWED_ORIGINS: listOf(webAddress),
  TRUSTED_PROXIES: z.coerce.number("must be a count of proxies").int().min(0).default(0),
});
export type Settings = z.infer<typeof settingsSchema>;

export const productionSettingsSchema = settingsSchema.extend({
  SMTP_URL: addressWith(/^smtps?$/, "smtps://user:password@host"),
  MAIL_FROM: z.string(REQUIRED).includes("@", "must be an email address"),
});

export class SettingsError extends Error {}

/** Names every setting that is missing or bad, and never its value. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SettingsError(lines.join("\n"));
}
