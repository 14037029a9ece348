import { PALETTE } from "@homesum/domain/accounts/looks.ts";
import { colord } from "colord";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconAction } from "../controls/icon-action.tsx";
import { Touchable } from "../controls/touchable.tsx";
import { Row } from "../layout/flow.tsx";
import { Section } from "../layout/section.tsx";
import { present } from "../overlays/overlay-stack.tsx";
import { Glyph } from "../text/glyph.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";
import { ColorSheet } from "./color-sheet.tsx";
import { EmojiOption } from "./emoji-option.tsx";
import { EmojiSheet } from "./emoji-sheet.tsx";

type Look = { emoji: string; color: string };
type LookFieldsProps = Look & {
  suggestions: readonly string[];
  onChange: (changes: Partial<Look>) => void;
};

/** The emoji and the color of an account or a category. */
export function LookFields({ emoji, color, suggestions, onChange }: LookFieldsProps): ReactNode {
  const { t } = useTranslation("components", { keyPrefix: "looks" });
  const well = { backgroundColor: useColors().page, flexGrow: 1, maxWidth: 64 };
  const offered = suggestions.includes(emoji) ? suggestions : [emoji, ...suggestions.slice(0, -1)];
  const colorNames = t("palette", { returnObjects: true });
  const isOwnColor = !PALETTE.some((option) => option === color);
  return (
    <>
      <Section title={t("emoji")}>
        <Row wrap gap={4}>
          {offered.map((option) => (
            <EmojiOption
              key={option}
              emoji={option}
              chosen={option === emoji}
              onPress={() => onChange({ emoji: option })}
              style={well}
            />
          ))}
          <IconAction
            icon={MagnifyingGlassIcon}
            label={t("moreEmoji")}
            style={well}
            onPress={() =>
              present(<EmojiSheet value={emoji} onPick={(picked) => onChange({ emoji: picked })} />)
            }
          />
        </Row>
      </Section>
      <Section title={t("color")}>
        <Row wrap gap={0} role="radiogroup" aria-label={t("color")} style={styles.swatches}>
          {PALETTE.map((option, at) => (
            <Swatch
              key={option}
              label={colorNames[at]}
              color={option}
              chosen={option === color}
              onPress={() => onChange({ color: option })}
            />
          ))}
          <Swatch
            label={t("ownColor")}
            color={isOwnColor ? color : undefined}
            chosen={isOwnColor}
            onPress={() =>
              present(
                <ColorSheet
                  emoji={emoji}
                  value={color}
                  onPick={(picked) => onChange({ color: picked })}
                />,
              )
            }
          />
        </Row>
      </Section>
    </>
  );
}

type SwatchProps = { label?: string; color?: string; chosen: boolean; onPress: () => void };

function Swatch({ label, color, chosen, onPress }: SwatchProps): ReactNode {
  const { page, line } = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.swatch}
    >
      <View
        aria-hidden
        style={[styles.disc, { backgroundColor: color ?? page, borderColor: line }]}
      >
        {color && chosen && (
          <CheckIcon
            size={20}
            weight="bold"
            color={colord(color).brightness() > 0.7 ? "black" : "white"}
          />
        )}
        {!color && <Glyph icon={PaletteIcon} size={20} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -4 },
  swatch: { flexGrow: 1, maxWidth: 60, alignItems: "center", borderRadius: RADIUS.round },
  disc: {
    width: 38,
    height: 38,
    // Keeps a color that equals the background visible.
    borderWidth: 1,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
