import type { ReactNode } from "react";
import { Words, type WordsProps } from "../text/words.tsx";
import { TYPE, type TypeVariant } from "../theme/typography.ts";
import { useAmountFit } from "./amount-fit.ts";

/** Below this size an amount is illegible, so it wraps instead. */
const MIN_FONT_SIZE = 8;

type FittedFigureTextProps = WordsProps & {
  variant: TypeVariant;
  /** A formatted amount, or any text that may contain amounts. */
  children: string;
  /** The part of the screen's width that is unavailable to the text. */
  inset?: number;
};

/** Caps the font size so that no amount is split across lines. The rest of the text may wrap. */
export function FittedFigureText({ inset, ...textProps }: FittedFigureTextProps): ReactNode {
  const { children, variant, style, mostGrowth = Number.POSITIVE_INFINITY } = textProps;
  const fit = useAmountFit(children, variant, inset);
  if (!fit) return <Words {...textProps} />;

  const maxScale = Math.min(fit.maxScale, mostGrowth);
  const fontSize = Math.max(TYPE[variant].fontSize * maxScale, MIN_FONT_SIZE);
  return (
    <Words
      {...textProps}
      mostGrowth={Math.max(maxScale, 1)}
      style={[style, maxScale < 1 && { fontSize }]}
    />
  );
}

/** A `Caption` for text that may contain amounts. */
export function FittedCaption(props: Omit<FittedFigureTextProps, "variant">): ReactNode {
  return <FittedFigureText variant="caption" tone="secondary" {...props} />;
}
