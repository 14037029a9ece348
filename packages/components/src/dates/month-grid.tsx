import { periodOf } from "@homesum/domain/dates/periods.ts";
import {
  earlierOf,
  FIRST_DATE,
  LAST_DATE,
  laterOf,
  type PlainDate,
  shiftDays,
  shiftMonths,
  writeDate,
} from "@homesum/domain/dates/plain-date.ts";
import type { DateRange } from "@homesum/domain/dates/ranges.ts";
import { CaretDoubleLeftIcon } from "phosphor-react-native/src/icons/CaretDoubleLeft";
import { CaretDoubleRightIcon } from "phosphor-react-native/src/icons/CaretDoubleRight";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { createContext, type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { IconAction } from "../controls/icon-action.tsx";
import { Touchable } from "../controls/touchable.tsx";
import { StatusText } from "../feedback/status-text.tsx";
import { Row } from "../layout/flow.tsx";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

type MonthGridProps = {
  /** For a single date, `from` equals `to`. */
  chosen: DateRange;
  latest?: PlainDate;
  /** Any date in the month to display. */
  visibleMonth: PlainDate;
  onMonthChange: (visibleMonth: PlainDate) => void;
  onPick: (date: PlainDate) => void;
};

const A_MONDAY = "2024-01-01" as PlainDate;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map((day) => writeDate(shiftDays(A_MONDAY, day), "EEEEEE"));

/** The library redraws a day only when its own props change, so days read the choice from here. */
const GridContext = createContext<MonthGridProps | null>(null);

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { t } = useTranslation("components", { keyPrefix: "calendar" });
  const { visibleMonth, latest = LAST_DATE, onMonthChange } = props;

  function getStepProps(monthOffset: number): { disabled: boolean; onPress: () => void } {
    const target = laterOf(FIRST_DATE, earlierOf(shiftMonths(visibleMonth, monthOffset), latest));
    return {
      disabled: periodOf(target, "month") === periodOf(visibleMonth, "month"),
      onPress: () => onMonthChange(target),
    };
  }

  return (
    <View>
      <Row gap={0}>
        <IconAction icon={CaretDoubleLeftIcon} label={t("previousYear")} {...getStepProps(-12)} />
        <IconAction icon={CaretLeftIcon} label={t("previousMonth")} {...getStepProps(-1)} />
        <StatusText variant="heading" align="center" style={{ flex: 1 }}>
          {writeDate(visibleMonth, "MMM yyyy")}
        </StatusText>
        <IconAction icon={CaretRightIcon} label={t("nextMonth")} {...getStepProps(1)} />
        <IconAction icon={CaretDoubleRightIcon} label={t("nextYear")} {...getStepProps(12)} />
      </Row>
      <GridContext value={props}>
        <Calendar
          initialDate={visibleMonth}
          firstDay={1}
          showSixWeeks
          customHeader={Weekdays}
          dayComponent={Day}
          theme={{ calendarBackground: "transparent", weekVerticalMargin: 1 }}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </GridContext>
    </View>
  );
}

function Weekdays(): ReactNode {
  return (
    <Row aria-hidden gap={0} style={{ paddingVertical: 8 }}>
      {WEEKDAYS.map((name) => (
        <Words
          key={name}
          variant="label"
          tone="secondary"
          align="center"
          mostGrowth={2}
          style={{ flex: 1 }}
        >
          {name}
        </Words>
      ))}
    </Row>
  );
}

function Day({ date: day, state }: { date?: DateData; state?: string }): ReactNode {
  const colors = useColors();
  const grid = useContext(GridContext);
  if (!grid || !day) return null;
  const { chosen, latest = LAST_DATE, onPick } = grid;
  const date = day.dateString as PlainDate;
  const isBound = date === chosen.from || date === chosen.to;
  const isInRange = date >= chosen.from && date <= chosen.to;
  const isInAdjacentMonth = state === "disabled";
  const unselectedTone = isInAdjacentMonth ? "secondary" : "text";
  return (
    <Touchable
      role="radio"
      aria-checked={isBound}
      aria-label={writeDate(date, "d MMMM yyyy")}
      disabled={date > latest || date < FIRST_DATE}
      onPress={() => onPick(date)}
      style={styles.day}
    >
      {isInRange && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.soft },
            date === chosen.from && { left: "50%" },
            date === chosen.to && { right: "50%" },
          ]}
        />
      )}
      {isBound && <View style={[styles.bound, { backgroundColor: colors.accent }]} />}
      <Words
        variant={isInAdjacentMonth ? "body" : "strong"}
        tone={isBound ? "onAccent" : unselectedTone}
        align="center"
        mostGrowth={2}
      >
        {day.day}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 0, alignSelf: "stretch" },
  bound: { position: "absolute", inset: 0, borderRadius: RADIUS.field },
});
