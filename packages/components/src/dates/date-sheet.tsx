import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { ReactNode } from "react";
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
  const pick = usePickAndDismiss(onPick);
  return (
    <Sheet title={title}>
      <MonthGrid chosen={{ from: value, to: value }} latest={latest} onPick={pick} />
    </Sheet>
  );
}
