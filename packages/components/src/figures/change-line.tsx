import { type DecimalText, type Exact, signOf } from "@homesum/domain/money/decimal.ts";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import type { ReactNode } from "react";
import { Row } from "../layout/flow.tsx";
import { Glyph } from "../text/glyph.tsx";
import { Caption } from "../text/words.tsx";
import { Figure } from "./figure.tsx";
import { useFigureText } from "./figure-text.ts";

/** The same limit as the hero figure, which the change must not outgrow. */
const MAX_FIGURE_SCALE = 1.4;

type ChangeLineProps = { change: Exact | DecimalText; currency: string; caption: string };

/** Renders a direction arrow, the signed `change` and `caption`, below a hero figure. */
export function ChangeLine({ change, currency, caption }: ChangeLineProps): ReactNode {
  const sign = useFigureText().hidden ? 0 : signOf(change);
  return (
    <Row wrap testID="change-line" style={{ rowGap: 0 }}>
      <Row gap={2} style={{ maxWidth: "100%" }}>
        {sign > 0 && <Glyph icon={CaretUpIcon} weight="fill" size={16} tone="accent" />}
        {sign < 0 && <Glyph icon={CaretDownIcon} weight="fill" size={16} tone="loss" />}
        <Figure
          amount={change}
          currency={currency}
          size="medium"
          mostGrowth={MAX_FIGURE_SCALE}
          signed
          bare
        />
      </Row>
      <Caption>{caption}</Caption>
    </Row>
  );
}
