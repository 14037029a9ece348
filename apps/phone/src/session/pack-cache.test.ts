import { expect, test } from "vitest";
import { packCache } from "./pack-cache.ts";

const cached = (queryHash, dataUpdatedAt, data, meta) => ({
  queryHash,
  meta,
  state: { data, dataUpdatedAt, status: "error" },
});
const packed = (...queries) =>
  JSON.parse(packCache({ clientState: { queries } })).clientState.queries;

test("when room runs out, Home's data stays and the oldest of the rest goes", () => {
  const large = { text: "x".repeat(400_000) };
  const kept = packed(
    cached("old", 2, large),
    cached("new", 3, large),
    cached("home", 1, large, { offline: "first" }),
  );
  expect(kept.map(({ queryHash }) => queryHash)).toEqual(["home", "new"]);
});

test("a long list keeps its first pages, and a failed refresh is forgotten", () => {
  const [{ state }] = packed(cached("list", 1, { pages: [1, 2, 3], pageParams: [null, "a", "b"] }));
  expect(state).toMatchObject({
    status: "success",
    data: { pages: [1, 2], pageParams: [null, "a"] },
  });
});
