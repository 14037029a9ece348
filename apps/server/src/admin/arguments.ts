import { isCatalogued } from "@homesum/domain/currencies/catalogue.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { emailField } from "@homesum/domain/sign-in/schemas.ts";
import { InvalidArgumentError } from "commander";
import { UnreadableRates } from "../features/rates/reading/unreadable.ts";
import { readDate } from "../features/rates/reading/written-dates.ts";

export function emailArgument(text: string): string {
  const { data, error } = emailField.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues.map(({ message }) => message).join(" "));
  return data;
}

/** A mistyped base would be stored as a coin, and the real one would get no rate. */
export function baseArgument(text: string): string {
  const code = text.trim().toUpperCase();
  if (!isCatalogued(code)) throw new InvalidArgumentError("Use a currency's code, such as EUR.");
  return code;
}

export function dateArgument(text: string): PlainDate {
  try {
    return readDate(text);
  } catch (error) {
    throw error instanceof UnreadableRates ? new InvalidArgumentError(error.problem) : error;
  }
}
