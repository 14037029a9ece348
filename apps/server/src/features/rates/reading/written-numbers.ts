import { readTypedAmount } from "@homesum/domain/money/typed-amount.ts";
import { UnreadableRates } from "./unreadable.ts";

const LONGEST_FIGURE = 200;
const EITHER_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^-?\d+([.,]\d+)?(e[-+]?\d+)?$/i;

/** The decimal mark that a figure proves its file to use. `1,234` proves none. */
export function decimalMarkShownBy(text: string): string | undefined {
  if (text.length > LONGEST_FIGURE || EITHER_MARK.test(text)) return undefined;
  const [last, before] = text.match(/[.,](?=\d)/g)?.reverse() ?? [];
  return last && last === before ? otherMark(last) : last;
}

/** A cell's number with a decimal point and no grouping. */
export function readFigure(text: string, decimalMark: string | undefined, line: number): string {
  const place = { line, value: text };
  const isOpen = EITHER_MARK.test(text);
  if (!isOpen && UNGROUPED.test(text)) return text.replace(",", ".");
  if (isOpen && !decimalMark) {
    const fix = `Write ${text.replace(/[.,]/, "")} or ${text}0.`;
    throw new UnreadableRates(`The mark could set off thousands or decimals. ${fix}`, place);
  }

  const decimal = decimalMark ?? ".";
  const figure =
    text.length <= LONGEST_FIGURE && readTypedAmount(text, { decimal, group: otherMark(decimal) });
  if (!figure) throw new UnreadableRates("This is not a number.", place);
  return figure;
}

function otherMark(mark: string): string {
  return mark === "." ? "," : ".";
}
