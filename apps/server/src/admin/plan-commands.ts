import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { Command } from "commander";
import { grantPlan, revokePlan } from "../features/plan/grants.ts";
import { planOf } from "../features/plan/plan-status.ts";
import { dateArgument, emailArgument } from "./arguments.ts";
import { withDatabase } from "./with-database.ts";

export function addPlanCommands(program: Command): void {
  program
    .command("grant-plan")
    .description("give a user the paid plan")
    .argument("<email>", "the address that the user signs in with", emailArgument)
    .option("--until <date>", "the plan's last day, in the user's time zone", dateArgument)
    .action(grant);
  program
    .command("revoke-plan")
    .description("take back a granted plan")
    .argument("<email>", "the address that the user signs in with", emailArgument)
    .action(revoke);
}

async function grant(email: string, { until }: { until?: PlainDate }): Promise<void> {
  const { timeZone } = await withDatabase((db) => grantPlan(db, email, until, new Date()));
  console.log(
    `${email} has the paid plan ${until ? `through ${until} (${timeZone})` : "with no end"}.`,
  );
}

async function revoke(email: string): Promise<void> {
  const { proUntil } = planOf(await withDatabase((db) => revokePlan(db, email)), new Date());
  console.log(
    proUntil
      ? `${email} has no granted plan, and keeps a bought one until ${proUntil}.`
      : `${email} is on the free plan.`,
  );
}
