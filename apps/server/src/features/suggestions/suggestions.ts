import { randomUUID } from "node:crypto";
import type { Queryable } from "@homesum/database/connection.ts";
import { ownRow } from "@homesum/database/ownership.ts";
import { profiles } from "@homesum/database/tables/profiles.ts";
import { suggestions } from "@homesum/database/tables/suggestions.ts";
import { Refusal } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import {
  SUGGESTIONS_A_DAY,
  type Suggestion,
  type SuggestionDraft,
} from "@homesum/domain/suggestions/schemas.ts";
import { and, eq, gt } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

const DAY_MS = 86_400_000;

export async function createSuggestion(
  { db, userId, now }: Scope,
  { id = randomUUID(), text }: SuggestionDraft,
): Promise<Suggestion> {
  const [stored] = await db
    .select()
    .from(suggestions)
    .where(ownRow(suggestions, userId, id));
  if (stored)
    return answerRepeat({ ...stored, createdAt: stored.createdAt.toISOString() }, { text });

  const sentLately = await db.$count(
    suggestions,
    and(
      eq(suggestions.userId, userId),
      gt(suggestions.createdAt, new Date(now.getTime() - DAY_MS)),
    ),
  );
  if (sentLately >= SUGGESTIONS_A_DAY) {
    const message = `You can send ${SUGGESTIONS_A_DAY} suggestions a day. Send this one tomorrow.`;
    throw new Refusal(429, "too_many_suggestions", message);
  }
  await db.insert(suggestions).values({ id, userId, text, createdAt: now });
  return { id, userId, text, createdAt: now.toISOString() };
}

/** The operator's inbox, oldest first. */
export function listSuggestions(
  db: Queryable,
): Promise<{ email: string; text: string; createdAt: Date }[]> {
  return db
    .select({ email: profiles.email, text: suggestions.text, createdAt: suggestions.createdAt })
    .from(suggestions)
    .innerJoin(profiles, eq(profiles.id, suggestions.userId))
    .orderBy(suggestions.createdAt);
}
