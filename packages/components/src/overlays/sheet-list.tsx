import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ListCell } from "../layout/list-cell.tsx";
import { SHEET_MARGIN } from "./sheet.tsx";

/** A list of any length inside a `tall` sheet. */
export function SheetList<Item>(list: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SHEET_MARGIN }}
      renderScrollComponent={useBottomSheetScrollableCreator()}
      {...list}
    />
  );
}
