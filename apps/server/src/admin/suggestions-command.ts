import type { Command } from "commander";
import { listSuggestions } from "../features/suggestions/suggestions.ts";
import { printable } from "./terminal.ts";
import { withDatabase } from "./with-database.ts";

export function addSuggestionsCommand(program: Command): void {
  program
    .command("suggestions")
    .description("print the suggestion inbox, oldest first")
    .action(printInbox);
}

async function printInbox(): Promise<void> {
  const inbox = await withDatabase(listSuggestions);
  if (inbox.length === 0) console.log("No suggestions yet.");
  for (const { createdAt, email, text } of inbox) {
    const time = createdAt.toISOString().slice(0, 16).replace("T", " ");
    // Indented, so that no line of a user's can pass for another user's heading.
    const lines = text.split(/\r?\n/).map((line) => `  ${printable(line)}\n`);
    console.log(`${time} UTC  ${printable(email)}\n${lines.join("")}`);
  }
}
