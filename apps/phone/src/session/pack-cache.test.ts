import { expect, test } from "vitest";
import { packCache } from "./pack-cache.ts";

const createQuery = (queryHash, dataUpdatedAt, data, meta) => ({
  queryHash,
  meta,
  state: { data, dataUpdatedAt, status: "error" },
});
const packQueries = (...queries) =>
  JSON.parse(packCache({ clientState: { queries } })).clientState.queries;

test("over the size limit, the oldest query without priority is dropped", () => {
  const largeData = { text: "x".repeat(400_000) };
  const persisted = packQueries(
    createQuery("old", 2, largeData),
    createQuery("new", 3, largeData),
    createQuery("home", 1, largeData, { offline: "first" }),
  );
  expect(persisted.map(({ queryHash }) => queryHash)).toEqual(["home", "new"]);
});

test("a paginated query persists only its first page", () => {
  const data = { pages: [1, 2, 3], pageParams: [null, "a", "b"] };
  const [{ state }] = packQueries(createQuery("list", 1, data));
  expect(state.data).toEqual({ pages: [1], pageParams: [null] });
});

test("a query whose refetch failed persists its data without the error status", () => {
  const [{ state }] = packQueries(createQuery("list", 1, { items: [] }));
  expect(state).toMatchObject({ status: "success", data: { items: [] } });
});
