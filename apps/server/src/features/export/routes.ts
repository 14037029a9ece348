import { exportEndpoints } from "@homesum/domain/export/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { downloadExport } from "./download.ts";

export const exportRoutes = [
  userRoute(
    exportEndpoints.download,
    (scope, { query }, { acceptsGzip }) => downloadExport(scope, query.format, acceptsGzip),
    {
      limit: { requests: 10, seconds: 60 },
    },
  ),
];
