import { colord, type HslColor } from "colord";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../controls/action-button.tsx";
import { TextBox } from "../controls/text-box.tsx";
import { Row } from "../layout/flow.tsx";
import { Tile } from "../layout/tile.tsx";
import { usePickAndDismiss } from "../overlays/overlay-stack.tsx";
import { Sheet } from "../overlays/sheet.tsx";
import { ColorSlider } from "./color-slider.tsx";

const CHANNELS = [
  { channel: "h", name: "hue", most: 360 },
  { channel: "s", name: "saturation", most: 100 },
  { channel: "l", name: "lightness", most: 100 },
] as const;

function readHex(text: string): string | undefined {
  const [, digits] = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim()) ?? [];
  return digits && colord(`#${digits}`).toHex();
}

type ColorSheetProps = { emoji: string; value: string; onPick: (color: string) => void };

export function ColorSheet({ emoji, value, onPick }: ColorSheetProps): ReactNode {
  const { t } = useTranslation("components", { keyPrefix: "looks" });
  const pick = usePickAndDismiss(onPick);
  // A grey has no hue, so the sliders cannot be worked out from the code.
  const [{ text, hsl }, setMix] = useState<{ text: string; hsl: HslColor }>({
    text: value,
    hsl: colord(value).toHsl(),
  });
  const color = readHex(text);
  const slide = (next: HslColor): void => setMix({ text: colord(next).toHex(), hsl: next });
  const type = (next: string): void =>
    setMix({ text: next, hsl: colord(readHex(next) ?? hsl).toHsl() });

  return (
    <Sheet
      title={t("ownColor")}
      footer={
        <ActionButton
          label={t("useColor")}
          disabled={!color}
          onPress={() => color && pick(color)}
        />
      }
    >
      <Row gap={12} style={{ alignItems: "flex-start" }}>
        <Tile emoji={emoji} color={color ?? colord(hsl).toHex()} size={58} />
        <View style={{ flex: 1 }}>
          <TextBox
            label={t("hex")}
            value={text}
            onChange={type}
            hint={color ? undefined : t("badHex")}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      </Row>
      {CHANNELS.map(({ channel, name, most }) => (
        <ColorSlider
          key={channel}
          label={t(name)}
          value={hsl[channel]}
          most={most}
          colorAt={(at) => colord({ ...hsl, [channel]: at }).toHex()}
          onChange={(at) => slide({ ...hsl, [channel]: at })}
        />
      ))}
    </Sheet>
  );
}
