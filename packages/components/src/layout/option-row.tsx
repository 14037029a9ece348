import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { Glyph } from "../text/glyph.tsx";
import { ListRow, type ListRowProps } from "./list-row.tsx";

/** A row of a picker, ticked when chosen. Give it the `checkbox` role where several can be. */
export function OptionRow({ chosen, ...row }: ListRowProps & { chosen: boolean }): ReactNode {
  const tick = chosen && <Glyph icon={CheckIcon} tone="accent" weight="bold" size={20} />;
  return <ListRow role="radio" aria-checked={chosen} accessory={tick} {...row} />;
}
