import { onlyRow } from "@homesum/database/connection.ts";
import { ownRow } from "@homesum/database/ownership.ts";
import { charts } from "@homesum/database/tables/charts.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { chartDataOf } from "@homesum/domain/charts/chart-data.ts";
import {
  refuseUnknownIds,
  selectForChart,
  withoutDeleted,
} from "@homesum/domain/charts/filters.ts";
import type {
  ChartChanges,
  ChartData,
  ChartDraft,
  CustomChart,
} from "@homesum/domain/charts/schemas.ts";
import { refusePastLimit } from "@homesum/domain/plan/limits.ts";
import { eq, getTableColumns } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { readReport } from "../reports/report.ts";
import { loadEntryContext } from "../transactions/entry-context.ts";

const { sequence, ...shownColumns } = getTableColumns(charts);

export function listCharts({ db, userId }: Scope): Promise<CustomChart[]> {
  return db.select(shownColumns).from(charts).where(eq(charts.userId, userId)).orderBy(sequence);
}

export async function readChart({ db, userId }: Scope, id: string): Promise<CustomChart> {
  const [chart] = await db
    .select(shownColumns)
    .from(charts)
    .where(ownRow(charts, userId, id));
  return orNotFound(chart, "chart");
}

export async function readChartData(scope: Scope, id: string): Promise<ChartData> {
  const chart = await readChart(scope, id);
  return chartDataOf(chart, await readReport(scope, selectForChart(chart, scope.today)));
}

export async function createChart(scope: Scope, draft: ChartDraft): Promise<CustomChart> {
  const { db, userId, isPro } = scope;
  const all = await listCharts(scope);
  const stored = all.find((chart) => chart.id === draft.id);
  if (stored) return answerRepeat(stored, draft);

  refuseUnknownIds(draft, await loadEntryContext(scope));
  refusePastLimit("charts", all.length, isPro);
  return onlyRow(
    await db
      .insert(charts)
      .values({ ...draft, userId })
      .returning(shownColumns),
  );
}

export async function updateChart(
  scope: Scope,
  id: string,
  changes: ChartChanges,
): Promise<CustomChart> {
  const changed = { ...(await readChart(scope, id)), ...changes };
  refuseUnknownIds(changes, await loadEntryContext(scope));
  await scope.db
    .update(charts)
    .set(changed)
    .where(ownRow(charts, scope.userId, id));
  return changed;
}

export async function deleteChart(scope: Scope, id: string): Promise<void> {
  await readChart(scope, id);
  await scope.db.delete(charts).where(ownRow(charts, scope.userId, id));
}

/** Follows the deletion of an account or a category: no foreign key reaches into an array. */
export async function pruneChartFilters(scope: Scope): Promise<void> {
  const owned = await loadEntryContext(scope);
  for (const chart of await listCharts(scope)) {
    await scope.db
      .update(charts)
      .set(withoutDeleted(chart, owned))
      .where(ownRow(charts, scope.userId, chart.id));
  }
}
