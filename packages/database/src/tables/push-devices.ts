import { index, pgTable, text } from "drizzle-orm/pg-core";
import { plainDate } from "../columns.ts";
import { owner } from "../ownership.ts";
import { sessions } from "./sign-in.ts";

/** A device gets the alerts of the session that last gave its token, until that session ends. */
export const pushDevices = pgTable(
  "push_devices",
  {
    token: text().primaryKey(),
    userId: owner(),
    sessionHash: text()
      .notNull()
      .unique("push_devices_one_per_session")
      .references(() => sessions.tokenHash, { onDelete: "cascade" }),
    /** The latest day whose charges it was told of. */
    announcedFor: plainDate(),
  },
  (table) => [index("push_devices_by_user").on(table.userId)],
);
