import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { GROUPINGS, type Grouping } from "@homesum/domain/dates/periods.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type GroupingSelectorProps = { value: Grouping; onChange: (grouping: Grouping) => void };

export function GroupingSelector({ value, onChange }: GroupingSelectorProps): ReactNode {
  const { t } = useTranslation("dateRanges");
  return (
    <ChoiceBar
      label={t("grouping")}
      options={GROUPINGS}
      labelOf={(grouping) => t(`groupings.${grouping}`)}
      value={value}
      onChange={onChange}
    />
  );
}
