import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { chartDataOf } from "@homesum/domain/charts/chart-data.ts";
import { refuseUnknownIds, selectForChart } from "@homesum/domain/charts/filters.ts";
import { chartEndpoints } from "@homesum/domain/charts/schemas.ts";
import { refusePastLimit } from "@homesum/domain/plan/limits.ts";
import { defineUserRoute } from "../route.ts";
import { readReport } from "./reports.ts";

function createChart({ tables, isPro }, { body }) {
  const { charts } = tables;
  if (charts.has(body.id)) return answerRepeat(charts.get(body.id), body);
  refuseUnknownIds(body, tables);
  refusePastLimit("charts", charts.size, isPro);
  return charts.saveRow(body);
}

function updateChart({ tables }, { id, body }) {
  const stored = tables.charts.requireRow(id);
  refuseUnknownIds(body, tables);
  return tables.charts.saveRow({ ...stored, ...body });
}

function readChartData(scope, { id }) {
  const chart = scope.tables.charts.requireRow(id);
  return chartDataOf(chart, readReport(scope, selectForChart(chart, scope.today)));
}

export const chartRoutes = [
  defineUserRoute(chartEndpoints.list, ({ tables }) => ({ items: tables.charts.listRows() })),
  defineUserRoute(chartEndpoints.read, ({ tables }, { id }) => tables.charts.requireRow(id)),
  defineUserRoute(chartEndpoints.data, readChartData),
  defineUserRoute(chartEndpoints.create, createChart),
  defineUserRoute(chartEndpoints.update, updateChart),
  defineUserRoute(chartEndpoints.remove, ({ tables }, { id }) => tables.charts.deleteRow(id)),
];
