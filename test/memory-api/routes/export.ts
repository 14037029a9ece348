import { exportEndpoints } from "@homesum/domain/export/schemas.ts";
import { defineUserRoute } from "../route.ts";
import { presentProfile } from "../users.ts";

const EXPORTED_TABLES = [
  "accounts",
  "categories",
  "transactions",
  "schedules",
  "goals",
  "charts",
  "suggestions",
];

function exportData({ user, tables, now }, { query: { format } }) {
  if (format !== "json") throw new Error(`The in-memory API does not support format=${format}.`);
  const sections = EXPORTED_TABLES.map((name) => [name, tables[name].listRows()]);
  return {
    exportedAt: now.toISOString(),
    profile: presentProfile(user, now),
    ...Object.fromEntries(sections),
  };
}

export const exportRoutes = [defineUserRoute(exportEndpoints.download, exportData)];
