import { randomUUID } from "node:crypto";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";
import { listSuggestions } from "./suggestions.ts";

const server = serverForFile();
let user;
beforeEach(async () => {
  user = await server.newUser({ isPro: false });
});
const suggest = (draft) => user.send("POST", "/suggestions", draft);
const inbox = async () =>
  (await listSuggestions(server.runtime.db)).filter(({ email }) => email === user.email);

test("a suggestion reaches the inbox once, however often its id is repeated", async () => {
  const draft = { id: randomUUID(), text: " A widget, please " };
  const first = await suggest(draft);
  expect(first).toMatchObject({ status: 201, body: { id: draft.id, text: "A widget, please" } });
  expect((await suggest(draft)).body).toEqual(first.body);
  expect((await suggest({ ...draft, text: "Other words" })).status).toBe(409);
  expect(await inbox()).toEqual([
    { email: user.email, text: "A widget, please", createdAt: new Date(NOON) },
  ]);
});

test("a suggestion has 1 to 1,000 characters", async () => {
  const replies = await Promise.all(
    [" ", "🍜".repeat(1000), "x".repeat(1001)].map((text) => suggest({ text })),
  );
  expect(replies.map(({ status }) => status)).toEqual([422, 201, 422]);
});

test("20 suggestions a day get through, also when they race", async () => {
  const drafts = Array.from({ length: 25 }, () => ({ id: randomUUID(), text: "More" }));
  const replies = await Promise.all(drafts.map(suggest));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
  expect(await inbox()).toHaveLength(20);

  const saved = drafts[replies.findIndex(({ status }) => status === 201)];
  expect((await suggest(saved)).status).toBe(201);
  server.setNow("2027-01-08T12:00:00Z");
  expect((await suggest({ text: "A day later" })).status).toBe(201);
});
