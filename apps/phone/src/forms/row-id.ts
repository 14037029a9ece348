import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** The id of the row that a form edits, or one for the row that it will create, however often it tries. */
export function useRowId(stored?: { id: string }): string {
  return useState(() => stored?.id ?? randomUUID())[0];
}
