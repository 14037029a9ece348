import { expect, test } from "vitest";
import { productionSettingsSchema, readSettings } from "./settings.ts";

const read = (changes) =>
  readSettings(productionSettingsSchema, {
    DATABASE_URL: "postgres:///homesum",
    AUTH_SECRET: "s".repeat(32),
    SMTP_URL: "smtps://mail.example.com",
    MAIL_FROM: "Homesum <codes@example.com>",
    ...changes,
  });

test("by default the server is on loopback and trusts nobody", () => {
  expect(read({ PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    ALLOWED_ORIGINS: [],
    TRUSTED_PROXIES: 0,
    GOOGLE_CLIENT_IDS: [],
  });
});

test.each([
  ["DATABASE_URL", "mysql://me:hunter2@host/db"],
  ["AUTH_SECRET", "hunter2"],
  ["SMTP_URL", "mail.example.com:587"],
  ["SMTP_URL", "smtp:mail.example.com"],
  ["MAIL_FROM", "Homesum"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["TRUSTED_PROXIES", "true"],
  ["ALLOWED_ORIGINS", "*"],
  ["RATES_FEED_URLS", "rates.json"],
  ["CRYPTO_FEED_URLS", "ftp://example.com/coins"],
  ["RATES_HISTORY_URL", "https://example.com/latest"],
  ["APPLE_PRIVATE_KEY", "AuthKey.p8"],
])("a bad %s is named, and its value %s is not shown", (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name}: `);
  expect(() => read({ [name]: value })).not.toThrow(value);
});

test("a part of Apple's key asks for the rest", () => {
  expect(() => read({ APPLE_KEY_ID: "KEY" })).toThrow(
    /APPLE_BUNDLE_ID.*APPLE_TEAM_ID.*APPLE_PRIVATE_KEY/s,
  );
});
