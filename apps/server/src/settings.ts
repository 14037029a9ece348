import { createPrivateKey, type KeyObject } from "node:crypto";
import { z } from "zod";

const REQUIRED = "is required";

function addressWith(protocol: RegExp, example: string): z.ZodURL {
  const error = (issue: { input: unknown }): string =>
    issue.input === undefined ? REQUIRED : `must be an address such as ${example}`;
  return z.url({ protocol, error, abort: true });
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
  ALLOWED_ORIGINS: listOf(webAddress.transform((address) => new URL(address).origin)),
  TRUSTED_PROXIES: z.coerce.number("must be a count of proxies").int().min(0).default(0),
});
export type Settings = z.infer<typeof settingsSchema>;

const APPLE_KEY_SETTINGS = ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"] as const;

export const productionSettingsSchema = settingsSchema
  .extend({
    SMTP_URL: addressWith(/^smtps?$/, "smtps://user:password@host").regex(
      /^\w+:\/\/[^/]/,
      "must name a host",
    ),
    MAIL_FROM: z.string(REQUIRED).includes("@", "must be an email address"),
    GOOGLE_CLIENT_IDS: z
      .string()
      .default("")
      .transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().transform(readPrivateKey).optional(),
  })
  .superRefine((settings, context) => {
    if (!APPLE_KEY_SETTINGS.some((name) => settings[name])) return;
    const message = "is required with the other settings of Apple's key";
    for (const name of ["APPLE_BUNDLE_ID", ...APPLE_KEY_SETTINGS] as const) {
      if (!settings[name]) context.addIssue({ code: "custom", path: [name], message });
    }
  });
export type ProductionSettings = z.infer<typeof productionSettingsSchema>;

function readPrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue("must be the text of a .p8 key file, with its line breaks");
    return z.NEVER;
  }
}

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
