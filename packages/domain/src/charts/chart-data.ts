import { leastUsedColor } from "../accounts/looks.ts";
import { CATEGORY_KINDS, type CategoryKind } from "../categories/schemas.ts";
import { signOf, sumOf } from "../money/decimal.ts";
import { figureIn } from "../rates/conversion.ts";
import type { CategoryLine, Report } from "../reports/schemas.ts";
import { largestFirst } from "../reports/sums.ts";
import type { ChartData, CustomChart, Pie, PieSlice } from "./schemas.ts";

const NAMED_SLICES = 5;
const OTHER = { categoryId: null, name: "Other", emoji: "📦", color: "#64748b", isOther: true };

/** `report` is over the chart's own selection. */
export function chartDataOf(chart: CustomChart, report: Report): ChartData {
  const kinds = CATEGORY_KINDS.filter((kind) => signOf(report[kind]) > 0);
  const pies = chart.type === "pie" ? kinds.map((kind) => pieOf(kind, chart, report)) : [];
  return { chart, ...report, kinds, pies };
}

function pieOf(kind: CategoryKind, { categoryIds }: CustomChart, report: Report): Pie {
  const topLevel = report.categories.filter((line) => line.kind === kind);
  const lines = categoryIds ? openLoneLine(chosenLines(topLevel, new Set(categoryIds))) : topLevel;
  const slices = largestFirst(lines)
    .filter(({ amount }) => signOf(amount) > 0)
    .map(({ categoryId, name, emoji, color, amount }) => ({
      categoryId,
      name,
      emoji,
      color,
      amount,
      isOther: false,
    }));

  const rest = slices.splice(NAMED_SLICES).map(({ amount }) => amount);
  const other =
    rest.length > 0 ? [{ ...OTHER, amount: figureIn(sumOf(rest), report.currency) }] : [];
  return { kind, total: report[kind], slices: [...inDistinctColors(slices, other), ...other] };
}

/** The highest chosen line of each branch, which already holds the chosen ones below it. */
function chosenLines(lines: CategoryLine[], chosen: ReadonlySet<string | null>): CategoryLine[] {
  return lines.flatMap((line) =>
    chosen.has(line.categoryId) ? line : chosenLines(line.subcategories, chosen),
  );
}

/** A pie of one category would be a plain circle, so it shows what that category is made of. */
function openLoneLine(lines: CategoryLine[]): CategoryLine[] {
  if (lines.length > 1) return lines;
  return lines.flatMap((line) => [...line.subcategories, { ...line, amount: line.direct }]);
}

/** Subcategories often share their parent's color, and two slices of one color would merge. */
function inDistinctColors(slices: PieSlice[], fixed: PieSlice[]): PieSlice[] {
  const taken = fixed.map(({ color }) => color);
  const wanted = slices.map(({ color }) => color);
  return slices.map((slice) => {
    const color = taken.includes(slice.color) ? leastUsedColor([...taken, ...wanted]) : slice.color;
    taken.push(color);
    return { ...slice, color };
  });
}
