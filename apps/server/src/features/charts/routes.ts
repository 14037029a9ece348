import { chartEndpoints } from "@homesum/domain/charts/schemas.ts";
import { userRoute } from "../../http/route.ts";
import {
  createChart,
  deleteChart,
  listCharts,
  readChart,
  readChartData,
  updateChart,
} from "./charts.ts";

export const chartRoutes = [
  userRoute(chartEndpoints.list, async (scope) => ({ items: await listCharts(scope) })),
  userRoute(chartEndpoints.read, (scope, { id }) => readChart(scope, id)),
  userRoute(chartEndpoints.data, (scope, { id }) => readChartData(scope, id)),
  userRoute(chartEndpoints.create, (scope, { body }) => createChart(scope, body)),
  userRoute(chartEndpoints.update, (scope, { id, body }) => updateChart(scope, id, body)),
  userRoute(chartEndpoints.remove, (scope, { id }) => deleteChart(scope, id)),
];
