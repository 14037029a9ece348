import { useSaveChart } from "@homesum/api-client/custom-charts.ts";
import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { SelectBox } from "@homesum/components/controls/select-box.tsx";
import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { present, useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { parseOrRefuse } from "@homesum/domain/api/refusal.ts";
import { CHART_TYPES, type CustomChart, chartDraftSchema } from "@homesum/domain/charts/schemas.ts";
import { getDefaultGrouping } from "@homesum/domain/reports/presentation.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GroupingSelector } from "../date-ranges/grouping-selector.tsx";
import { RangeSelector } from "../date-ranges/range-selector.tsx";
import { useRowId } from "../forms/row-id.ts";
import { SaveButton } from "../forms/save-button.tsx";
import { useEditor } from "../forms/use-editor.ts";
import { AccountFilterSheet } from "./account-filter-sheet.tsx";
import { CategoryFilterSheet } from "./category-filter-sheet.tsx";
import { DeleteChartButton } from "./delete-chart-button.tsx";
import { useFilterLabels } from "./filter-labels.ts";

const DEFAULT_VALUES: Omit<CustomChart, "id" | "userId"> = {
  name: "",
  accountIds: null,
  categoryIds: null,
  type: "bar",
  range: "1y",
  grouping: "month",
};

/** Creates a chart if `chart` is undefined. */
export function ChartEditor({ chart }: { chart?: CustomChart }): ReactNode {
  const { t } = useTranslation(["customCharts", "dateRanges"]);
  const { dismiss } = useOverlay();
  const id = useRowId(chart);
  const saveChart = useSaveChart().mutateAsync;
  const form = useEditor({
    initial: chart ?? DEFAULT_VALUES,
    read: (values) => ({ ...parseOrRefuse(chartDraftSchema, values), id }),
    save: (draft) => saveChart({ isNew: !chart, draft }).then(dismiss),
  });
  const { accountIds, categoryIds, type, range } = form.values;
  const filterLabels = useFilterLabels(form.values);

  function pickAccounts(): void {
    const { onChange } = form.field("accountIds");
    void present(<AccountFilterSheet initialIds={accountIds} onChange={onChange} />);
  }

  function pickCategories(): void {
    const { onChange } = form.field("categoryIds");
    void present(<CategoryFilterSheet initialIds={categoryIds} onChange={onChange} />);
  }

  return (
    <Sheet
      title={t(chart ? "editor.edit" : "add")}
      unsaved={form.isDirty}
      footer={<SaveButton editor={form} label={t("editor.save")} />}
    >
      <TextBox label={t("editor.name")} {...form.field("name")} />
      <SelectBox
        label={t("filters.accounts.label")}
        text={filterLabels.accounts}
        onPress={pickAccounts}
      />
      <SelectBox
        label={t("filters.categories.label")}
        text={filterLabels.categories}
        onPress={pickCategories}
      />
      <Section title={t("editor.type")}>
        <ChoiceBar
          label={t("editor.type")}
          options={CHART_TYPES}
          labelOf={(option) => t(`types.${option}`)}
          {...form.field("type")}
        />
      </Section>
      <Section title={t("dateRanges:range")}>
        <RangeSelector
          value={range}
          onChange={(nextRange) =>
            form.change({ range: nextRange, grouping: getDefaultGrouping(nextRange) })
          }
        />
      </Section>
      {type !== "pie" && (
        <Section title={t("dateRanges:grouping")}>
          <GroupingSelector {...form.field("grouping")} />
        </Section>
      )}
      {chart && <DeleteChartButton chart={chart} onDeleted={dismiss} />}
    </Sheet>
  );
}
