import type { CatchUp } from "@homesum/domain/catch-up/schemas.ts";
import type { Scope } from "../../scope.ts";
import { writeDailySnapshot } from "../net-worth/daily-snapshot.ts";
import { rankUsage } from "../ranking/ranking.ts";
import { postDue } from "../schedules/posting.ts";
import { suggestSubscriptions } from "../subscriptions/detection.ts";

/** Brings one user up to today, inside `writeAs`. */
export async function catchUp(scope: Scope): Promise<CatchUp> {
  const result = await postDue(scope);
  await suggestSubscriptions(scope);
  await rankUsage(scope);
  if (!result.more) await writeDailySnapshot(scope);
  return result;
}
