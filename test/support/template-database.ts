import { randomBytes } from "node:crypto";
import { applyMigrations } from "@homesum/database/migrate.ts";
import {
  createDatabase,
  databaseAddress,
  dropDatabase,
} from "@homesum/dev/server/local-postgres.ts";

const uniqueName = () => `homesum_test_${randomBytes(6).toString("hex")}`;

/** A test run's global setup: migrates once, so that each test file only has to clone. */
export default async function prepareTemplate() {
  const name = uniqueName();
  await createDatabase(name);
  await applyMigrations(databaseAddress(name));
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}

export async function cloneDatabase() {
  const name = uniqueName();
  await createDatabase(name, process.env.TEST_TEMPLATE_DATABASE);
  return { url: databaseAddress(name), drop: () => dropDatabase(name) };
}
