import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import type { Exact } from "@homesum/domain/money/decimal.ts";
import { writePercent } from "@homesum/domain/money/format.ts";
import { PERCENT_DECIMALS } from "@homesum/domain/reports/presentation.ts";
import type { CategoryLine } from "@homesum/domain/reports/schemas.ts";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { QuestionMarkIcon } from "phosphor-react-native/src/icons/QuestionMark";
import type { ReactNode } from "react";
import { View } from "react-native";

const CARET_SIZE = 14;

/** The screen gutters, card padding, tile and caret around the amount. */
const AMOUNT_INSET = 134;

type ShareRowProps = {
  title: string;
  line: CategoryLine & { percent: Exact };
  currency: string;
  onPress?: () => void;
};

/** A category's amount, and its percentage of the total one level up. */
export function ShareRow({ title, line, currency, onPress }: ShareRowProps): ReactNode {
  const { marks } = useFigureText();
  return (
    <ListRow
      testID="category-share"
      leading={
        line.categoryId === null ? (
          <Tile icon={QuestionMarkIcon} />
        ) : (
          <Tile emoji={line.emoji} color={line.color} />
        )
      }
      title={title}
      subtitle={writePercent(line.percent, marks, PERCENT_DECIMALS, false)}
      accessory={
        <View style={{ width: CARET_SIZE, marginLeft: -6 }}>
          {onPress && <Glyph icon={CaretRightIcon} size={CARET_SIZE} tone="secondary" />}
        </View>
      }
      onPress={onPress}
    >
      <Figure amount={line.amount} currency={currency} inset={AMOUNT_INSET} align="right" bare />
    </ListRow>
  );
}
