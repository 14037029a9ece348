import { FieldError } from "@homesum/components/controls/field-frame.tsx";
import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { FittedFigureText } from "@homesum/components/figures/fitted-figure-text.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The screen gutters, card padding, prefix, tile and caret around `balanceText`. */
const BALANCE_INSET = 186;

type SelectorRowProps = {
  /** The short visible label, such as "From". */
  prefix: string;
  /** The field's name for screen readers. */
  label: string;
  tile: ReactNode;
  /** Undefined while nothing is selected. */
  title: string | undefined;
  placeholder: string;
  balanceText?: string;
  error: string | undefined;
  onPress: () => void;
};

/** A card row that shows the selected account or category and opens its picker. */
export function SelectorRow({
  prefix,
  label,
  tile,
  title,
  placeholder,
  balanceText,
  error,
  onPress,
}: SelectorRowProps): ReactNode {
  const spokenValue = [title ?? placeholder, balanceText].filter(Boolean).join(", ");
  return (
    <View style={{ paddingBottom: error ? 10 : 0 }}>
      <Touchable aria-label={`${label}: ${spokenValue}`} onPress={onPress} style={styles.row}>
        <Words variant="overline" tone="secondary" mostGrowth={1.1} style={styles.prefix}>
          {prefix}
        </Words>
        {tile}
        <View style={styles.value}>
          <Words variant="strong" tone={title ? "text" : "secondary"}>
            {title ?? placeholder}
          </Words>
          {balanceText ? (
            <FittedFigureText variant="smallFigure" tone="secondary" inset={BALANCE_INSET}>
              {balanceText}
            </FittedFigureText>
          ) : null}
        </View>
        <Glyph icon={CaretDownIcon} size={18} tone="secondary" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, paddingVertical: 10 },
  prefix: { minWidth: 44, flexShrink: 0 },
  value: { flex: 1, gap: 2, marginLeft: 8 },
});
