import { ChoiceChips } from "@homesum/components/controls/choice-chips.tsx";
import { FieldError } from "@homesum/components/controls/field-frame.tsx";
import { DateSheet } from "@homesum/components/dates/date-sheet.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { type PlainDate, shiftDays, writeDate } from "@homesum/domain/dates/plain-date.ts";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FieldBinding } from "../forms/use-editor.ts";
import { useToday } from "../platform/today.ts";

const PRESETS = ["today", "yesterday"] as const;
const OPTIONS = [...PRESETS, "other"] as const;
type DateOption = (typeof OPTIONS)[number];

export function DateChips({ value, onChange, error }: FieldBinding<PlainDate>): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "date" });
  const today = useToday();
  const presetDates = { today, yesterday: shiftDays(today, -1) };
  const selected = PRESETS.find((preset) => presetDates[preset] === value) ?? "other";

  function selectOption(option: DateOption): void {
    if (option === "other")
      void present(<DateSheet title={t("label")} value={value} onPick={onChange} />);
    else onChange(presetDates[option]);
  }

  return (
    <Column gap={4}>
      <ChoiceChips
        label={t("label")}
        options={OPTIONS}
        icons={{ other: CalendarBlankIcon }}
        labelOf={(option) =>
          option === "other" && selected === "other" ? writeDate(value) : t(option)
        }
        value={selected}
        onChange={selectOption}
      />
      {value > today && <Caption>{t("upcoming")}</Caption>}
      <FieldError message={error} />
    </Column>
  );
}
