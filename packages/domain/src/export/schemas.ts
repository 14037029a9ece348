import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";

const formatField = z.enum(["json", "csv"], "Use json or csv.");
export type ExportFormat = z.infer<typeof formatField>;

export const EXPORT_MEDIA_TYPES = { json: "application/json", csv: "text/csv" } as const;

export const exportEndpoints = {
  download: endpoint({
    method: "get",
    path: "/export",
    summary: "Download all of the user's data as JSON, or the transactions as CSV",
    query: z.object({ format: formatField.default("json") }),
    fileTypes: Object.values(EXPORT_MEDIA_TYPES),
  }),
};
