import { type ExportFormat, exportEndpoints } from "@homesum/domain/export/schemas.ts";
import axios from "axios";
import { type ApiAddress, getAuthHeaders } from "./client.ts";

/** The request for a native downloader. An export is too large to load through axios. */
export function getExportRequest(
  api: ApiAddress,
  token: string,
  format: ExportFormat,
): { url: string; headers: Record<string, string> } {
  return {
    url: axios.getUri({ baseURL: api.url, url: exportEndpoints.download.path, params: { format } }),
    headers: getAuthHeaders(token),
  };
}
