import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CheckSquareIcon } from "phosphor-react-native/src/icons/CheckSquare";
import { SquareIcon } from "phosphor-react-native/src/icons/Square";
import type { ReactNode } from "react";
import { Glyph } from "../text/glyph.tsx";
import { ListRow, type ListRowProps } from "./list-row.tsx";

type OptionRowProps = ListRowProps & { chosen: boolean };

/** A picker row with a selection indicator. Pass `role="checkbox"` in a multi-select list. */
export function OptionRow({ chosen, role = "radio", ...row }: OptionRowProps): ReactNode {
  const indicator = <SelectionIndicator role={role} chosen={chosen} />;
  return <ListRow role={role} aria-checked={chosen} accessory={indicator} {...row} />;
}

function SelectionIndicator({ role, chosen }: Pick<OptionRowProps, "role" | "chosen">): ReactNode {
  if (role !== "checkbox") {
    return chosen && <Glyph icon={CheckIcon} tone="accent" weight="bold" size={20} />;
  }
  return chosen ? (
    <Glyph icon={CheckSquareIcon} tone="accent" weight="fill" size={24} />
  ) : (
    <Glyph icon={SquareIcon} tone="secondary" size={24} />
  );
}
