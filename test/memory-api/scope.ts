import { signInRequired } from "@homesum/domain/api/refusal.ts";
import { dateInZone, midnightInZone } from "@homesum/domain/dates/zones.ts";
import { openRateBook } from "@homesum/domain/rates/rate-book.ts";
import { RATE_BASE } from "@homesum/domain/rates/schemas.ts";
import { presentProfile } from "./users.ts";

/** The first argument of an authenticated route's handler. Throws a 401 if `token` is unknown. */
export function createScope(store, token) {
  const session = store.sessions.get(token);
  if (!session) throw signInRequired();
  const { user } = session;
  const now = store.clock();
  const { id, primaryCurrency, timeZone, isPro } = presentProfile(user, now);
  const today = dateInZone(now, timeZone);
  return {
    store,
    session,
    user,
    tables: user.tables,
    userId: id,
    primary: primaryCurrency ?? RATE_BASE,
    isPro,
    now,
    today,
    book: openRateBook(store.rateHistories, { today, midnight: midnightInZone(today, timeZone) }),
  };
}

/** The `context` argument of the domain's entry, schedule and subscription rules. */
export function getRuleContext({ tables, userId, primary, isPro, today, book }) {
  return {
    userId,
    primary,
    isPro,
    today,
    book,
    accounts: tables.accounts,
    categories: tables.categories,
    schedules: tables.schedules.listRows(),
    candidates: tables.candidates.listRows(),
  };
}
