import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { date, numeric, timestamp } from "drizzle-orm/pg-core";

/** With no scale, so that PostgreSQL never rounds what it is given. */
export const decimal = () => numeric().$type<DecimalText>();

export const plainDate = () => date().$type<PlainDate>();

export const instant = () => timestamp({ withTimezone: true });
