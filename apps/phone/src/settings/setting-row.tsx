import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { ListRow, type ListRowProps } from "@homesum/components/layout/list-row.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import type { Icon } from "phosphor-react-native";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";

type SettingRowProps = ListRowProps & {
  icon: Icon;
  /** Defaults to a caret, which marks a row that opens a screen or a sheet. */
  trailingIcon?: Icon | null;
  isPending?: boolean;
};

export function SettingRow({
  icon,
  trailingIcon = CaretRightIcon,
  isPending,
  ...row
}: SettingRowProps): ReactNode {
  const trailingGlyph = trailingIcon && <Glyph icon={trailingIcon} tone="secondary" size={18} />;
  return (
    <ListRow
      {...row}
      leading={<Glyph icon={icon} tone={row.tone ?? "accent"} weight="duotone" size={24} />}
      accessory={isPending ? <SlowSpinner size={18} /> : trailingGlyph}
    />
  );
}
