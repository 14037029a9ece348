import { conflict } from "./refusal.ts";

export const ID_TAKEN = "id_taken";

/** Answers a create whose id is stored already: with the row, unless the values differ. */
export function answerRepeat<Stored extends object>(stored: Stored, draft: object): Stored {
  if (holds(stored, draft)) return stored;
  throw conflict(ID_TAKEN, "This id was saved before with other values. Send a PATCH instead.");
}

/** What a draft leaves out, the server filled in, so it cannot differ. */
function holds(stored: unknown, given: unknown): boolean {
  if (given === undefined || given === stored) return true;
  if (!isObject(stored) || !isObject(given)) return false;
  if (Array.isArray(given) && given.length !== stored.length) return false;
  return Object.entries(given).every(([key, value]) => holds(stored[key], value));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}
