import type { Scope } from "../../scope.ts";
import { presentProfile } from "../profile/profile.ts";
import { SECTIONS } from "./sections.ts";

export async function* writeJson(scope: Scope): AsyncGenerator<string> {
  const { profile, now } = scope;
  yield `{${membersOf({ exportedAt: now, profile: presentProfile(profile, now) })}`;
  for (const [name, section] of Object.entries(SECTIONS)) {
    yield `,\n"${name}":[`;
    let separator = "";
    for await (const page of section.read(scope)) {
      yield separator + membersOf(page);
      separator = ",\n";
    }
    yield "]";
  }
  yield "}\n";
}

function membersOf(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}
