import type { ReactNode } from "react";
import { Text } from "react-native";
import { capGrowth } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { FONT } from "../theme/typography.ts";
import { emsOfDigits, HERO_CODE_SIZE, useHeroSize } from "./hero-size.ts";

const DECIMALS_SCALE = 0.6;

type HeroDigitsProps = { digits: string; decimalMark: string; code: string; testID?: string };

export function HeroDigits({
  digits,
  decimalMark,
  code,
  testID = "hero-figure",
}: HeroDigitsProps): ReactNode {
  const colors = useColors();
  const [whole = ""] = digits.split(decimalMark);
  const fraction = digits.slice(whole.length);
  const size = useHeroSize(emsOfDigits(whole) + emsOfDigits(fraction) * DECIMALS_SCALE, code);
  return (
    <Text
      testID={testID}
      {...capGrowth(1)}
      style={{
        fontFamily: FONT.serif,
        fontSize: size,
        lineHeight: size * 1.22,
        color: colors.text,
      }}
    >
      {whole}
      <Text style={{ fontSize: size * DECIMALS_SCALE }}>{fraction} </Text>
      <Text
        style={{ fontFamily: FONT.semibold, fontSize: HERO_CODE_SIZE, color: colors.secondary }}
      >
        {code}
      </Text>
    </Text>
  );
}
