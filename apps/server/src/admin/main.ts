import { Command } from "commander";
import { rootCause } from "../services/log.ts";
import { addPlanCommands } from "./plan-commands.ts";
import { addRateCommands } from "./rate-commands.ts";
import { addSuggestionsCommand } from "./suggestions-command.ts";
import { printable } from "./terminal.ts";

const program = new Command("npm run admin --").description(
  "The operator's commands. They work on the database that DATABASE_URL names.",
);
addRateCommands(program);
addPlanCommands(program);
addSuggestionsCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${printable(rootCause(error as Error).message.replaceAll("\n", "; "))}`);
  process.exitCode = 1;
}
