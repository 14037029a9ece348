import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { FieldFrame } from "@homesum/components/controls/field-frame.tsx";
import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { MonthGrid } from "@homesum/components/dates/month-grid.tsx";
import { StatusText } from "@homesum/components/feedback/status-text.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { usePickAndDismiss } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { RADIUS } from "@homesum/components/theme/metrics.ts";
import { earlierOf, laterOf, type PlainDate, writeDate } from "@homesum/domain/dates/plain-date.ts";
import { resolveRange, type SavedRange, saveRange } from "@homesum/domain/dates/ranges.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToday } from "../platform/today.ts";

const BOUNDS = ["from", "to"] as const;
type Bound = (typeof BOUNDS)[number];

type CustomRangeSheetProps = { initialRange: SavedRange; onApply: (range: SavedRange) => void };

export function CustomRangeSheet({ initialRange, onApply }: CustomRangeSheetProps): ReactNode {
  const { t } = useTranslation("dateRanges", { keyPrefix: "custom" });
  const today = useToday();
  const applyRange = usePickAndDismiss(onApply);
  // "all" resolves to a start in 1970, which is no useful initial month for the calendar.
  const [range, setRange] = useState(
    resolveRange(initialRange === "all" ? "1y" : initialRange, today),
  );
  const [activeBound, setActiveBound] = useState<Bound>("from");
  const [visibleMonth, setVisibleMonth] = useState(range.from);

  function activateBound(bound: Bound): void {
    setActiveBound(bound);
    setVisibleMonth(range[bound]);
  }

  /** Keeps `from <= to` for any order of selection. */
  function selectDate(date: PlainDate): void {
    if (activeBound === "from") {
      setRange({ from: date, to: laterOf(date, range.to) });
      setActiveBound("to");
    } else {
      setRange({ from: earlierOf(date, range.from), to: laterOf(date, range.from) });
    }
  }

  return (
    <Sheet
      title={t("title")}
      footer={<ActionButton label={t("apply")} onPress={() => applyRange(saveRange(range))} />}
    >
      <Row wrap role="radiogroup" aria-label={t("bounds")}>
        {BOUNDS.map((bound) => (
          <View key={bound} style={styles.field}>
            <FieldFrame focused={bound === activeBound}>
              <Touchable
                role="radio"
                aria-checked={bound === activeBound}
                onPress={() => activateBound(bound)}
                style={styles.fieldContent}
              >
                <Caption>{t(bound)}</Caption>
                <Words variant="strong">{writeDate(range[bound])}</Words>
              </Touchable>
            </FieldFrame>
          </View>
        ))}
      </Row>
      <StatusText variant="caption" tone="secondary">
        {t(`prompt.${activeBound}`)}
      </StatusText>
      <MonthGrid
        chosen={range}
        latest={today}
        visibleMonth={visibleMonth}
        onMonthChange={setVisibleMonth}
        onPick={selectDate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: "45%" },
  fieldContent: { gap: 4, paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.field },
});
