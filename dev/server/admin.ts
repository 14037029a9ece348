import { prepareDevDatabase } from "./dev-database.ts";

process.env.DATABASE_URL = await prepareDevDatabase();
// Imported dynamically, because the admin entry point reads DATABASE_URL as it loads.
await import("@homesum/server/admin/main.ts");
