import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { type ReactNode, useState } from "react";
import { usePickAndDismiss } from "../overlays/overlay-stack.tsx";
import { Sheet } from "../overlays/sheet.tsx";
import { MonthGrid } from "./month-grid.tsx";

type DateSheetProps = {
  title: string;
  value: PlainDate;
  latest?: PlainDate;
  onPick: (date: PlainDate) => void;
};

export function DateSheet({ title, value, latest, onPick }: DateSheetProps): ReactNode {
  const selectDate = usePickAndDismiss(onPick);
  const [visibleMonth, setVisibleMonth] = useState(value);
  return (
    <Sheet title={title}>
      <MonthGrid
        chosen={{ from: value, to: value }}
        latest={latest}
        visibleMonth={visibleMonth}
        onMonthChange={setVisibleMonth}
        onPick={selectDate}
      />
    </Sheet>
  );
}
